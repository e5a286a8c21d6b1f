import { startOfDay } from 'date-fns/startOfDay';
import { shallow } from 'zustand/vanilla/shallow';

import {
  createTimeline,
  WIDGET_NAMES,
  type WidgetName,
  type WidgetOptions,
} from '@/domain/widgets';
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
  /** Schedules an update of each widget whose data or day has changed or whose last update failed. */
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
  const sentInputsByName = new Map<WidgetName, readonly unknown[]>();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function updateWidget(name: WidgetName): void {
    const now = services.clock.getCurrentDate();
    const source = {
      favorites: favorites.getState().value,
      workouts: workouts.getState().workouts,
      options: options.getState().value,
    };
    const records = name === 'TodaysFavorite' ? source.favorites : source.workouts;
    const inputs = [records, source.options, startOfDay(now).getTime()];
    if (shallow(sentInputsByName.get(name), inputs)) return;
    sentInputsByName.set(name, inputs);
    services.widgets
      .updateWidget(name, createTimeline(name, source, now))
      .catch(() => sentInputsByName.delete(name));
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
