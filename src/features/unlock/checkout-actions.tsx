import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { RestorePurchasesButton } from '@/components/purchase/restore-purchases-button';
import { useStores } from '@/state/stores-context';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';

/** Offers the purchase only once the store has returned its price. */
export function CheckoutActions(): ReactNode {
  const { checkout } = useStores();
  const { price, operation, isPaymentPending } = useStore(checkout);
  return (
    <>
      {price === null ? (
        <Button
          label={operation === 'price' ? 'Getting the price…' : 'Try again'}
          isBusy={operation === 'price'}
          isDisabled={operation === 'restore'}
          onPress={checkout.loadPrice}
        />
      ) : (
        <Button
          label={operation === 'purchase' ? 'Waiting for the store…' : `Unlock for ${price}`}
          variant={isPaymentPending ? 'secondary' : 'primary'}
          isBusy={operation === 'purchase'}
          isDisabled={operation === 'restore'}
          onPress={checkout.purchasePro}
        />
      )}
      <View>
        <Text variant="caption" color="textSecondary" align="center">
          One purchase. No account, no subscription.
        </Text>
        <RestorePurchasesButton />
      </View>
    </>
  );
}
