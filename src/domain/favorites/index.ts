export {
  copyFavorite,
  createFavorite,
  describeObjects,
  FavoriteSchema,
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
export {
  countCharacters,
  FavoriteNameSchema,
  MAX_NAME_LENGTH,
  normalizeFavoriteName,
} from './name';
export { findEqualFavorite, searchFavorites } from './search';
