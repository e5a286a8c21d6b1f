import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/state/stores-context';
import { Button } from '@/ui/button';

export function RestorePurchasesButton(): ReactNode {
  const { checkout } = useStores();
  const operation = useStore(checkout, (state) => state.operation);
  return (
    <Button
      label="Restore purchases"
      variant="text"
      size="small"
      isBusy={operation === 'restore'}
      isDisabled={operation === 'purchase'}
      onPress={checkout.restorePurchases}
    />
  );
}
