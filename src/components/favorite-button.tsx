import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { type FavoriteDraft, findFavorite, findMatchingFavorite } from '@/domain/favorites';
import { useStores } from '@/state/stores-context';
import { IconButton } from '@/ui/icon-button';

import { useFavoriteToggle } from './use-favorite-toggle';

interface FavoriteButtonProps {
  pattern: FavoriteDraft;
  /** The favorite that is open, if any. When omitted, `findMatchingFavorite` decides. */
  favoriteId?: string | null;
  /** Called after a save. The ID outlives a removal, so that Undo restores the association. */
  onFavoriteIdChange?: (favoriteId: string) => void;
}

/** The heart over the 3D scene. */
export function FavoriteButton({
  pattern,
  favoriteId,
  onFavoriteIdChange,
}: FavoriteButtonProps): ReactNode {
  const { favorites } = useStores();
  const { toggleFavorite } = useFavoriteToggle();
  const savedFavorite = useStore(favorites, ({ value }) =>
    favoriteId === undefined
      ? findMatchingFavorite(value, pattern)
      : findFavorite(value, favoriteId),
  );

  async function handlePress(): Promise<void> {
    const favorite = await toggleFavorite(pattern, savedFavorite);
    if (favorite) onFavoriteIdChange?.(favorite.id);
  }

  return (
    <IconButton
      variant="stage"
      icon={Heart}
      label={savedFavorite ? 'Remove from Favourites' : 'Save to Favourites'}
      color={savedFavorite ? 'favorite' : 'textPrimary'}
      isFilled={savedFavorite !== undefined}
      onPress={handlePress}
    />
  );
}
