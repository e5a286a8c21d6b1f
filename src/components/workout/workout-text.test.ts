import { buildWorkout } from '@test/workout-fixtures';

import { formatDuration, formatSpokenDuration, formatStartTime } from './workout-text';

it.each([
  [0, '0:00', '0 seconds'],
  [61, '1:01', '1 minute 1 second'],
  [3599, '59:59', '59 minutes 59 seconds'],
  [7205, '2:00:05', '2 hours 5 seconds'],
])('formats %d seconds as %s, spoken as %s', (seconds, expectedText, expectedSpeech) => {
  expect(formatDuration(seconds)).toBe(expectedText);
  expect(formatSpokenDuration(seconds)).toBe(expectedSpeech);
});

it.each([
  ['2027-01-08T00:00', 'Today, 00:00'],
  ['2027-01-07T23:59', 'Yesterday, 23:59'],
  ['2027-01-02T09:00', 'Saturday, 09:00'],
  ['2027-01-01T09:00', '1 Jan, 09:00'],
  ['2026-12-31T09:00', '31 Dec 2026, 09:00'],
])('on 8 January 2027 formats the start %s as %s', (startTime, expected) => {
  expect(formatStartTime(buildWorkout(startTime), new Date('2027-01-08T00:10'))).toBe(expected);
});
