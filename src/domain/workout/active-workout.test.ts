import { addSeconds } from 'date-fns/addSeconds';
import * as v from 'valibot';

import {
  canSaveWorkout,
  changeWorkoutState,
  completeWorkout,
  getActiveSeconds,
  recordCheckpoint,
  shortenWorkout,
  startWorkout,
} from './active-workout';
import { NO_PATTERN, WorkoutSchema } from './workout';

const START_DATE = new Date('2027-01-08T10:00:00Z');
const RUNNING_WORKOUT = startWorkout('id', NO_PATTERN, START_DATE);

function endWorkoutAfter(seconds) {
  return changeWorkoutState(RUNNING_WORKOUT, 'ended', addSeconds(START_DATE, seconds));
}

describe('duration', () => {
  it('separates paused time from active time', () => {
    const paused = changeWorkoutState(RUNNING_WORKOUT, 'paused', addSeconds(START_DATE, 60));
    const resumed = changeWorkoutState(paused, 'running', addSeconds(START_DATE, 100));
    const ended = changeWorkoutState(resumed, 'ended', addSeconds(START_DATE, 130));

    expect(completeWorkout(ended)).toMatchObject({
      activeSeconds: 90,
      pausedSeconds: 40,
      endedAt: '2027-01-08T10:02:10.000Z',
    });
  });

  it('is zero when the clock is set to before the start', () => {
    expect(getActiveSeconds(endWorkoutAfter(-3600))).toBe(0);
  });

  it('continues from the last checkpoint after the clock is set back', () => {
    const workout = [60, -3600, -3590].reduce(
      (result, seconds) => recordCheckpoint(result, addSeconds(START_DATE, seconds)),
      RUNNING_WORKOUT,
    );

    expect(getActiveSeconds(workout)).toBe(70);
  });

  it('counts real time across a daylight-saving change', () => {
    const workout = startWorkout('id', NO_PATTERN, new Date('2027-03-28T01:55'));

    expect(getActiveSeconds(recordCheckpoint(workout, new Date('2027-03-28T03:05')))).toBe(600);
  });

  it('is capped at 24 hours', () => {
    expect(getActiveSeconds(endWorkoutAfter(5 * 86_400))).toBe(86_400);
  });
});

describe('canSaveWorkout', () => {
  it.each([
    [29.999, false],
    [30, true],
  ])('after %d seconds returns %s', (seconds, expected) => {
    expect(canSaveWorkout(endWorkoutAfter(seconds))).toBe(expected);
  });
});

describe('shortenWorkout', () => {
  it.each([
    [1800, 1800],
    [5, 30],
    [9000, 7200],
  ])('turns a request for %d of 7200 seconds into %d', (requestedSeconds, expected) => {
    expect(getActiveSeconds(shortenWorkout(endWorkoutAfter(7200), requestedSeconds))).toBe(
      expected,
    );
  });

  it('does not raise a workout to the minimum', () => {
    expect(getActiveSeconds(shortenWorkout(endWorkoutAfter(20), 10))).toBe(20);
  });
});

describe('completeWorkout', () => {
  it('estimates 280 kcal an hour at the default 70 kg', () => {
    expect(completeWorkout(endWorkoutAfter(3600)).kcal).toBe(280);
  });

  it('estimates energy from the known body mass', () => {
    expect(completeWorkout({ ...endWorkoutAfter(1800), bodyMassKg: 55 }).kcal).toBe(110);
  });

  it('estimates energy from the shortened duration', () => {
    expect(completeWorkout(shortenWorkout(endWorkoutAfter(7200), 900)).kcal).toBe(70);
  });

  it('returns a record that the history schema accepts', () => {
    expect(v.is(WorkoutSchema, completeWorkout(endWorkoutAfter(400 * 86_400)))).toBe(true);
  });
});
