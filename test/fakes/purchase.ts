import type { Ownership } from '@/domain/entitlement';
import { PurchaseError, type PurchaseService } from '@/services/purchase';

interface FakePurchaseService extends PurchaseService {
  /** Calls to an `unresponsive` store never settle. */
  connection: 'online' | 'offline' | 'unavailable' | 'unresponsive';
  /** How the next payment dialog ends. */
  paymentOutcome: 'owned' | 'pending' | 'cancelled' | 'failed';
  /** What the store account holds. Set `owned` before launch to start with Pro. */
  ownershipStatus: Ownership['status'];
  paymentDialogCount: number;
  isAcknowledged: boolean;
  /** Changes the account outside any call, as an approval, a late payment or a refund does. */
  emitOwnership(status: Ownership['status']): void;
}

export function createFakePurchaseService(): FakePurchaseService {
  const listeners = new Set<(ownership: Ownership) => void>();

  function getOwnership(): Ownership {
    const status = fake.ownershipStatus;
    return status === 'owned' ? { status, purchasedAt: '2026-03-14T12:00:00.000Z' } : { status };
  }

  async function connectToStore(): Promise<void> {
    if (fake.connection === 'offline') throw new PurchaseError('network');
    if (fake.connection === 'unavailable') throw new PurchaseError('unavailable');
    if (fake.connection === 'unresponsive') await new Promise(() => {});
  }

  const fake: FakePurchaseService = {
    connection: 'online',
    paymentOutcome: 'owned',
    ownershipStatus: 'unknown',
    paymentDialogCount: 0,
    isAcknowledged: false,
    emitOwnership(status) {
      fake.ownershipStatus = status;
      listeners.forEach((listener) => listener(getOwnership()));
    },
    subscribeToOwnership(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    fetchPrice: () => connectToStore().then(() => '£4.99'),
    async fetchOwnership() {
      // An offline store answers from its cache, which may be empty.
      if (fake.connection === 'offline') return { status: 'unknown' };
      await connectToStore();
      return getOwnership();
    },
    restorePurchases: () => connectToStore().then(getOwnership),
    async purchaseProduct() {
      await connectToStore();
      fake.paymentDialogCount += 1;
      if (fake.paymentOutcome === 'cancelled' || fake.paymentOutcome === 'failed') {
        throw new PurchaseError(fake.paymentOutcome);
      }
      fake.emitOwnership(fake.paymentOutcome);
      return getOwnership();
    },
    async acknowledgePurchase() {
      await connectToStore();
      fake.isAcknowledged = true;
    },
  };
  return fake;
}
