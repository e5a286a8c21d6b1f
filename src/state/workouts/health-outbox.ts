import { addSeconds } from 'date-fns/addSeconds';

import { getYearMonth, needsHealthWrite, type Workout } from '@/domain/workout';
import type { HealthService, HealthWorkout } from '@/services/health';
import type { HealthOutbox } from '@/storage/workout-formats';

import type { WorkoutHistoryStore } from './workout-history-store';

/**
 * Before Android 14, deleting a record that does not exist rejects with the same error code as a
 * transient failure. Without a limit, such a deletion would be attempted on every foreground.
 */
export const MAX_DELETION_ATTEMPT_COUNT = 50;

type PendingDeletion = HealthOutbox['pendingDeletions'][number];

interface OutboxDependencies {
  history: WorkoutHistoryStore;
  health: HealthService;
}

/** Attempts each entry of `outbox` once, and resolves with the entries that must be retried. */
export async function processOutbox(
  outbox: HealthOutbox,
  dependencies: OutboxDependencies,
): Promise<HealthOutbox> {
  const pendingDeletions: PendingDeletion[] = [];
  for (const deletion of outbox.pendingDeletions) {
    const attemptCount = deletion.attemptCount + 1;
    const isComplete = await processDeletion(deletion, dependencies);
    if (!isComplete && attemptCount < MAX_DELETION_ATTEMPT_COUNT) {
      pendingDeletions.push({ ...deletion, attemptCount });
    }
  }

  const pendingMonths: string[] = [];
  for (const yearMonth of listPendingMonths(outbox, dependencies.history)) {
    const isComplete = await processMonth(yearMonth, dependencies);
    if (!isComplete) pendingMonths.push(yearMonth);
  }
  return { pendingMonths, pendingDeletions };
}

/** Includes the months of loaded, unwritten workouts, whose outbox entry may have failed to store. */
function listPendingMonths(outbox: HealthOutbox, history: WorkoutHistoryStore): Set<string> {
  const unwrittenWorkouts = history.getState().workouts.filter(needsHealthWrite);
  return new Set([
    ...outbox.pendingMonths,
    ...unwrittenWorkouts.map(({ localDate }) => getYearMonth(localDate)),
  ]);
}

async function processDeletion(
  { workoutId, yearMonth }: PendingDeletion,
  { history, health }: OutboxDependencies,
): Promise<boolean> {
  const workouts = await history.loadMonth(yearMonth);
  if (!workouts) return false;
  // The entry is obsolete when the deletion from the history never reached storage.
  if (workouts.some(({ id }) => id === workoutId)) return true;
  try {
    await health.deleteWorkout(workoutId);
    return true;
  } catch {
    return false;
  }
}

async function processMonth(
  yearMonth: string,
  { history, health }: OutboxDependencies,
): Promise<boolean> {
  const workouts = await history.loadMonth(yearMonth);
  if (!workouts) return false;
  let isComplete = true;
  for (const workout of workouts.filter(needsHealthWrite)) {
    const healthSampleId = await health.saveWorkout(toHealthWorkout(workout)).catch(() => null);
    const isConfirmed =
      healthSampleId !== null && (await history.updateWorkout(workout, { healthSampleId }));
    if (!isConfirmed) isComplete = false;
  }
  return isComplete;
}

function toHealthWorkout({ id, startedAt, activeSeconds, kcal }: Workout): HealthWorkout {
  return {
    workoutId: id,
    startDate: new Date(startedAt),
    endDate: addSeconds(startedAt, activeSeconds),
    kcal,
  };
}
