import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { useOpenPattern } from '@/components/player/use-open-pattern';
import { useFavoriteToggle } from '@/components/use-favorite-toggle';
import { findEqualFavorite, findFavorite } from '@/domain/favorites';
import type { SharedPattern } from '@/domain/sharing';
import { useStores } from '@/state/stores-context';
import { Button } from '@/ui/button';
import { ScreenFooter } from '@/ui/screen';

interface IntakeActionsProps {
  pattern: SharedPattern;
  isLocked: boolean;
}

export function IntakeActions({ pattern, isLocked }: IntakeActionsProps): ReactNode {
  const { favorites } = useStores();
  const { saveFavorite } = useFavoriteToggle();
  const openPattern = useOpenPattern();
  // Identifies the added favorite after a rename or a change of settings.
  const [addedId, setAddedId] = useState<string | null>(null);
  // The name is part of what was shared, so a favorite with another name does not count.
  const favorite = useStore(
    favorites,
    ({ value }) => findFavorite(value, addedId) ?? findEqualFavorite(value, pattern),
  );

  async function addFavorite(): Promise<void> {
    const addedFavorite = await saveFavorite(pattern);
    if (addedFavorite) setAddedId(addedFavorite.id);
  }

  function animatePattern(): void {
    void openPattern(favorite ? { ...favorite, favoriteId: favorite.id } : pattern);
  }

  return (
    <ScreenFooter>
      <Button
        icon={isLocked ? Lock : Play}
        isIconFilled={!isLocked}
        label="Animate"
        onPress={animatePattern}
      />
      <Button
        variant="secondary"
        icon={favorite ? Check : Heart}
        label={favorite ? 'In your Favourites' : 'Add to Favourites'}
        isDisabled={favorite !== undefined}
        onPress={addFavorite}
      />
    </ScreenFooter>
  );
}
