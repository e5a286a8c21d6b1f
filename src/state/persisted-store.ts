import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/storage/key-value-storage';
import type { DecodedRecords, StoredFormat } from '@/storage/stored-format';
import { type ReadResult, readStoredValue, writeStoredValue } from '@/storage/stored-value';

import type { ReadonlyStore } from './readonly-store';

export interface PersistedState<Value> extends DecodedRecords<Value> {
  readonly loadStatus: 'loading' | ReadResult<Value>['status'];
  readonly hasWriteFailure: boolean;
}

/** A zustand store whose value mirrors one storage key. */
export interface PersistedStore<Value> extends ReadonlyStore<PersistedState<Value>> {
  /**
   * Changes the value at once and resolves with whether the change has reached storage. While the
   * key is not loaded nothing is written, and `updater` is applied again to the loaded value, so it
   * must be pure.
   */
  updateValue(updater: (value: Value) => Value): Promise<boolean>;
  /** Resolves when the reads and writes requested so far have succeeded or failed. */
  waitUntilIdle(): Promise<void>;
  /** Repeats a failed read or write. */
  retryFailure(): Promise<void>;
  /** Resumes writing to a damaged key, keeping its text as one unreadable record. */
  quarantineDamagedText(): Promise<void>;
}

/** Creates the store and starts loading it. */
export function createPersistedStore<Value>(
  storage: KeyValueStorage,
  format: StoredFormat<Value>,
): PersistedStore<Value> {
  const emptyValue = format.decodeRecords([]).value;
  const store = createStore<PersistedState<Value>>(() => ({
    value: emptyValue,
    unreadableRecords: [],
    loadStatus: 'loading',
    hasWriteFailure: false,
  }));
  const pendingUpdaters: ((value: Value) => Value)[] = [];
  let isDirty = false;
  let operationQueue = Promise.resolve();

  function acceptRecords({ value, unreadableRecords }: DecodedRecords<Value>): void {
    const updatedValue = pendingUpdaters
      .splice(0)
      .reduce((result, updater) => updater(result), value);
    isDirty = updatedValue !== value;
    store.setState({ value: updatedValue, unreadableRecords, loadStatus: 'ready' });
  }

  async function loadValue(shouldQuarantineDamage: boolean): Promise<void> {
    if (store.getState().loadStatus === 'ready') return;
    const result = await readStoredValue(storage, format);
    if (result.status === 'ready') {
      acceptRecords(result);
    } else if (result.status === 'damaged' && shouldQuarantineDamage) {
      acceptRecords({ value: emptyValue, unreadableRecords: [result.text] });
      isDirty = true;
    } else {
      store.setState({ loadStatus: result.status });
    }
  }

  async function writeChanges(): Promise<void> {
    if (!isDirty || store.getState().loadStatus !== 'ready') return;
    isDirty = false;
    try {
      await writeStoredValue(storage, format, store.getState());
      if (store.getState().hasWriteFailure) store.setState({ hasWriteFailure: false });
    } catch {
      isDirty = true;
      store.setState({ hasWriteFailure: true });
    }
  }

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    // A failed operation rejects for its own caller and does not block later ones.
    operationQueue = operationQueue.then(operation, operation);
    return operationQueue;
  }

  function synchronizeStorage({ shouldQuarantineDamage = false } = {}): Promise<void> {
    return enqueueOperation(() => loadValue(shouldQuarantineDamage).then(writeChanges));
  }

  async function updateValue(updater: (value: Value) => Value): Promise<boolean> {
    const previousState = store.getState();
    if (previousState.loadStatus !== 'ready') pendingUpdaters.push(updater);
    const value = updater(previousState.value);
    if (value !== previousState.value) {
      isDirty = true;
      store.setState({ value });
    }
    await enqueueOperation(writeChanges);
    const { loadStatus, hasWriteFailure } = store.getState();
    return loadStatus === 'ready' && !hasWriteFailure;
  }

  void synchronizeStorage();
  return {
    ...store,
    updateValue,
    waitUntilIdle: () => operationQueue,
    retryFailure: () => synchronizeStorage(),
    quarantineDamagedText: () => synchronizeStorage({ shouldQuarantineDamage: true }),
  };
}
