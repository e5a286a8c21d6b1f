import { formatValue } from '@/domain/siteswap';

import { createGroundMultiplexGraph, listGroundStates } from './ground-multiplex-graph';
import { createMultiplexGraph } from './multiplex-graph';
import { type SearchBatch, searchPaths } from './path-search';
import { type GeneratorQuery, listAllowedThrows, listPeriods } from './query';
import { buildSingleThrowGraph } from './single-throw-graph';
import { listSlotActions, type SlotAction } from './slot-actions';

/** Roughly how many times longer a search takes for each added beat of period. */
const WORK_GROWTH_PER_BEAT = 5;

/**
 * Lazily lists the notations that match `query`, by period and then in ascending order. Yields
 * `null` after every short stretch of work, so that a caller can pause during a gap.
 */
export function* generateSiteswaps(query: GeneratorQuery): Generator<string | null, void> {
  for (const { notations } of generateBatches(query)) {
    for (let index = 0; index < notations.length; index++) yield notations[index];
    yield null;
  }
}

/** The results of `generateSiteswaps` in batches, with the progress of the whole search. */
export function* generateBatches(query: GeneratorQuery): Generator<SearchBatch, undefined> {
  const allowedThrows = listAllowedThrows(query);
  if (!query.requiredThrows.every((value) => allowedThrows.includes(value))) return;

  const actions = listSlotActions(query);
  const periods = listPeriods(query);
  const totalWork = periods.reduce((sum, period) => sum + WORK_GROWTH_PER_BEAT ** period, 0);
  let completedWork = 0;
  for (const period of periods) {
    const searches = createSearches(query, actions, period);
    const searchWork = WORK_GROWTH_PER_BEAT ** period / searches.length;
    for (const search of searches) {
      // Building a graph is a batch of its own.
      yield { notations: [], progress: completedWork / totalWork };
      for (const { notations, progress } of search) {
        yield {
          notations: query.requiredThrows.reduce(filterByThrow, notations),
          progress: (completedWork + progress * searchWork) / totalWork,
        };
      }
      completedWork += searchWork;
    }
  }
}

function createSearches(
  query: GeneratorQuery,
  actions: readonly SlotAction[],
  period: number,
): Iterable<SearchBatch>[] {
  if (query.maxMultiplexSize === 1)
    return [searchPaths(query, buildSingleThrowGraph(query, actions, period))];
  if (!query.groundOnly) return [searchPaths(query, createMultiplexGraph(query, actions, period))];
  return listGroundStates(query).map((startState) =>
    searchPaths(query, createGroundMultiplexGraph(query, actions, period, startState)),
  );
}

function filterByThrow(notations: readonly string[], value: number): readonly string[] {
  const symbol = formatValue(value);
  return notations.filter((notation) => notation.includes(symbol));
}
