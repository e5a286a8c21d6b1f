import { useStore } from 'zustand';

import { findFavorite } from '@/domain/favorites';

import { type CurrentPattern, getPatternName } from './current-pattern';
import { useStores } from '../stores-context';

/** Returns the current name of the open favorite, else the name of `pattern`, else its notation. */
export function usePatternTitle(pattern: CurrentPattern): string {
  const { favorites } = useStores();
  const favoriteName = useStore(
    favorites,
    ({ value }) => findFavorite(value, pattern.favoriteId)?.name,
  );
  return favoriteName ?? getPatternName(pattern) ?? pattern.siteswap.notation;
}
