import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { describeObjects, type Favorite, getCustomName } from '@/domain/favorites';
import { requireSiteswap } from '@/domain/siteswap';
import { formatTempo } from '@/domain/text';

import type { WidgetCard, WidgetSource } from './card';
import { WIDGET_ACCENT_COLORS } from './options';
import { drawPatternPicture } from './pattern-picture';

type FavoriteContent = Omit<WidgetCard, 'heading' | 'unit' | 'accentColor'>;

const contentCache = new WeakMap<Favorite, FavoriteContent>();

/** Returns the marked favorite or, with none marked, the next one on each local calendar day. */
export function selectTodaysFavorite(
  favorites: readonly Favorite[],
  date: Date,
): Favorite | undefined {
  const dayNumber = Math.abs(differenceInCalendarDays(date, new Date(1970, 0, 1)));
  const markedFavorite = favorites.find((favorite) => favorite.isWidgetFavorite);
  return markedFavorite ?? favorites[dayNumber % favorites.length];
}

function createEmptyContent(): FavoriteContent {
  return {
    value: '',
    caption: 'No favourite yet',
    detail: 'Tap a heart to add one',
    summary: 'No favourite yet',
    picture: drawPatternPicture(requireSiteswap('3')),
    url: 'jugglingpatterns://favorites',
  };
}

function createFavoriteContent(favorite: Favorite): FavoriteContent {
  const { id, name, notation, settings } = favorite;
  const objects = describeObjects(favorite);
  const tempo = formatTempo(settings.bpm);
  const isNamed = getCustomName(favorite) !== null;
  return {
    value: notation,
    caption: isNamed ? name : objects,
    detail: isNamed ? `${objects} · ${tempo}` : tempo,
    summary: isNamed ? `${name} · ${notation}` : `${notation} · ${objects}`,
    picture: drawPatternPicture(requireSiteswap(notation), settings),
    url: `jugglingpatterns://open-favorite?id=${encodeURIComponent(id)}`,
  };
}

/** Drawing a week of favorites takes longer than a frame, and an edit changes only one. */
function getCachedContent(favorite: Favorite): FavoriteContent {
  const content = contentCache.get(favorite) ?? createFavoriteContent(favorite);
  contentCache.set(favorite, content);
  return content;
}

export function createFavoriteCard({ favorites, options }: WidgetSource, date: Date): WidgetCard {
  const favorite = selectTodaysFavorite(favorites, date);
  return {
    heading: 'Today’s Favourite',
    unit: '',
    accentColor: WIDGET_ACCENT_COLORS[options.accent],
    ...(favorite ? getCachedContent(favorite) : createEmptyContent()),
  };
}
