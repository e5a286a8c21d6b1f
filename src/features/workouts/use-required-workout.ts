import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

/**
 * Navigates to the Workouts tab when `workout` is `null`. Returns the last non-null `workout`, so
 * that the screen keeps its content during the closing transition.
 */
export function useRequiredWorkout<Workout extends object>(
  workout: Workout | null,
): Workout | null {
  const [lastWorkout, setLastWorkout] = useState(workout);
  if (workout !== null && workout !== lastWorkout) setLastWorkout(workout);

  const shouldDismiss = useIsFocused() && workout === null;
  useEffect(() => {
    if (shouldDismiss) router.dismissTo('/workouts');
  }, [shouldDismiss]);

  return workout ?? lastWorkout;
}
