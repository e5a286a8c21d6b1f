import { createDefaultSettings } from '@/domain/simulation';
import { requireSiteswap } from '@/domain/siteswap';
import { createFakeClock } from '@test/fakes/clock';
import { createFakeStorage } from '@test/fakes/storage';

import { createPersistence } from '../persistence';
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
  for (const pattern of patterns) store.recordPattern(pattern);
  await store.waitUntilIdle();
  return store;
}

function listNotations(store) {
  return store.getState().value.map(({ notation }) => notation);
}

test('a pattern that is recorded again moves to index 0', async () => {
  const store = await launchStore([buildPattern('3'), buildPattern('51'), buildPattern('3')]);
  expect(listNotations(store)).toEqual(['3', '51']);
});

test('the 31st pattern evicts the oldest', async () => {
  const notations = Array.from({ length: 31 }, (_, index) => `${'3'.repeat(index)}42`);
  const store = await launchStore(notations.map((notation) => buildPattern(notation)));
  expect(listNotations(store)).toEqual(notations.slice(1).reverse());
});

test('two hand styles of one notation are separate entries', async () => {
  const reverseCascade = buildPattern('3', 'Reverse cascade', { handStyle: 'reverse' });
  const store = await launchStore([buildPattern('3'), reverseCascade]);
  expect(listNotations(store)).toEqual(['3', '3']);
});

test('a renamed pattern replaces its entry', async () => {
  const store = await launchStore([buildPattern('441'), buildPattern('441', 'Tower')]);
  expect(store.getState().value).toMatchObject([{ name: 'Tower' }]);
});

test('recordPattern removes the entry of replacedPattern', async () => {
  const store = await launchStore([buildPattern('4'), buildPattern('3')]);

  store.recordPattern(buildPattern('51'), buildPattern('3'));

  expect(listNotations(store)).toEqual(['51', '4']);
});

test('a name that equals the notation is not stored', async () => {
  const store = await launchStore([buildPattern('441', '441')]);
  expect(store.getState().value[0].name).toBeUndefined();
});

test('the name and the latest settings persist across a relaunch', async () => {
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
