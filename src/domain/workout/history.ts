import { getYearMonth } from './local-date';
import type { Workout } from './workout';

/** Returns the workouts of each `YYYY-MM` month, in their given order. */
export function groupByMonth(workouts: readonly Workout[]): Map<string, Workout[]> {
  const workoutsByMonth = new Map<string, Workout[]>();
  for (const workout of workouts) {
    const yearMonth = getYearMonth(workout.localDate);
    const monthWorkouts = workoutsByMonth.get(yearMonth) ?? [];
    monthWorkouts.push(workout);
    workoutsByMonth.set(yearMonth, monthWorkouts);
  }
  return workoutsByMonth;
}

/** Returns both lists, newest first. For an ID in both, the entry of `workouts` is kept. */
export function mergeWorkouts(
  workouts: readonly Workout[],
  addedWorkouts: readonly Workout[],
): Workout[] {
  const workoutsById = new Map(
    [...addedWorkouts, ...workouts].map((workout) => [workout.id, workout]),
  );
  return [...workoutsById.values()].sort((first, second) =>
    first.startedAt < second.startedAt ? 1 : -1,
  );
}
