import { describeObjects, type FavoriteDraft, getCustomName } from '@/domain/favorites';

import { encodePatternLink } from './app-link';

/** Returns the text for the system share sheet. It is useful without the app, and ends in the link. */
export function formatShareMessage(pattern: FavoriteDraft): string {
  const objects = describeObjects(pattern);
  const name = getCustomName(pattern);
  return [
    `${name === null ? 'Siteswap' : `${name}: siteswap`} ${pattern.notation} with ${objects}`,
    '',
    'To watch it, tap the link or paste this message into the Juggling Patterns app:',
    encodePatternLink(pattern),
  ].join('\n');
}
