import { getSlotsPerToken } from '@/domain/siteswap';

import { createCandidateLookup, type MultiplexCandidate } from './multiplex-candidates';
import type { GeneratorQuery } from './query';
import type { SearchEdge, SearchGraph, SearchNode } from './search-graph';
import { HOLD_VALUE, type SlotAction } from './slot-actions';

/** For each slot, the number of objects that are due in it. */
type State = readonly number[];

interface GroundNode extends SearchNode {
  readonly filledSlotCount: number;
  readonly catchMask: number;
  /** Indexed from the start of the period, up to the end of the next start state. */
  readonly dueCounts: State;
}

/** In synchronous rhythm, an odd last object may be in either hand, which makes two states. */
export function listGroundStates({ objectCount, rhythm }: GeneratorQuery): State[] {
  const state = new Array<number>(objectCount).fill(1);
  return objectCount % getSlotsPerToken(rhythm) === 0
    ? [state]
    : [state, [...state.slice(1), 0, 1]];
}

/**
 * Creates the graph of the patterns that may contain multiplexes and start in the ground state
 * `startState`. Edges are computed on demand, and a path may reach a dead end.
 */
export function createGroundMultiplexGraph(
  query: GeneratorQuery,
  actions: readonly SlotAction[],
  period: number,
  startState: State,
): SearchGraph<GroundNode> {
  const getCandidates = createCandidateLookup(query, actions, period);
  const groundStates = listGroundStates(query);
  // Objects that land after the period must rebuild the start state.
  const capacities = [...new Array<number>(period).fill(query.maxMultiplexSize), ...startState];

  function isInGroundState(dueCounts: State, slotIndex: number): boolean {
    return (
      slotIndex % getSlotsPerToken(query.rhythm) === 0 &&
      groundStates.some((state) =>
        state.every((count, offset) => dueCounts[slotIndex + offset] === count),
      )
    );
  }

  function listEdges(node: GroundNode): SearchEdge<GroundNode>[] {
    const throwCount = node.dueCounts[node.filledSlotCount];
    const filledSlotCount = node.filledSlotCount + 1;
    const edges: SearchEdge<GroundNode>[] = [];
    for (const candidate of getCandidates(node.filledSlotCount, node.catchMask)) {
      const { action, landingIndices } = candidate;
      if (landingIndices.length !== throwCount || squeezesStartState(candidate, startState))
        continue;
      const dueCounts = addLandings(node.dueCounts, landingIndices, capacities);
      if (!dueCounts) continue;
      const isRotationStart = isInGroundState(dueCounts, filledSlotCount);
      const catchMask = node.catchMask | candidate.catchMask;
      const cacheKey = `${catchMask}/${dueCounts.slice(filledSlotCount).join()}`;
      const target = { isRotationStart, cacheKey, filledSlotCount, catchMask, dueCounts };
      edges.push({ action, target });
    }
    return edges;
  }

  const dueCounts = capacities.map((_, slotIndex) => startState[slotIndex] ?? 0);
  const root = { isRotationStart: true, filledSlotCount: 0, catchMask: 0, dueCounts };
  return { period, root, listEdges };
}

/**
 * Objects of the start state that are too far ahead to be held are in flight, so their slots can
 * catch nothing else. The catch mask would reveal this only at the end of the period.
 */
function squeezesStartState(
  { action, landingIndices }: MultiplexCandidate,
  startState: State,
): boolean {
  return landingIndices.some(
    (slotIndex, throwIndex) =>
      slotIndex >= HOLD_VALUE && startState[slotIndex] > 0 && !action.throws[throwIndex].isHold,
  );
}

/** Returns `null` when a landing exceeds the capacity of its slot. */
function addLandings(
  dueCounts: State,
  landingIndices: readonly number[],
  capacities: State,
): State | null {
  const nextDueCounts = dueCounts.slice();
  for (const index of landingIndices) {
    if (index >= capacities.length || nextDueCounts[index] >= capacities[index]) return null;
    nextDueCounts[index]++;
  }
  return nextDueCounts;
}
