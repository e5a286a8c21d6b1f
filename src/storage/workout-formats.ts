import * as v from 'valibot';

import { ActiveWorkoutSchema, type Workout, WorkoutSchema } from '@/domain/workout';

import type { KeyValueStorage } from './key-value-storage';
import { defineFieldsFormat, defineListFormat, type StoredFormat } from './stored-format';

const WORKOUT_MONTH_KEY_PREFIX = 'workouts/';

/** One key per month keeps each row small and lets the app load old months on demand. */
export function defineWorkoutMonthFormat(yearMonth: string): StoredFormat<readonly Workout[]> {
  return defineListFormat({ key: WORKOUT_MONTH_KEY_PREFIX + yearMonth, schema: WorkoutSchema });
}

/** Returns every stored month as `YYYY-MM`. */
export async function listWorkoutMonths(storage: KeyValueStorage): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(WORKOUT_MONTH_KEY_PREFIX))
    .map((key) => key.slice(WORKOUT_MONTH_KEY_PREFIX.length));
}

/** A list, because a second workout can start while the first has failed to load. */
export const ACTIVE_WORKOUTS_FORMAT = defineListFormat({
  key: 'active-workouts',
  schema: ActiveWorkoutSchema,
});

const PendingDeletionSchema = v.object({
  workoutId: v.string(),
  yearMonth: v.string(),
  attemptCount: v.number(),
});

const HealthOutboxSchema = v.object({
  /** Months that may contain a workout for which `needsHealthWrite` is true. */
  pendingMonths: v.array(v.string()),
  pendingDeletions: v.array(PendingDeletionSchema),
});

export type HealthOutbox = v.InferOutput<typeof HealthOutboxSchema>;

export const HEALTH_OUTBOX_FORMAT = defineFieldsFormat({
  key: 'health-outbox',
  schema: HealthOutboxSchema,
  defaultValue: { pendingMonths: [], pendingDeletions: [] },
});

export const HEALTH_PERMISSION_FORMAT = defineFieldsFormat({
  key: 'health-permission',
  schema: v.object({ wasDenied: v.boolean() }),
  defaultValue: { wasDenied: false },
});
