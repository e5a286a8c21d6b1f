import { createStore } from 'zustand/vanilla';

import { findTrick } from '@/domain/library';
import { fitSettings, type PatternSettings } from '@/domain/simulation';
import { requireSiteswap, type Siteswap } from '@/domain/siteswap';

import type { FavoritesStore } from './favorites-store';
import { createInitialSettings } from './initial-settings';
import type { PreferencesStore } from './preferences-store';
import type { ReadonlyStore } from './readonly-store';
import type { RecentsStore } from './recents-store';
import type { UnlockStore } from './unlock-store';

/** Merges the changes of one slider drag into one storage write. */
const SAVE_DELAY_MS = 400;

export interface PatternRequest {
  /** Must be a valid siteswap. */
  readonly notation: string;
  /** Missing fields come from the user's preferences, then from the pattern's defaults. */
  readonly settings?: Partial<PatternSettings>;
  readonly name?: string;
  readonly favoriteId?: string;
}

export interface CurrentPattern {
  readonly siteswap: Siteswap;
  readonly settings: PatternSettings;
  readonly name?: string;
  readonly favoriteId: string | null;
}

interface CurrentPatternState {
  readonly pattern: CurrentPattern | null;
  /** Increases with each `loadPattern`, and not with a change to the loaded pattern. */
  readonly loadCount: number;
}

/** The pattern of the Animation screen. Every pattern in it has passed the free limits. */
export interface CurrentPatternStore extends ReadonlyStore<CurrentPatternState> {
  /** Resolves `false`, changing nothing, when a free limit refuses the pattern. */
  loadPattern(request: PatternRequest): Promise<boolean>;
  /** Makes a new, unsaved pattern with the same settings. Resolves like `loadPattern`. */
  changeNotation(notation: string): Promise<boolean>;
  /** Applies `changes` at once, and saves them to the recent and the open favorite shortly after. */
  changeSettings(changes: Partial<PatternSettings>): void;
  /** Returns the favorite, and the current pattern if it is that favorite, to `settings`. */
  restoreFavoriteSettings(favoriteId: string, settings: PatternSettings): void;
  setFavoriteId(favoriteId: string): void;
}

interface Dependencies {
  favorites: Pick<FavoritesStore, 'updateSettings'>;
  preferences: Pick<PreferencesStore, 'getState'>;
  recents: Pick<RecentsStore, 'recordPattern'>;
  unlock: Pick<UnlockStore, 'requestAccess'>;
}

/** A library trick is defined by its hand style, so its name changes with that. */
function applySettings(pattern: CurrentPattern, changes: Partial<PatternSettings>): CurrentPattern {
  const { notation } = pattern.siteswap;
  const settings = { ...pattern.settings, ...changes };
  const trick = findTrick(notation, pattern.settings.handStyle);
  if (!trick || trick.name !== pattern.name) return { ...pattern, settings };
  return { ...pattern, settings, name: findTrick(notation, settings.handStyle)?.name };
}

export function createCurrentPatternStore(dependencies: Dependencies): CurrentPatternStore {
  const { favorites, preferences, recents, unlock } = dependencies;
  const store = createStore<CurrentPatternState>(() => ({ pattern: null, loadCount: 0 }));
  let saveTimeoutId: ReturnType<typeof setTimeout> | null = null;
  /** The loaded pattern while another notation plays. Returning to it restores its identity. */
  let originalPattern: CurrentPattern | null = null;

  function recordRecent({ siteswap, settings, name }: CurrentPattern): void {
    recents.recordPattern({ notation: siteswap.notation, settings, name });
  }

  function savePendingSettings(): void {
    const { pattern } = store.getState();
    if (saveTimeoutId === null || !pattern) return;
    clearTimeout(saveTimeoutId);
    saveTimeoutId = null;
    recordRecent(pattern);
    if (pattern.favoriteId !== null) favorites.updateSettings(pattern.favoriteId, pattern.settings);
  }

  function replacePattern(pattern: CurrentPattern, loadCount: number): void {
    savePendingSettings();
    store.setState({ pattern, loadCount });
    recordRecent(pattern);
  }

  async function loadPattern(request: PatternRequest): Promise<boolean> {
    const { notation, name, favoriteId = null } = request;
    const siteswap = requireSiteswap(notation);
    if (!(await unlock.requestAccess(siteswap))) return false;
    const initialSettings = createInitialSettings(siteswap, preferences.getState().value);
    const settings = fitSettings({ ...initialSettings, ...request.settings }, siteswap);
    originalPattern = null;
    replacePattern({ siteswap, settings, name, favoriteId }, store.getState().loadCount + 1);
    return true;
  }

  async function changeNotation(notation: string): Promise<boolean> {
    const siteswap = requireSiteswap(notation);
    if (!(await unlock.requestAccess(siteswap))) return false;
    const { pattern, loadCount } = store.getState();
    if (!pattern) return false;
    if (siteswap.notation === originalPattern?.siteswap.notation) {
      replacePattern(originalPattern, loadCount);
      originalPattern = null;
    } else if (siteswap.notation !== pattern.siteswap.notation) {
      originalPattern ??= pattern;
      const settings = fitSettings(pattern.settings, siteswap);
      replacePattern({ siteswap, settings, favoriteId: null }, loadCount);
    }
    return true;
  }

  function changeSettings(changes: Partial<PatternSettings>): void {
    const { pattern } = store.getState();
    if (!pattern) return;
    store.setState({ pattern: applySettings(pattern, changes) });
    if (saveTimeoutId !== null) clearTimeout(saveTimeoutId);
    saveTimeoutId = setTimeout(savePendingSettings, SAVE_DELAY_MS);
  }

  return {
    ...store,
    loadPattern,
    changeNotation,
    changeSettings,
    restoreFavoriteSettings(favoriteId, settings) {
      if (store.getState().pattern?.favoriteId === favoriteId) changeSettings(settings);
      else favorites.updateSettings(favoriteId, settings);
    },
    setFavoriteId(favoriteId) {
      store.setState(({ pattern }) => ({ pattern: pattern && { ...pattern, favoriteId } }));
    },
  };
}
