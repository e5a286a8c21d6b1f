import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Returns `Today`, `Yesterday`, a weekday of the past week, or a date. */
export function formatDay(day: Date, today: Date): string {
  const ageDays = differenceInCalendarDays(today, day);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  if (ageDays > 1 && ageDays < daysInWeek) return format(day, 'EEEE');
  return format(day, isSameYear(day, today) ? 'd MMM' : 'd MMM yyyy');
}
