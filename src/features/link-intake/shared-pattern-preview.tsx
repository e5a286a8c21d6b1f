import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useOpenPattern } from '@/components/player/use-open-pattern';
import { PatternPreview } from '@/components/scene-view/pattern-preview';
import { useFavoriteToggle } from '@/components/use-favorite-toggle';
import { findExceededLimit, FREE_LIMITS } from '@/domain/entitlement';
import { findEqualFavorite, findFavorite, getCustomName } from '@/domain/favorites';
import type { OmittedKey, SharedPattern } from '@/domain/sharing';
import { requireSiteswap } from '@/domain/siteswap';
import { useStores } from '@/state/stores-context';
import { useIsPro } from '@/state/use-is-pro';
import { SPACING } from '@/theme/metrics';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card, Divider } from '@/ui/card';
import { ScreenFooter, ScreenScrollView } from '@/ui/screen';
import { Text } from '@/ui/text';

import { describeOmittedKeys } from './link-text';
import { SettingsSummary } from './settings-summary';

const LIMIT_MESSAGE = `The free version goes up to ${FREE_LIMITS.objectCount} objects and throws of ${FREE_LIMITS.maxThrow}.`;

interface SharedPatternPreviewProps {
  pattern: SharedPattern;
  omittedKeys: readonly OmittedKey[];
}

export function SharedPatternPreview({
  pattern,
  omittedKeys,
}: SharedPatternPreviewProps): ReactNode {
  const siteswap = useMemo(() => requireSiteswap(pattern.notation), [pattern.notation]);
  const isLocked = findExceededLimit(siteswap, useIsPro()) !== null;
  const customName = getCustomName(pattern);

  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.content}>
        {isLocked && <Banner icon={Lock} title="Needs Pro to animate" message={LIMIT_MESSAGE} />}
        {omittedKeys.length > 0 && (
          <Banner
            icon={Info}
            title="Not quite as in Juggling Lab"
            message={describeOmittedKeys(omittedKeys)}
          />
        )}
        <Card isPadded={false} style={styles.card}>
          <PatternPreview
            siteswap={siteswap}
            settings={pattern.settings}
            isPlaying={!isLocked}
            style={styles.preview}
          />
          <View style={styles.section}>
            <Text role="heading" variant="title">
              {customName ?? pattern.notation}
            </Text>
            {customName !== null && (
              <Text variant="notation" color="accentText">
                {pattern.notation}
              </Text>
            )}
          </View>
          <Divider />
          <View style={styles.section}>
            <SettingsSummary pattern={pattern} />
          </View>
        </Card>
      </ScreenScrollView>
      <IntakeActions pattern={pattern} />
    </>
  );
}

function IntakeActions({ pattern }: { pattern: SharedPattern }): ReactNode {
  const { favorites } = useStores();
  const { saveFavorite } = useFavoriteToggle();
  const openPattern = useOpenPattern();
  // Identifies the added favorite after a rename or a change of settings.
  const [addedId, setAddedId] = useState<string | null>(null);
  const favorite = useStore(
    favorites,
    ({ value }) => findFavorite(value, addedId) ?? findEqualFavorite(value, pattern),
  );

  async function addFavorite(): Promise<void> {
    const addedFavorite = await saveFavorite(pattern);
    if (addedFavorite) setAddedId(addedFavorite.id);
  }

  function animatePattern(): void {
    const { notation, name, settings } = favorite ?? pattern;
    void openPattern({ notation, name, settings, favoriteId: favorite?.id });
  }

  return (
    <ScreenFooter>
      <Button icon={Play} isIconFilled label="Animate" onPress={animatePattern} />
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

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingBottom: 0 },
  card: { flexGrow: 1 },
  preview: { flexGrow: 1, minHeight: 200 },
  section: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
