import { useMemo } from 'react';

import { computePersonalBests, getPersonalBestCatches, type PersonalBests } from '@/domain/workout';

import { useAllWorkouts } from './use-all-workouts';

export function usePersonalBests(): PersonalBests {
  const workouts = useAllWorkouts();
  return useMemo(() => computePersonalBests(workouts), [workouts]);
}

/** Returns the most catches saved for the pattern in any rotation, or `null` without any. */
export function usePersonalBest(notation: string | null, handStyle: string): number | null {
  const personalBests = usePersonalBests();
  return useMemo(
    () => (notation === null ? null : getPersonalBestCatches(personalBests, notation, handStyle)),
    [personalBests, notation, handStyle],
  );
}
