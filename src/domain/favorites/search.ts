import { type PatternSettings, PatternSettingsSchema } from '@/domain/simulation';

import { type Favorite, type FavoriteDraft, getDraftName } from './favorite';

const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /['\u2018\u2019]/g;
const SETTING_NAMES = Object.keys(PatternSettingsSchema.entries);

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(DIACRITIC_PATTERN, '')
    .replace(APOSTROPHE_PATTERN, '')
    .toLowerCase();
}

/**
 * Returns the favorites in which each word of `query` occurs in the name, the notation or the
 * object type. Case, accents and apostrophes are ignored.
 */
export function searchFavorites<Item extends Required<FavoriteDraft>>(
  favorites: readonly Item[],
  query: string,
): readonly Item[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return favorites;
  return favorites.filter(({ name, notation, settings }) => {
    const text = foldText(`${name} ${notation} ${settings.objectType}s`);
    return words.every((word) => text.includes(word));
  });
}

function serializeSettings(settings: PatternSettings): string {
  return JSON.stringify(settings, SETTING_NAMES);
}

/** Returns the first favorite with the same name, notation and settings as `draft`. */
export function findEqualFavorite(
  favorites: readonly Favorite[],
  draft: FavoriteDraft,
): Favorite | undefined {
  const name = getDraftName(draft);
  return favorites.find(
    (favorite) =>
      favorite.notation === draft.notation &&
      favorite.name === name &&
      serializeSettings(favorite.settings) === serializeSettings(draft.settings),
  );
}
