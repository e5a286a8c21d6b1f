import { parseSiteswap } from '@/domain/siteswap';

import type { Workout } from './workout';

/** The workout that holds the record, by `computeRecordKey`. */
type PersonalBests = ReadonlyMap<string, Workout>;

/** Returns text that is equal for the rotations and repetitions of a pattern: `531`, `153153`. */
function computeRotationKey(notation: string): string {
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

function computeRecordKey(notation: string, handStyle: string): string {
  return `${handStyle} ${computeRotationKey(notation)}`;
}

/** Of two equal runs, the earlier one holds the record. */
function isBetterRun(workout: Workout, recordHolder: Workout | undefined): boolean {
  if (!recordHolder) return true;
  const catchDifference = (workout.bestRunCatches ?? 0) - (recordHolder.bestRunCatches ?? 0);
  return catchDifference === 0 ? workout.startedAt < recordHolder.startedAt : catchDifference > 0;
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
  return selectBestRuns([...candidates.values()], computeRecordKey);
}

/** Returns the most catches recorded for the pattern in any rotation, or `null` without a record. */
export function getPersonalBestCatches(
  personalBests: PersonalBests,
  notation: string,
  handStyle: string,
): number | null {
  return personalBests.get(computeRecordKey(notation, handStyle))?.bestRunCatches ?? null;
}
