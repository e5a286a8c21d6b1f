import { applyOwnership, type Entitlement, type Ownership } from '@/domain/entitlement';
import type { Clock } from '@/services/clock';
import type { PurchaseService } from '@/services/purchase';
import { ENTITLEMENT_FORMAT } from '@/storage/entitlement-format';

import type { PersistedState } from '../persisted-store';
import type { Persistence } from '../persistence';
import type { ReadonlyStore } from '../readonly-store';

/** The cached entitlement. Only a report from the platform store changes it. */
export interface EntitlementStore extends ReadonlyStore<PersistedState<Entitlement>> {
  /** Stores the result of a report, then acknowledges the purchase if there is one. */
  recordOwnership(ownership: Ownership): Promise<void>;
}

interface Dependencies {
  persistence: Persistence;
  purchase: PurchaseService;
  clock: Clock;
}

export function createEntitlementStore({
  persistence,
  purchase,
  clock,
}: Dependencies): EntitlementStore {
  const store = persistence.openStore(ENTITLEMENT_FORMAT);
  return {
    ...store,
    async recordOwnership(ownership) {
      const now = clock.getCurrentDate();
      await store.updateValue((entitlement) => applyOwnership(entitlement, ownership, now));
      // The next ownership check repeats a failed write or a failed acknowledgement.
      if (ownership.status === 'owned') purchase.acknowledgePurchase().catch(() => {});
    },
  };
}
