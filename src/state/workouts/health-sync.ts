import { getYearMonth, type Workout } from '@/domain/workout';
import type { HealthService } from '@/services/health';
import { HEALTH_OUTBOX_FORMAT, type HealthOutbox } from '@/storage/workout-formats';

import type { Persistence } from '../persistence';
import { processOutbox } from './health-outbox';
import type { WorkoutHistoryStore } from './workout-history-store';

/**
 * Mirrors the history to the health store through a write-ahead outbox: an entry is stored before
 * the history changes and removed after the health store matches the history. Health writes are
 * idempotent, so the process may be killed at any point.
 *
 * `saveWorkout` and `deleteWorkout` do not wait for the health store. They resolve `false`, with
 * the history unchanged, when the change could not be stored.
 */
export interface HealthSync {
  saveWorkout(workout: Workout): Promise<boolean>;
  deleteWorkout(workout: Workout): Promise<boolean>;
  /** Attempts every outbox entry once. Entries that fail remain for the next call. */
  flushOutbox(): Promise<void>;
}

function isOutboxEmpty({ pendingMonths, pendingDeletions }: HealthOutbox): boolean {
  return pendingMonths.length === 0 && pendingDeletions.length === 0;
}

export function createHealthSync(
  persistence: Persistence,
  history: WorkoutHistoryStore,
  health: HealthService,
): HealthSync {
  const outboxStore = persistence.openStore(HEALTH_OUTBOX_FORMAT);
  let flushQueue = Promise.resolve();
  let activeChangeCount = 0;

  async function runFlush(): Promise<void> {
    if ((await health.getStatus().catch(() => null)) !== 'granted') return;
    await outboxStore.waitUntilIdle();
    // The entry of an unfinished change would appear complete. That change flushes when it ends.
    if (activeChangeCount > 0) return;

    const initialOutbox = outboxStore.getState().value;
    const remainingOutbox = await processOutbox(initialOutbox, { history, health });
    if (isOutboxEmpty(initialOutbox) && isOutboxEmpty(remainingOutbox)) return;
    // After a concurrent change every entry stays, for the flush that follows the change.
    await outboxStore.updateValue((outbox) =>
      outbox === initialOutbox ? remainingOutbox : outbox,
    );
  }

  function flushOutbox(): Promise<void> {
    // Flushes run serially, so a deletion never precedes the write of the same workout.
    flushQueue = flushQueue.then(runFlush);
    return flushQueue;
  }

  async function changeHistory(applyChange: () => Promise<boolean>): Promise<boolean> {
    activeChangeCount += 1;
    try {
      return await applyChange();
    } finally {
      activeChangeCount -= 1;
      void flushOutbox();
    }
  }

  async function addWorkout(workout: Workout): Promise<boolean> {
    // A failed outbox write does not refuse the save: `processOutbox` also scans the history.
    await outboxStore.updateValue((outbox) => ({
      ...outbox,
      pendingMonths: [...new Set([...outbox.pendingMonths, getYearMonth(workout.localDate)])],
    }));
    const isStored = await history.addWorkouts([workout]);
    if (!isStored) await history.removeWorkout(workout);
    return isStored;
  }

  function enqueueDeletion({ id, localDate }: Workout): Promise<boolean> {
    const deletion = { workoutId: id, yearMonth: getYearMonth(localDate), attemptCount: 0 };
    return outboxStore.updateValue((outbox) => ({
      ...outbox,
      pendingDeletions: [...outbox.pendingDeletions, deletion],
    }));
  }

  async function removeWorkout(workout: Workout): Promise<boolean> {
    // An imported workout was never written to the health store.
    if (!workout.isImported && !(await enqueueDeletion(workout))) return false;
    const isStored = await history.removeWorkout(workout);
    if (!isStored) await history.addWorkouts([workout]);
    return isStored;
  }

  return {
    flushOutbox,
    saveWorkout: (workout) => changeHistory(() => addWorkout(workout)),
    deleteWorkout: (workout) => changeHistory(() => removeWorkout(workout)),
  };
}
