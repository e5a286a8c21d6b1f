import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

/**
 * Returns to the Workouts tab when `workout` is `null`. The result is the last workout that was
 * not, so that the screen keeps its content while it closes.
 */
export function useWorkoutOrLeave<Workout extends object>(workout: Workout | null): Workout | null {
  const [lastWorkout, setLastWorkout] = useState(workout);
  if (workout !== null && workout !== lastWorkout) setLastWorkout(workout);

  const shouldLeave = useIsFocused() && workout === null;
  useEffect(() => {
    if (shouldLeave) router.dismissTo('/workouts');
  }, [shouldLeave]);

  return workout ?? lastWorkout;
}
