import { addSeconds } from 'date-fns/addSeconds';

import { getYearMonth, needsHealthWrite, type Workout } from '@/domain/workout';
import type { HealthService } from '@/services/health';
import { HEALTH_OUTBOX_FORMAT, type HealthOutbox } from '@/storage/workout-formats';

import type { Persistence } from './persistence';
import type { WorkoutHistoryStore } from './workout-history-store';

type PendingDeletion = HealthOutbox['pendingDeletions'][number];

/**
 * Mirrors the history to the health store through a write-ahead outbox: an entry is stored before
 * the history changes and removed after the health store matches the history. Health writes are
 * idempotent, so the process may die at any point.
 */
export interface HealthSync {
  /** Resolves with whether the workout has reached storage, without waiting for the health store. */
  saveWorkout(workout: Workout): Promise<boolean>;
  /** Resolves with whether the deletion has reached storage, without waiting for the health store. */
  deleteWorkout(workout: Workout): Promise<boolean>;
  /** Attempts every outbox entry once. Entries that fail remain for the next call. */
  flushOutbox(): Promise<void>;
}

function didResolve(promise: Promise<unknown>): Promise<boolean> {
  return promise.then(
    () => true,
    () => false,
  );
}

export function createHealthSync(
  persistence: Persistence,
  history: WorkoutHistoryStore,
  health: HealthService,
): HealthSync {
  const outbox = persistence.openStore(HEALTH_OUTBOX_FORMAT);
  let flushQueue = Promise.resolve();
  let startedChangeCount = 0;
  let finishedChangeCount = 0;

  async function flushDeletion({ workoutId, yearMonth }: PendingDeletion): Promise<boolean> {
    const workouts = await history.loadMonth(yearMonth);
    if (!workouts) return false;
    // The workout remains when the process died before its month was written.
    if (workouts.some(({ id }) => id === workoutId)) return true;
    return didResolve(health.deleteWorkout(workoutId));
  }

  async function writeWorkout(workout: Workout): Promise<void> {
    const healthSampleId = await health.saveWorkout({
      workoutId: workout.id,
      startDate: new Date(workout.startedAt),
      endDate: addSeconds(workout.startedAt, workout.activeSeconds),
      kcal: workout.kcal,
    });
    await history.updateWorkout(workout, { healthSampleId });
  }

  async function flushMonth(yearMonth: string): Promise<boolean> {
    const workouts = await history.loadMonth(yearMonth);
    if (!workouts) return false;
    let isComplete = true;
    for (const workout of workouts.filter(needsHealthWrite)) {
      if (!(await didResolve(writeWorkout(workout)))) isComplete = false;
    }
    return isComplete;
  }

  async function flushEntries(): Promise<void> {
    if ((await health.getStatus().catch(() => null)) !== 'granted') return;
    await outbox.waitUntilIdle();
    const initialChangeCount = finishedChangeCount;
    const { pendingDeletions, pendingMonths } = outbox.getState().value;
    const completedEntries = new Set<PendingDeletion | string>();
    for (const deletion of pendingDeletions) {
      if (await flushDeletion(deletion)) completedEntries.add(deletion);
    }
    for (const yearMonth of pendingMonths) {
      if (await flushMonth(yearMonth)) completedEntries.add(yearMonth);
    }
    // A concurrent change may depend on these entries; the flush that follows it removes them.
    if (completedEntries.size === 0 || startedChangeCount !== initialChangeCount) return;
    await outbox.updateValue((entries) => ({
      pendingDeletions: entries.pendingDeletions.filter((entry) => !completedEntries.has(entry)),
      pendingMonths: entries.pendingMonths.filter((entry) => !completedEntries.has(entry)),
    }));
  }

  function flushOutbox(): Promise<void> {
    // Flushes run one at a time, so a deletion never overtakes the write of the same workout.
    flushQueue = flushQueue.then(flushEntries);
    return flushQueue;
  }

  async function changeHistory(
    addEntry: (entries: HealthOutbox) => HealthOutbox,
    applyChange: () => Promise<boolean>,
  ): Promise<boolean> {
    startedChangeCount += 1;
    await outbox.updateValue(addEntry);
    const isStored = await applyChange();
    finishedChangeCount += 1;
    void flushOutbox();
    return isStored;
  }

  async function addOrRollBack(workout: Workout): Promise<boolean> {
    const isStored = await history.addWorkouts([workout]);
    // The workout stays active after a failure, and must not be in the history as well.
    if (!isStored) await history.removeWorkout(workout);
    return isStored;
  }

  return {
    flushOutbox,
    saveWorkout(workout) {
      const yearMonth = getYearMonth(workout.localDate);
      return changeHistory(
        (entries) => ({
          ...entries,
          pendingMonths: [...new Set([...entries.pendingMonths, yearMonth])],
        }),
        () => addOrRollBack(workout),
      );
    },
    deleteWorkout(workout) {
      const deletion = { workoutId: workout.id, yearMonth: getYearMonth(workout.localDate) };
      return changeHistory(
        (entries) => ({ ...entries, pendingDeletions: [...entries.pendingDeletions, deletion] }),
        () => history.removeWorkout(workout),
      );
    },
  };
}
