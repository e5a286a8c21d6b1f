export {
  copyFavorite,
  createFavorite,
  describeObjects,
  FavoriteSchema,
  getCustomName,
  getDraftName,
} from './favorite';
export type { Favorite, FavoriteDraft } from './favorite';
export {
  findFavorite,
  findFavoriteIndex,
  insertFavorite,
  markWidgetFavorite,
  moveFavorite,
  removeFavorite,
  updateFavorite,
} from './list';
export { findEqualFavorite, findMatchingFavorite } from './match';
export { FavoriteNameSchema, MAX_NAME_LENGTH, normalizeFavoriteName } from './name';
export { searchFavorites } from './search';
