import type { FavoriteDraft } from '@/domain/favorites';
import { findTrick } from '@/domain/library';
import type { PatternSettings } from '@/domain/simulation';
import type { Siteswap } from '@/domain/siteswap';

export interface CurrentPattern {
  readonly siteswap: Siteswap;
  readonly settings: PatternSettings;
  readonly favoriteId: string | null;
  /** The name of a favorite, link or lesson. Absent for a library trick. */
  readonly customName?: string;
  /** True when the pattern was opened under the name of a library trick. */
  readonly isOpenedAsTrick?: boolean;
}

/** The hand style is part of a library trick, so a change of `handStyle` can change the result. */
export function getPatternName(pattern: CurrentPattern): string | undefined {
  const { customName, siteswap, settings } = pattern;
  return customName ?? findTrick(siteswap.notation, settings.handStyle)?.name;
}

export function createDraft(pattern: CurrentPattern): FavoriteDraft {
  const { siteswap, settings } = pattern;
  return { notation: siteswap.notation, settings, name: getPatternName(pattern) };
}
