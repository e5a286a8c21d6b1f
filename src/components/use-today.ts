import { endOfDay } from 'date-fns/endOfDay';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useState } from 'react';

import { useIsScreenVisible } from '@/components/player/use-is-screen-visible';
import { useServices } from '@/services/services-context';

/** Returns an instant of the current local day. Its identity changes only with the day. */
export function useToday(): Date {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();
  const [today, setToday] = useState(() => clock.getCurrentDate());

  useEffect(() => {
    if (!isVisible) return undefined;
    let timeoutId = setTimeout(updateDay);
    function updateDay(): void {
      const now = clock.getCurrentDate();
      setToday((previousDay) => (isSameDay(previousDay, now) ? previousDay : now));
      timeoutId = setTimeout(updateDay, endOfDay(now).getTime() - now.getTime() + 1);
    }
    return () => clearTimeout(timeoutId);
  }, [clock, isVisible]);

  return today;
}
