import { getSlotOffset, getSlotsPerToken } from '@/domain/siteswap';

import type { GeneratorQuery } from './query';
import {
  appendPrefixed,
  countObjectsInFlight,
  getMinExcess,
  type SearchEdge,
  type SearchGraph,
  type SearchNode,
} from './search-graph';
import type { SlotAction } from './slot-actions';

const MAX_CACHED_SUFFIX_COUNT = 32;

export interface CountedNode extends SearchNode {
  /** Every edge leads to at least one complete path. */
  readonly edges: SearchEdge<CountedNode>[];
  /** The number of ways to fill the remaining slots. */
  pathCount: number;
  /** The text of each of those ways; `null` until first needed. */
  suffixes: readonly string[] | null;
  /** The highest rank with which a rotation starts at or after this node; -1 when none does. */
  maxStartRank: number;
}

interface Candidate {
  readonly action: SlotAction;
  readonly landingBit: number;
  readonly inFlightCount: number;
}

const END_NODE: CountedNode = { ...createNode(false), pathCount: 1, suffixes: [''] };

/**
 * Builds the graph of the patterns without multiplexes, whose throws land in distinct slots. How a
 * prefix can continue depends only on its landing slots and its excess, so such prefixes share a
 * node, and the widest query needs about a thousand nodes.
 */
export function buildSingleThrowGraph(
  query: GeneratorQuery,
  actions: readonly SlotAction[],
  period: number,
): SearchGraph<CountedNode> {
  const slotsPerToken = getSlotsPerToken(query.rhythm);
  const candidatesBySlot = Array.from({ length: period }, (_, slotIndex) =>
    listCandidates(query, actions, period, slotIndex),
  );
  // A key holds the excess in its high bits and the landing mask in its low `period` bits.
  const nodesByKey = new Map([[(1 << period) - 1, END_NODE]]);

  function buildNode(
    slotIndex: number,
    landingMask: number,
    excess: number,
    inFlightCount: number,
  ): CountedNode {
    const node = createNode(excess === 0 && slotIndex % slotsPerToken === 0);
    const minExcess = getMinExcess(query, slotIndex + 1);
    const arrivalCount = (landingMask >> slotIndex) & 1;
    for (const candidate of candidatesBySlot[slotIndex]) {
      if (landingMask & candidate.landingBit) continue;
      const nextInFlightCount = inFlightCount - arrivalCount + candidate.inFlightCount;
      if (nextInFlightCount > query.objectCount) break;
      const nextExcess = excess + candidate.action.valueSum - query.objectCount;
      if (nextExcess < minExcess) continue;
      const nextMask = landingMask | candidate.landingBit;
      const target =
        nodesByKey.get((nextExcess << period) | nextMask) ??
        buildNode(slotIndex + 1, nextMask, nextExcess, nextInFlightCount);
      if (target.pathCount > 0) addEdge(node, candidate.action, target);
    }
    nodesByKey.set((excess << period) | landingMask, node);
    return node;
  }

  return {
    period,
    root: buildNode(0, 0, 0, 0),
    listEdges: (node) => node.edges,
    findSuffixes,
  };
}

function createNode(isRotationStart: boolean): CountedNode {
  return { isRotationStart, edges: [], pathCount: 0, maxStartRank: -1, suffixes: null };
}

function addEdge(node: CountedNode, action: SlotAction, target: CountedNode): void {
  node.edges.push({ action, target });
  node.pathCount += target.pathCount;
  if (target.maxStartRank > node.maxStartRank) node.maxStartRank = target.maxStartRank;
  if (node.isRotationStart && action.rank > node.maxStartRank) node.maxStartRank = action.rank;
}

function findSuffixes(node: CountedNode, firstRank: number): readonly string[] | null {
  if (node.pathCount > MAX_CACHED_SUFFIX_COUNT || node.maxStartRank >= firstRank) return null;
  return getSuffixes(node);
}

function getSuffixes(node: CountedNode): readonly string[] {
  if (node.suffixes !== null) return node.suffixes;
  const suffixes: string[] = [];
  for (const { action, target } of node.edges) {
    appendPrefixed(suffixes, action.text, getSuffixes(target));
  }
  node.suffixes = suffixes;
  return suffixes;
}

function listCandidates(
  query: GeneratorQuery,
  actions: readonly SlotAction[],
  period: number,
  slotIndex: number,
): Candidate[] {
  const candidates: Candidate[] = [];
  for (const action of actions) {
    const slotThrow = action.throws[0];
    // A 0 reserves its own slot, because no object may land there.
    const slotOffset = slotThrow ? getSlotOffset(query.rhythm, slotIndex, slotThrow) : 0;
    const landingIndex = slotIndex + slotOffset;
    if (!query.groundOnly || keepsGroundState(query, period, landingIndex)) {
      candidates.push({
        action,
        landingBit: 1 << (landingIndex % period),
        inFlightCount: countObjectsInFlight(slotOffset, period),
      });
    }
  }
  return candidates;
}

/**
 * The ground state fills the first `objectCount` slots, and one period's throws fill the next.
 * In synchronous rhythm, an odd last object may be in either hand.
 */
function keepsGroundState(query: GeneratorQuery, period: number, landingIndex: number): boolean {
  const oddObjectCount = query.objectCount % getSlotsPerToken(query.rhythm);
  return (
    landingIndex >= query.objectCount - oddObjectCount &&
    landingIndex < query.objectCount + oddObjectCount + period
  );
}
