import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactNode, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/components/use-today';
import { FREE_LIMITS } from '@/domain/entitlement';
import type { Workout } from '@/domain/workout';
import { useIsLocked } from '@/state/purchase/use-is-locked';
import { useAllWorkouts } from '@/state/workouts/use-all-workouts';
import { usePersonalBests } from '@/state/workouts/use-personal-best';
import { SPACING } from '@/theme/metrics';
import { CardSegment } from '@/ui/card';
import { CONTENT_COLUMN_STYLE, NO_SCROLL_ANCHORING, Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';

import { HealthBanner } from './health-banner';
import { HistoryStatus } from './history-status';
import { TodayCard } from './today-card';
import { WorkoutRow } from './workout-row';

export function WorkoutsScreen(): ReactNode {
  const workouts = useAllWorkouts();
  const today = useToday();
  const personalBests = usePersonalBests();
  const bestWorkouts = useMemo(() => new Set(personalBests.values()), [personalBests]);
  const isLimited = useIsLocked({ visibleWorkoutCount: workouts.length });
  const visibleWorkouts = isLimited ? workouts.slice(0, FREE_LIMITS.visibleWorkoutCount) : workouts;
  const listRef = useRef<FlashListRef<Workout>>(null);
  useScrollToTop(listRef);

  return (
    <Screen isTab>
      <FlashList
        // Rows under `display: none` measure 0 high; an emptied list would keep that estimate.
        key={String(workouts.length === 0)}
        ref={listRef}
        data={visibleWorkouts}
        keyExtractor={(workout) => workout.id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === visibleWorkouts.length - 1}>
            <WorkoutRow workout={item} today={today} isPersonalBest={bestWorkouts.has(item)} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <View style={styles.section}>
            <SectionHeader variant="largeTitle" title="Workouts" />
            <TodayCard workouts={workouts} today={today} />
            <HealthBanner />
            {workouts.length > 0 && <SectionHeader title="History" />}
          </View>
        }
        ListFooterComponent={
          <View style={styles.section}>
            <HistoryStatus workoutCount={workouts.length} visibleCount={visibleWorkouts.length} />
          </View>
        }
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN_STYLE, paddingBottom: SPACING.xl },
  section: { gap: SPACING.md, paddingTop: SPACING.md },
});
