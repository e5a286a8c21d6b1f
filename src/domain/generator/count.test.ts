import fc from 'fast-check';

import { createQuery, listResults, queryArbitrary } from '@test/fixtures/generator';

import { countSiteswaps } from './count';

test('agrees with the formula of Buhler, Eisenbud, Graham and Wright when maxThrow excludes no pattern', () => {
  const query = createQuery({ objectCount: 3, maxThrow: 15, periodMin: 5, periodMax: 5 });
  expect(countSiteswaps(query)).toBe((4 ** 5 - 3 ** 5 - 1) / 5);
});

test('equals the number of listed results', () => {
  const property = fc.property(
    queryArbitrary,
    fc.integer({ min: 1, max: 8 }),
    (fields, periodMax) => {
      const query = {
        ...fields,
        periodMax,
        maxMultiplexSize: 1,
        primeOnly: false,
        requiredThrows: [],
      };
      expect(countSiteswaps(query)).toBe(listResults(query).length);
    },
  );
  fc.assert(property, { seed: 441, numRuns: 80 });
});

test.each([{ maxMultiplexSize: 2 }, { primeOnly: true }, { requiredThrows: [5] }])(
  'returns null for %j',
  (fields) => {
    expect(countSiteswaps(createQuery(fields))).toBeNull();
  },
);
