import type { Favorite } from '@/domain/favorites';
import type { Workout } from '@/domain/workout';

import type { WidgetOptions } from './options';
import type { WidgetPicture } from './picture';

export interface WidgetSource {
  readonly favorites: readonly Favorite[];
  /** At least the last seven days. */
  readonly workouts: readonly Workout[];
  readonly options: WidgetOptions;
}

/** What one widget shows on one day. No field is null, because iOS stores it as a property list. */
export interface WidgetCard {
  readonly heading: string;
  /** The large text: a notation or a total. Empty when there is no favorite. */
  readonly value: string;
  readonly unit: string;
  readonly caption: string;
  /** A second caption, for wide widgets. */
  readonly detail: string;
  /** The card in one line, for the inline widget and screen readers. */
  readonly summary: string;
  readonly accentColor: `#${string}`;
  readonly picture: WidgetPicture;
  /** The link that a tap opens. */
  readonly url: string;
}
