import { isSameDay } from 'date-fns/isSameDay';

import { type FavoriteDraft, getCustomName } from '@/domain/favorites';
import { NO_PATTERN, type Workout, type WorkoutPattern } from '@/domain/workout';
import type { RecentPattern } from '@/storage/recents-format';

export function toWorkoutPattern(pattern: FavoriteDraft): WorkoutPattern {
  return {
    patternNotation: pattern.notation,
    patternName: getCustomName(pattern),
    handStyle: pattern.settings.handStyle,
  };
}

export function isSamePattern(first: WorkoutPattern, second: WorkoutPattern): boolean {
  return (
    first.patternNotation === second.patternNotation &&
    first.patternName === second.patternName &&
    first.handStyle === second.handStyle
  );
}

/** Returns `lastViewed` if it was viewed today and after `lastWorkout`, else that workout's pattern. */
export function selectInitialPattern(
  lastViewed: RecentPattern | undefined,
  lastWorkout: Workout | undefined,
  now: Date,
): WorkoutPattern {
  if (!lastViewed || !isSameDay(lastViewed.viewedAt, now)) return lastWorkout ?? NO_PATTERN;
  if (lastWorkout && lastWorkout.endedAt >= lastViewed.viewedAt) return lastWorkout;
  return toWorkoutPattern(lastViewed);
}
