import { foldText } from '@/domain/text';

import type { FavoriteDraft } from './favorite';

function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

/**
 * Returns the favorites in which each word of `query` occurs in the name, the notation or the
 * object type. Case, accents and apostrophes are ignored.
 */
export function searchFavorites<Item extends Required<FavoriteDraft>>(
  favorites: readonly Item[],
  query: string,
): readonly Item[] {
  const words = splitWords(foldText(query));
  if (words.length === 0) return favorites;
  return favorites.filter(({ name, notation, settings }) => {
    const text = foldText(`${name} ${notation} ${settings.objectType}s`);
    return words.every((word) => text.includes(word));
  });
}
