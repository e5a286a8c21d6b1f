import type { WidgetSource } from '@/domain/widgets';
import { listRecentMonths, type Workout } from '@/domain/workout';

import { FAVORITES_FORMAT } from './favorites-format';
import type { KeyValueStorage } from './key-value-storage';
import type { StoredFormat } from './stored-format';
import { readStoredValue } from './stored-value';
import { WIDGET_OPTIONS_FORMAT } from './widget-options-format';
import { defineWorkoutMonthFormat } from './workout-formats';

/** Returns `null` after a failed read. A damaged or newer value counts as empty, as in the app. */
async function readValue<Value>(
  storage: KeyValueStorage,
  format: StoredFormat<Value>,
): Promise<Value | null> {
  const result = await readStoredValue(storage, format);
  if (result.status === 'read-failed') return null;
  return result.status === 'ready' ? result.value : format.decodeRecords([]).value;
}

/** Reads what the widgets show on `date`, without any store. Returns `null` if a read fails. */
export async function readWidgetSource(
  storage: KeyValueStorage,
  date: Date,
): Promise<WidgetSource | null> {
  const favorites = await readValue(storage, FAVORITES_FORMAT);
  const options = await readValue(storage, WIDGET_OPTIONS_FORMAT);
  if (!favorites || !options) return null;

  const workouts: Workout[] = [];
  for (const yearMonth of listRecentMonths(date)) {
    const monthWorkouts = await readValue(storage, defineWorkoutMonthFormat(yearMonth));
    if (!monthWorkouts) return null;
    workouts.push(...monthWorkouts);
  }
  return { favorites, options, workouts };
}
