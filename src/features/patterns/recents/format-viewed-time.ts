import { minutesInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { formatDay } from '@/domain/text';

/** Returns text such as `5 min ago`, `yesterday` or `Monday`. A future time gives `just now`. */
export function formatViewedTime(viewedAt: Date, now: Date): string {
  const minuteCount = differenceInMinutes(now, viewedAt);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < minutesInHour) return `${minuteCount} min ago`;

  const dayCount = differenceInCalendarDays(now, viewedAt);
  if (dayCount === 0) return `${differenceInHours(now, viewedAt)} h ago`;
  return dayCount === 1 ? 'yesterday' : formatDay(viewedAt, now);
}
