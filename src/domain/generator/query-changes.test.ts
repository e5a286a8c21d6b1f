import { createQuery } from '@test/fixtures/generator';

import { applyQueryChanges, widenQuery } from './query-changes';

describe('applyQueryChanges', () => {
  test.each([
    ['raises maxThrow to objectCount', { maxThrow: 3 }, { objectCount: 4 }, { maxThrow: 4 }],
    [
      'raises periodMax to periodMin',
      { periodMax: 3 },
      { periodMin: 4 },
      { periodMin: 4, periodMax: 4 },
    ],
    [
      'lowers periodMin to periodMax',
      { periodMin: 3 },
      { periodMax: 2 },
      { periodMin: 2, periodMax: 2 },
    ],
    [
      'gives a synchronous query an even period',
      { periodMin: 3, periodMax: 3 },
      { rhythm: 'sync' },
      { periodMax: 4 },
    ],
    [
      'stops excluding a newly required throw',
      { excludedThrows: [1, 5] },
      { requiredThrows: [5] },
      { requiredThrows: [5], excludedThrows: [1] },
    ],
    [
      'stops requiring a newly excluded throw',
      { requiredThrows: [1, 5] },
      { excludedThrows: [5] },
      { requiredThrows: [1], excludedThrows: [5] },
    ],
    [
      'stops requiring a throw above maxThrow',
      { requiredThrows: [1, 7] },
      { maxThrow: 6 },
      { requiredThrows: [1] },
    ],
    [
      'stops requiring an odd throw in synchronous rhythm',
      { requiredThrows: [4, 5] },
      { rhythm: 'sync' },
      { requiredThrows: [4] },
    ],
  ])('%s', (_title, fields, changes, expectedFields) => {
    expect(applyQueryChanges(createQuery(fields), changes)).toMatchObject(expectedFields);
  });
});

describe('widenQuery', () => {
  test.each([
    [
      'adds one to maxThrow and periodMax',
      { maxThrow: 5, periodMax: 3 },
      { maxThrow: 6, periodMax: 4 },
    ],
    ['raises maxThrow above objectCount', { objectCount: 5, maxThrow: 2 }, { maxThrow: 6 }],
    [
      'goes to the next even values in synchronous rhythm',
      { rhythm: 'sync', maxThrow: 6, periodMax: 3 },
      { maxThrow: 8, periodMax: 4 },
    ],
    [
      'keeps a field at its maximum',
      { maxThrow: 15, periodMax: 3 },
      { maxThrow: 15, periodMax: 4 },
    ],
  ])('%s', (_title, fields, expectedFields) => {
    expect(widenQuery(createQuery(fields))).toMatchObject(expectedFields);
  });

  test('returns null when both fields are at their maximum', () => {
    expect(widenQuery(createQuery({ maxThrow: 15, periodMax: 8 }))).toBeNull();
  });
});
