import type { FavoriteDraft } from '@/domain/favorites';
import { requireSiteswap } from '@/domain/siteswap';
import { formatCount } from '@/domain/text';

import { encodePatternLink, getCustomName } from './app-link';

/** Returns the text for the system share sheet. It is useful without the app, and ends in the link. */
export function formatShareMessage(pattern: FavoriteDraft): string {
  const { notation, objectCount } = requireSiteswap(pattern.notation);
  const objects = formatCount(objectCount, pattern.settings.objectType);
  const name = getCustomName(pattern);
  return [
    `${name === null ? 'Siteswap' : `${name}: siteswap`} ${notation} with ${objects}`,
    '',
    'To watch it, tap the link or paste this message into the Juggling Patterns app:',
    encodePatternLink(pattern),
  ].join('\n');
}
