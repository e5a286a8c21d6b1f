import type { Favorite } from '@/domain/favorites';
import type { Services } from '@/services/services';

import { createFavoritesStore, type FavoritesStore } from './favorites-store';
import { createGeneratorStore, type GeneratorStore } from './generator/generator-store';
import { createLearnedLessonsStore, type LearnedLessonsStore } from './learned-lessons-store';
import {
  createCurrentPatternStore,
  type CurrentPatternStore,
} from './pattern/current-pattern-store';
import { createRecentsStore, type RecentsStore } from './pattern/recents-store';
import { createPersistence, type Persistence } from './persistence';
import { createPreferencesStore, type PreferencesStore } from './preferences-store';
import { type CheckoutStore, createCheckoutStore } from './purchase/checkout-store';
import { createEntitlementStore, type EntitlementStore } from './purchase/entitlement-store';
import { createUnlockStore, type UnlockStore } from './purchase/unlock-store';
import type { ShareRequest } from './share-request';
import { createSheetStore, type SheetStore } from './sheet-store';
import { createSnapshotStore, type SnapshotStore } from './snapshot-store';
import { createToastStore, type ToastStore } from './toast-store';
import { createWidgetStore, type WidgetStore } from './widget-store';
import { createWorkoutStores, type WorkoutStores } from './workouts/workout-stores';

export interface Stores extends WorkoutStores {
  checkout: CheckoutStore;
  currentPattern: CurrentPatternStore;
  entitlement: EntitlementStore;
  favorites: FavoritesStore;
  generator: GeneratorStore;
  learnedLessons: LearnedLessonsStore;
  persistence: Persistence;
  preferences: PreferencesStore;
  recents: RecentsStore;
  renameSheet: SheetStore<Favorite>;
  shareSheet: SheetStore<ShareRequest>;
  snapshots: SnapshotStore;
  toasts: ToastStore;
  unlock: UnlockStore;
  widgets: WidgetStore;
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
  const workoutStores = createWorkoutStores(persistence, toasts, services);
  const { workouts } = workoutStores;
  return {
    ...workoutStores,
    checkout: createCheckoutStore({ entitlement, toasts, purchase }),
    currentPattern: createCurrentPatternStore({ favorites, preferences, recents, unlock }),
    entitlement,
    favorites,
    generator: createGeneratorStore(persistence),
    learnedLessons: createLearnedLessonsStore(persistence),
    persistence,
    preferences,
    recents,
    renameSheet: createSheetStore(),
    shareSheet: createSheetStore(),
    snapshots: createSnapshotStore(services.files),
    toasts,
    unlock,
    widgets: createWidgetStore({ persistence, favorites, workouts, services }),
  };
}

/** Starts the launch work and the listeners of loaded `stores`. Returns the function that stops them. */
export function startStores(stores: Stores): () => void {
  const cleanups = [stores.checkout.startMonitoring(), stores.widgets.startUpdates()];
  return () => cleanups.forEach((runCleanup) => runCleanup());
}

/** Re-reads what may have changed outside the app. Runs at launch and on each return to it. */
export function refreshStores(stores: Stores): void {
  void stores.checkout.checkOwnership();
  void stores.health.refreshStatus();
  stores.widgets.refreshWidgets();
}
