import * as v from 'valibot';

import { defineListFormat } from '@/storage/stored-format';
import { createFakeStorage } from '@test/fakes/storage';

import { createPersistence } from './persistence';

const FORMAT = defineListFormat({ key: 'names', schema: v.string() });
const STORED_TEXT = '{"version":1,"records":["stored"]}';
const UPDATED_TEXT = '{"version":1,"records":["stored","added"]}';

function appendName(names) {
  return [...names, 'added'];
}

async function openStore({ text = STORED_TEXT, failingOperation = 'none' } = {}) {
  const backingStorage = createFakeStorage();
  await backingStorage.setItem('names', text);
  const storage = Object.assign(createFakeStorage(backingStorage), { failingOperation });
  const persistence = createPersistence(storage);
  const store = persistence.openStore(FORMAT);
  return { storage, persistence, store, readText: () => backingStorage.getItem('names') };
}

describe('updating', () => {
  it('applies an update made during loading to the loaded value', async () => {
    const { store, readText } = await openStore();
    expect(store.getState().loadStatus).toBe('loading');

    await store.updateValue(appendName);

    expect(await readText()).toBe(UPDATED_TEXT);
  });

  it('preserves an unreadable record', async () => {
    const { store, readText } = await openStore({ text: '{"version":1,"records":[7]}' });

    await store.updateValue(appendName);

    expect(await readText()).toBe('{"version":1,"records":[7,"added"]}');
  });

  it('writes simultaneous updates once', async () => {
    const { store, storage } = await openStore();
    await store.waitUntilIdle();
    const setItem = jest.spyOn(storage, 'setItem');

    await Promise.all([store.updateValue(appendName), store.updateValue(appendName)]);

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  it('resolves with true when the change has reached storage', async () => {
    const { store } = await openStore();

    expect(await store.updateValue(appendName)).toBe(true);
  });
});

describe.each([
  ['read-failed', { text: STORED_TEXT, failingOperation: 'read' }],
  ['write-failed', { text: STORED_TEXT, failingOperation: 'write' }],
  ['damaged', { text: '{"version":1,"rec' }],
  ['newer-format', { text: '{"version":2,"records":[]}' }],
])('failure %s', (failure, options) => {
  it('leaves the stored text unchanged', async () => {
    const { store, persistence, readText } = await openStore(options);

    await store.updateValue(appendName);
    await persistence.retryFailures();

    expect(await readText()).toBe(options.text);
  });

  it('is reported', async () => {
    const { store, persistence } = await openStore(options);

    await store.updateValue(appendName);

    expect(persistence.getState().failure).toBe(failure);
  });

  it('resolves an update with false', async () => {
    const { store } = await openStore(options);

    expect(await store.updateValue(appendName)).toBe(false);
  });
});

describe('recovering', () => {
  it.each(['read', 'write'])(
    'stores a change when the retried %s succeeds',
    async (failingOperation) => {
      const { store, storage, persistence, readText } = await openStore({ failingOperation });
      await store.updateValue(appendName);

      storage.failingOperation = 'none';
      await persistence.retryFailures();

      expect(await readText()).toBe(UPDATED_TEXT);
    },
  );

  it('keeps quarantined text as an unreadable record', async () => {
    const { store, persistence, readText } = await openStore({ text: 'damaged text' });
    await store.updateValue(appendName);

    await persistence.quarantineDamagedText();

    expect(await readText()).toBe('{"version":1,"records":["damaged text","added"]}');
  });
});
