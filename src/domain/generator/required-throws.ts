import { formatValue, getSlotsPerToken } from '@/domain/siteswap';

import type { GeneratorQuery } from './query';
import type { SearchEdge, SearchGraph, SearchNode } from './search-graph';

interface PrunedNode<Node> extends SearchNode {
  readonly node: Node;
  readonly filledSlotCount: number;
  /** The sum of the values of the unfilled slots. */
  readonly remainingSum: number;
  readonly missingValues: readonly number[];
}

export function filterByRequiredThrows(
  { requiredThrows }: GeneratorQuery,
  notations: readonly string[],
): readonly string[] {
  if (requiredThrows.length === 0) return notations;
  const symbols = requiredThrows.map(formatValue);
  return notations.filter((notation) => symbols.every((symbol) => notation.includes(symbol)));
}

/**
 * Returns `graph` without the branches in which a required throw no longer fits. Multiplex
 * graphs need this, because they are too large to search in full and filter afterwards.
 */
export function pruneByRequiredThrows<Node extends SearchNode>(
  query: GeneratorQuery,
  graph: SearchGraph<Node>,
): SearchGraph<PrunedNode<Node>> {
  const { period } = graph;
  // In synchronous rhythm, the throwing slot and the last slot of the state may each be one later.
  const syncMargin = 2 * (getSlotsPerToken(query.rhythm) - 1);
  const landingLimit = query.groundOnly ? period + query.objectCount + syncMargin : Infinity;

  function canFitMissingValues({
    filledSlotCount,
    remainingSum,
    missingValues,
  }: PrunedNode<Node>): boolean {
    return (
      missingValues.reduce((sum, value) => sum + value, 0) <= remainingSum &&
      missingValues.every((value) => filledSlotCount + value < landingLimit)
    );
  }

  function listEdges(source: PrunedNode<Node>): SearchEdge<PrunedNode<Node>>[] {
    return graph
      .listEdges(source.node)
      .map((edge) => ({ action: edge.action, target: followEdge(source, edge) }))
      .filter(({ target }) => canFitMissingValues(target));
  }

  const root = {
    node: graph.root,
    isRotationStart: true,
    filledSlotCount: 0,
    remainingSum: period * query.objectCount,
    missingValues: [...new Set(query.requiredThrows)],
  };
  return { period, root, listEdges };
}

function followEdge<Node extends SearchNode>(
  source: PrunedNode<Node>,
  { action, target }: SearchEdge<Node>,
): PrunedNode<Node> {
  const missingValues = source.missingValues.filter((missingValue) =>
    action.throws.every(({ value }) => value !== missingValue),
  );
  return {
    node: target,
    isRotationStart: target.isRotationStart,
    cacheKey: `${target.cacheKey}/${missingValues.join()}`,
    filledSlotCount: source.filledSlotCount + 1,
    remainingSum: source.remainingSum - action.valueSum,
    missingValues,
  };
}
