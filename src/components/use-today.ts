import { endOfDay } from 'date-fns/endOfDay';

import { useCurrentDate } from './use-current-date';

/** Returns an instant of the current local day. Its identity changes only with the day. */
export function useToday(): Date {
  return useCurrentDate(endOfDay);
}
