import { createStore } from 'zustand/vanilla';

import type { Ownership } from '@/domain/entitlement';
import { PurchaseError, type PurchaseErrorCode, type PurchaseService } from '@/services/purchase';

import type { EntitlementStore } from './entitlement-store';
import type { ReadonlyStore } from '../readonly-store';
import type { ToastStore } from '../toast-store';

const STORE_TIMEOUT_MS = 15_000;

type CheckoutOperation = 'price' | 'purchase' | 'restore';

/** Why an operation ended without its result. */
type CheckoutFailure = PurchaseErrorCode | 'purchase-timeout' | 'not-found';

export type CheckoutNotice = CheckoutFailure | 'pending';

interface CheckoutState {
  readonly price: string | null;
  readonly operation: CheckoutOperation | null;
  readonly failure: CheckoutFailure | null;
  readonly isPaymentPending: boolean;
}

/** Calls to the platform store and their progress. No method rejects. */
export interface CheckoutStore extends ReadonlyStore<CheckoutState> {
  loadPrice(): Promise<void>;
  purchasePro(): Promise<void>;
  restorePurchases(): Promise<void>;
  clearFailure(): void;
  /** Queries the store without a prompt. A failed query keeps the cached entitlement. */
  checkOwnership(): Promise<void>;
  /** Listens for transactions until the returned function is called. */
  startMonitoring(): () => void;
}

interface Dependencies {
  entitlement: EntitlementStore;
  toasts: ToastStore;
  purchase: PurchaseService;
}

const INITIAL_STATE: CheckoutState = {
  price: null,
  operation: null,
  failure: null,
  isPaymentPending: false,
};

export function selectCheckoutNotice(state: CheckoutState): CheckoutNotice | null {
  return state.failure ?? (state.isPaymentPending ? 'pending' : null);
}

export function createCheckoutStore({
  entitlement,
  toasts,
  purchase,
}: Dependencies): CheckoutStore {
  const store = createStore(() => INITIAL_STATE);
  let latestOperationId = 0;

  function isPro(): boolean {
    return entitlement.getState().value.pro;
  }

  async function handleOwnership(ownership: Ownership): Promise<void> {
    if (ownership.status === 'unknown') return;
    if (ownership.status === 'owned' && !isPro()) {
      const state = store.getState();
      const isUserWaiting = state.operation !== null || selectCheckoutNotice(state) !== null;
      if (isUserWaiting) toasts.showToast({ message: 'All features unlocked' });
      store.setState({ failure: null });
    }
    store.setState({ isPaymentPending: ownership.status === 'pending' });
    await entitlement.recordOwnership(ownership);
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
    function finishOperation(failure: CheckoutFailure | null): void {
      if (operationId !== latestOperationId) return;
      store.setState({ operation: null, failure: isPro() ? null : failure });
    }

    store.setState({ operation, failure: null });
    const timeoutFailure = operation === 'purchase' ? 'purchase-timeout' : 'network';
    const timeoutId = setTimeout(() => finishOperation(timeoutFailure), STORE_TIMEOUT_MS);
    try {
      await callStore();
      const hasPurchase = isPro() || store.getState().isPaymentPending;
      finishOperation(operation === 'restore' && !hasPurchase ? 'not-found' : null);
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
    clearFailure: () => store.setState({ failure: null }),
    checkOwnership: () => purchase.fetchOwnership().then(handleOwnership, () => {}),
    startMonitoring: () => purchase.subscribeToOwnership(handleOwnership),
  };
}
