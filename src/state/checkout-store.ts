import { createStore } from 'zustand/vanilla';

import type { Ownership } from '@/domain/entitlement';
import { PurchaseError, type PurchaseErrorCode, type PurchaseService } from '@/services/purchase';

import type { EntitlementStore } from './entitlement-store';
import type { ReadonlyStore } from './readonly-store';
import type { ToastStore } from './toast-store';

const STORE_TIMEOUT_MS = 15_000;

type CheckoutOperation = 'price' | 'purchase' | 'restore';

/** Why the last operation ended without its result. */
export type CheckoutNotice = PurchaseErrorCode | 'pending' | 'purchase-timeout' | 'not-found';

interface CheckoutState {
  readonly price: string | null;
  readonly operation: CheckoutOperation | null;
  readonly notice: CheckoutNotice | null;
}

/** Calls to the platform store and their progress. */
export interface CheckoutStore extends ReadonlyStore<CheckoutState> {
  loadPrice(): Promise<void>;
  purchasePro(): Promise<void>;
  restorePurchases(): Promise<void>;
  /** Clears every notice but `pending`, which lasts until the store reports again. */
  dismissNotice(): void;
  /** Listens for transactions and runs the launch check, whose failure keeps the cache. */
  startMonitoring(): () => void;
}

interface Dependencies {
  entitlement: EntitlementStore;
  toasts: ToastStore;
  purchase: PurchaseService;
}

export function createCheckoutStore({
  entitlement,
  toasts,
  purchase,
}: Dependencies): CheckoutStore {
  const store = createStore<CheckoutState>(() => ({ price: null, operation: null, notice: null }));
  let latestOperationId = 0;
  let isPaymentPending = false;

  function setProgress(operation: CheckoutOperation | null, notice?: CheckoutNotice | null): void {
    const isPro = entitlement.getState().value.pro;
    const defaultNotice = isPaymentPending ? 'pending' : null;
    store.setState({ operation, notice: isPro ? null : (notice ?? defaultNotice) });
  }

  async function handleOwnership(ownership: Ownership): Promise<void> {
    const { operation, notice } = store.getState();
    const isAwaited = !entitlement.getState().value.pro && (operation !== null || notice !== null);
    if (ownership.status === 'owned' && isAwaited) {
      toasts.showToast({ message: 'All features unlocked' });
    }
    isPaymentPending = ownership.status === 'pending';
    await entitlement.recordOwnership(ownership);
    setProgress(store.getState().operation);
  }

  /**
   * Runs one purchase or restore at a time; either supersedes a price query. The timeout only ends
   * the wait: `callStore` continues, so a slow payment still grants Pro.
   */
  async function runOperation(
    operation: CheckoutOperation,
    callStore: () => Promise<void>,
  ): Promise<void> {
    const activeOperation = store.getState().operation;
    if (activeOperation === 'purchase' || activeOperation === 'restore') return;
    const operationId = ++latestOperationId;
    function finishOperation(notice: CheckoutNotice | null): void {
      if (operationId === latestOperationId) setProgress(null, notice);
    }

    setProgress(operation);
    const timeoutNotice = operation === 'purchase' ? 'purchase-timeout' : 'network';
    const timeoutId = setTimeout(() => finishOperation(timeoutNotice), STORE_TIMEOUT_MS);
    try {
      await callStore();
      finishOperation(operation === 'restore' && !isPaymentPending ? 'not-found' : null);
    } catch (error) {
      finishOperation(error instanceof PurchaseError ? error.code : 'failed');
    } finally {
      clearTimeout(timeoutId);
    }
  }

  return {
    ...store,
    loadPrice: () =>
      runOperation('price', async () => store.setState({ price: await purchase.fetchPrice() })),
    purchasePro: () =>
      runOperation('purchase', () => purchase.purchaseProduct().then(handleOwnership)),
    restorePurchases: () =>
      runOperation('restore', () => purchase.restorePurchases().then(handleOwnership)),
    dismissNotice: () => setProgress(store.getState().operation),
    startMonitoring() {
      const unsubscribe = purchase.subscribeToOwnership(handleOwnership);
      purchase.fetchOwnership().then(handleOwnership, () => {});
      return unsubscribe;
    },
  };
}
