import Flame from 'lucide-react-native/icons/flame';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatKcal } from '@/components/workout/workout-text';
import { formatCount } from '@/domain/text';
import { computeStreakDays, computeWeekTotals, type Workout } from '@/domain/workout';
import { SPACING } from '@/theme/metrics';
import { Card } from '@/ui/card';
import { Figure } from '@/ui/figure';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

import { StartButton } from './start-button';
import { WeekChart } from './week-chart';

/** One day is not yet a streak. */
const MIN_STREAK_DAYS = 2;

interface TodayCardProps {
  workouts: readonly Workout[];
  today: Date;
}

export function TodayCard({ workouts, today }: TodayCardProps): ReactNode {
  const days = useMemo(() => computeWeekTotals(workouts, today), [workouts, today]);
  const streakDays = useMemo(() => computeStreakDays(workouts, today), [workouts, today]);
  const { minutes, workoutCount, kcal } = days[days.length - 1];

  return (
    <Card>
      <View style={styles.summary}>
        <Figure label="Today" value={String(minutes)} unit="min" variant="display" />
        <View style={styles.details}>
          {workoutCount > 0 && (
            <Text variant="caption" color="textSecondary">
              {formatCount(workoutCount, 'workout')} · {formatKcal(kcal)} kcal
            </Text>
          )}
          {streakDays >= MIN_STREAK_DAYS && (
            <View style={styles.streak}>
              <Icon icon={Flame} color="accentText" size={14} isFilled />
              <Text variant="label" color="accentText">
                {streakDays}-day streak
              </Text>
            </View>
          )}
        </View>
      </View>
      <WeekChart days={days} />
      <StartButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  details: { flexGrow: 1, alignItems: 'flex-end', paddingBottom: SPACING.sm },
  streak: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
