import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const MINUTES_PER_HOUR = 60;
const DAYS_PER_WEEK = 7;

/** Returns text such as `5 min ago`, `yesterday` or `Monday`. A future time reads `just now`. */
export function formatViewedTime(viewedAt: Date, now: Date): string {
  const minuteCount = differenceInMinutes(now, viewedAt);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount} min ago`;

  const dayCount = differenceInCalendarDays(now, viewedAt);
  if (dayCount === 0) return `${differenceInHours(now, viewedAt)} h ago`;
  if (dayCount === 1) return 'yesterday';
  if (dayCount < DAYS_PER_WEEK) return format(viewedAt, 'EEEE');
  return format(viewedAt, isSameYear(now, viewedAt) ? 'd MMM' : 'd MMM yyyy');
}
