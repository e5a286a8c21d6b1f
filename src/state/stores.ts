import type { Favorite } from '@/domain/favorites';
import type { Services } from '@/services/services';

import { type CheckoutStore, createCheckoutStore } from './checkout-store';
import { createCurrentPatternStore, type CurrentPatternStore } from './current-pattern-store';
import { createEntitlementStore, type EntitlementStore } from './entitlement-store';
import { createFavoritesStore, type FavoritesStore } from './favorites-store';
import { createPersistence, type Persistence } from './persistence';
import { createPreferencesStore, type PreferencesStore } from './preferences-store';
import { createRecentsStore, type RecentsStore } from './recents-store';
import type { ShareRequest } from './share-request';
import { createSheetStore, type SheetStore } from './sheet-store';
import { createSnapshotStore, type SnapshotStore } from './snapshot-store';
import { createToastStore, type ToastStore } from './toast-store';
import { createUnlockStore, type UnlockStore } from './unlock-store';
import { createWorkoutStores, type WorkoutStores } from './workout-stores';

export interface Stores extends WorkoutStores {
  checkout: CheckoutStore;
  currentPattern: CurrentPatternStore;
  entitlement: EntitlementStore;
  favorites: FavoritesStore;
  persistence: Persistence;
  preferences: PreferencesStore;
  recents: RecentsStore;
  renameSheet: SheetStore<Favorite>;
  shareSheet: SheetStore<ShareRequest>;
  snapshots: SnapshotStore;
  toasts: ToastStore;
  unlock: UnlockStore;
}

/** Creates the app's shared state and starts loading it. */
export function createStores(services: Services): Stores {
  const { clock, purchase } = services;
  const persistence = createPersistence(services.storage);
  const toasts = createToastStore();
  const entitlement = createEntitlementStore({ persistence, purchase, clock });
  const unlock = createUnlockStore(entitlement);
  const favorites = createFavoritesStore(persistence, unlock, services);
  const preferences = createPreferencesStore(persistence);
  const recents = createRecentsStore(persistence, clock);
  return {
    ...createWorkoutStores(persistence, services),
    checkout: createCheckoutStore({ entitlement, toasts, purchase }),
    currentPattern: createCurrentPatternStore({ favorites, preferences, recents, unlock }),
    entitlement,
    favorites,
    persistence,
    preferences,
    recents,
    renameSheet: createSheetStore(),
    shareSheet: createSheetStore(),
    snapshots: createSnapshotStore(services.files),
    toasts,
    unlock,
  };
}

/** Starts the launch work and the listeners of loaded `stores`. Returns the function that stops them. */
export function startStores(stores: Stores): () => void {
  const cleanups = [stores.checkout.startMonitoring()];
  return () => cleanups.forEach((runCleanup) => runCleanup());
}

/** Re-reads what may have changed outside the app. Runs at launch and on each return to it. */
export function refreshStores(stores: Stores): void {
  void stores.health.refreshStatus();
}
