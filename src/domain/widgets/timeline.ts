import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { WidgetCard, WidgetSource } from './card';
import { createFavoriteCard } from './favorite-card';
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

/** Returns an entry for `now` and one for each coming local midnight at which the card changes. */
export function createTimeline(name: WidgetName, source: WidgetSource, now: Date): TimelineEntry[] {
  const entries = Array.from({ length: MIDNIGHT_COUNT + 1 }, (_, dayOffset) => {
    const date = dayOffset === 0 ? now : startOfDay(addDays(now, dayOffset));
    return { date, card: createWidgetCard(name, source, date) };
  });
  const cardTexts = entries.map(({ card }) => JSON.stringify(card));
  return entries.filter((_, index) => cardTexts[index] !== cardTexts[index - 1]);
}
