import { searchPaths } from './path-search';
import { type GeneratorQuery, listPeriods } from './query';
import type { SearchGraph } from './search-graph';
import { buildSingleThrowGraph, type CountedNode } from './single-throw-graph';
import { listSlotActions } from './slot-actions';

/** Returns a uniformly distributed number in [0, 1), as `Math.random` does. */
export type RandomSource = () => number;

export function drawIndex(count: number, random: RandomSource): number {
  return Math.floor(random() * count);
}

/**
 * Returns a function that draws uniformly from the results of `query` without listing them. It
 * draws a path and repeats when the search would omit that rotation, which leaves one path per
 * result. `query` must be countable and have at least one result.
 */
export function createPathSampler(query: GeneratorQuery, random: RandomSource): () => string {
  const actions = listSlotActions(query);
  const graphs = listPeriods(query).map((period) => buildSingleThrowGraph(query, actions, period));

  return function drawNotation(): string {
    const { period, root } = drawWeighted(graphs, (graph) => graph.root.pathCount, random);
    const singlePathGraph: SearchGraph<CountedNode> = {
      period,
      root,
      listEdges: (node) => [drawWeighted(node.edges, (edge) => edge.target.pathCount, random)],
    };
    const [{ notations }] = searchPaths(query, singlePathGraph);
    return notations[0] ?? drawNotation();
  };
}

function drawWeighted<Item>(
  items: readonly Item[],
  getWeight: (item: Item) => number,
  random: RandomSource,
): Item {
  const weights = items.map(getWeight);
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  let remainingWeight = drawIndex(totalWeight, random);
  let index = 0;
  while (remainingWeight >= weights[index]) remainingWeight -= weights[index++];
  return items[index];
}
