import { PREFERENCES_FORMAT, type Preferences } from '@/storage/preferences-format';

import type { PersistedStore } from './persisted-store';
import type { Persistence } from './persistence';

export interface PreferencesStore extends PersistedStore<Preferences> {
  setPreferences(changes: Partial<Preferences>): void;
}

export function createPreferencesStore(persistence: Persistence): PreferencesStore {
  const store = persistence.openStore(PREFERENCES_FORMAT);
  return {
    ...store,
    setPreferences(changes) {
      void store.updateValue((preferences) => ({ ...preferences, ...changes }));
    },
  };
}
