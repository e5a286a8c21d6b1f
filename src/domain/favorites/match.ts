import { type PatternSettings, PatternSettingsSchema } from '@/domain/simulation';

import { type Favorite, type FavoriteDraft, getDraftName } from './favorite';

/** Fixes the key order of serialized settings. */
const SETTING_NAMES = Object.keys(PatternSettingsSchema.entries);

function serializeSettings(settings: PatternSettings): string {
  return JSON.stringify(settings, SETTING_NAMES);
}

function isSamePattern(first: FavoriteDraft, second: FavoriteDraft): boolean {
  return (
    first.notation === second.notation &&
    serializeSettings(first.settings) === serializeSettings(second.settings)
  );
}

/** Returns the first favorite with the name, notation and settings of `draft`. */
export function findEqualFavorite(
  favorites: readonly Favorite[],
  draft: FavoriteDraft,
): Favorite | undefined {
  const name = getDraftName(draft);
  return favorites.find((favorite) => favorite.name === name && isSamePattern(favorite, draft));
}

/**
 * Decides whether `draft` is saved: returns a favorite with its notation and settings, preferring
 * one with its name. The notation alone is not enough, because many tricks share one.
 */
export function findMatchingFavorite(
  favorites: readonly Favorite[],
  draft: FavoriteDraft,
): Favorite | undefined {
  const matches = favorites.filter((favorite) => isSamePattern(favorite, draft));
  return findEqualFavorite(matches, draft) ?? matches[0];
}
