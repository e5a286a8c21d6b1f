import {
  createQuery,
  createSeededRandom,
  listResults,
  SMALL_QUERY,
} from '@test/fixtures/generator';

import { createResultCounter } from './result-counter';

const DRAWS_PER_RESULT = 100;

function createCompletedCounter(fields) {
  const counter = createResultCounter(createQuery(fields), createSeededRandom());
  while (!counter.getResultCount().isComplete) counter.countNextBatch();
  return counter;
}

test('a countable query is complete without any batch', () => {
  const counter = createResultCounter(SMALL_QUERY, createSeededRandom());
  expect(counter.getResultCount()).toEqual({ count: 8, progress: 1, isComplete: true });
});

test('counting in batches reaches the number of listed results', () => {
  const fields = { maxMultiplexSize: 2 };
  expect(createCompletedCounter(fields).getResultCount().count).toBe(listResults(fields).length);
});

test('a draw during counting comes from the results so far', () => {
  const query = createQuery({ maxMultiplexSize: 2 });
  const counter = createResultCounter(query, createSeededRandom());
  while (counter.getResultCount().count < 3) counter.countNextBatch();
  expect(listResults(query).slice(0, counter.getResultCount().count)).toContain(
    counter.drawNotation(),
  );
});

test.each([{ maxThrow: 2 }, { maxThrow: 2, primeOnly: true }])(
  'draws null without results for %j',
  (fields) => {
    expect(createCompletedCounter(fields).drawNotation()).toBeNull();
  },
);

test.each([
  { maxThrow: 5, periodMax: 6 },
  { maxThrow: 6, periodMax: 4, groundOnly: true },
  { maxThrow: 6, periodMax: 4, rhythm: 'sync' },
  { maxThrow: 5, periodMax: 3, maxMultiplexSize: 2 },
])('draws pass a chi-squared test of uniformity for %j', (fields) => {
  const counter = createCompletedCounter(fields);
  const drawCounts = new Map(listResults(fields).map((notation) => [notation, 0]));
  const resultCount = drawCounts.size;
  for (let index = 0; index < resultCount * DRAWS_PER_RESULT; index++) {
    const notation = counter.drawNotation();
    drawCounts.set(notation, drawCounts.get(notation) + 1);
  }

  const chiSquared = [...drawCounts.values()].reduce(
    (sum, count) => sum + (count - DRAWS_PER_RESULT) ** 2 / DRAWS_PER_RESULT,
    0,
  );
  const standardDeviation = Math.sqrt(2 * resultCount);
  expect(chiSquared).toBeLessThan(resultCount + 3 * standardDeviation);
});

test('early and late results are equally likely when there are more than the reservoir holds', () => {
  const fields = { objectCount: 5, maxThrow: 9, periodMax: 8, requiredThrows: [9] };
  const notations = listResults(fields);
  const earlyNotations = new Set(notations.slice(0, notations.length / 2));
  const draws = Array.from({ length: 2000 }, createCompletedCounter(fields).drawNotation);
  expect(
    draws.filter((notation) => earlyNotations.has(notation)).length / draws.length,
  ).toBeCloseTo(0.5, 1);
});
