import fc from 'fast-check';

import { siteswapArbitrary } from '@test/fixtures/siteswap-arbitraries';

import { listOrbits } from './orbits';
import { formatOrbit } from './practice';
import { requireSiteswap } from '../parsing/parse';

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

test('the object counts of the orbits add up to objectCount', () => {
  fc.assert(
    fc.property(siteswapArbitrary, (siteswap) => {
      const objectCount = listOrbits(siteswap).reduce((sum, orbit) => sum + orbit.objectCount, 0);
      expect(objectCount).toBe(siteswap.objectCount);
    }),
    { seed: 6 },
  );
});
