import type { FavoriteDraft } from '@/domain/favorites';
import type { Trick } from '@/domain/library';
import type { PatternSettings } from '@/domain/simulation';
import type { Siteswap } from '@/domain/siteswap';

export interface CurrentPattern {
  readonly siteswap: Siteswap;
  readonly settings: PatternSettings;
  readonly favoriteId: string | null;
  /** The library trick with this siteswap and hand style. */
  readonly trick?: Trick;
  /** The name of a favorite, link or lesson. Absent for a library trick. */
  readonly customName?: string;
  /** True when the pattern was opened under the name of `trick`. */
  readonly isOpenedAsTrick?: boolean;
}

export function getPatternName({ customName, trick }: CurrentPattern): string | undefined {
  return customName ?? trick?.name;
}

export function createDraft(pattern: CurrentPattern): FavoriteDraft {
  const { siteswap, settings } = pattern;
  return { notation: siteswap.notation, settings, name: getPatternName(pattern) };
}
