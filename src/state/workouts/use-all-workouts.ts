import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Workout } from '@/domain/workout';

import { useStores } from '../stores-context';

/** Returns the recent workouts at once, and the whole history when older months have loaded. */
export function useAllWorkouts(): readonly Workout[] {
  const { workouts } = useStores();
  useEffect(() => {
    void workouts.loadAllMonths();
  }, [workouts]);
  return useStore(workouts, (state) => state.workouts);
}
