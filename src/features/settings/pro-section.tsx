import { useFocusEffect } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CheckoutNoticeBanner } from '@/components/purchase/checkout-notice-banner';
import { PatternThumbnail } from '@/components/pattern-thumbnail';
import { RestorePurchasesButton } from '@/components/purchase/restore-purchases-button';
import { useStores } from '@/state/stores-context';
import { useIsPro } from '@/state/use-is-pro';
import { SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

export function ProSection(): ReactNode {
  const isPro = useIsPro();
  return (
    <Card>
      <View style={styles.header}>
        <PatternThumbnail notation="7" size={64} />
        <View style={styles.labels}>
          <Text role="heading" variant="heading">
            {isPro ? 'Pro is unlocked' : 'Go further with Pro'}
          </Text>
          <Text variant="caption" color="textSecondary">
            {isPro
              ? 'Every limit is lifted. Thank you for your support.'
              : 'More objects, higher throws, unlimited favourites and more.'}
          </Text>
        </View>
        {isPro && <Icon icon={BadgeCheck} color="success" size={26} />}
      </View>
      {!isPro && <ProOffer />}
    </Card>
  );
}

function ProOffer(): ReactNode {
  const { checkout, unlock } = useStores();
  const notice = useStore(checkout, (state) => state.notice);
  const isSheetOpen = useStore(unlock, (state) => state.isOpen);
  useFocusEffect(useCallback(() => checkout.dismissNotice, [checkout]));
  return (
    <>
      {notice && !isSheetOpen && <CheckoutNoticeBanner notice={notice} />}
      <View style={styles.actions}>
        <Button label="Unlock all features" onPress={unlock.openSheet} />
        <RestorePurchasesButton />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
  actions: { gap: SPACING.xs, marginTop: SPACING.xs, marginBottom: -SPACING.sm },
});
