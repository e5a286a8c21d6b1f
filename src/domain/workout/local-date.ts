import { formatISO } from 'date-fns/formatISO';
import { subWeeks } from 'date-fns/subWeeks';
import * as v from 'valibot';

/** A calendar day without a time zone, as `YYYY-MM-DD`. */
export const LocalDateSchema = v.pipe(v.string(), v.isoDate(), v.check(isExistingDate));

/** `isoDate` accepts day 31 of every month. */
function isExistingDate(localDate: string): boolean {
  return new Date(localDate).getUTCDate() === Number(localDate.slice(-2));
}

/** Returns the calendar day of `date` in the device's time zone, as `YYYY-MM-DD`. */
export function formatLocalDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Returns the `YYYY-MM` part of `localDate`. */
export function getYearMonth(localDate: string): string {
  return localDate.slice(0, 'YYYY-MM'.length);
}

/** Returns the one or two `YYYY-MM` months that cover the week up to `date`, newest first. */
export function listRecentMonths(date: Date): string[] {
  return [...new Set([date, subWeeks(date, 1)].map(formatLocalDate).map(getYearMonth))];
}
