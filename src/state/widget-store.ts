import { startOfDay } from 'date-fns/startOfDay';
import { shallow } from 'zustand/vanilla/shallow';

import {
  WIDGET_NAMES,
  type WidgetName,
  type WidgetOptions,
  type WidgetSource,
} from '@/domain/widgets';
import type { Clock } from '@/services/clock';
import type { WidgetService } from '@/services/widgets';
import { WIDGET_OPTIONS_FORMAT } from '@/storage/widget-options-format';

import type { FavoritesStore } from './favorites-store';
import type { PersistedStore } from './persisted-store';
import { isRetryableFailure, type Persistence } from './persistence';
import type { WorkoutStores } from './workouts/workout-stores';

/** A slider changes an open favorite on every frame; the widgets follow once it stops. */
const DEBOUNCE_MS = 250;

/** The widget options, and the updates that synchronize the system's widgets with the app. */
export interface WidgetStore extends PersistedStore<WidgetOptions> {
  setOptions(changes: Partial<WidgetOptions>): void;
  getSource(): WidgetSource;
  /** Calls `listener` after every change to favorites, workouts or options. */
  subscribeToSource(listener: () => void): () => void;
  /** Schedules an update of each widget whose data or day has changed or whose last update failed. */
  refreshWidgets(): void;
  /** Refreshes the widgets after every change, until the returned function is called. */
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

  function getSource(): WidgetSource {
    return {
      favorites: favorites.getState().value,
      workouts: workouts.getState().workouts,
      options: options.getState().value,
    };
  }

  function subscribeToSource(listener: () => void): () => void {
    const cleanups = [favorites, workouts, options].map((store) => store.subscribe(listener));
    return () => cleanups.forEach((unsubscribe) => unsubscribe());
  }

  function updateWidget(name: WidgetName): void {
    const now = services.clock.getCurrentDate();
    const source = getSource();
    const records = name === 'TodaysFavorite' ? source.favorites : source.workouts;
    const inputs = [records, source.options, startOfDay(now).getTime()];
    if (shallow(sentInputsByName.get(name), inputs)) return;
    sentInputsByName.set(name, inputs);
    services.widgets.updateWidget(name, source, now).catch(() => sentInputsByName.delete(name));
  }

  /** While a read or write awaits its retry, the stores differ from storage and may be empty. */
  function updateWidgets(): void {
    if (isRetryableFailure(persistence.getState().failure)) return;
    WIDGET_NAMES.forEach(updateWidget);
  }

  function refreshWidgets(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(updateWidgets, DEBOUNCE_MS);
  }

  return {
    ...options,
    getSource,
    subscribeToSource,
    refreshWidgets,
    setOptions(changes) {
      void options.updateValue((value) => ({ ...value, ...changes }));
    },
    startUpdates() {
      const cleanups = [subscribeToSource(refreshWidgets), persistence.subscribe(refreshWidgets)];
      return () => {
        clearTimeout(timeoutId);
        cleanups.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
}
