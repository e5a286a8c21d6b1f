import {
  createTimeline,
  WIDGET_NAMES,
  type WidgetName,
  type WidgetOptions,
} from '@/domain/widgets';
import { formatLocalDate } from '@/domain/workout';
import type { Clock } from '@/services/clock';
import type { WidgetService } from '@/services/widgets';
import { WIDGET_OPTIONS_FORMAT } from '@/storage/widget-options-format';

import type { FavoritesStore } from './favorites-store';
import type { PersistedStore } from './persisted-store';
import type { Persistence } from './persistence';
import type { WorkoutStores } from './workout-stores';

/** A slider changes an open favorite on every frame; the widgets follow once it stops. */
const DEBOUNCE_MS = 250;

/** The widget options, and the updates that keep the system's widgets in step with the app. */
export interface WidgetStore extends PersistedStore<WidgetOptions> {
  setOptions(changes: Partial<WidgetOptions>): void;
  /** Schedules an update of each widget whose content has changed or whose last update failed. */
  refreshWidgets(): void;
  /** Refreshes the widgets after every change to favorites, workouts or options. */
  startUpdates(): () => void;
}

interface Dependencies {
  persistence: Persistence;
  favorites: FavoritesStore;
  workouts: WorkoutStores['workouts'];
  services: { clock: Clock; widgets: WidgetService };
}

export function createWidgetStore({
  persistence,
  favorites,
  workouts,
  services,
}: Dependencies): WidgetStore {
  const options = persistence.openStore(WIDGET_OPTIONS_FORMAT);
  const sentContentKeys = new Map<WidgetName, string>();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function updateWidget(name: WidgetName): void {
    const now = services.clock.getCurrentDate();
    const source = {
      favorites: favorites.getState().value,
      workouts: workouts.getState().workouts,
      options: options.getState().value,
    };
    const timeline = createTimeline(name, source, now);
    const [currentEntry, ...futureEntries] = timeline;
    const contentKey = JSON.stringify([formatLocalDate(now), currentEntry.card, futureEntries]);
    if (sentContentKeys.get(name) === contentKey) return;
    sentContentKeys.set(name, contentKey);
    services.widgets.updateWidget(name, timeline).catch(() => sentContentKeys.delete(name));
  }

  function refreshWidgets(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => WIDGET_NAMES.forEach(updateWidget), DEBOUNCE_MS);
  }

  return {
    ...options,
    refreshWidgets,
    setOptions(changes) {
      void options.updateValue((value) => ({ ...value, ...changes }));
    },
    startUpdates() {
      const cleanups = [favorites, workouts, options].map((store) =>
        store.subscribe(refreshWidgets),
      );
      return () => {
        clearTimeout(timeoutId);
        cleanups.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
}
