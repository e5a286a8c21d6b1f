import { useMemo } from 'react';

import { computePersonalBests, getPersonalBestCatches } from '@/domain/workout';

import { useAllWorkouts } from './use-all-workouts';

/** Returns the most catches saved for the pattern in any rotation, or `null` without a record. */
export function usePersonalBest(notation: string | null, handStyle: string): number | null {
  const workouts = useAllWorkouts();
  const personalBests = useMemo(() => computePersonalBests(workouts), [workouts]);
  return useMemo(
    () => (notation === null ? null : getPersonalBestCatches(personalBests, notation, handStyle)),
    [personalBests, notation, handStyle],
  );
}
