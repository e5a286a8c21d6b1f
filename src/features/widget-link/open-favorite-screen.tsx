import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { useOpenPattern } from '@/components/player/use-open-pattern';
import { findFavorite } from '@/domain/favorites';
import { useStores } from '@/state/stores-context';

const NOT_FOUND_TOAST = { message: 'That favourite is no longer saved', tone: 'info' } as const;

/** The target of the favorite widget. It forwards to Animation, with Favourites underneath. */
export function OpenFavoriteScreen(): ReactNode {
  const { id = null } = useLocalSearchParams<{ id?: string }>();
  const { favorites, toasts } = useStores();
  const openPattern = useOpenPattern();

  useFocusEffect(
    useCallback(() => {
      const { value, loadStatus } = favorites.getState();
      const favorite = findFavorite(value, id);
      router.dismissTo('/favorites');
      if (favorite) void openPattern({ ...favorite, favoriteId: favorite.id });
      else if (loadStatus === 'ready') toasts.showToast(NOT_FOUND_TOAST);
    }, [id, favorites, toasts, openPattern]),
  );

  return null;
}
