import { parseSiteswap } from '@/domain/siteswap';

import type { Workout } from './workout';

/** The workout that holds the record, by `computePatternKey`. */
export type PersonalBests = ReadonlyMap<string, Workout>;

/** Returns text that is equal for the rotations and repetitions of a pattern: `531`, `153153`. */
function computePatternKey(notation: string): string {
  const result = parseSiteswap(notation);
  if (!result.ok) return notation;
  const { tokens } = result.siteswap;
  const rotations = new Set(
    tokens.map((_, index) => [...tokens.slice(index), ...tokens.slice(0, index)].join(' ')),
  );
  const [smallestRotation] = [...rotations].sort();
  // A sequence has as many distinct rotations as its shortest repeating unit has tokens.
  return smallestRotation.split(' ', rotations.size).join(' ');
}

/** Of two equal runs, the earlier one holds the record. */
function isBetterRun(workout: Workout, recordHolder: Workout | undefined): boolean {
  if (!recordHolder) return true;
  const catchDifference = (workout.bestRunCatches ?? 0) - (recordHolder.bestRunCatches ?? 0);
  return catchDifference === 0 ? workout.startedAt < recordHolder.startedAt : catchDifference > 0;
}

export function computePersonalBests(workouts: readonly Workout[]): PersonalBests {
  // Grouping by text first parses each distinct notation once.
  const bestsByNotation = new Map<string, Workout>();
  for (const workout of workouts) {
    const { patternNotation, bestRunCatches } = workout;
    if (patternNotation === null || bestRunCatches === null) continue;
    if (isBetterRun(workout, bestsByNotation.get(patternNotation))) {
      bestsByNotation.set(patternNotation, workout);
    }
  }

  const bestsByKey = new Map<string, Workout>();
  for (const [notation, workout] of bestsByNotation) {
    const key = computePatternKey(notation);
    if (isBetterRun(workout, bestsByKey.get(key))) bestsByKey.set(key, workout);
  }
  return bestsByKey;
}

/** Returns the most catches recorded for the pattern in any rotation, or `null` without a record. */
export function getPersonalBestCatches(
  personalBests: PersonalBests,
  notation: string,
): number | null {
  return personalBests.get(computePatternKey(notation))?.bestRunCatches ?? null;
}
