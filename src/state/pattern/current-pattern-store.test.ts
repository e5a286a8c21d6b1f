import { createFakeServices } from '@test/fakes/services';
import { loadStores } from '@test/load-stores';

import { getPatternName } from './current-pattern';

const WHITE = '#F1F5F9';
const BLUE = '#5B9DFF';

async function createLoadedStores() {
  const stores = await loadStores(createFakeServices());
  return {
    ...stores,
    getPattern: () => stores.currentPattern.getState().pattern,
    getRecents: () => stores.recents.getState().value,
    getSavedSettings: () => stores.favorites.getState().value[0].settings,
  };
}

async function loadPattern(request) {
  const stores = await createLoadedStores();
  await stores.currentPattern.loadPattern(request);
  return stores;
}

async function saveCurrentPattern({ currentPattern, favorites, getPattern }) {
  const { siteswap, settings } = getPattern();
  const favorite = await favorites.saveFavorite({ notation: siteswap.notation, settings });
  currentPattern.setFavoriteId(favorite.id);
  return favorite;
}

async function loadFavorite() {
  const stores = await loadPattern({ notation: '441', name: 'Tower' });
  return { ...stores, favorite: await saveCurrentPattern(stores) };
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

  test('prefers the requested settings to the preferences', async () => {
    const { currentPattern, preferences, getPattern } = await createLoadedStores();
    preferences.setPreferences({ objectType: 'club' });
    await currentPattern.loadPattern({ notation: '3', settings: { objectType: 'ring' } });
    expect(getPattern().settings.objectType).toBe('ring');
  });

  test('records the normalized notation as a recent', async () => {
    const { getRecents } = await loadPattern({ notation: '5 3 1' });
    expect(getRecents()).toMatchObject([{ notation: '531' }]);
  });

  test('records a typed library trick under its name', async () => {
    const { getRecents } = await loadPattern({ notation: '3' });
    expect(getRecents()).toMatchObject([{ name: 'Cascade' }]);
  });

  test.each(['7', 'b1'])('changes nothing when the free limit refuses %s', async (notation) => {
    const { currentPattern, unlock, getPattern, getRecents } = await createLoadedStores();
    const result = currentPattern.loadPattern({ notation });
    unlock.closeSheet();
    expect(await result).toBe(false);
    expect(getPattern()).toBeNull();
    expect(getRecents()).toEqual([]);
  });

  test('first saves the pending settings of the previous pattern', async () => {
    const { currentPattern, getSavedSettings } = await loadFavorite();
    currentPattern.changeSettings({ bpm: 100 });
    await currentPattern.loadPattern({ notation: '3' });
    expect(getSavedSettings().bpm).toBe(100);
  });
});

describe('changeSettings', () => {
  test('updates the pattern synchronously', async () => {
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
    const settings = { handStyle: 'mills-mess' };
    const { currentPattern, getPattern } = await loadPattern({ notation: '3', name, settings });
    currentPattern.changeSettings({ handStyle: 'windmill' });
    expect(getPatternName(getPattern())).toBe(expectedName);
  });

  test('updates the recent', async () => {
    const { currentPattern, getRecents } = await loadFavorite();
    currentPattern.changeSettings({ objectType: 'ring' });
    jest.runOnlyPendingTimers();
    expect(getRecents()).toMatchObject([{ settings: { objectType: 'ring' } }]);
  });

  test.each([100, 1000])('hand styles chosen %d ms apart leave one recent', async (intervalMs) => {
    const { currentPattern, getRecents } = await loadPattern({ notation: '3' });
    for (const handStyle of ['reverse', 'mills-mess', 'windmill']) {
      currentPattern.changeSettings({ handStyle });
      jest.advanceTimersByTime(intervalMs);
    }
    jest.runOnlyPendingTimers();
    expect(getRecents()).toMatchObject([{ name: 'Windmill' }]);
  });
});

describe('changeNotation', () => {
  test('makes an unnamed, unsaved pattern with the same settings', async () => {
    const { currentPattern, favorite, getPattern } = await loadFavorite();
    await currentPattern.changeNotation('801');
    expect(getPattern()).toEqual({
      siteswap: expect.objectContaining({ notation: '801' }),
      settings: favorite.settings,
      favoriteId: null,
    });
  });

  test('returns to the favorite with its own notation', async () => {
    const { currentPattern, getPattern } = await loadFavorite();
    const originalPattern = getPattern();
    for (const notation of ['531', '501', '441']) await currentPattern.changeNotation(notation);
    expect(getPattern()).toStrictEqual(originalPattern);
  });

  test('keeps the settings chosen during a step on the return to the loaded notation', async () => {
    const changes = { objectType: 'club', bpm: 120, soundOn: true };
    const { currentPattern, getPattern } = await loadPattern({ notation: '531' });
    await currentPattern.changeNotation('300');
    currentPattern.changeSettings(changes);
    await currentPattern.changeNotation('531');
    expect(getPattern().settings).toMatchObject(changes);
  });

  test('does not save the settings chosen during a step to the favorite', async () => {
    const { currentPattern, favorite, getSavedSettings } = await loadFavorite();
    await currentPattern.changeNotation('300');
    currentPattern.changeSettings({ bpm: 60 });
    await currentPattern.changeNotation('441');
    currentPattern.changeSettings({ soundOn: true });
    jest.runOnlyPendingTimers();
    expect(getSavedSettings()).toEqual({ ...favorite.settings, soundOn: true });
  });

  test('keeps the colors of the objects that a step omits', async () => {
    const settings = { colors: [WHITE, WHITE, WHITE] };
    const { currentPattern, getPattern } = await loadPattern({ notation: '531', settings });
    await currentPattern.changeNotation('300');
    currentPattern.changeSettings({ colors: [BLUE] });
    await currentPattern.changeNotation('501');
    expect(getPattern().settings.colors).toEqual([BLUE, WHITE]);
  });

  test('restores a hand style after a step that it does not fit', async () => {
    const settings = { handStyle: 'box' };
    const { currentPattern, getPattern } = await loadPattern({ notation: '(4,2x)*', settings });
    const handStyles = [];
    for (const notation of ['300', '(4,2x)*']) {
      await currentPattern.changeNotation(notation);
      handStyles.push(getPattern().settings.handStyle);
    }
    expect(handStyles).toEqual(['normal', 'box']);
  });

  test('records no recent for a step, even after a change of its settings', async () => {
    const { currentPattern, getRecents } = await loadPattern({ notation: '531' });
    await currentPattern.changeNotation('300');
    currentPattern.changeSettings({ bpm: 100 });
    jest.runOnlyPendingTimers();
    expect(getRecents()).toMatchObject([{ notation: '531' }]);
  });

  test('a swap that was saved as a favorite receives later settings', async () => {
    const stores = await loadPattern({ notation: '441' });
    await stores.currentPattern.changeNotation('531');
    await saveCurrentPattern(stores);
    stores.currentPattern.changeSettings({ bpm: 100 });
    jest.runOnlyPendingTimers();
    expect(stores.getSavedSettings().bpm).toBe(100);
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
