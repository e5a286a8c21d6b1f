import {
  copyFavorite,
  createFavorite,
  type Favorite,
  type FavoriteDraft,
  findEqualFavorite,
  findFavoriteIndex,
  insertFavorite,
  markWidgetFavorite,
  moveFavorite,
  normalizeFavoriteName,
  removeFavorite,
  updateFavorite,
} from '@/domain/favorites';
import type { PatternSettings } from '@/domain/simulation';
import type { Services } from '@/services/services';
import { FAVORITES_FORMAT } from '@/storage/favorites-format';

import type { PersistedStore } from './persisted-store';
import type { Persistence } from './persistence';
import type { UnlockStore } from './purchase/unlock-store';

export interface FavoritesStore extends PersistedStore<readonly Favorite[]> {
  /**
   * Adds `draft` at the top, or returns the favorite that already equals it. Resolves `null` when
   * the free limit is reached and the user does not unlock it.
   */
  saveFavorite(draft: FavoriteDraft): Promise<Favorite | null>;
  /** Adds a copy below `favorite`. Resolves `null` like `saveFavorite`. */
  duplicateFavorite(favorite: Favorite): Promise<Favorite | null>;
  renameFavorite(id: string, text: string): void;
  updateSettings(id: string, settings: PatternSettings): void;
  moveFavorite(id: string, targetIndex: number): void;
  /** `null` removes the mark. */
  setWidgetFavorite(id: string | null): void;
  /** Returns a function that undoes the deletion. */
  deleteFavorite(favorite: Favorite): () => void;
  /** Resolves with whether every change so far has reached storage. */
  waitUntilStored(): Promise<boolean>;
}

export function createFavoritesStore(
  persistence: Persistence,
  unlock: Pick<UnlockStore, 'requestAccess'>,
  { clock, idGenerator }: Pick<Services, 'clock' | 'idGenerator'>,
): FavoritesStore {
  const store = persistence.openStore(FAVORITES_FORMAT);

  function getFavorites(): readonly Favorite[] {
    return store.getState().value;
  }

  function getTimestamp(): string {
    return clock.getCurrentDate().toISOString();
  }

  function addFavorite(favorite: Favorite, index: number): Favorite {
    void store.updateValue((favorites) => insertFavorite(favorites, favorite, index));
    return favorite;
  }

  function editFavorite(id: string, getChanges: (favorite: Favorite) => Partial<Favorite>): void {
    const updatedAt = getTimestamp();
    void store.updateValue((favorites) =>
      updateFavorite(favorites, id, (favorite) => ({ ...getChanges(favorite), updatedAt })),
    );
  }

  async function saveFavorite(draft: FavoriteDraft): Promise<Favorite | null> {
    const favorites = getFavorites();
    const equalFavorite = findEqualFavorite(favorites, draft);
    if (equalFavorite) return equalFavorite;
    if (!(await unlock.requestAccess({ favoriteCount: favorites.length + 1 }))) return null;
    // A concurrent save invalidates both checks.
    if (getFavorites() !== favorites) return saveFavorite(draft);
    return addFavorite(createFavorite(draft, idGenerator.createId(), getTimestamp()), 0);
  }

  async function duplicateFavorite(favorite: Favorite): Promise<Favorite | null> {
    if (!(await unlock.requestAccess({ favoriteCount: getFavorites().length + 1 }))) return null;
    const copy = copyFavorite(favorite, idGenerator.createId(), getTimestamp());
    return addFavorite(copy, findFavoriteIndex(getFavorites(), favorite.id) + 1);
  }

  return {
    ...store,
    saveFavorite,
    duplicateFavorite,
    renameFavorite: (id, text) =>
      editFavorite(id, ({ notation }) => ({ name: normalizeFavoriteName(text, notation) })),
    updateSettings: (id, settings) => editFavorite(id, () => ({ settings })),
    moveFavorite(id, targetIndex) {
      void store.updateValue((favorites) => moveFavorite(favorites, id, targetIndex));
    },
    setWidgetFavorite(id) {
      void store.updateValue((favorites) => markWidgetFavorite(favorites, id));
    },
    deleteFavorite(favorite) {
      const index = findFavoriteIndex(getFavorites(), favorite.id);
      void store.updateValue((favorites) => removeFavorite(favorites, favorite.id));
      return () => addFavorite(favorite, index);
    },
    waitUntilStored: () => store.updateValue((favorites) => favorites),
  };
}
