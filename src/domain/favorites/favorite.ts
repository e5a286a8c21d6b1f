import * as v from 'valibot';

import { fitSettings, type PatternSettings, PatternSettingsSchema } from '@/domain/simulation';
import { requireSiteswap, SiteswapSchema } from '@/domain/siteswap';
import { formatCount, truncateText } from '@/domain/text';

import { FavoriteNameSchema, getDefaultName, MAX_NAME_LENGTH, normalizeFavoriteName } from './name';

const COPY_SUFFIX = ' copy';

/** An ID is part of the widget's URL, and `encodeURIComponent` throws on a lone surrogate. */
const IdSchema = v.pipe(v.string(), v.regex(/^[^\ud800-\udfff]{1,100}$/u));
const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());

/**
 * Normalizes the name and the notation, and fits the settings to the pattern. The order of
 * favorites is their order in the list; no field stores it.
 */
export const FavoriteSchema = v.pipe(
  v.object({
    id: IdSchema,
    name: FavoriteNameSchema,
    notation: SiteswapSchema,
    settings: PatternSettingsSchema,
    isWidgetFavorite: v.boolean(),
    createdAt: TimestampSchema,
    updatedAt: TimestampSchema,
  }),
  v.transform((record) => {
    const siteswap = record.notation;
    return {
      ...record,
      name: normalizeFavoriteName(record.name, siteswap.notation),
      notation: siteswap.notation,
      settings: fitSettings(record.settings, siteswap),
    };
  }),
);

export type Favorite = v.InferOutput<typeof FavoriteSchema>;

/** A pattern that can be saved. `notation` is normalized, and a missing `name` defaults to it. */
export interface FavoriteDraft {
  readonly notation: string;
  /** Fitted to `notation`, as by `fitSettings`. */
  readonly settings: PatternSettings;
  readonly name?: string;
}

export function getDraftName({ name = '', notation }: FavoriteDraft): string {
  return normalizeFavoriteName(name, notation);
}

/** Returns the name of `draft`, or `null` when it is only the notation. */
export function getCustomName(draft: FavoriteDraft): string | null {
  const name = getDraftName(draft);
  return name === getDefaultName(draft.notation) ? null : name;
}

/** Returns text such as `3 clubs`. */
export function describeObjects({ notation, settings }: FavoriteDraft): string {
  return formatCount(requireSiteswap(notation).objectCount, settings.objectType);
}

export function createFavorite(draft: FavoriteDraft, id: string, createdAt: string): Favorite {
  return {
    id,
    name: getDraftName(draft),
    notation: draft.notation,
    settings: draft.settings,
    isWidgetFavorite: false,
    createdAt,
    updatedAt: createdAt,
  };
}

export function copyFavorite(favorite: Favorite, id: string, createdAt: string): Favorite {
  const name = truncateText(favorite.name, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
  return createFavorite({ ...favorite, name }, id, createdAt);
}
