import { createStore } from 'zustand/vanilla';

import {
  getYearMonth,
  groupByMonth,
  listRecentMonths,
  mergeWorkouts,
  type Workout,
} from '@/domain/workout';
import type { Services } from '@/services/services';
import { defineWorkoutMonthFormat, listWorkoutMonths } from '@/storage/workout-formats';

import type { PersistedStore } from '../persisted-store';
import type { Persistence } from '../persistence';
import type { ReadonlyStore } from '../readonly-store';

interface WorkoutHistoryState {
  /** Newest first. Covers at least the last seven days, and everything after `loadAllMonths`. */
  readonly workouts: readonly Workout[];
  readonly olderMonthsStatus: 'unloaded' | 'loaded' | 'failed';
}

/** Methods that change the history resolve with whether the change has reached storage. */
export interface WorkoutHistoryStore extends ReadonlyStore<WorkoutHistoryState> {
  /** Resolves with whether every stored month is now in `workouts`. */
  loadAllMonths(): Promise<boolean>;
  /** Resolves with `null` while the month differs from storage after a failed read or write. */
  loadMonth(yearMonth: string): Promise<readonly Workout[] | null>;
  /** Skips a workout whose ID is already in its month. */
  addWorkouts(workouts: readonly Workout[]): Promise<boolean>;
  updateWorkout(workout: Workout, changes: WorkoutChanges): Promise<boolean>;
  removeWorkout(workout: Workout): Promise<boolean>;
}

type WorkoutChanges = Partial<Omit<Workout, 'id' | 'localDate'>>;
type MonthStore = PersistedStore<readonly Workout[]>;

export function createWorkoutHistoryStore(
  persistence: Persistence,
  { clock, storage }: Pick<Services, 'clock' | 'storage'>,
): WorkoutHistoryStore {
  const store = createStore<WorkoutHistoryState>(() => ({
    workouts: [],
    olderMonthsStatus: 'unloaded',
  }));
  const monthStores = new Map<string, MonthStore>();
  let activeBatchCount = 0;

  function publishWorkouts(): void {
    if (activeBatchCount > 0) return;
    const yearMonths = [...monthStores.keys()].sort().reverse();
    store.setState({
      workouts: yearMonths.flatMap((yearMonth) => openMonth(yearMonth).getState().value),
    });
  }

  /** Publishes once at the end of `operation` instead of once per month. */
  async function runBatch<Result>(operation: () => Promise<Result>): Promise<Result> {
    activeBatchCount += 1;
    try {
      return await operation();
    } finally {
      activeBatchCount -= 1;
      publishWorkouts();
    }
  }

  function openMonth(yearMonth: string): MonthStore {
    const existingStore = monthStores.get(yearMonth);
    if (existingStore) return existingStore;
    const monthStore = persistence.openStore(defineWorkoutMonthFormat(yearMonth));
    monthStores.set(yearMonth, monthStore);
    monthStore.subscribe(publishWorkouts);
    return monthStore;
  }

  async function openStoredMonths(): Promise<boolean> {
    const yearMonths = await listWorkoutMonths(storage).catch(() => null);
    if (!yearMonths) return false;
    // One read at a time lets frames render between the months.
    for (const yearMonth of yearMonths) await openMonth(yearMonth).retryFailure();
    return yearMonths.every((yearMonth) => openMonth(yearMonth).getState().loadStatus === 'ready');
  }

  for (const yearMonth of listRecentMonths(clock.getCurrentDate())) openMonth(yearMonth);

  return {
    ...store,
    async loadAllMonths() {
      if (store.getState().olderMonthsStatus === 'loaded') return true;
      const isLoaded = await runBatch(openStoredMonths);
      store.setState({ olderMonthsStatus: isLoaded ? 'loaded' : 'failed' });
      return isLoaded;
    },
    async loadMonth(yearMonth) {
      const monthStore = openMonth(yearMonth);
      await monthStore.waitUntilIdle();
      const { value, loadStatus, hasWriteFailure } = monthStore.getState();
      return loadStatus === 'ready' && !hasWriteFailure ? value : null;
    },
    addWorkouts: (addedWorkouts) =>
      runBatch(async () => {
        const writes = [...groupByMonth(addedWorkouts)].map(([yearMonth, monthWorkouts]) =>
          openMonth(yearMonth).updateValue((workouts) => mergeWorkouts(workouts, monthWorkouts)),
        );
        return (await Promise.all(writes)).every(Boolean);
      }),
    updateWorkout: ({ id, localDate }, changes) =>
      openMonth(getYearMonth(localDate)).updateValue((workouts) =>
        workouts.map((workout) => (workout.id === id ? { ...workout, ...changes } : workout)),
      ),
    removeWorkout: ({ id, localDate }) =>
      openMonth(getYearMonth(localDate)).updateValue((workouts) =>
        workouts.filter((workout) => workout.id !== id),
      ),
  };
}
