import { buildFavorite } from '@test/build-favorite';
import { createFakeServices } from '@test/fakes/services';
import { seedFavorites } from '@test/seed-favorites';

import { createStores } from './stores';

const { settings } = buildFavorite('Tower');
const DRAFT = { notation: '441', settings };

async function loadStores(names: string[] = [], services = createFakeServices()) {
  if (names.length > 0)
    await seedFavorites(
      services,
      names.map((name) => buildFavorite(name)),
    );
  const stores = createStores(services);
  await stores.persistence.waitUntilIdle();
  const getFavorites = () => stores.favorites.getState().value;
  const getNames = () => getFavorites().map(({ name }) => name);
  return { ...stores, services, getFavorites, getNames };
}

beforeEach(() => jest.useFakeTimers());

describe('saveFavorite', () => {
  test('adds the favorite at the top, named after its notation', async () => {
    const { favorites, getNames } = await loadStores(['a']);

    await favorites.saveFavorite(DRAFT);

    expect(getNames()).toEqual(['441', 'a']);
  });

  test('saves once when called twice at the same time', async () => {
    const { favorites, getNames } = await loadStores();

    await Promise.all([favorites.saveFavorite(DRAFT), favorites.saveFavorite(DRAFT)]);

    expect(getNames()).toEqual(['441']);
  });

  test('saves the same notation again with other settings', async () => {
    const { favorites, getNames } = await loadStores(['441']);

    await favorites.saveFavorite({ ...DRAFT, settings: { ...settings, objectType: 'club' } });

    expect(getNames()).toEqual(['441', '441']);
  });

  test('does not exceed the free limit through concurrent saves', async () => {
    const { favorites, getFavorites } = await loadStores([...'abcd']);

    void favorites.saveFavorite({ ...DRAFT, name: 'e' });
    void favorites.saveFavorite({ ...DRAFT, name: 'f' });
    await jest.advanceTimersByTimeAsync(0);

    expect(getFavorites()).toHaveLength(5);
  });

  test('resolves null when the unlock sheet is dismissed', async () => {
    const { favorites, unlock } = await loadStores([...'abcde']);

    const pendingSave = favorites.saveFavorite(DRAFT);
    unlock.closeSheet();

    await expect(pendingSave).resolves.toBeNull();
  });

  test('continues after a purchase', async () => {
    const { checkout, favorites, services, getFavorites } = await loadStores([...'abcde']);
    checkout.startMonitoring();

    const pendingSave = favorites.saveFavorite(DRAFT);
    services.purchase.emitOwnership('owned');
    await pendingSave;

    expect(getFavorites()).toHaveLength(6);
  });
});

describe('duplicateFavorite', () => {
  test('adds the copy below the original', async () => {
    const { favorites, getFavorites, getNames } = await loadStores(['a', 'b']);

    await favorites.duplicateFavorite(getFavorites()[0]);

    expect(getNames()).toEqual(['a', 'a copy', 'b']);
  });

  test('shortens a long name to fit the suffix', async () => {
    const { favorites, getFavorites } = await loadStores(['🤹'.repeat(40)]);

    const copy = await favorites.duplicateFavorite(getFavorites()[0]);

    expect(copy?.name).toBe(`${'🤹'.repeat(35)} copy`);
  });

  test('opens the unlock sheet at the free limit', async () => {
    const { favorites, unlock, getFavorites } = await loadStores([...'abcde']);

    void favorites.duplicateFavorite(getFavorites()[0]);

    expect(unlock.getState().limit).toEqual({ name: 'favoriteCount', requestedValue: 6 });
  });
});

test('an empty name reverts to the notation', async () => {
  const { favorites, getNames } = await loadStores(['Tower']);

  favorites.renameFavorite('Tower', ' ');

  expect(getNames()).toEqual(['441']);
});

test('changed settings survive a relaunch', async () => {
  const { favorites, persistence, services } = await loadStores(['Tower']);

  favorites.updateSettings('Tower', { ...settings, bpm: 90 });
  await persistence.waitUntilIdle();

  const { getFavorites } = await loadStores([], services);
  expect(getFavorites()[0].settings.bpm).toBe(90);
});

test('undoing a deletion restores the position', async () => {
  const { favorites, getFavorites, getNames } = await loadStores([...'abc']);

  const undoDeletion = favorites.deleteFavorite(getFavorites()[1]);
  undoDeletion();

  expect(getNames()).toEqual([...'abc']);
});
