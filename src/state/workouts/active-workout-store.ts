import { type ActorRefFrom, createActor, waitFor } from 'xstate';

import { type ActiveWorkout, getYearMonth, type WorkoutPattern } from '@/domain/workout';
import type { Services } from '@/services/services';
import { ACTIVE_WORKOUTS_FORMAT } from '@/storage/workout-formats';

import type { Persistence } from '../persistence';
import type { HealthStore } from './health-store';
import type { HealthSync } from './health-sync';
import type { WorkoutHistoryStore } from './workout-history-store';
import { workoutMachine } from './workout-machine';

type WorkoutActor = ActorRefFrom<typeof workoutMachine>;

export interface ActiveWorkoutStore {
  readonly actor: WorkoutActor;
  /** Starts the timer at once, then asks for health permission and reads the body mass. */
  startWorkout(pattern: WorkoutPattern): Promise<void>;
  /** Resolves with whether the ended workout is now in the history. */
  saveWorkout(): Promise<boolean>;
}

interface ActiveWorkoutDependencies {
  persistence: Persistence;
  services: Pick<Services, 'clock' | 'health' | 'idGenerator'>;
  history: WorkoutHistoryStore;
  sync: HealthSync;
  healthStore: HealthStore;
}

/** Writes each change of the actor's workout to storage, and restores a stored workout. */
function persistActor(
  actor: WorkoutActor,
  persistence: Persistence,
  history: WorkoutHistoryStore,
): void {
  const storedWorkouts = persistence.openStore(ACTIVE_WORKOUTS_FORMAT);
  let persistedWorkout: ActiveWorkout | null = null;

  /** The process can be killed between writing the history and removing the active workout. */
  async function discardIfSaved({ id, localDate }: ActiveWorkout): Promise<void> {
    const workouts = await history.loadMonth(getYearMonth(localDate));
    if (!workouts?.some((workout) => workout.id === id)) return;
    actor.send({ type: 'END' });
    actor.send({ type: 'DISCARD' });
  }

  actor.subscribe(({ context: { workout } }) => {
    if (workout === persistedWorkout) return;
    const changedId = (workout ?? persistedWorkout)?.id;
    persistedWorkout = workout;
    void storedWorkouts.updateValue((workouts) => {
      const otherWorkouts = workouts.filter(({ id }) => id !== changedId);
      return workout ? [workout, ...otherWorkouts] : otherWorkouts;
    });
  });

  storedWorkouts.subscribe(({ value: [workout] }) => {
    if (!workout || !actor.getSnapshot().matches('idle')) return;
    persistedWorkout = workout;
    actor.send({ type: 'RESTORE', workout });
    void discardIfSaved(workout);
  });
}

export function createActiveWorkoutStore({
  persistence,
  services: { clock, health, idGenerator },
  history,
  sync,
  healthStore,
}: ActiveWorkoutDependencies): ActiveWorkoutStore {
  const input = { clock, idGenerator, saveWorkout: sync.saveWorkout };
  const actor = createActor(workoutMachine, { input }).start();
  persistActor(actor, persistence, history);

  async function updateBodyMass(): Promise<void> {
    if (actor.getSnapshot().matches('idle')) return;
    const bodyMassKg = await health.getBodyMassKg().catch(() => null);
    if (bodyMassKg) actor.send({ type: 'UPDATE', changes: { bodyMassKg } });
  }

  // The store publishes after every status check: at Start, after the prompt and on foreground.
  healthStore.subscribe(() => void updateBodyMass());

  return {
    actor,
    startWorkout(pattern) {
      actor.send({ type: 'START', pattern });
      return healthStore.requestPermission();
    },
    async saveWorkout() {
      actor.send({ type: 'SAVE' });
      const snapshot = await waitFor(actor, (state) => !state.matches('saving'));
      return snapshot.matches('idle');
    },
  };
}
