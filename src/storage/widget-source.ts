import { subWeeks } from 'date-fns/subWeeks';

import type { WidgetSource } from '@/domain/widgets';
import { formatLocalDate, getYearMonth } from '@/domain/workout';

import { FAVORITES_FORMAT } from './favorites-format';
import type { KeyValueStorage } from './key-value-storage';
import type { StoredFormat } from './stored-format';
import { readStoredValue } from './stored-value';
import { WIDGET_OPTIONS_FORMAT } from './widget-options-format';
import { defineWorkoutMonthFormat } from './workout-formats';

/** Reads what the widgets show on `date`, without any store. An unreadable key counts as empty. */
export async function readWidgetSource(
  storage: KeyValueStorage,
  date: Date,
): Promise<WidgetSource> {
  async function readValue<Value>(format: StoredFormat<Value>): Promise<Value> {
    const result = await readStoredValue(storage, format);
    return result.status === 'ready' ? result.value : format.decodeRecords([]).value;
  }

  const yearMonths = new Set([subWeeks(date, 1), date].map(formatLocalDate).map(getYearMonth));
  const [favorites, options, months] = await Promise.all([
    readValue(FAVORITES_FORMAT),
    readValue(WIDGET_OPTIONS_FORMAT),
    Promise.all([...yearMonths].map(defineWorkoutMonthFormat).map(readValue)),
  ]);
  return { favorites, options, workouts: months.flat() };
}
