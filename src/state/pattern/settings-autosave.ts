import { createDraft, type CurrentPattern } from './current-pattern';
import type { FavoritesStore } from '../favorites-store';
import type { RecentsStore } from './recents-store';

/** Merges the changes of one slider drag into one storage write. */
const DEBOUNCE_MS = 400;

interface SettingsAutosave {
  /** Call `savePendingSettings` before scheduling a pattern with another notation or favorite. */
  scheduleSave(previousPattern: CurrentPattern, pattern: CurrentPattern): void;
  savePendingSettings(): void;
}

export interface AutosaveDependencies {
  favorites: Pick<FavoritesStore, 'updateSettings'>;
  recents: Pick<RecentsStore, 'recordPattern'>;
}

/** Debounces the writes of a pattern's settings to its recent and to its favorite. */
export function createSettingsAutosave(dependencies: AutosaveDependencies): SettingsAutosave {
  const { favorites, recents } = dependencies;
  let pendingSave: { storedPattern: CurrentPattern; pattern: CurrentPattern } | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function savePendingSettings(): void {
    if (!pendingSave) return;
    const { storedPattern, pattern } = pendingSave;
    pendingSave = null;
    clearTimeout(timeoutId);
    recents.recordPattern(createDraft(pattern), createDraft(storedPattern));
    if (pattern.favoriteId !== null) favorites.updateSettings(pattern.favoriteId, pattern.settings);
  }

  function scheduleSave(previousPattern: CurrentPattern, pattern: CurrentPattern): void {
    pendingSave = { storedPattern: pendingSave?.storedPattern ?? previousPattern, pattern };
    clearTimeout(timeoutId);
    timeoutId = setTimeout(savePendingSettings, DEBOUNCE_MS);
  }

  return { scheduleSave, savePendingSettings };
}
