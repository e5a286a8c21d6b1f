import { completeWorkout, NO_PATTERN, startWorkout, type Workout } from '@/domain/workout';
import { createPersistence } from '@/state/persistence';
import { createToastStore } from '@/state/toast-store';
import { createWorkoutStores, type WorkoutStores } from '@/state/workouts/workout-stores';

import type { FakeClock } from './fakes/clock';

type WorkoutServices = Parameters<typeof createWorkoutStores>[2];

/** Returns a saved 10-minute workout. `startTime` without an offset is local, and is also the ID. */
export function buildWorkout(startTime: string, overrides: Partial<Workout> = {}): Workout {
  const activeWorkout = startWorkout(startTime, NO_PATTERN, new Date(startTime));
  const activeMs = (overrides.activeSeconds ?? 600) * 1000;
  return { ...completeWorkout({ ...activeWorkout, activeMs }), ...overrides };
}

/** Creates and loads the workout stores as a launch does. */
export async function launchWorkoutStores(services: WorkoutServices): Promise<WorkoutStores> {
  const persistence = createPersistence(services.storage);
  const stores = createWorkoutStores(persistence, createToastStore(), services);
  await persistence.waitUntilIdle();
  await stores.health.refreshStatus();
  return stores;
}

/** Stores `workouts` as an earlier launch would have. */
export async function seedWorkouts(
  services: WorkoutServices,
  workouts: readonly Workout[],
): Promise<void> {
  await (await launchWorkoutStores(services)).workouts.addWorkouts(workouts);
}

/** Starts a workout and ends it `activeSeconds` later. */
export async function runWorkout(
  { activeWorkout }: WorkoutStores,
  clock: FakeClock,
  activeSeconds: number,
): Promise<void> {
  await activeWorkout.startWorkout(NO_PATTERN);
  clock.offsetMs += activeSeconds * 1000;
  activeWorkout.actor.send({ type: 'END' });
}

/** Resolves after every promise chain that waits only for fakes. Requires a real `setImmediate`. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
