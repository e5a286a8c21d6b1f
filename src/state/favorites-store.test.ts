import { createFakeServices } from '@test/fakes/services';
import { buildFavorite } from '@test/fixtures/favorite';
import { seedFavorites } from '@test/fixtures/stored-favorites';
import { loadStores } from '@test/load-stores';

const { settings } = buildFavorite('Tower');
const DRAFT = { notation: '441', settings };

async function loadTestStores(services) {
  const stores = await loadStores(services);
  const getFavorites = () => stores.favorites.getState().value;
  const getNames = () => getFavorites().map(({ name }) => name);
  return { ...stores, services, getFavorites, getNames };
}

async function loadWithFavorites(names: string[]) {
  const services = createFakeServices();
  const favorites = names.map((name) => buildFavorite(name));
  await seedFavorites(services, favorites);
  return loadTestStores(services);
}

beforeEach(() => jest.useFakeTimers());

describe('saveFavorite', () => {
  test('adds the favorite at the top, named after its notation', async () => {
    const { favorites, getNames } = await loadWithFavorites(['a']);

    await favorites.saveFavorite(DRAFT);

    expect(getNames()).toEqual(['441', 'a']);
  });

  test('saves once when called twice at the same time', async () => {
    const { favorites, getNames } = await loadWithFavorites([]);

    await Promise.all([favorites.saveFavorite(DRAFT), favorites.saveFavorite(DRAFT)]);

    expect(getNames()).toEqual(['441']);
  });

  test('saves the same notation again with other settings', async () => {
    const { favorites, getNames } = await loadWithFavorites(['441']);

    await favorites.saveFavorite({ ...DRAFT, settings: { ...settings, objectType: 'club' } });

    expect(getNames()).toEqual(['441', '441']);
  });

  test('does not exceed the free limit through concurrent saves', async () => {
    const { favorites, getFavorites } = await loadWithFavorites([...'abcd']);

    void favorites.saveFavorite({ ...DRAFT, name: 'e' });
    void favorites.saveFavorite({ ...DRAFT, name: 'f' });
    await jest.advanceTimersByTimeAsync(0);

    expect(getFavorites()).toHaveLength(5);
  });

  test('resolves null when the unlock sheet is dismissed', async () => {
    const { favorites, unlock } = await loadWithFavorites([...'abcde']);

    const pendingSave = favorites.saveFavorite(DRAFT);
    unlock.closeSheet();

    await expect(pendingSave).resolves.toBeNull();
  });

  test('continues after a purchase', async () => {
    const { checkout, favorites, services, getFavorites } = await loadWithFavorites([...'abcde']);
    checkout.startMonitoring();

    const pendingSave = favorites.saveFavorite(DRAFT);
    services.purchase.emitOwnership('owned');
    await pendingSave;

    expect(getFavorites()).toHaveLength(6);
  });
});

describe('duplicateFavorite', () => {
  test('adds the copy below the original', async () => {
    const { favorites, getFavorites, getNames } = await loadWithFavorites(['a', 'b']);

    await favorites.duplicateFavorite(getFavorites()[0]);

    expect(getNames()).toEqual(['a', 'a copy', 'b']);
  });

  test('shortens a long name to fit the suffix', async () => {
    const { favorites, getFavorites } = await loadWithFavorites(['🤹'.repeat(40)]);

    const copy = await favorites.duplicateFavorite(getFavorites()[0]);

    expect(copy?.name).toBe(`${'🤹'.repeat(35)} copy`);
  });

  test('opens the unlock sheet at the free limit', async () => {
    const { favorites, unlock, getFavorites } = await loadWithFavorites([...'abcde']);

    void favorites.duplicateFavorite(getFavorites()[0]);

    expect(unlock.getState().limit).toEqual({ name: 'favoriteCount', requestedValue: 6 });
  });
});

test('an empty name reverts to the notation', async () => {
  const { favorites, getNames } = await loadWithFavorites(['Tower']);

  favorites.renameFavorite('Tower', ' ');

  expect(getNames()).toEqual(['441']);
});

test('changed settings survive a relaunch', async () => {
  const { favorites, persistence, services } = await loadWithFavorites(['Tower']);

  favorites.updateSettings('Tower', { ...settings, bpm: 90 });
  await persistence.waitUntilIdle();

  const { getFavorites } = await loadTestStores(services);
  expect(getFavorites()[0].settings.bpm).toBe(90);
});

test('undoing a deletion restores the index', async () => {
  const { favorites, getFavorites, getNames } = await loadWithFavorites([...'abc']);

  const undoDeletion = favorites.deleteFavorite(getFavorites()[1]);
  undoDeletion();

  expect(getNames()).toEqual([...'abc']);
});
