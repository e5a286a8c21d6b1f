import { type ExceededLimit, FREE_LIMITS } from '@/domain/entitlement';
import { formatValue } from '@/domain/siteswap';

/** Returns the sentence that tells the user which limit opened the unlock sheet. */
export function describeLimit({ name, requestedValue }: ExceededLimit): string {
  const freeValue = FREE_LIMITS[name];
  switch (name) {
    case 'objectCount':
      return `The free version goes up to ${freeValue} objects. You asked for ${requestedValue}.`;
    case 'maxThrow':
      return `The free version throws up to ${freeValue}. You asked for ${requestedValue}, written “${formatValue(requestedValue)}”.`;
    case 'favoriteCount':
      return `The free version has room for ${freeValue} favourites.`;
    case 'arHeightMeters':
      return 'In the free version, the AR juggler stays at figurine size.';
    case 'visibleWorkoutCount':
      return `The free version shows your last ${freeValue} workouts. The older ones are kept for you.`;
  }
}
