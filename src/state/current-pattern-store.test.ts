import { createFakeServices } from '@test/fakes/services';

import { createStores } from './stores';

async function createLoadedStores() {
  const stores = createStores(createFakeServices());
  await stores.persistence.waitUntilIdle();
  return { ...stores, getPattern: () => stores.currentPattern.getState().pattern };
}

async function loadFavorite() {
  const stores = await createLoadedStores();
  await stores.currentPattern.loadPattern({ notation: '441', name: 'Tower' });
  const { settings } = stores.getPattern();
  const favorite = await stores.favorites.saveFavorite({
    notation: '441',
    name: 'Tower',
    settings,
  });
  stores.currentPattern.setFavoriteId(favorite.id);
  return {
    ...stores,
    favorite,
    getSavedSettings: () => stores.favorites.getState().value[0].settings,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('loadPattern', () => {
  test('takes missing settings from the preferences', async () => {
    const { currentPattern, preferences, getPattern } = await createLoadedStores();
    preferences.setPreferences({ objectType: 'club', soundOn: true });
    await currentPattern.loadPattern({ notation: '3', settings: { bpm: 100 } });
    expect(getPattern().settings).toMatchObject({ objectType: 'club', soundOn: true, bpm: 100 });
  });

  test('prefers the given settings to the preferences', async () => {
    const { currentPattern, preferences, getPattern } = await createLoadedStores();
    preferences.setPreferences({ objectType: 'club' });
    await currentPattern.loadPattern({ notation: '3', settings: { objectType: 'ring' } });
    expect(getPattern().settings.objectType).toBe('ring');
  });

  test('records the recent', async () => {
    const { currentPattern, recents } = await createLoadedStores();
    await currentPattern.loadPattern({ notation: '5 3 1' });
    expect(recents.getState().value).toMatchObject([{ notation: '531' }]);
  });

  test.each(['7', 'b1'])('changes nothing when the free limit refuses %s', async (notation) => {
    const { currentPattern, recents, unlock, getPattern } = await createLoadedStores();
    const result = currentPattern.loadPattern({ notation });
    unlock.closeSheet();
    expect(await result).toBe(false);
    expect(getPattern()).toBeNull();
    expect(recents.getState().value).toEqual([]);
  });

  test('first saves the pending settings of the previous pattern', async () => {
    const { currentPattern, getSavedSettings } = await loadFavorite();
    currentPattern.changeSettings({ bpm: 100 });
    await currentPattern.loadPattern({ notation: '3' });
    expect(getSavedSettings().bpm).toBe(100);
  });
});

describe('changeSettings', () => {
  test('applies at once', async () => {
    const { currentPattern, getPattern } = await loadFavorite();
    currentPattern.changeSettings({ bpm: 100 });
    expect(getPattern().settings.bpm).toBe(100);
  });

  test('saves a slider drag to the open favorite in one update', async () => {
    const { currentPattern, favorites, getSavedSettings } = await loadFavorite();
    const listener = jest.fn();
    favorites.subscribe(listener);
    for (let bpm = 100; bpm <= 160; bpm++) {
      currentPattern.changeSettings({ bpm });
      jest.advanceTimersByTime(16);
    }
    jest.runOnlyPendingTimers();
    expect(listener).toHaveBeenCalledTimes(1);
    expect(getSavedSettings().bpm).toBe(160);
  });

  test.each([
    ['Mills Mess', 'Windmill'],
    ['Finale', 'Finale'],
  ])('the windmill hand style turns the name %s into %s', async (name, expectedName) => {
    const { currentPattern, getPattern } = await createLoadedStores();
    await currentPattern.loadPattern({
      notation: '3',
      name,
      settings: { handStyle: 'mills-mess' },
    });
    currentPattern.changeSettings({ handStyle: 'windmill' });
    expect(getPattern().name).toBe(expectedName);
  });

  test('updates the recent', async () => {
    const { currentPattern, recents } = await loadFavorite();
    currentPattern.changeSettings({ objectType: 'ring' });
    jest.runOnlyPendingTimers();
    expect(recents.getState().value).toMatchObject([{ settings: { objectType: 'ring' } }]);
  });
});

describe('changeNotation', () => {
  test('makes an unnamed, unsaved pattern with the same settings', async () => {
    const { currentPattern, favorite, getPattern } = await loadFavorite();
    await currentPattern.changeNotation('531');
    expect(getPattern()).toEqual({
      siteswap: expect.objectContaining({ notation: '531' }),
      settings: favorite.settings,
      favoriteId: null,
    });
  });

  test('returns to the favorite with its own notation', async () => {
    const { currentPattern, getPattern } = await loadFavorite();
    const originalPattern = getPattern();
    await currentPattern.changeNotation('531');
    await currentPattern.changeNotation('501');
    await currentPattern.changeNotation('441');
    expect(getPattern()).toBe(originalPattern);
  });

  test('keeps the pattern when the free limit refuses the new one', async () => {
    const { currentPattern, unlock, getPattern } = await loadFavorite();
    const result = currentPattern.changeNotation('a11');
    unlock.closeSheet();
    expect(await result).toBe(false);
    expect(getPattern().siteswap.notation).toBe('441');
  });
});

describe('restoreFavoriteSettings', () => {
  test('restores the open favorite and its animation', async () => {
    const { currentPattern, favorite, getPattern, getSavedSettings } = await loadFavorite();
    currentPattern.changeSettings({ bpm: 100 });
    jest.runOnlyPendingTimers();
    currentPattern.restoreFavoriteSettings(favorite.id, favorite.settings);
    jest.runOnlyPendingTimers();
    expect(getPattern().settings).toEqual(favorite.settings);
    expect(getSavedSettings()).toEqual(favorite.settings);
  });

  test('restores only the favorite once another pattern is open', async () => {
    const { currentPattern, favorite, getPattern, getSavedSettings } = await loadFavorite();
    currentPattern.changeSettings({ bpm: 100 });
    await currentPattern.loadPattern({ notation: '3' });
    currentPattern.restoreFavoriteSettings(favorite.id, favorite.settings);
    expect(getSavedSettings()).toEqual(favorite.settings);
    expect(getPattern().settings.bpm).toBe(180);
  });
});
