import { useStore } from 'zustand';

import { type Favorite, type FavoriteDraft, findFavorite } from '@/domain/favorites';
import { findTrick, type Trick } from '@/domain/library';
import type { CurrentPattern } from '@/state/current-pattern-store';
import { useStores } from '@/state/stores-context';

export interface PatternIdentity {
  favorite: Favorite | undefined;
  trick: Trick | undefined;
  /** The pattern as it is saved or shared, with the most specific name that it has. */
  draft: FavoriteDraft;
}

export function usePatternIdentity(pattern: CurrentPattern): PatternIdentity {
  const { siteswap, settings, favoriteId } = pattern;
  const favorite = useStore(useStores().favorites, ({ value }) => findFavorite(value, favoriteId));
  const trick = findTrick(siteswap.notation, settings.handStyle);
  const name = favorite?.name ?? pattern.name ?? trick?.name;
  return { favorite, trick, draft: { notation: siteswap.notation, settings, name } };
}
