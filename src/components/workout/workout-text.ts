import { minutesInHour, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { formatDuration as formatDurationInWords } from 'date-fns/formatDuration';
import { parseISO } from 'date-fns/parseISO';

import { formatCount, formatDay, formatInteger } from '@/domain/text';
import type { ActiveWorkout, Workout, WorkoutPattern } from '@/domain/workout';

export const WORKOUT_STATE_LABELS: Record<ActiveWorkout['state'], string> = {
  running: 'Running',
  paused: 'Paused',
  ended: 'Not saved yet',
};

function splitDuration(totalSeconds: number): { hours: number; minutes: number; seconds: number } {
  return {
    hours: Math.floor(totalSeconds / secondsInHour),
    minutes: Math.floor(totalSeconds / secondsInMinute) % minutesInHour,
    seconds: totalSeconds % secondsInMinute,
  };
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns text such as `9:05` or `1:09:05`. */
export function formatDuration(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  return hours === 0
    ? `${minutes}:${padToTwoDigits(seconds)}`
    : `${hours}:${padToTwoDigits(minutes)}:${padToTwoDigits(seconds)}`;
}

/** Rounds to the nearest minute and returns text such as `9 min`, `1 h` or `1 h 9 min`. */
export function formatRoundedDuration(totalSeconds: number): string {
  const roundedSeconds = Math.round(totalSeconds / secondsInMinute) * secondsInMinute;
  const { hours, minutes } = splitDuration(roundedSeconds);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns text such as `9 minutes 5 seconds`; a screen reader reads `9:05` as a time of day. */
export function formatSpokenDuration(totalSeconds: number): string {
  return formatDurationInWords(splitDuration(totalSeconds)) || '0 seconds';
}

/** Returns the rounded number without its unit, such as `2,860`. */
export function formatKcal(kcal: number): string {
  return formatInteger(Math.round(kcal));
}

export function formatCatches(catchCount: number): string {
  return formatCount(catchCount, 'catch', 'catches');
}

/** Returns text such as `Yesterday, 18:20`. */
export function formatStartTime(
  { localDate, startedAt }: Pick<Workout, 'localDate' | 'startedAt'>,
  today: Date,
): string {
  return `${formatDay(parseISO(localDate), today)}, ${format(startedAt, 'HH:mm')}`;
}

export function getPatternTitle({ patternName, patternNotation }: WorkoutPattern): string {
  return patternName ?? patternNotation ?? 'Free practice';
}
