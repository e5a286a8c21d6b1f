import { useCallback } from 'react';

import { type Favorite, findFavoriteIndex } from '@/domain/favorites';
import { useStores } from '@/state/stores-context';
import { useDoubleTapGuard } from '@/ui/use-double-tap-guard';

import type { FavoriteActionName } from './favorite-actions';

export type PerformAction = (actionName: FavoriteActionName, favorite: Favorite) => void;

/** Returns the one handler behind a row's swipe actions, menu and screen-reader actions. */
export function useFavoriteAction(requestDeletion: (favorite: Favorite) => void): PerformAction {
  const { favorites, renameSheet, shareSheet } = useStores();
  const isDoubleTap = useDoubleTapGuard();

  return useCallback(
    (actionName, favorite) => {
      const index = findFavoriteIndex(favorites.getState().value, favorite.id);
      const handlers: Record<FavoriteActionName, () => void> = {
        rename: () => renameSheet.openSheet(favorite),
        duplicate() {
          if (!isDoubleTap(favorite.id)) void favorites.duplicateFavorite(favorite);
        },
        share: () => shareSheet.openSheet({ pattern: favorite }),
        markForWidget: () => favorites.setWidgetFavorite(favorite.id),
        unmarkForWidget: () => favorites.setWidgetFavorite(null),
        moveUp: () => favorites.moveFavorite(favorite.id, index - 1),
        moveDown: () => favorites.moveFavorite(favorite.id, index + 1),
        delete: () => requestDeletion(favorite),
      };
      handlers[actionName]();
    },
    [favorites, isDoubleTap, renameSheet, requestDeletion, shareSheet],
  );
}
