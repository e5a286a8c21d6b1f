import * as v from 'valibot';

import { FavoriteNameSchema } from '@/domain/favorites';
import { PatternSettingsSchema } from '@/domain/simulation';
import { SiteswapSchema } from '@/domain/siteswap';

import { defineListFormat } from './stored-format';

const RecentPatternSchema = v.object({
  notation: v.pipe(
    SiteswapSchema,
    v.transform((siteswap) => siteswap.notation),
  ),
  /** Absent when the pattern has no name but its notation. */
  name: v.optional(FavoriteNameSchema),
  settings: PatternSettingsSchema,
  viewedAt: v.pipe(v.string(), v.isoTimestamp()),
});

export type RecentPattern = v.InferOutput<typeof RecentPatternSchema>;

/** The most recently viewed pattern comes first. */
export const RECENTS_FORMAT = defineListFormat({ key: 'recents', schema: RecentPatternSchema });
