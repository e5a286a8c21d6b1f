import { useEffect, useState } from 'react';

import { useServices } from '@/services/services-context';

import { useIsScreenVisible } from './player/use-is-screen-visible';

/**
 * Returns an instant of the current interval, and a new one only when the interval changes.
 *
 * @param getIntervalEnd A stable function such as `endOfDay` or `endOfMinute`.
 */
export function useCurrentDate(getIntervalEnd: (date: Date) => Date): Date {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();
  const [date, setDate] = useState(() => clock.getCurrentDate());

  useEffect(() => {
    if (!isVisible) return undefined;
    let timeoutId = setTimeout(updateDate);
    function updateDate(): void {
      const now = clock.getCurrentDate();
      const endTimeMs = getIntervalEnd(now).getTime();
      setDate((previous) => (getIntervalEnd(previous).getTime() === endTimeMs ? previous : now));
      timeoutId = setTimeout(updateDate, endTimeMs - now.getTime() + 1);
    }
    return () => clearTimeout(timeoutId);
  }, [clock, getIntervalEnd, isVisible]);

  return date;
}
