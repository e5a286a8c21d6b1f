import { daysInWeek, millisecondsInDay } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';

import { formatLocalDate } from './local-date';
import type { Workout } from './workout';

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
  return Array.from({ length: daysInWeek }, (_, dayIndex) =>
    computeDayTotals(workouts, subDays(today, daysInWeek - 1 - dayIndex)),
  );
}

/** Returns days since 1970. A date without a time parses as UTC, where all days are equally long. */
function computeDayNumber(localDate: string): number {
  return Date.parse(localDate) / millisecondsInDay;
}

/** Counts consecutive days with a workout. A streak that reached yesterday lasts through `today`. */
export function computeStreakDays(workouts: readonly Workout[], today: Date): number {
  const activeDays = new Set(workouts.map(({ localDate }) => computeDayNumber(localDate)));
  const currentDay = computeDayNumber(formatLocalDate(today));
  const lastDay = activeDays.has(currentDay) ? currentDay : currentDay - 1;
  let streakDays = 0;
  while (activeDays.has(lastDay - streakDays)) streakDays += 1;
  return streakDays;
}
