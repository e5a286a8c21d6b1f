import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { subWeeks } from 'date-fns/subWeeks';

import { formatLocalDate } from '@/domain/workout';

import type { WidgetCard, WidgetSource } from './card';
import { createFavoriteCard, selectTodaysFavorite } from './favorite-card';
import { createWorkoutsCard } from './workouts-card';

/** The names under which `plugins/with-widgets.ts` declares the widgets. */
export const WIDGET_NAMES = ['TodaysFavorite', 'TodaysWorkouts'] as const;

export type WidgetName = (typeof WIDGET_NAMES)[number];

/** After this many days the workout chart is empty, so the last entry stays correct. */
const MIDNIGHT_COUNT = 7;

export interface TimelineEntry {
  /** When `card` replaces the previous entry's. */
  readonly date: Date;
  readonly card: WidgetCard;
}

export function createWidgetCard(name: WidgetName, source: WidgetSource, date: Date): WidgetCard {
  return name === 'TodaysFavorite'
    ? createFavoriteCard(source, date)
    : createWorkoutsCard(source, date);
}

/** Omits each date on which the favorite is the same as on the previous one. */
function createFavoriteTimeline(source: WidgetSource, dates: readonly Date[]): TimelineEntry[] {
  const favorites = dates.map((date) => selectTodaysFavorite(source.favorites, date));
  return dates
    .filter((_, index) => index === 0 || favorites[index] !== favorites[index - 1])
    .map((date) => ({ date, card: createFavoriteCard(source, date) }));
}

/** Scans the whole history once, instead of once for each bar of each entry. */
function createWorkoutsTimeline(source: WidgetSource, dates: readonly Date[]): TimelineEntry[] {
  const weekStartDate = formatLocalDate(subWeeks(dates[0], 1));
  const workouts = source.workouts.filter(({ localDate }) => localDate >= weekStartDate);
  return dates.map((date) => ({ date, card: createWorkoutsCard({ ...source, workouts }, date) }));
}

/** Returns the cards for `now` and the coming local midnights, which iOS shows without the app. */
export function createTimeline(name: WidgetName, source: WidgetSource, now: Date): TimelineEntry[] {
  const midnights = Array.from({ length: MIDNIGHT_COUNT }, (_, index) =>
    startOfDay(addDays(now, index + 1)),
  );
  return name === 'TodaysFavorite'
    ? createFavoriteTimeline(source, [now, ...midnights])
    : createWorkoutsTimeline(source, [now, ...midnights]);
}
