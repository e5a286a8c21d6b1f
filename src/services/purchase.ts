import type { Ownership } from '@/domain/entitlement';

import { ServiceError } from './service-error';

export type PurchaseErrorCode = 'cancelled' | 'network' | 'unavailable' | 'failed';

export class PurchaseError extends ServiceError<PurchaseErrorCode> {}

/**
 * The platform store, for the app's one non-consumable product. Calls reject with a
 * `PurchaseError` and have no timeout of their own.
 */
export interface PurchaseService {
  /**
   * Reports every transaction, including those that no call is waiting for: an approved pending
   * payment, a redeemed code or a refund. Subscribe before the first call, which connects.
   */
  subscribeToOwnership(listener: (ownership: Ownership) => void): () => void;
  /** Resolves with the price as the store formats it for the user's region. */
  fetchPrice(): Promise<string>;
  /** Reads the store's records without prompting the user. */
  fetchOwnership(): Promise<Ownership>;
  /** Shows the payment dialog. Resolves with an `owned` or `pending` ownership. */
  purchaseProduct(): Promise<Ownership>;
  /** Synchronizes with the store first, which may prompt for sign-in. */
  restorePurchases(): Promise<Ownership>;
  /**
   * Confirms delivery of the purchase last reported as `owned`. Google Play refunds a purchase
   * that stays unacknowledged for three days.
   */
  acknowledgePurchase(): Promise<void>;
}
