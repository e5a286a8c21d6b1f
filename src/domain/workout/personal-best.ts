import { computeRotationKey, parseSiteswap } from '@/domain/siteswap';

import type { Workout } from './workout';

/** The workout with the best run of each pattern, by `computePatternKey`. */
export type PersonalBests = ReadonlyMap<string, Workout>;

/** Returns a key that is equal for the rotations and repetitions of a pattern: `531`, `153153`. */
function computePatternKey(notation: string, handStyle: string): string {
  const result = parseSiteswap(notation);
  return `${handStyle} ${result.ok ? computeRotationKey(result.siteswap) : notation}`;
}

/** Of two equal runs, the earlier one is better. */
function isBetterRun(workout: Workout, bestWorkout: Workout | undefined): boolean {
  if (!bestWorkout) return true;
  const catchDifference = (workout.bestRunCatches ?? 0) - (bestWorkout.bestRunCatches ?? 0);
  return catchDifference === 0 ? workout.startedAt < bestWorkout.startedAt : catchDifference > 0;
}

function selectBestRuns(
  workouts: readonly Workout[],
  getKey: (notation: string, handStyle: string) => string,
): PersonalBests {
  const bestsByKey = new Map<string, Workout>();
  for (const workout of workouts) {
    if (workout.patternNotation === null || workout.bestRunCatches === null) continue;
    const key = getKey(workout.patternNotation, workout.handStyle);
    if (isBetterRun(workout, bestsByKey.get(key))) bestsByKey.set(key, workout);
  }
  return bestsByKey;
}

export function computePersonalBests(workouts: readonly Workout[]): PersonalBests {
  // Grouping by text first avoids parsing the notation of every workout.
  const candidates = selectBestRuns(workouts, (notation, handStyle) => `${handStyle} ${notation}`);
  return selectBestRuns([...candidates.values()], computePatternKey);
}

/** Returns the most catches recorded for the pattern in any rotation, or `null` without any. */
export function getPersonalBestCatches(
  personalBests: PersonalBests,
  notation: string,
  handStyle: string,
): number | null {
  return personalBests.get(computePatternKey(notation, handStyle))?.bestRunCatches ?? null;
}

/** Returns whether `workout` has the best run of its pattern, or will have it once it is saved. */
export function isPersonalBest(personalBests: PersonalBests, workout: Workout): boolean {
  const { id, patternNotation, handStyle, bestRunCatches } = workout;
  if (patternNotation === null || bestRunCatches === null) return false;
  const bestWorkout = personalBests.get(computePatternKey(patternNotation, handStyle));
  return bestWorkout?.id === id || isBetterRun(workout, bestWorkout);
}
