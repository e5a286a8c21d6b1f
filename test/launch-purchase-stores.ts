import { createCheckoutStore } from '@/state/checkout-store';
import { createEntitlementStore } from '@/state/entitlement-store';
import { createPersistence } from '@/state/persistence';
import { createToastStore } from '@/state/toast-store';
import { createUnlockStore } from '@/state/unlock-store';

import { createFakeClock } from './fakes/clock';
import { createFakePurchaseService } from './fakes/purchase';
import { createFakeStorage } from './fakes/storage';

/** Starts the purchase stores under fake timers. Pass an earlier result to relaunch. */
export async function launchPurchaseStores({
  purchase = createFakePurchaseService(),
  storage = createFakeStorage(),
  clock = createFakeClock(),
} = {}) {
  const persistence = createPersistence(storage);
  const toasts = createToastStore();
  const entitlement = createEntitlementStore({ persistence, purchase, clock });
  const checkout = createCheckoutStore({ entitlement, toasts, purchase });
  const unlock = createUnlockStore(entitlement);
  await persistence.waitUntilIdle();
  checkout.startMonitoring();
  await jest.advanceTimersByTimeAsync(0);
  const isPro = () => entitlement.getState().value.pro;
  return { purchase, storage, clock, toasts, checkout, unlock, isPro };
}
