import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactNode } from 'react';

import type { CheckoutNotice } from '@/state/purchase/checkout-store';
import { Banner } from '@/ui/banner';
import { useAnnouncement } from '@/ui/use-announcement';

const NOTICE_CONTENT: Record<CheckoutNotice, ComponentProps<typeof Banner>> = {
  cancelled: {
    icon: Info,
    title: 'Cancelled',
    message: 'You have not been charged.',
  },
  failed: {
    icon: CircleAlert,
    tone: 'error',
    title: 'That did not go through',
    message: 'Try again. You will not be charged twice.',
  },
  network: {
    icon: WifiOff,
    tone: 'error',
    title: 'The store cannot be reached',
    message: 'Check your connection and try again.',
  },
  'not-found': {
    icon: SearchX,
    title: 'No purchase found',
    message: 'Check that you are signed in to the store account that bought Pro.',
  },
  pending: {
    icon: Hourglass,
    title: 'Payment pending',
    message: 'Pro unlocks by itself as soon as the payment is approved.',
  },
  'purchase-timeout': {
    icon: Hourglass,
    title: 'The store is taking a while',
    message: 'If your payment goes through, Pro unlocks by itself.',
  },
  unavailable: {
    icon: Store,
    tone: 'error',
    title: 'The store is unavailable',
    message: 'Check that you are signed in and that purchases are allowed on this device.',
  },
};

export function CheckoutNoticeBanner({ notice }: { notice: CheckoutNotice }): ReactNode {
  const content = NOTICE_CONTENT[notice];
  // `Banner` announces only errors, and every notice here is the outcome of an action.
  useAnnouncement(content.tone === 'error' ? undefined : `${content.title}. ${content.message}`);
  return <Banner {...content} />;
}
