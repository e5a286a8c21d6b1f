import type { Favorite } from './favorite';

type Favorites = readonly Favorite[];

export function findFavorite(favorites: Favorites, id: string | null): Favorite | undefined {
  return favorites.find((favorite) => favorite.id === id);
}

export function findFavoriteIndex(favorites: Favorites, id: string): number {
  return favorites.findIndex((favorite) => favorite.id === id);
}

/** Keeps IDs unique and at most one favorite marked for the widget. */
export function insertFavorite(favorites: Favorites, favorite: Favorite, index: number): Favorites {
  if (findFavorite(favorites, favorite.id)) return favorites;
  const hasMarkConflict =
    favorite.isWidgetFavorite && favorites.some(({ isWidgetFavorite }) => isWidgetFavorite);
  const insertedFavorite = hasMarkConflict ? { ...favorite, isWidgetFavorite: false } : favorite;
  return favorites.slice(0, index).concat(insertedFavorite, favorites.slice(index));
}

export function removeFavorite(favorites: Favorites, id: string): Favorites {
  return favorites.filter((favorite) => favorite.id !== id);
}

export function updateFavorite(
  favorites: Favorites,
  id: string,
  getChanges: (favorite: Favorite) => Partial<Favorite>,
): Favorites {
  return favorites.map((favorite) =>
    favorite.id === id ? { ...favorite, ...getChanges(favorite) } : favorite,
  );
}

/** `targetIndex` is the favorite's index afterwards, clamped to the list. */
export function moveFavorite(favorites: Favorites, id: string, targetIndex: number): Favorites {
  const favorite = findFavorite(favorites, id);
  if (!favorite) return favorites;
  return insertFavorite(removeFavorite(favorites, id), favorite, Math.max(0, targetIndex));
}

/** Marks `id` and unmarks the others; `null` unmarks all. */
export function markWidgetFavorite(favorites: Favorites, id: string | null): Favorites {
  return favorites.map((favorite) => {
    const isWidgetFavorite = favorite.id === id;
    return isWidgetFavorite === favorite.isWidgetFavorite
      ? favorite
      : { ...favorite, isWidgetFavorite };
  });
}
