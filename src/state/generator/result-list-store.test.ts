import { createQuery, listResults, SMALL_QUERY } from '@test/fixtures/generator';
import { advanceTimeOnEachRead } from '@test/mocks/performance-clock';

import { createResultListStore } from './result-list-store';

beforeEach(() => {
  jest.useFakeTimers();
  advanceTimeOnEachRead();
});

test('loads no more results than requested', () => {
  const store = createResultListStore(SMALL_QUERY);
  store.loadResults(3);
  jest.runAllTimers();
  expect(store.getState()).toEqual({ notations: ['3', '42', '51'], isComplete: false });
});

test('is complete after the last result', () => {
  const store = createResultListStore(SMALL_QUERY);
  store.loadResults(50);
  jest.runAllTimers();
  expect(store.getState().isComplete).toBe(true);
});

test('returns to the event loop during a long search', () => {
  const onLoad = jest.fn();
  createResultListStore(createQuery()).loadResults(100, onLoad);
  expect(onLoad).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(onLoad).toHaveBeenCalledTimes(1);
});

test('a stopped search adds no results', () => {
  const store = createResultListStore(createQuery());
  const stopSearch = store.loadResults(100);
  stopSearch();
  const stoppedState = store.getState();
  jest.runAllTimers();
  expect(store.getState()).toBe(stoppedState);
});

test('a resumed search neither skips nor repeats a result', () => {
  const store = createResultListStore(createQuery());
  const stopSearch = store.loadResults(Infinity);
  jest.advanceTimersToNextTimer(10);
  stopSearch();
  store.loadResults(Infinity);
  jest.runAllTimers();
  expect(store.getState().notations).toEqual(listResults());
});
