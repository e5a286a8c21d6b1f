import { getSlotsPerToken } from '@/domain/siteswap';

import { createCandidateLookup, type MultiplexCandidate } from './multiplex-candidates';
import { type GeneratorQuery, listAllowedThrows } from './query';
import { getMinExcess, type SearchEdge, type SearchGraph, type SearchNode } from './search-graph';
import { HOLD_VALUE, type SlotAction } from './slot-actions';

interface MultiplexNode extends SearchNode {
  readonly filledSlotCount: number;
  readonly excess: number;
  readonly inFlightCount: number;
  /** Bit i is set when slot i can catch no further throw. */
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
  const { objectCount, maxMultiplexSize } = query;
  const getCandidates = createCandidateLookup(query, actions, period);

  function listEdges(node: MultiplexNode): SearchEdge<MultiplexNode>[] {
    const slotIndex = node.filledSlotCount;
    const arrivalCount = node.balances[slotIndex];
    const canReceiveMore = (~node.catchMask | node.possibleHoldMask) & (1 << slotIndex);
    const maxThrowCount = canReceiveMore ? maxMultiplexSize : arrivalCount;
    const minValueSum = getMinExcess(query, slotIndex + 1) - node.excess + objectCount;
    const maxInFlightCount = objectCount - node.inFlightCount + arrivalCount;
    const edges: SearchEdge<MultiplexNode>[] = [];
    for (const candidate of getCandidates(slotIndex, node.catchMask)) {
      const { action } = candidate;
      if (candidate.inFlightCount > maxInFlightCount || action.valueSum < minValueSum) continue;
      if (action.throws.length < arrivalCount || action.throws.length > maxThrowCount) continue;
      const target = fillSlot(query, node, candidate);
      if (target) edges.push({ action, target });
    }
    return edges;
  }

  const root = {
    isRotationStart: true,
    filledSlotCount: 0,
    excess: 0,
    inFlightCount: 0,
    catchMask: 0,
    possibleHoldMask: listAllowedThrows(query).includes(HOLD_VALUE) ? (1 << period) - 1 : 0,
    balances: new Array<number>(period).fill(0),
  };
  return { period, root, listEdges };
}

/** Returns the node after `candidate`, or `null` when some balance can no longer reach zero. */
function fillSlot(
  query: GeneratorQuery,
  node: MultiplexNode,
  candidate: MultiplexCandidate,
): MultiplexNode | null {
  const period = node.balances.length;
  const slotIndex = node.filledSlotCount;
  const balances = node.balances.slice();
  balances[slotIndex] -= candidate.landingIndices.length;
  for (const landingIndex of candidate.landingIndices) balances[landingIndex % period]++;

  const filledSlotCount = slotIndex + 1;
  const balancedBit = balances[slotIndex] === 0 ? 1 << slotIndex : 0;
  const catchMask = node.catchMask | candidate.catchMask | balancedBit;
  const possibleHoldMask = node.possibleHoldMask & ~(1 << ((slotIndex + HOLD_VALUE) % period));
  const receivingMask = ~catchMask | possibleHoldMask;
  for (let index = 0; index < period; index++) {
    if (balances[index] > (index < filledSlotCount ? 0 : query.maxMultiplexSize)) return null;
    if (balances[index] < 0 && !(receivingMask & (1 << index))) return null;
  }

  const excess = node.excess + candidate.action.valueSum - query.objectCount;
  const inFlightCount = node.inFlightCount - node.balances[slotIndex] + candidate.inFlightCount;
  return {
    isRotationStart: excess === 0 && filledSlotCount % getSlotsPerToken(query.rhythm) === 0,
    cacheKey: `${filledSlotCount}/${excess}/${catchMask}/${balances.join()}`,
    filledSlotCount,
    excess,
    inFlightCount,
    catchMask,
    possibleHoldMask,
    balances,
  };
}
