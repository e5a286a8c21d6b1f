import fc from 'fast-check';

import { siteswapArbitrary } from '@test/fixtures/siteswap-arbitraries';

import { listPracticeSteps } from './practice';
import { requireSiteswap } from '../parsing/parse';

function listStepNotations(text) {
  return listPracticeSteps(requireSiteswap(text)).map(({ notation }) => notation);
}

test.each([
  ['whole orbits', '531', ['300', '501', '531']],
  ['parts of a single orbit', '3', ['300', '330', '3']],
  ['one hand of a fountain first', '4', ['4000', '40', '4440', '4']],
  ['thrown objects before held ones', '42', ['4000', '40', '42']],
  ['synchronous orbits', '(4,2x)*', ['(4,0)(0,0)', '(4,0)*', '(4,2x)*']],
  ['nothing for one object', '1', ['1']],
])('steps are built from %s', (_, text, expectedNotations) => {
  expect(listStepNotations(text)).toEqual(expectedNotations);
});

test('a step past the period limit is a flash of the highest throw', () => {
  expect(listStepNotations('3^200 441').slice(0, 2)).toEqual(['4000', '4400']);
});

test('every pattern has a valid step for each object count', () => {
  fc.assert(
    fc.property(siteswapArbitrary, (siteswap) => {
      const objectCounts = listStepNotations(siteswap.notation).map(
        (notation) => requireSiteswap(notation).objectCount,
      );
      expect(objectCounts).toEqual(
        Array.from({ length: siteswap.objectCount }, (_, index) => index + 1),
      );
    }),
    { seed: 7, numRuns: 200 },
  );
});
