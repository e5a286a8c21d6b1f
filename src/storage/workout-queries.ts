import { computeDayTotals, type DayTotals, formatLocalDate, getYearMonth } from '@/domain/workout';

import type { KeyValueStorage } from './key-value-storage';
import { readStoredValue } from './stored-value';
import { defineWorkoutMonthFormat, WORKOUT_MONTH_KEY_PREFIX } from './workout-formats';

/** Returns every stored month as `YYYY-MM`. */
export async function listWorkoutMonths(storage: KeyValueStorage): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(WORKOUT_MONTH_KEY_PREFIX))
    .map((key) => key.slice(WORKOUT_MONTH_KEY_PREFIX.length));
}

/** Reads one month from storage, without any store. An unreadable month counts as empty. */
export async function readDayTotals(storage: KeyValueStorage, date: Date): Promise<DayTotals> {
  const format = defineWorkoutMonthFormat(getYearMonth(formatLocalDate(date)));
  const result = await readStoredValue(storage, format);
  return computeDayTotals(result.status === 'ready' ? result.value : [], date);
}
