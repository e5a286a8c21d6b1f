import { secondsInDay } from 'date-fns/constants';
import * as v from 'valibot';

import { FavoriteNameSchema } from '@/domain/favorites';
import { DEFAULT_HAND_STYLE_ID } from '@/domain/simulation';
import { NOTATION_LIMITS } from '@/domain/siteswap';
import { truncateText } from '@/domain/text';

import { LocalDateSchema } from './local-date';

export const MIN_WORKOUT_SECONDS = 30;
export const MAX_WORKOUT_SECONDS = secondsInDay;
/** In grapheme clusters. */
export const MAX_NOTES_LENGTH = 200;
export const MAX_BEST_RUN_CATCHES = 99_999;
const MAX_ID_LENGTH = 64;

export const WorkoutIdSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_ID_LENGTH));

/** The form of `Date.toISOString`, in which text order is chronological order. */
export const TimestampSchema = v.pipe(v.string(), v.isoTimestamp(), v.regex(/T.{8}\.\d{3}Z$/));

/** The fields that the user edits, before and after saving. */
export const WorkoutDetailsSchema = v.object({
  // A label that is not parsed here, so that a workout stays readable whatever its pattern.
  patternNotation: v.nullable(
    v.pipe(v.string(), v.nonEmpty(), v.maxLength(NOTATION_LIMITS.characterCount)),
  ),
  patternName: v.nullable(FavoriteNameSchema),
  /** Separates tricks that share a notation: Mills Mess and the cascade are both `3`. */
  handStyle: v.pipe(v.string(), v.maxLength(MAX_ID_LENGTH)),
  bestRunCatches: v.nullable(
    v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_BEST_RUN_CATCHES)),
  ),
  notes: v.pipe(
    v.string(),
    v.check((notes) => truncateText(notes, MAX_NOTES_LENGTH) === notes),
  ),
});

/** A finished workout without the fields that only have a meaning on one device. */
export const PortableWorkoutSchema = v.object({
  id: WorkoutIdSchema,
  startedAt: TimestampSchema,
  endedAt: TimestampSchema,
  /** Fixed at the start, so that a later change of time zone moves no workout to another day. */
  localDate: LocalDateSchema,
  activeSeconds: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(MIN_WORKOUT_SECONDS),
    v.maxValue(MAX_WORKOUT_SECONDS),
  ),
  pausedSeconds: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  kcal: v.pipe(v.number(), v.finite(), v.minValue(0)),
  ...WorkoutDetailsSchema.entries,
});

export const WorkoutSchema = v.object({
  ...PortableWorkoutSchema.entries,
  /** `null` until the health store has confirmed the write. */
  healthSampleId: v.nullable(v.string()),
  /** True for a workout from a backup, which is never written to the health store. */
  isImported: v.boolean(),
});

export type WorkoutDetails = v.InferOutput<typeof WorkoutDetailsSchema>;
export type WorkoutPattern = Pick<WorkoutDetails, 'patternNotation' | 'patternName' | 'handStyle'>;
type PortableWorkout = v.InferOutput<typeof PortableWorkoutSchema>;
export type Workout = v.InferOutput<typeof WorkoutSchema>;

export const NO_PATTERN: WorkoutPattern = {
  patternNotation: null,
  patternName: null,
  handStyle: DEFAULT_HAND_STYLE_ID,
};

export function normalizeNotes(text: string): string {
  return truncateText(text.trim(), MAX_NOTES_LENGTH);
}

export function toPortableWorkout({
  healthSampleId,
  isImported,
  ...portableFields
}: Workout): PortableWorkout {
  return portableFields;
}

export function fromPortableWorkout(workout: PortableWorkout): Workout {
  return { ...workout, healthSampleId: null, isImported: true };
}

export function needsHealthWrite(workout: Workout): boolean {
  return workout.healthSampleId === null && !workout.isImported;
}
