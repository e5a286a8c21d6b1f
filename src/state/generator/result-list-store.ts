import { createStore } from 'zustand/vanilla';

import { generateSiteswaps, type GeneratorQuery } from '@/domain/generator';

import type { ReadonlyStore } from '../readonly-store';
import { runInSlices } from './time-slicing';

export interface ResultList {
  readonly notations: readonly string[];
  /** True when `notations` holds every result. */
  readonly isComplete: boolean;
}

/** The results of one query, found only as far as they are requested. */
export interface ResultListStore extends ReadonlyStore<ResultList> {
  /**
   * Searches until the list has `count` notations or is complete, then calls `onLoad`. Returns a
   * function that stops the search; a later call resumes it.
   */
  loadResults(count: number, onLoad?: () => void): () => void;
}

export function createResultListStore(query: GeneratorQuery): ResultListStore {
  const store = createStore<ResultList>(() => ({ notations: [], isComplete: false }));
  const results = generateSiteswaps(query);
  const newNotations: string[] = [];
  let loadedCount = 0;
  let isComplete = false;

  function readNextResult(): void {
    const { done = false, value: notation } = results.next();
    isComplete = done;
    if (!notation) return;
    newNotations.push(notation);
    loadedCount++;
  }

  function publishResults(): void {
    const state = store.getState();
    if (newNotations.length === 0 && isComplete === state.isComplete) return;
    store.setState({ notations: state.notations.concat(newNotations.splice(0)), isComplete });
  }

  function loadResults(count: number, onLoad?: () => void): () => void {
    function hasWork(): boolean {
      return !isComplete && loadedCount < count;
    }
    return runInSlices({
      hasWork,
      runStep: readNextResult,
      onSliceEnd() {
        publishResults();
        if (!hasWork()) onLoad?.();
      },
    });
  }

  return { ...store, loadResults };
}
