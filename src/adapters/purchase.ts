import * as iap from 'expo-iap';
import { Platform } from 'react-native';

import type { Ownership } from '@/domain/entitlement';
import { PurchaseError, type PurchaseService } from '@/services/purchase';

import { convertStoreError, getStoreErrorCode } from './purchase-errors';
import { proProductId } from '../../identifiers.json';

/** A store report, with the transaction behind it when there is one. */
interface StoreReport {
  readonly ownership: Ownership;
  readonly purchase?: iap.Purchase;
}

function getOwnership(purchase: iap.Purchase): Ownership {
  if ('revocationDateIOS' in purchase && purchase.revocationDateIOS) return { status: 'revoked' };
  if (purchase.purchaseState !== 'purchased') return { status: purchase.purchaseState };
  return { status: 'owned', purchasedAt: new Date(purchase.transactionDate).toISOString() };
}

function findProReport(purchases: readonly (iap.Purchase | null)[]): StoreReport | null {
  const purchase = purchases.find((candidate) => candidate?.productId === proProductId);
  return purchase ? { ownership: getOwnership(purchase), purchase } : null;
}

async function queryPrice(): Promise<string> {
  const products = await iap.fetchProducts({ skus: [proProductId], type: 'in-app' });
  const price = products?.[0]?.displayPrice;
  if (!price) throw new PurchaseError('unavailable');
  return price;
}

/** Both stores can answer from an empty offline cache, so an empty list needs a second query. */
async function queryPurchases(): Promise<StoreReport> {
  const listedReport = findProReport(await iap.getAvailablePurchases());
  if (listedReport) return listedReport;

  if (Platform.OS === 'ios') {
    const latestPurchase = await iap.latestTransactionIOS(proProductId).catch(() => null);
    return { ownership: { status: latestPurchase?.revocationDateIOS ? 'revoked' : 'unknown' } };
  }
  const price = await queryPrice().catch(() => null);
  return { ownership: { status: price ? 'absent' : 'unknown' } };
}

/**
 * The outcome can arrive as an event, as the call's own result, or as both. The result matters on
 * iOS, where expo-iap drops the event for a transaction that it has already delivered.
 */
function showPaymentDialog(): Promise<StoreReport> {
  const subscriptions: { remove(): void }[] = [];
  return new Promise<StoreReport>((resolve, reject) => {
    function handleResult(result: iap.Purchase | iap.Purchase[] | null): void {
      const report = findProReport([result].flat());
      if (report) resolve(report);
    }
    subscriptions.push(
      iap.purchaseUpdatedListener(handleResult),
      iap.purchaseErrorListener(reject),
    );
    iap
      .requestPurchase({
        type: 'in-app',
        request: { apple: { sku: proProductId }, google: { skus: [proProductId] } },
      })
      .then(handleResult, reject);
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

/** The stores report a deferred payment and an earlier purchase as errors. */
async function recoverFromPaymentError(error: unknown): Promise<StoreReport> {
  switch (getStoreErrorCode(error)) {
    case iap.ErrorCode.DeferredPayment:
    case iap.ErrorCode.Pending:
      return { ownership: { status: 'pending' } };
    case iap.ErrorCode.AlreadyOwned:
    case iap.ErrorCode.DuplicatePurchase:
      return queryPurchases();
    default:
      throw error;
  }
}

/** On iOS, expo-iap drops the store's code from a cancelled or offline synchronization. */
async function synchronizePurchases(): Promise<void> {
  try {
    await iap.restorePurchases();
  } catch (error) {
    if (getStoreErrorCode(error) !== iap.ErrorCode.Unknown) throw error;
    throw new PurchaseError('network', error);
  }
}

/** The App Store and Google Play, through expo-iap. Nothing is sent to a verification server. */
export function createPurchaseService(): PurchaseService {
  let connection: Promise<boolean> | null = null;
  let unacknowledgedPurchase: iap.Purchase | null = null;

  /** Connects on first use, and again after any failure, since Google Play drops connections. */
  async function callStore<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      connection ??= iap.initConnection();
      if (!(await connection)) throw new PurchaseError('unavailable');
      return await operation();
    } catch (error) {
      connection = null;
      throw convertStoreError(error);
    }
  }

  /** Retains an owned `purchase` for `acknowledgePurchase`, and returns `ownership`. */
  function trackReport({ ownership, purchase }: StoreReport): Ownership {
    if (purchase && ownership.status === 'owned') {
      const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
      unacknowledgedPurchase = isAcknowledged ? null : purchase;
    }
    return ownership;
  }

  function fetchOwnership(): Promise<Ownership> {
    return callStore(queryPurchases).then(trackReport);
  }

  return {
    subscribeToOwnership(listener) {
      const subscription = iap.purchaseUpdatedListener((purchase) => {
        const report = findProReport([purchase]);
        // A refund event can concern an earlier purchase than the one that the user now owns, so
        // it needs a query. If the query fails, the next ownership check reports the refund.
        if (report?.ownership.status === 'revoked') fetchOwnership().then(listener, () => {});
        else if (report) listener(trackReport(report));
      });
      return () => subscription.remove();
    },
    fetchPrice: () => callStore(queryPrice),
    fetchOwnership,
    async purchaseProduct() {
      const report = await callStore(() => showPaymentDialog().catch(recoverFromPaymentError));
      const { status } = report.ownership;
      if (status !== 'owned' && status !== 'pending') throw new PurchaseError('failed');
      return trackReport(report);
    },
    restorePurchases: () => callStore(synchronizePurchases).then(fetchOwnership),
    async acknowledgePurchase() {
      const purchase = unacknowledgedPurchase;
      if (!purchase) return;
      unacknowledgedPurchase = null;
      await callStore(() => iap.finishTransaction({ purchase, isConsumable: false }));
    },
  };
}
