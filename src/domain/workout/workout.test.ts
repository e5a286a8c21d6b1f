import * as v from 'valibot';

import { buildWorkout } from '@test/fixtures/workout';

import { normalizeNotes, WorkoutSchema } from './workout';

const SEVEN_CODE_UNIT_EMOJI = '🤹🏽‍♀️';

function areNotesValid(notes) {
  return v.is(WorkoutSchema, buildWorkout('2027-01-08T10:00', { notes }));
}

it.each([
  [200, true],
  [201, false],
])('validates notes of %d emoji as %s', (characterCount, expected) => {
  expect(areNotesValid(SEVEN_CODE_UNIT_EMOJI.repeat(characterCount))).toBe(expected);
});

it('truncates notes at a character boundary', () => {
  expect(normalizeNotes(SEVEN_CODE_UNIT_EMOJI.repeat(201))).toBe(SEVEN_CODE_UNIT_EMOJI.repeat(200));
});

it('normalizes a character with 10,000 combining marks to valid notes', () => {
  expect(areNotesValid(normalizeNotes(`Windy${'\u0301'.repeat(10_000)}`))).toBe(true);
});
