import { addSeconds } from 'date-fns/addSeconds';
import * as v from 'valibot';

import { computeEnergyKcal, DEFAULT_BODY_MASS_KG } from './energy';
import { formatLocalDate, LocalDateSchema } from './local-date';
import {
  MAX_WORKOUT_SECONDS,
  MIN_WORKOUT_SECONDS,
  TimestampSchema,
  type Workout,
  WorkoutDetailsSchema,
  WorkoutIdSchema,
  type WorkoutPattern,
} from './workout';

const DurationSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** A workout between Start and Save. */
export const ActiveWorkoutSchema = v.object({
  id: WorkoutIdSchema,
  state: v.picklist(['running', 'paused', 'ended']),
  startedAt: TimestampSchema,
  localDate: LocalDateSchema,
  /** `activeMs` and `pausedMs` account for the time up to this instant. */
  checkpointAt: TimestampSchema,
  activeMs: DurationSchema,
  pausedMs: DurationSchema,
  /** The duration that the user chose instead of the measured one, or `null`. */
  shortenedSeconds: v.nullable(DurationSchema),
  bodyMassKg: v.pipe(v.number(), v.finite(), v.minValue(0)),
  ...WorkoutDetailsSchema.entries,
});

export type ActiveWorkout = v.InferOutput<typeof ActiveWorkoutSchema>;

export function startWorkout(id: string, pattern: WorkoutPattern, now: Date): ActiveWorkout {
  return {
    id,
    state: 'running',
    startedAt: now.toISOString(),
    localDate: formatLocalDate(now),
    checkpointAt: now.toISOString(),
    activeMs: 0,
    pausedMs: 0,
    shortenedSeconds: null,
    bodyMassKg: DEFAULT_BODY_MASS_KG,
    patternNotation: pattern.patternNotation,
    patternName: pattern.patternName,
    handStyle: pattern.handStyle,
    bestRunCatches: null,
    notes: '',
  };
}

/**
 * Adds the time since the last checkpoint to the active or the paused total. When `now` precedes
 * the checkpoint, the clock was set back: nothing is added and measurement continues from `now`.
 */
export function recordCheckpoint(workout: ActiveWorkout, now: Date): ActiveWorkout {
  const elapsedMs = Math.max(0, now.getTime() - Date.parse(workout.checkpointAt));
  const checkpointAt = now.toISOString();
  return workout.state === 'running'
    ? { ...workout, checkpointAt, activeMs: workout.activeMs + elapsedMs }
    : { ...workout, checkpointAt, pausedMs: workout.pausedMs + elapsedMs };
}

export function changeWorkoutState(
  workout: ActiveWorkout,
  state: ActiveWorkout['state'],
  now: Date,
): ActiveWorkout {
  return { ...recordCheckpoint(workout, now), state, shortenedSeconds: null };
}

/** Returns the whole active seconds up to the last checkpoint, at most `MAX_WORKOUT_SECONDS`. */
export function getMeasuredSeconds(workout: ActiveWorkout): number {
  return Math.min(Math.floor(workout.activeMs / 1000), MAX_WORKOUT_SECONDS);
}

/** Returns the duration that saving would record. */
export function getActiveSeconds(workout: ActiveWorkout): number {
  return workout.shortenedSeconds ?? getMeasuredSeconds(workout);
}

export function canSaveWorkout(workout: ActiveWorkout): boolean {
  return getActiveSeconds(workout) >= MIN_WORKOUT_SECONDS;
}

/** `activeSeconds` is clamped between the minimum and the measured duration. */
export function shortenWorkout(workout: ActiveWorkout, activeSeconds: number): ActiveWorkout {
  const requestedSeconds = Math.max(Math.round(activeSeconds), MIN_WORKOUT_SECONDS);
  const isShorter = requestedSeconds < getMeasuredSeconds(workout);
  return { ...workout, shortenedSeconds: isShorter ? requestedSeconds : null };
}

/** Converts an ended workout to its history record. */
export function completeWorkout(workout: ActiveWorkout): Workout {
  const activeSeconds = getActiveSeconds(workout);
  const pausedSeconds = Math.round(workout.pausedMs / 1000);
  return {
    id: workout.id,
    startedAt: workout.startedAt,
    // Derived from the durations, so that it follows `startedAt` even after a clock change.
    endedAt: addSeconds(workout.startedAt, activeSeconds + pausedSeconds).toISOString(),
    localDate: workout.localDate,
    activeSeconds,
    pausedSeconds,
    kcal: computeEnergyKcal(activeSeconds, workout.bodyMassKg),
    patternNotation: workout.patternNotation,
    patternName: workout.patternName,
    handStyle: workout.handStyle,
    bestRunCatches: workout.bestRunCatches,
    notes: workout.notes,
    healthSampleId: null,
    isImported: false,
  };
}
