import { getSlotsPerToken } from '@/domain/siteswap';

import {
  createCandidateLookup,
  MULTIPLEX_EDGES_PER_BATCH,
  type MultiplexCandidate,
} from './multiplex-candidates';
import { type GeneratorQuery, listAllowedThrows } from './query';
import { getExcessRange, type SearchEdge, type SearchGraph, type SearchNode } from './search-graph';
import { HOLD_VALUE, type SlotAction } from './slot-actions';

interface MultiplexNode extends SearchNode {
  readonly filledSlotCount: number;
  readonly excess: number;
  /** Bit i is set when slot i catches a throw. */
  readonly catchMask: number;
  /** Bit i is set while an unfilled slot could still hold an object for slot i. */
  readonly possibleHoldMask: number;
  /** For each slot, the objects that arrive minus the objects that leave. */
  readonly balances: readonly number[];
}

/**
 * Creates the graph of the patterns that may contain multiplexes, in which each slot throws as
 * many objects as arrive in it. The graph is too large to store, so edges are computed on demand,
 * and a path may reach a dead end.
 */
export function createMultiplexGraph(
  query: GeneratorQuery,
  actions: readonly SlotAction[],
  period: number,
): SearchGraph<MultiplexNode> {
  const getCandidates = createCandidateLookup(query, actions, period);

  function listEdges(node: MultiplexNode): SearchEdge<MultiplexNode>[] {
    const slotIndex = node.filledSlotCount;
    const arrivalCount = node.balances[slotIndex];
    const maxThrowCount = canReceiveMore(node, slotIndex) ? query.maxMultiplexSize : arrivalCount;
    const { minExcess, maxExcess } = getExcessRange(query, period, slotIndex + 1);
    const edges: SearchEdge<MultiplexNode>[] = [];
    for (const candidate of getCandidates(slotIndex, node.catchMask)) {
      const { action } = candidate;
      const excess = node.excess + action.valueSum - query.objectCount;
      if (excess < minExcess || excess > maxExcess) continue;
      if (action.throws.length < arrivalCount || action.throws.length > maxThrowCount) continue;
      const target = fillSlot(query, node, candidate, excess);
      if (canBalance(target, query.maxMultiplexSize)) edges.push({ action, target });
    }
    return edges;
  }

  const balances = new Array<number>(period).fill(0);
  const possibleHoldMask = listAllowedThrows(query).includes(HOLD_VALUE) ? (1 << period) - 1 : 0;
  const root = {
    isRotationStart: true,
    filledSlotCount: 0,
    excess: 0,
    catchMask: 0,
    possibleHoldMask,
    balances,
  };
  return { period, root, edgesPerBatch: MULTIPLEX_EDGES_PER_BATCH, listEdges };
}

function fillSlot(
  query: GeneratorQuery,
  node: MultiplexNode,
  { landingIndices, catchMask }: MultiplexCandidate,
  excess: number,
): MultiplexNode {
  const period = node.balances.length;
  const balances = node.balances.slice();
  balances[node.filledSlotCount] -= landingIndices.length;
  for (const landingIndex of landingIndices) balances[landingIndex % period]++;
  const holdBit = 1 << ((node.filledSlotCount + HOLD_VALUE) % period);
  const filledSlotCount = node.filledSlotCount + 1;
  return {
    isRotationStart: excess === 0 && filledSlotCount % getSlotsPerToken(query.rhythm) === 0,
    filledSlotCount,
    excess,
    catchMask: node.catchMask | catchMask,
    possibleHoldMask: node.possibleHoldMask & ~holdBit,
    balances,
  };
}

function canBalance(node: MultiplexNode, maxMultiplexSize: number): boolean {
  return node.balances.every((balance, slotIndex) => {
    if (slotIndex >= node.filledSlotCount) return balance <= maxMultiplexSize;
    return balance === 0 || (balance < 0 && canReceiveMore(node, slotIndex));
  });
}

function canReceiveMore(
  { catchMask, possibleHoldMask }: MultiplexNode,
  slotIndex: number,
): boolean {
  return ((~catchMask | possibleHoldMask) & (1 << slotIndex)) !== 0;
}
