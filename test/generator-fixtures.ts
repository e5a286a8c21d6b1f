import fc from 'fast-check';

import { DEFAULT_QUERY, generateSiteswaps } from '@/domain/generator';

export function createQuery(fields = {}) {
  return { ...DEFAULT_QUERY, ...fields };
}

export function listResults(fields) {
  return [...generateSiteswaps(createQuery(fields))].filter((notation) => notation !== null);
}

/** Lists `3 42 51 423 441 450 522 531`. */
export const SMALL_QUERY = createQuery({ objectCount: 3, maxThrow: 5, periodMin: 1, periodMax: 3 });

const throwValuesArbitrary = fc.oneof(
  { arbitrary: fc.constant([]), weight: 2 },
  { arbitrary: fc.uniqueArray(fc.nat(6), { maxLength: 2 }), weight: 1 },
);

/** Queries of every kind, small enough to list in full. */
export const queryArbitrary = fc.record({
  objectCount: fc.integer({ min: 1, max: 5 }),
  maxThrow: fc.integer({ min: 3, max: 7 }),
  periodMin: fc.integer({ min: 1, max: 4 }),
  periodMax: fc.constant(4),
  excludeZeroTwo: fc.constantFrom(false, false, true),
  groundOnly: fc.boolean(),
  rhythm: fc.constantFrom('async', 'sync'),
  maxMultiplexSize: fc.integer({ min: 1, max: 3 }),
  primeOnly: fc.boolean(),
  requiredThrows: throwValuesArbitrary,
  excludedThrows: throwValuesArbitrary,
});

/** The Park-Miller generator, as a repeatable replacement for `Math.random`. */
export function createSeededRandom(seed = 20270108) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}
