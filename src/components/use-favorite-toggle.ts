import { useMemo } from 'react';

import type { Favorite, FavoriteDraft } from '@/domain/favorites';
import { useStores } from '@/state/stores-context';
import { useDoubleTapGuard } from '@/ui/use-double-tap-guard';

interface FavoriteToggle {
  /** Resolves `null` when the free limit prevents the save. */
  saveFavorite(draft: FavoriteDraft): Promise<Favorite | null>;
  /** Removes `savedFavorite`, or saves `draft` without one. Resolves `null` unless it saved. */
  toggleFavorite(draft: FavoriteDraft, savedFavorite?: Favorite): Promise<Favorite | null>;
}

/** Returns stable functions that save or remove a favorite and confirm it in a toast. */
export function useFavoriteToggle(): FavoriteToggle {
  const { favorites, renameSheet, toasts } = useStores();
  const isDoubleTap = useDoubleTapGuard();

  return useMemo(() => {
    /** A failed write gets no confirmation; the root layout reports it. */
    async function confirmSave(favorite: Favorite): Promise<void> {
      if (!(await favorites.waitUntilStored())) return;
      toasts.showToast({
        message: 'Saved to Favourites',
        action: { label: 'Rename', onPress: () => renameSheet.openSheet(favorite) },
      });
    }

    async function saveFavorite(draft: FavoriteDraft): Promise<Favorite | null> {
      const favorite = await favorites.saveFavorite(draft);
      if (favorite) void confirmSave(favorite);
      return favorite;
    }

    return {
      saveFavorite,
      async toggleFavorite(draft, savedFavorite) {
        if (isDoubleTap(draft.notation)) return null;
        if (!savedFavorite) return saveFavorite(draft);
        const undoDeletion = favorites.deleteFavorite(savedFavorite);
        toasts.showToast({
          message: `Removed “${savedFavorite.name}”`,
          tone: 'info',
          action: { label: 'Undo', onPress: undoDeletion },
        });
        return null;
      },
    };
  }, [favorites, isDoubleTap, renameSheet, toasts]);
}
