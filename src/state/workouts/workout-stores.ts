import type { Services } from '@/services/services';

import type { Persistence } from '../persistence';
import type { ToastStore } from '../toast-store';
import { type ActiveWorkoutStore, createActiveWorkoutStore } from './active-workout-store';
import { createHealthStore, type HealthStore } from './health-store';
import { createHealthSync, type HealthSync } from './health-sync';
import { createWorkoutHistoryStore, type WorkoutHistoryStore } from './workout-history-store';

export interface WorkoutStores {
  activeWorkout: ActiveWorkoutStore;
  health: HealthStore;
  /** `deleteWorkout` replaces `removeWorkout`, so that every deletion reaches the health store. */
  workouts: Omit<WorkoutHistoryStore, 'removeWorkout'> & Pick<HealthSync, 'deleteWorkout'>;
}

export function createWorkoutStores(
  persistence: Persistence,
  toasts: ToastStore,
  services: Pick<Services, 'clock' | 'health' | 'idGenerator' | 'storage'>,
): WorkoutStores {
  const history = createWorkoutHistoryStore(persistence, services);
  const sync = createHealthSync(persistence, history, services.health);
  const healthStore = createHealthStore({ persistence, health: services.health, sync, toasts });
  return {
    activeWorkout: createActiveWorkoutStore({ persistence, services, history, sync, healthStore }),
    health: healthStore,
    workouts: { ...history, deleteWorkout: sync.deleteWorkout },
  };
}
