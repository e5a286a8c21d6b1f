import { createGroundMultiplexGraph, listGroundStates } from './ground-multiplex-graph';
import { createMultiplexGraph } from './multiplex-graph';
import { type SearchBatch, searchPaths } from './path-search';
import { type GeneratorQuery, listAllowedThrows, listPeriods } from './query';
import { filterByRequiredThrows, pruneByRequiredThrows } from './required-throws';
import type { SearchGraph, SearchNode } from './search-graph';
import { buildSingleThrowGraph } from './single-throw-graph';
import { listSlotActions, type SlotAction } from './slot-actions';

/** Roughly how many times longer a search takes for each added beat of period. */
const WORK_GROWTH_PER_BEAT = 5;

/**
 * Lazily lists the notations that match `query`, by period and then in ascending order. Yields
 * `null` after each batch, so that a caller can pause during a gap between results.
 */
export function* generateSiteswaps(query: GeneratorQuery): Generator<string | null, void> {
  for (const { notations } of generateBatches(query)) {
    // On Hermes, `yield*` would slow the whole search by a tenth.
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
    const graphs = createGraphs(query, actions, period);
    const graphWork = WORK_GROWTH_PER_BEAT ** period / graphs.length;
    for (const graph of graphs) {
      // Building a graph is a batch of its own.
      yield { notations: [], progress: completedWork / totalWork };
      for (const { notations, progress } of searchPaths(query, graph)) {
        yield {
          notations: filterByRequiredThrows(query, notations),
          progress: (completedWork + progress * graphWork) / totalWork,
        };
      }
      completedWork += graphWork;
    }
  }
}

function createGraphs(
  query: GeneratorQuery,
  actions: readonly SlotAction[],
  period: number,
): SearchGraph<SearchNode>[] {
  if (query.maxMultiplexSize === 1) return [buildSingleThrowGraph(query, actions, period)];
  const graphs: SearchGraph<SearchNode>[] = query.groundOnly
    ? listGroundStates(query).map((state) =>
        createGroundMultiplexGraph(query, actions, period, state),
      )
    : [createMultiplexGraph(query, actions, period)];
  if (query.requiredThrows.length === 0) return graphs;
  return graphs.map((graph) => pruneByRequiredThrows(query, graph));
}
