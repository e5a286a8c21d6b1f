import { createDefaultSettings } from '@/domain/simulation';
import { requireSiteswap } from '@/domain/siteswap';
import { createFakeClock } from '@test/fakes/clock';
import { createFakeStorage } from '@test/fakes/storage';

import { createPersistence } from './persistence';
import { createRecentsStore } from './recents-store';

function buildPattern(notation, name?, changes = {}) {
  return {
    notation,
    name,
    settings: { ...createDefaultSettings(requireSiteswap(notation)), ...changes },
  };
}

async function launchStore(patterns, storage = createFakeStorage()) {
  const store = createRecentsStore(createPersistence(storage), createFakeClock());
  await store.waitUntilIdle();
  patterns.forEach(store.recordPattern);
  await store.waitUntilIdle();
  return store;
}

function listNotations(store) {
  return store.getState().value.map(({ notation }) => notation);
}

test('a pattern that is recorded again moves to the top', async () => {
  const store = await launchStore([buildPattern('3'), buildPattern('51'), buildPattern('3')]);
  expect(listNotations(store)).toEqual(['3', '51']);
});

test('the 31st pattern drops the oldest', async () => {
  const notations = Array.from({ length: 31 }, (_, index) => `${'3'.repeat(index)}42`);
  const store = await launchStore(notations.map((notation) => buildPattern(notation)));
  expect(listNotations(store)).toEqual(notations.slice(1).reverse());
});

test('tricks with one notation and different names are separate entries', async () => {
  const store = await launchStore([buildPattern('3', 'Tennis'), buildPattern('3', 'Mills Mess')]);
  expect(listNotations(store)).toEqual(['3', '3']);
});

test('a name that equals the notation counts as no name', async () => {
  const store = await launchStore([buildPattern('441'), buildPattern('441', '441')]);
  expect(listNotations(store)).toEqual(['441']);
});

test('the name and the latest settings survive a relaunch', async () => {
  const storage = createFakeStorage();
  const latestPattern = buildPattern('441', 'Tower', { bpm: 90 });
  await launchStore([buildPattern('441', 'Tower'), latestPattern], storage);

  const store = await launchStore([], storage);

  expect(store.getState().value).toMatchObject([latestPattern]);
});

test('undoing a removal restores the entry at its index', async () => {
  const store = await launchStore([buildPattern('3'), buildPattern('51'), buildPattern('4')]);
  const undoRemoval = store.removePattern(store.getState().value[1]);

  undoRemoval();

  expect(listNotations(store)).toEqual(['4', '51', '3']);
});

test('undoing a removal does not duplicate a pattern that was recorded since', async () => {
  const store = await launchStore([buildPattern('3')]);
  const undoRemoval = store.removePattern(store.getState().value[0]);
  store.recordPattern(buildPattern('3'));

  undoRemoval();

  expect(listNotations(store)).toEqual(['3']);
});
