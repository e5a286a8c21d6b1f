import * as v from 'valibot';

import { type PatternSettings, PatternSettingsSchema } from '@/domain/simulation';
import { NotationSchema, requireSiteswap } from '@/domain/siteswap';
import { formatCount } from '@/domain/text';

import { FavoriteNameSchema, MAX_NAME_LENGTH, normalizeFavoriteName, truncateName } from './name';

const COPY_SUFFIX = ' copy';

const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());

/** The order of favorites is their order in the list; no field stores it. */
export const FavoriteSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  name: FavoriteNameSchema,
  notation: NotationSchema,
  settings: PatternSettingsSchema,
  isWidgetFavorite: v.boolean(),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
});

export type Favorite = v.InferOutput<typeof FavoriteSchema>;

/** A pattern that can be saved. `notation` is normalized, and a missing `name` defaults to it. */
export interface FavoriteDraft {
  readonly notation: string;
  readonly settings: PatternSettings;
  readonly name?: string;
}

export function getDraftName({ name = '', notation }: FavoriteDraft): string {
  return normalizeFavoriteName(name, notation);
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
  const name = truncateName(favorite.name, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
  return createFavorite({ ...favorite, name }, id, createdAt);
}
