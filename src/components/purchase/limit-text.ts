import { type ExceededLimit, FREE_LIMITS } from '@/domain/entitlement';
import { formatValue } from '@/domain/siteswap';

/** Returns the text that tells the user which free limit was exceeded, one sentence a line. */
export function describeLimit({ name, requestedValue }: ExceededLimit): string {
  const freeValue = FREE_LIMITS[name];
  switch (name) {
    case 'objectCount':
      return `The free version goes up to ${freeValue} objects.\nThis needs ${requestedValue}.`;
    case 'maxThrow':
      return `The free version throws up to ${freeValue}.\nThis needs ${requestedValue}, written “${formatValue(requestedValue)}”.`;
    case 'favoriteCount':
      return `The free version holds ${freeValue} favourites.`;
    case 'arHeightMeters':
      return 'In the free version, the AR juggler stays at figurine size.';
    case 'visibleWorkoutCount':
      return `The free version shows your last ${freeValue} workouts.\nThe older ones are kept for you.`;
  }
}
