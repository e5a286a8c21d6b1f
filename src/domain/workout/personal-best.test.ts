import { buildWorkout } from '@test/workout-fixtures';

import { computePersonalBests, getPersonalBestCatches } from './personal-best';

/** Each run is `[notation, catches]`, one day after the previous run. */
function computeBestsOfRuns(runs) {
  return computePersonalBests(
    runs.map(([patternNotation, bestRunCatches], index) =>
      buildWorkout(`2027-01-0${index + 1}T12:00`, { patternNotation, bestRunCatches }),
    ),
  );
}

it('returns the most catches among the rotations of the pattern', () => {
  const bests = computeBestsOfRuns([
    ['531', 20],
    ['315', 86],
    ['531', 40],
    ['441', 100],
  ]);

  expect(getPersonalBestCatches(bests, '531', 'normal')).toBe(86);
});

it.each([
  ['51', '15'],
  ['531', '153153'],
  ['3', '333'],
  ['(4,2x)*', '(2x,4)(4,2x)'],
  ['[54][22]2', '2[54][22]'],
])('shares a record between %s and %s', (savedNotation, queriedNotation) => {
  const bests = computeBestsOfRuns([[savedNotation, 12]]);

  expect(getPersonalBestCatches(bests, queriedNotation, 'normal')).toBe(12);
});

it('separates patterns with the same throws in a different cyclic order', () => {
  expect(getPersonalBestCatches(computeBestsOfRuns([['12345', 9]]), '13524', 'normal')).toBeNull();
});

it('has no record for a pattern whose workouts noted no run', () => {
  expect(getPersonalBestCatches(computeBestsOfRuns([['531', null]]), '531', 'normal')).toBeNull();
});

it('gives a tied record to the earlier workout', () => {
  const [recordHolder] = computeBestsOfRuns([
    ['531', 20],
    ['531', 20],
  ]).values();

  expect(recordHolder.localDate).toBe('2027-01-01');
});

it('separates hand styles of one siteswap', () => {
  const bests = computePersonalBests([
    buildWorkout('2027-01-01T12:00', { patternNotation: '3', bestRunCatches: 500 }),
    buildWorkout('2027-01-02T12:00', {
      patternNotation: '3',
      handStyle: 'reverse',
      bestRunCatches: 12,
    }),
  ]);

  expect(getPersonalBestCatches(bests, '3', 'reverse')).toBe(12);
});
