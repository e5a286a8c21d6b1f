import type { Favorite } from '@/domain/favorites';
import type { Services } from '@/services/services';
import { FAVORITES_FORMAT } from '@/storage/favorites-format';
import { writeStoredValue } from '@/storage/stored-value';

/** Stores `favorites` as an earlier launch would have. */
export function seedFavorites(
  { storage }: Pick<Services, 'storage'>,
  favorites: readonly Favorite[],
): Promise<void> {
  return writeStoredValue(storage, FAVORITES_FORMAT, { value: favorites, unreadableRecords: [] });
}
