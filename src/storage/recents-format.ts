import * as v from 'valibot';

import { FavoriteSchema } from '@/domain/favorites';

import { defineListFormat } from './stored-format';

const RecentPatternSchema = v.object({
  notation: FavoriteSchema.entries.notation,
  /** Absent when the pattern has no name but its notation. */
  name: v.optional(FavoriteSchema.entries.name),
  settings: FavoriteSchema.entries.settings,
  viewedAt: v.pipe(v.string(), v.isoTimestamp()),
});

export type RecentPattern = v.InferOutput<typeof RecentPatternSchema>;

/** The most recently viewed pattern comes first. */
export const RECENTS_FORMAT = defineListFormat({ key: 'recents', schema: RecentPatternSchema });
