import { subDays } from 'date-fns/subDays';

import { formatLocalDate } from './local-date';
import type { Workout } from './workout';

const DAYS_PER_WEEK = 7;

export interface DayTotals {
  localDate: string;
  workoutCount: number;
  /** Active time rounded to the nearest minute, so the shortest workout counts as 1. */
  minutes: number;
  /** Rounded to a whole number. */
  kcal: number;
}

/** Sums the workouts that started on the local calendar day of `date`. */
export function computeDayTotals(workouts: readonly Workout[], date: Date): DayTotals {
  const localDate = formatLocalDate(date);
  const dayWorkouts = workouts.filter((workout) => workout.localDate === localDate);
  const activeSeconds = dayWorkouts.reduce((sum, workout) => sum + workout.activeSeconds, 0);
  return {
    localDate,
    workoutCount: dayWorkouts.length,
    minutes: Math.round(activeSeconds / 60),
    kcal: Math.round(dayWorkouts.reduce((sum, workout) => sum + workout.kcal, 0)),
  };
}

/** Returns the totals of the seven days that end with `today`, oldest first. */
export function computeWeekTotals(workouts: readonly Workout[], today: Date): DayTotals[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
    computeDayTotals(workouts, subDays(today, DAYS_PER_WEEK - 1 - dayIndex)),
  );
}

/** Counts consecutive days with a workout. A streak that reached yesterday lasts through `today`. */
export function computeStreakDays(workouts: readonly Workout[], today: Date): number {
  const activeDates = new Set(workouts.map((workout) => workout.localDate));
  const lastDay = activeDates.has(formatLocalDate(today)) ? today : subDays(today, 1);
  let streakDays = 0;
  while (activeDates.has(formatLocalDate(subDays(lastDay, streakDays)))) {
    streakDays += 1;
  }
  return streakDays;
}
