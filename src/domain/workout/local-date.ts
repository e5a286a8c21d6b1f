import { formatISO } from 'date-fns/formatISO';
import * as v from 'valibot';

/** A calendar day without a time zone, as `YYYY-MM-DD`. */
export const LocalDateSchema = v.pipe(v.string(), v.isoDate());

/** Returns the calendar day of `date` in the device's time zone, as `YYYY-MM-DD`. */
export function formatLocalDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Returns the `YYYY-MM` part of `localDate`. */
export function getYearMonth(localDate: string): string {
  return localDate.slice(0, 'YYYY-MM'.length);
}
