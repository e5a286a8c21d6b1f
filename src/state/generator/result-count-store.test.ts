import { createQuery, createSeededRandom, listResults } from '@test/fixtures/generator';
import { advanceTimeOnEachRead } from '@test/mocks/performance-clock';

import { createResultCountStore } from './result-count-store';

const QUERY = createQuery({ maxMultiplexSize: 2 });

beforeEach(() => {
  jest.useFakeTimers();
  advanceTimeOnEachRead();
});

test('publishes partial counts before the exact count', () => {
  const store = createResultCountStore(QUERY, createSeededRandom());
  const counts = [];
  store.subscribe(({ count }) => counts.push(count));
  store.startCounting();
  jest.runAllTimers();
  expect(new Set(counts).size).toBeGreaterThan(2);
  expect(counts.at(-1)).toBe(listResults(QUERY).length);
});

test('stays incomplete after counting is stopped', () => {
  const store = createResultCountStore(QUERY, createSeededRandom());
  const stopCounting = store.startCounting();
  stopCounting();
  jest.runAllTimers();
  expect(store.getState().isComplete).toBe(false);
});
