import { subDays } from 'date-fns/subDays';

import { groupByMonth } from '@/domain/workout';
import { defineWorkoutMonthFormat } from '@/storage/workout-formats';

import { buildFavorite } from '../fixtures/favorite';
import { buildWorkout } from '../fixtures/workout';

/** Minutes of practice from today backward. */
const DAILY_MINUTES = [24, 10, 20, 13, 0, 17, 9];

/** Returns stored records that fill both widgets. */
export function createWidgetSampleRecords() {
  const workouts = DAILY_MINUTES.map((minutes, dayOffset) =>
    buildWorkout(subDays(new Date(), dayOffset).toISOString(), { activeSeconds: minutes * 60 }),
  ).filter((workout) => workout.activeSeconds > 0);
  const monthEntries = [...groupByMonth(workouts)].map(([yearMonth, monthWorkouts]) => [
    defineWorkoutMonthFormat(yearMonth).key,
    monthWorkouts,
  ]);
  return {
    ...Object.fromEntries(monthEntries),
    favorites: [
      buildFavorite('Tower', { notation: '531', isWidgetFavorite: true }),
      buildFavorite('Friday class warm-up with clubs', {
        notation: '(6x,4)(2,4x)*',
        settings: { objectType: 'club' },
      }),
      buildFavorite('Finale', { notation: '97531', settings: { objectType: 'ring' } }),
    ],
  };
}
