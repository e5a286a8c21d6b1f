import { type ReactNode, useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { CheckoutNoticeBanner } from '@/components/purchase/checkout-notice-banner';
import { selectCheckoutNotice } from '@/state/purchase/checkout-store';
import { useStores } from '@/state/stores-context';
import { Sheet } from '@/ui/sheet';

import { BenefitList } from './benefit-list';
import { CheckoutActions } from './checkout-actions';
import { UnlockHeader } from './unlock-header';

/** At 100% text size. In a shorter window the content shrinks and a notice replaces the list. */
const MIN_REGULAR_WINDOW_HEIGHT = 740;

export function UnlockSheet(): ReactNode {
  const { checkout, unlock } = useStores();
  const { isOpen, limit } = useStore(unlock);
  const notice = useStore(checkout, selectCheckoutNotice);
  const { height, fontScale } = useWindowDimensions();
  const isWindowShort = height < MIN_REGULAR_WINDOW_HEIGHT * fontScale;
  const isCompact = isWindowShort || notice !== null;
  const hasRoomForList = !isWindowShort || notice === null;

  useEffect(() => {
    if (!isOpen) return undefined;
    void checkout.loadPrice();
    return checkout.clearFailure;
  }, [isOpen, checkout]);

  return (
    <Sheet isOpen={isOpen} onClose={unlock.closeSheet}>
      <UnlockHeader limit={limit} isCompact={isWindowShort} onClose={unlock.closeSheet} />
      {hasRoomForList && <BenefitList highlightedName={limit?.name} isCompact={isCompact} />}
      {notice && <CheckoutNoticeBanner notice={notice} />}
      <CheckoutActions />
    </Sheet>
  );
}
