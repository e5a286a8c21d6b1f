import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatCount, formatDay } from '@/domain/text';
import type { ActiveWorkout, Workout, WorkoutPattern } from '@/domain/workout';

export const WORKOUT_STATE_LABELS: Record<ActiveWorkout['state'], string> = {
  running: 'Running',
  paused: 'Paused',
  ended: 'Not saved yet',
};

function splitDuration(totalSeconds: number): [hours: number, minutes: number, seconds: number] {
  return [Math.floor(totalSeconds / 3600), Math.floor(totalSeconds / 60) % 60, totalSeconds % 60];
}

/** Returns text such as `9:05` or `1:09:05`. */
export function formatDuration(totalSeconds: number): string {
  const [firstPart, ...otherParts] = splitDuration(totalSeconds).slice(totalSeconds < 3600 ? 1 : 0);
  return [firstPart, ...otherParts.map((part) => String(part).padStart(2, '0'))].join(':');
}

/** Returns text such as `9 minutes 5 seconds`; a screen reader reads `9:05` as a time of day. */
export function formatSpokenDuration(totalSeconds: number): string {
  const units = ['hour', 'minute', 'second'];
  const parts = splitDuration(totalSeconds).flatMap((count, index) =>
    count === 0 ? [] : formatCount(count, units[index]),
  );
  return parts.join(' ') || '0 seconds';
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
