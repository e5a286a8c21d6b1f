import { createStore } from 'zustand/vanilla';

import { type ExceededLimit, findExceededLimit, type Usage } from '@/domain/entitlement';

import type { EntitlementStore } from './entitlement-store';
import type { ReadonlyStore } from '../readonly-store';

interface UnlockState {
  readonly isOpen: boolean;
  /** The limit that opened the sheet. It remains set while the sheet closes. */
  readonly limit: ExceededLimit | null;
}

export interface UnlockStore extends ReadonlyStore<UnlockState> {
  /**
   * Resolves with whether the action may continue: at once within the limits, otherwise when the
   * unlock sheet closes.
   */
  requestAccess(usage: Usage): Promise<boolean>;
  /** Opens the sheet without naming a limit. */
  openSheet(): void;
  closeSheet(): void;
}

export function createUnlockStore(entitlement: EntitlementStore): UnlockStore {
  const store = createStore<UnlockState>(() => ({ isOpen: false, limit: null }));
  let resolveRequest: ((isAllowed: boolean) => void) | null = null;

  function closeSheet(): void {
    store.setState({ isOpen: false });
    resolveRequest?.(entitlement.getState().value.pro);
    resolveRequest = null;
  }

  entitlement.subscribe(({ value }) => {
    if (value.pro) closeSheet();
  });

  return {
    ...store,
    requestAccess(usage) {
      const limit = findExceededLimit(usage, entitlement.getState().value.pro);
      if (!limit) return Promise.resolve(true);
      // Only the latest request continues, so a double tap performs its action once.
      resolveRequest?.(false);
      store.setState({ isOpen: true, limit });
      return new Promise((resolve) => {
        resolveRequest = resolve;
      });
    },
    openSheet: () => store.setState({ isOpen: true, limit: null }),
    closeSheet,
  };
}
