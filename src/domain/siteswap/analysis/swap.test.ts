import fc from 'fast-check';

import { siteswapArbitrary } from '@test/fixtures/siteswap-arbitraries';

import { canSwapLandings, swapLandings } from './swap';
import { requireSiteswap } from '../parsing/parse';

function createPosition(slotIndex, throwIndex = 0) {
  return { slotIndex, throwIndex };
}

test.each([
  ['531', 0, 1, '441'],
  ['441', 2, 3, '045'],
  ['42', 0, 1, '3'],
  ['3', 0, 1, '42'],
  ['3', 0, 2, '531'],
  ['504', 0, 1, '144'],
  ['(4,4)', 0, 1, '(4x,4x)'],
  ['(4,4)', 0, 2, '(6,4)(2,4)'],
  ['[54]24', 0, 1, '[34]44'],
])('swapping in %s slots %i and %i gives %s', (text, firstIndex, secondIndex, expectedNotation) => {
  const notation = swapLandings(
    requireSiteswap(text),
    createPosition(firstIndex),
    createPosition(secondIndex),
  );
  expect(notation).toBe(expectedNotation);
});

test.each([
  ['a landing before its throw', '3', 0, 4],
  ['a throw past f', 'f', 0, 1],
  ['a crossing 0', '(2,2)', 0, 3],
  ['no change', '[54]24', 0, 0],
])('a swap that gives %s is rejected', (_, text, firstIndex, secondIndex) => {
  expect(
    canSwapLandings(requireSiteswap(text), createPosition(firstIndex), createPosition(secondIndex)),
  ).toBe(false);
});

test('every allowed swap gives a valid pattern with the same objects', () => {
  fc.assert(
    fc.property(
      siteswapArbitrary,
      fc.nat(8),
      fc.nat(12),
      fc.nat(2),
      (siteswap, firstIndex, secondIndex, throwIndex) => {
        const [first, second] = [firstIndex, secondIndex].map((slotIndex) =>
          createPosition(
            slotIndex,
            throwIndex % Math.max(siteswap.slots[slotIndex % siteswap.period].length, 1),
          ),
        );
        fc.pre(canSwapLandings(siteswap, first, second));
        expect(requireSiteswap(swapLandings(siteswap, first, second)).objectCount).toBe(
          siteswap.objectCount,
        );
      },
    ),
    { seed: 8, numRuns: 1000 },
  );
});
