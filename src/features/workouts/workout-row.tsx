import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatCatches,
  formatDuration,
  formatSpokenDuration,
  formatStartTime,
  getPatternTitle,
} from '@/components/workout/workout-text';
import type { Workout } from '@/domain/workout';
import { SPACING } from '@/theme/metrics';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { PatternTitle } from './pattern-title';
import { WorkoutThumbnail } from './workout-thumbnail';

const THUMBNAIL_SIZE = 48;

interface WorkoutRowProps {
  workout: Workout;
  today: Date;
  isPersonalBest: boolean;
}

export const WorkoutRow = memo(function WorkoutRow({
  workout,
  today,
  isPersonalBest,
}: WorkoutRowProps): ReactNode {
  const { id, activeSeconds, bestRunCatches, kcal, notes } = workout;
  const summary = `${formatStartTime(workout, today)} · ${Math.round(kcal)} kcal`;
  const remarks = [
    bestRunCatches !== null && formatCatches(bestRunCatches),
    notes.replace(/\s+/g, ' '),
  ]
    .filter(Boolean)
    .join(' · ');
  const label = [
    getPatternTitle(workout),
    formatSpokenDuration(activeSeconds),
    summary,
    isPersonalBest && 'personal best',
    remarks,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      label={label}
      pressEffect="opacity"
      onPress={() => router.navigate({ pathname: '/workout/[id]', params: { id } })}
      style={styles.row}
    >
      <WorkoutThumbnail pattern={workout} size={THUMBNAIL_SIZE} />
      <View style={styles.fill}>
        <View style={styles.line}>
          <PatternTitle pattern={workout} />
          <Text variant="figure" isTabular>
            {formatDuration(activeSeconds)}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {summary}
        </Text>
        {remarks !== '' && (
          <View style={styles.line}>
            {isPersonalBest && <Icon icon={Trophy} color="accentText" size={13} />}
            <Text
              variant="caption"
              color={isPersonalBest ? 'accentText' : 'textSecondary'}
              numberOfLines={1}
              style={styles.fill}
            >
              {remarks}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  fill: { flex: 1 },
});
