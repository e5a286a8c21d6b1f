import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useOpenPattern } from '@/components/player/use-open-pattern';
import { useFavoriteToggle } from '@/components/use-favorite-toggle';
import { findEqualFavorite, findFavorite } from '@/domain/favorites';
import type { SharedPattern } from '@/domain/sharing';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { ScreenFooter } from '@/ui/screen';
import { Text } from '@/ui/text';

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
      {favorite ? (
        <SavedStatus />
      ) : (
        <Button variant="secondary" icon={Heart} label="Add to Favourites" onPress={addFavorite} />
      )}
    </ScreenFooter>
  );
}

function SavedStatus(): ReactNode {
  return (
    <View style={styles.status}>
      <Icon icon={Check} color="success" size={20} />
      <Text variant="bodyStrong" color="success" style={styles.statusLabel}>
        In your Favourites
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    // The height of the button that it replaces.
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  statusLabel: { flexShrink: 1 },
});
