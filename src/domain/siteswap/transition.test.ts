import fc from 'fast-check';

import { vanillaSiteswapArbitrary } from '@test/arbitraries/siteswap';

import { requireSiteswap } from './parse';
import { findTransition } from './transition';

const siteswaps = fc.sample(vanillaSiteswapArbitrary, { seed: 5, numRuns: 80 });
const pairs = siteswaps.flatMap((source) =>
  siteswaps
    .filter(({ objectCount }) => objectCount === source.objectCount)
    .map((target) => [source, target]),
);

function repeatValues({ notation }) {
  return Array.from(notation.repeat(16), (digit) => parseInt(digit, 16));
}

test.each([
  ['3', '531', []],
  ['3', '51', [4]],
  ['51', '3', [2]],
  ['4', '71', [5, 6]],
  ['5', '771', [6, 6]],
])('the transition from %s to %s is %j', (source, target, expectedValues) => {
  expect(findTransition(requireSiteswap(source), requireSiteswap(target))).toEqual(expectedValues);
});

test('a transition causes no collision', () => {
  for (const [source, target] of pairs) {
    const values = [
      ...repeatValues(source),
      ...findTransition(source, target),
      ...repeatValues(target),
    ];
    expect(new Set(values.map((value, beat) => beat + value)).size).toBe(values.length);
  }
});

test('a transition is no higher than its two patterns', () => {
  for (const [source, target] of pairs) {
    const maxThrow = Math.max(source.maxThrow, target.maxThrow);
    expect(Math.max(...findTransition(source, target))).toBeLessThanOrEqual(maxThrow);
  }
});

test.each([
  ['3', '4'],
  ['4', '(4,4)'],
])('there is no transition from %s to %s', (source, target) => {
  expect(() => findTransition(requireSiteswap(source), requireSiteswap(target))).toThrow(
    'must be vanilla with equal objectCount',
  );
});
