import { useEffect } from 'react';

import { type Favorite, findFavorite } from '@/domain/favorites';
import { useStores } from '@/state/stores-context';

/** When the sheet closes on a changed favorite, shows a toast that undoes every change made in it. */
export function useSettingsUndo(isSheetOpen: boolean, favoriteId: string | null): void {
  const { currentPattern, favorites, toasts } = useStores();

  useEffect(() => {
    function saveAndGetFavorite(): Favorite | undefined {
      currentPattern.savePendingSettings();
      return findFavorite(favorites.getState().value, favoriteId);
    }

    async function offerUndo({ id, name, settings }: Favorite): Promise<void> {
      if (saveAndGetFavorite()?.settings === settings) return;
      if (!(await favorites.waitUntilStored())) return;
      toasts.showToast({
        message: `Saved to “${name}”`,
        action: {
          label: 'Undo',
          onPress: () => currentPattern.restoreFavoriteSettings(id, settings),
        },
      });
    }

    if (!isSheetOpen) return undefined;
    const originalFavorite = saveAndGetFavorite();
    if (!originalFavorite) return undefined;
    return () => void offerUndo(originalFavorite);
  }, [currentPattern, favoriteId, favorites, isSheetOpen, toasts]);
}
