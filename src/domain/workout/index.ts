export {
  type ActiveWorkout,
  ActiveWorkoutSchema,
  canSaveWorkout,
  changeWorkoutState,
  completeWorkout,
  getActiveSeconds,
  getMeasuredSeconds,
  recordCheckpoint,
  shortenWorkout,
  startWorkout,
} from './active-workout';
export { computeEnergyKcal } from './energy';
export { groupByMonth, mergeWorkouts } from './history';
export { formatLocalDate, getYearMonth, listRecentMonths } from './local-date';
export {
  computePersonalBests,
  getPersonalBestCatches,
  isPersonalBest,
  type PersonalBests,
} from './personal-best';
export { computeStreakDays, computeWeekTotals, type DayTotals } from './totals';
export {
  fromPortableWorkout,
  MAX_BEST_RUN_CATCHES,
  MAX_NOTES_LENGTH,
  MIN_WORKOUT_SECONDS,
  needsHealthWrite,
  NO_PATTERN,
  normalizeNotes,
  PortableWorkoutSchema,
  toPortableWorkout,
  type Workout,
  type WorkoutDetails,
  type WorkoutPattern,
  WorkoutSchema,
} from './workout';
