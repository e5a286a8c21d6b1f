import { parseSiteswap } from '@/domain/siteswap';
import { foldText } from '@/domain/text';

import type { FavoriteDraft } from './favorite';

type NamedPattern = Required<FavoriteDraft>;

/** Matches a phrase such as `4 balls` or `5-club`. A number above 15 is a notation. */
const OBJECTS_PHRASE_PATTERN = /\b(1[0-5]|[1-9])[\s-]*(ball|club|ring)s?\b/;

function matchesWords({ name, notation, settings }: NamedPattern, words: string[]): boolean {
  const text = foldText(`${name} ${notation} ${settings.objectType}s`);
  return words.every((word) => text.includes(word));
}

function matchesObjects({ name, settings }: NamedPattern, phraseMatch: RegExpExecArray): boolean {
  const [phrase, countText, objectType] = phraseMatch;
  if (foldText(name).includes(phrase)) return true;
  // Each object has one color, so the count needs no parsing.
  return settings.objectType === objectType && settings.colors.length === Number(countText);
}

/**
 * Returns the favorites whose notation contains `query` read as a siteswap, and those in which each
 * word occurs in the name, the notation or the object type. `4 balls` is one term. Case, accents
 * and apostrophes are ignored.
 */
export function searchFavorites<Item extends NamedPattern>(
  favorites: readonly Item[],
  query: string,
): readonly Item[] {
  const text = foldText(query).trim();
  if (text === '') return favorites;
  const parseResult = parseSiteswap(query);
  const phraseMatch = OBJECTS_PHRASE_PATTERN.exec(text);
  const words = text.replace(OBJECTS_PHRASE_PATTERN, '').split(/\s+/);

  return favorites.filter((favorite) => {
    if (parseResult.ok && favorite.notation.includes(parseResult.siteswap.notation)) return true;
    return matchesWords(favorite, words) && (!phraseMatch || matchesObjects(favorite, phraseMatch));
  });
}
