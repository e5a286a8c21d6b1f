import fc from 'fast-check';

import { siteswapArbitrary } from '@test/arbitraries/siteswap';

import { countStartingObjects, findGroundTransitions } from './analysis';
import { listOrbits } from './orbits';
import { requireSiteswap } from './parse';
import { formatOrbit } from './practice';
import { isPrime } from './states';

test.each([
  ['3', { left: 1, right: 2 }],
  ['51', { left: 2, right: 1 }],
  ['40', { left: 0, right: 2 }],
  ['(4,0)', { left: 2, right: 0 }],
  ['[54][22]2', { left: 2, right: 3 }],
])('%s starts with %j', (text, expectedCounts) => {
  expect(countStartingObjects(requireSiteswap(text))).toEqual(expectedCounts);
});

test.each([
  ['531', true],
  ['(4,2x)*', true],
  ['423', false],
  ['531441', false],
])('isPrime of %s is %s', (text, expectedIsPrime) => {
  expect(isPrime(requireSiteswap(text))).toBe(expectedIsPrime);
});

test.each([
  ['441', { entry: '', exit: '' }],
  ['b1', { entry: '789a', exit: '2345' }],
  ['(4,4)', null],
])('the ground transitions of %s are %j', (text, expectedTransitions) => {
  expect(findGroundTransitions(requireSiteswap(text))).toEqual(expectedTransitions);
});

test.each([
  ['531', ['501', '030']],
  ['441', ['441']],
  ['(4,2x)*', ['(4,0)(0,0)', '(0,2x)*', '(0,0)(0,4)']],
  ['[32]322', ['3302', '2020']],
  ['22[32]3', ['2020', '0233']],
])('the orbits of %s are %j', (text, expectedNotations) => {
  const siteswap = requireSiteswap(text);
  expect(listOrbits(siteswap).map((orbit) => formatOrbit(siteswap, orbit))).toEqual(
    expectedNotations,
  );
});

test('the orbits hold every object once', () => {
  fc.assert(
    fc.property(siteswapArbitrary, (siteswap) => {
      const objectCount = listOrbits(siteswap).reduce((sum, orbit) => sum + orbit.objectCount, 0);
      expect(objectCount).toBe(siteswap.objectCount);
    }),
    { seed: 6 },
  );
});
