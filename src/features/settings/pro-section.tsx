import { useFocusEffect } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { PatternThumbnail } from '@/components/pattern-thumbnail';
import { CheckoutNoticeBanner } from '@/components/purchase/checkout-notice-banner';
import { RestorePurchasesButton } from '@/components/purchase/restore-purchases-button';
import { selectCheckoutNotice } from '@/state/purchase/checkout-store';
import { useIsPro } from '@/state/purchase/use-is-pro';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { ColorSchemeContext } from '@/ui/theme';

import { StageGradient } from './stage-gradient';

const THUMBNAIL_SIZE = 56;
/** Larger text needs the whole width of the card. */
const MAX_THUMBNAIL_FONT_SCALE = 1.3;

export function ProSection(): ReactNode {
  const { unlock } = useStores();
  const isPro = useIsPro();
  return (
    <>
      <ColorSchemeContext value="dark">
        <Card>
          <StageGradient />
          <ProSummary isPro={isPro} />
          {!isPro && (
            <View style={styles.actions}>
              <Button label="Unlock all features" onPress={unlock.openSheet} />
              <RestorePurchasesButton />
            </View>
          )}
        </Card>
      </ColorSchemeContext>
      {!isPro && <CheckoutStatus />}
    </>
  );
}

function ProSummary({ isPro }: { isPro: boolean }): ReactNode {
  const hasThumbnail = useWindowDimensions().fontScale <= MAX_THUMBNAIL_FONT_SCALE;
  return (
    <View style={styles.summary}>
      {hasThumbnail && <PatternThumbnail notation="7" size={THUMBNAIL_SIZE} />}
      <View style={styles.labels}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="heading" style={styles.title}>
            {isPro ? 'Pro is unlocked' : 'Go further with Pro'}
          </Text>
          {isPro && <Icon icon={BadgeCheck} color="success" />}
        </View>
        <Text variant="caption" color="textSecondary">
          {isPro
            ? 'Every limit is lifted.\nThank you for your support.'
            : 'More objects, higher throws and unlimited favourites.'}
        </Text>
      </View>
    </View>
  );
}

/** The notice of a restore or a pending payment. The unlock sheet shows it instead while open. */
function CheckoutStatus(): ReactNode {
  const { checkout, unlock } = useStores();
  const notice = useStore(checkout, selectCheckoutNotice);
  const isSheetOpen = useStore(unlock, (state) => state.isOpen);
  // The effect has only a cleanup, which runs when the tab loses focus.
  useFocusEffect(useCallback(() => checkout.clearFailure, [checkout]));
  return notice && !isSheetOpen && <CheckoutNoticeBanner notice={notice} />;
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1 },
  actions: { gap: SPACING.xs, marginTop: SPACING.xs, marginBottom: -SPACING.sm },
});
