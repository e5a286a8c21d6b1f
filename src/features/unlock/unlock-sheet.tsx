import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { CheckoutNoticeBanner } from '@/components/purchase/checkout-notice-banner';
import { describeLimit } from '@/components/purchase/limit-text';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { BenefitList } from './benefit-list';
import { CheckoutActions } from './checkout-actions';

/** In a shorter window the list shrinks, and gives way to a notice, so that the buttons fit. */
const MIN_REGULAR_WINDOW_HEIGHT = 700;

export function UnlockSheet(): ReactNode {
  const { checkout, unlock } = useStores();
  const { isOpen, limit } = useStore(unlock);
  const notice = useStore(checkout, (state) => state.notice);
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;

  useEffect(() => {
    if (!isOpen) return undefined;
    void checkout.loadPrice();
    return checkout.dismissNotice;
  }, [isOpen, checkout]);

  return (
    <Sheet isOpen={isOpen} onClose={unlock.closeSheet}>
      <View style={styles.header}>
        <Text role="heading" variant="title">
          Unlock all features
        </Text>
        <Text color="textSecondary">
          {limit ? describeLimit(limit) : 'Pro lifts every limit, for good.'}
        </Text>
      </View>
      {!(isCompact && notice) && (
        <BenefitList highlightedName={limit?.name} isCompact={isCompact} />
      )}
      {notice && <CheckoutNoticeBanner notice={notice} />}
      <CheckoutActions />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingVertical: SPACING.xs },
});
