import { createStore } from 'zustand/vanilla';

import {
  createResultCounter,
  type GeneratorQuery,
  type RandomSource,
  type ResultCount,
} from '@/domain/generator';

import type { ReadonlyStore } from '../readonly-store';
import { runInSlices } from './time-slicing';

/** A figure that changes more often cannot be read, and each change costs a render. */
const PUBLISH_INTERVAL_MS = 150;

/** The number of results of one query. It starts complete unless they have to be listed. */
export interface ResultCountStore extends ReadonlyStore<ResultCount> {
  /**
   * Counts in the background, idle for `sliceDelayMs` between slices. Returns a function that stops
   * counting; a later call resumes it.
   */
  startCounting(sliceDelayMs?: number): () => void;
  /** Draws uniformly from the results counted so far. Returns `null` while there is none. */
  drawNotation(): string | null;
}

export function createResultCountStore(
  query: GeneratorQuery,
  random: RandomSource,
): ResultCountStore {
  const counter = createResultCounter(query, random);
  const store = createStore(counter.getResultCount);
  let nextPublishTime = 0;

  function publishCount(): void {
    const resultCount = counter.getResultCount();
    if (!resultCount.isComplete && performance.now() < nextPublishTime) return;
    nextPublishTime = performance.now() + PUBLISH_INTERVAL_MS;
    store.setState(resultCount, true);
  }

  const countingTask = {
    hasWork: () => !counter.getResultCount().isComplete,
    runStep: counter.countNextBatch,
    onSliceEnd: publishCount,
  };
  return {
    ...store,
    startCounting: (sliceDelayMs) => runInSlices(countingTask, sliceDelayMs),
    drawNotation: counter.drawNotation,
  };
}
