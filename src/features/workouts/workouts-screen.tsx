import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactNode, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { findExceededLimit, FREE_LIMITS } from '@/domain/entitlement';
import { computePersonalBests, type Workout } from '@/domain/workout';
import { useAllWorkouts } from '@/state/workouts/use-all-workouts';
import { useIsPro } from '@/state/use-is-pro';
import { SPACING } from '@/theme/metrics';
import { CardSegment } from '@/ui/card';
import { CONTENT_COLUMN_STYLE, Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';

import { HealthBanner } from './health-banner';
import { HistoryFooter } from './history-footer';
import { TodayCard } from './today-card';
import { useToday } from '@/components/use-today';
import { WorkoutRow } from './workout-row';

/** FlashList would otherwise scroll a newly saved workout out of view. */
const VISIBLE_CONTENT_POSITION = { disabled: true };

export function WorkoutsScreen(): ReactNode {
  const workouts = useAllWorkouts();
  const today = useToday();
  const recordHolders = useMemo(() => new Set(computePersonalBests(workouts).values()), [workouts]);
  const isLimited =
    findExceededLimit({ visibleWorkoutCount: workouts.length }, useIsPro()) !== null;
  const visibleWorkouts = isLimited ? workouts.slice(0, FREE_LIMITS.visibleWorkoutCount) : workouts;
  const listRef = useRef<FlashListRef<Workout>>(null);
  useScrollToTop(listRef);

  return (
    <Screen isTab>
      <FlashList
        ref={listRef}
        data={visibleWorkouts}
        keyExtractor={(workout) => workout.id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === visibleWorkouts.length - 1}>
            <WorkoutRow workout={item} today={today} isPersonalBest={recordHolders.has(item)} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <SectionHeader variant="largeTitle" title="Workouts" />
            <TodayCard workouts={workouts} today={today} />
            <HealthBanner />
            <SectionHeader title="History" />
          </View>
        }
        ListFooterComponent={
          <HistoryFooter workoutCount={workouts.length} visibleCount={visibleWorkouts.length} />
        }
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN_STYLE, paddingBottom: SPACING.xl },
  header: { gap: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
