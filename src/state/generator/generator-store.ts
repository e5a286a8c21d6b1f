import { applyQueryChanges, type GeneratorQuery } from '@/domain/generator';
import {
  AUTOPLAY_FORMAT,
  type AutoplayOptions,
  GENERATOR_FORMAT,
} from '@/storage/generator-formats';

import type { PersistedStore } from '../persisted-store';
import type { Persistence } from '../persistence';
import { createResultCountStore, type ResultCountStore } from './result-count-store';

/** The persisted query and Autoplay options, and the result count that both screens read. */
export interface GeneratorStore extends PersistedStore<{ query: GeneratorQuery }> {
  readonly autoplayOptions: PersistedStore<AutoplayOptions>;
  changeQuery(changes: Partial<GeneratorQuery>): void;
  changeAutoplayOptions(changes: Partial<AutoplayOptions>): void;
  /** Returns the same store until it is called with another query, so a count is not repeated. */
  getResultCountStore(query: GeneratorQuery): ResultCountStore;
}

export function createGeneratorStore(persistence: Persistence): GeneratorStore {
  const store = persistence.openStore(GENERATOR_FORMAT);
  const autoplayOptions = persistence.openStore(AUTOPLAY_FORMAT);
  let latestCount: { query: GeneratorQuery; countStore: ResultCountStore } | undefined;

  return {
    ...store,
    autoplayOptions,
    changeQuery(changes) {
      void store.updateValue(({ query }) => ({ query: applyQueryChanges(query, changes) }));
    },
    changeAutoplayOptions(changes) {
      void autoplayOptions.updateValue((options) => ({ ...options, ...changes }));
    },
    getResultCountStore(query) {
      if (latestCount?.query !== query) {
        latestCount = { query, countStore: createResultCountStore(query, Math.random) };
      }
      return latestCount.countStore;
    },
  };
}
