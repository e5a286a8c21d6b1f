import type { KeyValueStorage } from '@/storage/key-value-storage';

interface FakeStorage extends KeyValueStorage {
  failingOperation: 'none' | 'read' | 'write';
}

function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    getAllKeys: async () => [...items.keys()],
  };
}

/** Adds switchable failures to `backingStorage`. */
export function createFakeStorage(
  backingStorage: KeyValueStorage = createMemoryStorage(),
): FakeStorage {
  function runOperation<Result>(
    operation: 'read' | 'write',
    callStorage: () => Promise<Result>,
  ): Promise<Result> {
    return fake.failingOperation === operation
      ? Promise.reject(new Error(`failingOperation is "${operation}"`))
      : callStorage();
  }

  const fake: FakeStorage = {
    failingOperation: 'none',
    getItem: (key) => runOperation('read', () => backingStorage.getItem(key)),
    setItem: (key, value) => runOperation('write', () => backingStorage.setItem(key, value)),
    getAllKeys: () => runOperation('read', () => backingStorage.getAllKeys()),
  };
  return fake;
}
