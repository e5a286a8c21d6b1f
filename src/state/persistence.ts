import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/storage/key-value-storage';
import type { StoredFormat } from '@/storage/stored-format';

import { createPersistedStore, type PersistedState, type PersistedStore } from './persisted-store';
import type { ReadonlyStore } from './readonly-store';

/** In the order in which they are reported when several keys fail. */
const STORAGE_FAILURES = ['write-failed', 'read-failed', 'damaged', 'newer-format'] as const;

export type StorageFailure = (typeof STORAGE_FAILURES)[number];

/** Returns whether `retryFailures` can clear `failure`. */
export function isRetryableFailure(failure: StorageFailure | null): boolean {
  return failure === 'read-failed' || failure === 'write-failed';
}

/** Opens persisted stores and reports their failures as one status. */
export interface Persistence extends ReadonlyStore<{ failure: StorageFailure | null }> {
  /** Starts loading `format.key`. Each key is opened once. */
  openStore<Value>(format: StoredFormat<Value>): PersistedStore<Value>;
  /** Resolves when every store opened so far is idle. */
  waitUntilIdle(): Promise<void>;
  retryFailures(): Promise<void>;
  quarantineDamagedText(): Promise<void>;
}

type TrackedStore = Omit<PersistedStore<unknown>, 'updateValue'>;

function hasFailure(state: PersistedState<unknown>, failure: StorageFailure): boolean {
  return failure === 'write-failed' ? state.hasWriteFailure : state.loadStatus === failure;
}

export function createPersistence(storage: KeyValueStorage): Persistence {
  const statusStore = createStore<{ failure: StorageFailure | null }>(() => ({ failure: null }));
  const storesByKey = new Map<string, TrackedStore>();
  const failuresByKey = new Map<string, StorageFailure>();

  function recordState(key: string, state: PersistedState<unknown>): void {
    const keyFailure = STORAGE_FAILURES.find((candidate) => hasFailure(state, candidate));
    if (keyFailure === failuresByKey.get(key)) return;
    if (keyFailure) failuresByKey.set(key, keyFailure);
    else failuresByKey.delete(key);

    const failures = new Set(failuresByKey.values());
    statusStore.setState({
      failure: STORAGE_FAILURES.find((candidate) => failures.has(candidate)) ?? null,
    });
  }

  async function runOnAllStores(operation: (store: TrackedStore) => Promise<void>): Promise<void> {
    await Promise.all([...storesByKey.values()].map(operation));
  }

  return {
    ...statusStore,
    openStore(format) {
      if (storesByKey.has(format.key)) throw new Error(`key "${format.key}" is already open`);
      const store = createPersistedStore(storage, format);
      storesByKey.set(format.key, store);
      store.subscribe((state) => recordState(format.key, state));
      return store;
    },
    waitUntilIdle: () => runOnAllStores((store) => store.waitUntilIdle()),
    retryFailures: () => runOnAllStores((store) => store.retryFailure()),
    quarantineDamagedText: () => runOnAllStores((store) => store.quarantineDamagedText()),
  };
}
