import { buildWorkout } from '@test/fixtures/workout';

import {
  formatDuration,
  formatRoundedDuration,
  formatSpokenDuration,
  formatStartTime,
} from './workout-text';

it.each([
  [0, '0:00'],
  [61, '1:01'],
  [3599, '59:59'],
  [7205, '2:00:05'],
])('formatDuration formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

it.each([
  [30, '1 min'],
  [929, '15 min'],
  [3590, '1 h'],
  [4510, '1 h 15 min'],
])('formatRoundedDuration formats %d seconds as %s', (seconds, expected) => {
  expect(formatRoundedDuration(seconds)).toBe(expected);
});

it.each([
  [0, '0 seconds'],
  [61, '1 minute 1 second'],
  [3599, '59 minutes 59 seconds'],
  [7205, '2 hours 5 seconds'],
])('formatSpokenDuration formats %d seconds as %s', (seconds, expected) => {
  expect(formatSpokenDuration(seconds)).toBe(expected);
});

it('formatStartTime returns the relative day and the local time', () => {
  const workout = buildWorkout('2027-01-07T23:59');

  expect(formatStartTime(workout, new Date('2027-01-08T00:10'))).toBe('Yesterday, 23:59');
});
