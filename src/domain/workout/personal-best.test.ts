import { buildWorkout } from '@test/fixtures/workout';

import { computePersonalBests, getPersonalBestCatches, isPersonalBest } from './personal-best';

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
])('shares a personal best between %s and %s', (savedNotation, queriedNotation) => {
  const bests = computeBestsOfRuns([[savedNotation, 12]]);

  expect(getPersonalBestCatches(bests, queriedNotation, 'normal')).toBe(12);
});

it('separates patterns with the same throws in a different cyclic order', () => {
  expect(getPersonalBestCatches(computeBestsOfRuns([['12345', 9]]), '13524', 'normal')).toBeNull();
});

it('returns null for a pattern whose workouts have no best run', () => {
  expect(getPersonalBestCatches(computeBestsOfRuns([['531', null]]), '531', 'normal')).toBeNull();
});

it('selects the earlier of two workouts with equal runs', () => {
  const [bestWorkout] = computeBestsOfRuns([
    ['531', 20],
    ['531', 20],
  ]).values();

  expect(bestWorkout.localDate).toBe('2027-01-01');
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

describe('isPersonalBest', () => {
  const bests = computeBestsOfRuns([['531', 20]]);

  it('is true for the saved workout with the best run', () => {
    const [bestWorkout] = bests.values();

    expect(isPersonalBest(bests, bestWorkout)).toBe(true);
  });

  it.each([
    [true, 'more catches', '315', 21],
    [false, 'equally many catches', '531', 20],
    [true, 'the first run of its pattern', '441', 1],
    [false, 'no run', '441', null],
    [false, 'no pattern', null, 500],
  ])('is %s for a later workout with %s', (expected, _, patternNotation, bestRunCatches) => {
    const workout = buildWorkout('2027-02-01T12:00', { patternNotation, bestRunCatches });

    expect(isPersonalBest(bests, workout)).toBe(expected);
  });
});
