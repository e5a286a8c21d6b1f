import { type Favorite, findEqualFavorite } from '@/domain/favorites';
import { groupByMonth, type Workout } from '@/domain/workout';

import { FAVORITES_FORMAT } from './favorites-format';
import { fitsInStorage } from './stored-value';
import { defineWorkoutMonthFormat } from './workout-formats';

/** A hundred years. Each month is a storage key that the history reads separately. */
const MAX_MONTH_COUNT = 1200;

/** Returns one of `candidates` for each ID that `records` lacks. */
export function selectNewRecords<Item extends { id: string }>(
  records: readonly Item[],
  candidates: readonly Item[],
): Item[] {
  const candidatesById = new Map(candidates.map((candidate) => [candidate.id, candidate]));
  for (const { id } of records) candidatesById.delete(id);
  return [...candidatesById.values()];
}

/**
 * Returns the `candidates` that match none of `favorites` by ID or by content. At most one entry of
 * both lists stays marked for the widget, and a mark in `favorites` takes precedence.
 */
export function selectNewFavorites(
  favorites: readonly Favorite[],
  candidates: readonly Favorite[],
): Favorite[] {
  const newFavorites = selectNewRecords(favorites, candidates).filter(
    (candidate) => !findEqualFavorite(favorites, candidate),
  );
  const widgetFavorite = [...favorites, ...newFavorites].find((entry) => entry.isWidgetFavorite);
  return newFavorites.map((entry) => ({ ...entry, isWidgetFavorite: entry === widgetFavorite }));
}

/** Returns whether the favorites and each month of workouts fit in their storage keys. */
export function canStoreLists(
  favorites: readonly Favorite[],
  workouts: readonly Workout[],
): boolean {
  const months = [...groupByMonth(workouts)];
  return (
    months.length <= MAX_MONTH_COUNT &&
    fitsInStorage(FAVORITES_FORMAT, favorites) &&
    months.every(([yearMonth, value]) => fitsInStorage(defineWorkoutMonthFormat(yearMonth), value))
  );
}
