import fc from 'fast-check';

import { vanillaSiteswapArbitrary } from '@test/fixtures/siteswap-arbitraries';

import { findGroundTransitions, findTransition } from './transition';
import { requireSiteswap } from '../parsing/parse';

const siteswaps = fc.sample(vanillaSiteswapArbitrary, { seed: 5, numRuns: 80 });
const pairs = siteswaps.flatMap((source) =>
  siteswaps
    .filter(({ objectCount }) => objectCount === source.objectCount)
    .map((target) => [source, target]),
);

function listValues(notation, repetitionCount = 1) {
  return Array.from(notation.repeat(repetitionCount), (digit) => parseInt(digit, 16));
}

function expectNoCollision(values) {
  expect(new Set(values.map((value, beat) => beat + value)).size).toBe(values.length);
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
    expectNoCollision([
      ...listValues(source.notation, 16),
      ...findTransition(source, target),
      ...listValues(target.notation, 16),
    ]);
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
])('findTransition throws for %s and %s', (source, target) => {
  expect(() => findTransition(requireSiteswap(source), requireSiteswap(target))).toThrow(
    'must be vanilla with equal objectCount',
  );
});

describe('findGroundTransitions', () => {
  test.each([
    ['441', { entry: '', rotation: '441', exit: '' }],
    ['342', { entry: '', rotation: '342', exit: '' }],
    ['12345', { entry: '', rotation: '34512', exit: '' }],
    ['15', { entry: '4', rotation: '51', exit: '2' }],
    ['b1', { entry: '789a', rotation: 'b1', exit: '2345' }],
    ['(4,4)', null],
  ])('for %s returns %j', (text, expectedTransitions) => {
    expect(findGroundTransitions(requireSiteswap(text))).toEqual(expectedTransitions);
  });

  test('returns no throws exactly for a ground-state pattern', () => {
    for (const siteswap of siteswaps) {
      const { entry, exit } = findGroundTransitions(siteswap);
      expect(entry + exit === '').toBe(siteswap.isGroundState);
    }
  });

  test('causes no collision', () => {
    for (const siteswap of siteswaps) {
      const { entry, rotation, exit } = findGroundTransitions(siteswap);
      const baseNotation = siteswap.objectCount.toString(16).repeat(16);
      expectNoCollision(listValues(baseNotation + entry + rotation + exit + baseNotation));
    }
  });
});
