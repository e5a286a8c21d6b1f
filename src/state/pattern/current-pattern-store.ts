import { createStore } from 'zustand/vanilla';

import { findTrick } from '@/domain/library';
import { DEFAULT_HAND_STYLE_ID, fitSettings, type PatternSettings } from '@/domain/simulation';
import { requireSiteswap, type Siteswap } from '@/domain/siteswap';
import type { Preferences } from '@/storage/preferences-format';

import { createDraft, type CurrentPattern } from './current-pattern';
import { createInitialSettings } from './initial-settings';
import type { PreferencesStore } from '../preferences-store';
import type { UnlockStore } from '../purchase/unlock-store';
import type { ReadonlyStore } from '../readonly-store';
import { type AutosaveDependencies, createSettingsAutosave } from './settings-autosave';

export interface PatternRequest {
  /** Must be a valid siteswap. */
  readonly notation: string;
  /** Missing fields come from the user's preferences, then from the pattern's defaults. */
  readonly settings?: Partial<PatternSettings>;
  readonly name?: string;
  readonly favoriteId?: string;
}

interface CurrentPatternState {
  readonly pattern: CurrentPattern | null;
  /** Increases with each `loadPattern`, and not with a change to the loaded pattern. */
  readonly loadCount: number;
}

/** The pattern of the Animation screen. A notation enters it only after passing the free limits. */
export interface CurrentPatternStore extends ReadonlyStore<CurrentPatternState> {
  /** Records the recent. Resolves `false`, changing nothing, when a free limit refuses it. */
  loadPattern(request: PatternRequest): Promise<boolean>;
  /**
   * Plays a swap or a practice step with the same settings, and stores nothing. The loaded notation
   * regains its name and favorite. Resolves like `loadPattern`.
   */
  changeNotation(notation: string): Promise<boolean>;
  /** Applies `changes` at once. The pattern's recent and favorite receive them after a debounce. */
  changeSettings(changes: Partial<PatternSettings>): void;
  savePendingSettings(): void;
  /** Returns the favorite, and the current pattern if it is that favorite, to `settings`. */
  restoreFavoriteSettings(favoriteId: string, settings: PatternSettings): void;
  /** Associates the current pattern with the favorite that was saved from it. */
  setFavoriteId(favoriteId: string): void;
}

interface Dependencies extends AutosaveDependencies {
  preferences: Pick<PreferencesStore, 'getState'>;
  unlock: Pick<UnlockStore, 'requestAccess'>;
}

function createPattern(
  siteswap: Siteswap,
  request: PatternRequest,
  preferences: Preferences,
): CurrentPattern {
  const { name, favoriteId = null } = request;
  const initialSettings = createInitialSettings(siteswap, preferences);
  const settings = fitSettings({ ...initialSettings, ...request.settings }, siteswap);
  const trick = findTrick(siteswap.notation, settings.handStyle);
  const pattern = { siteswap, settings, favoriteId, trick };
  const isOpenedAsTrick = name !== undefined && name === trick?.name && favoriteId === null;
  return isOpenedAsTrick ? { ...pattern, isOpenedAsTrick } : { ...pattern, customName: name };
}

function applySettings(pattern: CurrentPattern, changes: Partial<PatternSettings>): CurrentPattern {
  const { handStyle } = changes;
  const trick = handStyle ? findTrick(pattern.siteswap.notation, handStyle) : pattern.trick;
  return { ...pattern, trick, settings: { ...pattern.settings, ...changes } };
}

export function createCurrentPatternStore(dependencies: Dependencies): CurrentPatternStore {
  const { favorites, preferences, recents, unlock } = dependencies;
  const store = createStore<CurrentPatternState>(() => ({ pattern: null, loadCount: 0 }));
  const { scheduleSave, savePendingSettings } = createSettingsAutosave(dependencies);
  /** The loaded pattern and the favorites saved since, by notation, with their stored settings. */
  const storedPatterns = new Map<string, CurrentPattern>();
  // The user's choices before `fitSettings`, which drops what a practice step cannot use.
  let chosenColors: string[] = [];
  let chosenHandStyle = DEFAULT_HAND_STYLE_ID;

  function storePattern(pattern: CurrentPattern): void {
    savePendingSettings();
    storedPatterns.set(pattern.siteswap.notation, pattern);
    recents.recordPattern(createDraft(pattern));
  }

  async function loadPattern(request: PatternRequest): Promise<boolean> {
    const siteswap = requireSiteswap(request.notation);
    if (!(await unlock.requestAccess(siteswap))) return false;
    const pattern = createPattern(siteswap, request, preferences.getState().value);
    chosenColors = pattern.settings.colors;
    chosenHandStyle = pattern.settings.handStyle;
    storedPatterns.clear();
    storePattern(pattern);
    store.setState(({ loadCount }) => ({ pattern, loadCount: loadCount + 1 }));
    return true;
  }

  async function changeNotation(notation: string): Promise<boolean> {
    const siteswap = requireSiteswap(notation);
    if (!(await unlock.requestAccess(siteswap))) return false;
    const { pattern } = store.getState();
    if (!pattern) return false;
    savePendingSettings();
    const settings = fitSettings(
      { ...pattern.settings, colors: chosenColors, handStyle: chosenHandStyle },
      siteswap,
    );
    const trick = findTrick(siteswap.notation, settings.handStyle);
    const storedPattern = storedPatterns.get(siteswap.notation);
    store.setState({ pattern: { favoriteId: null, ...storedPattern, siteswap, settings, trick } });
    return true;
  }

  function changeSettings(changes: Partial<PatternSettings>): void {
    const { pattern } = store.getState();
    if (!pattern) return;
    const { colors = [], handStyle = chosenHandStyle } = changes;
    chosenColors = [...colors, ...chosenColors.slice(colors.length)];
    chosenHandStyle = handStyle;
    store.setState({ pattern: applySettings(pattern, changes) });

    const storedPattern = storedPatterns.get(pattern.siteswap.notation);
    if (!storedPattern) return;
    const changedPattern = applySettings(storedPattern, changes);
    storedPatterns.set(pattern.siteswap.notation, changedPattern);
    scheduleSave(storedPattern, changedPattern);
  }

  return {
    ...store,
    loadPattern,
    changeNotation,
    changeSettings,
    savePendingSettings,
    restoreFavoriteSettings(favoriteId, settings) {
      if (store.getState().pattern?.favoriteId === favoriteId) changeSettings(settings);
      else favorites.updateSettings(favoriteId, settings);
      savePendingSettings();
    },
    setFavoriteId(favoriteId) {
      const { pattern } = store.getState();
      if (!pattern) return;
      const favoritePattern = { ...pattern, favoriteId };
      storePattern(favoritePattern);
      store.setState({ pattern: favoritePattern });
    },
  };
}
