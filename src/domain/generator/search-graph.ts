import { getSlotsPerToken } from '@/domain/siteswap';

import type { GeneratorQuery } from './query';
import type { SlotAction } from './slot-actions';

/** The search state after the first slots of a period have been filled. */
export interface SearchNode {
  /** True when another rotation of the pattern starts here and is a path too. */
  readonly isRotationStart: boolean;
  /** Set when edges are computed on demand. Nodes with equal keys have equal edges. */
  readonly cacheKey?: string;
}

export interface SearchEdge<Node> {
  readonly action: SlotAction;
  readonly target: Node;
}

/**
 * Each path of `period` edges from `root` is a valid pattern. It starts in the ground state when
 * the query asks for that. Otherwise it starts in its lowest state, so that its excess, the running
 * sum of `value - objectCount`, never falls below zero.
 */
export interface SearchGraph<Node extends SearchNode> {
  readonly period: number;
  readonly root: Node;
  /** Returns the actions that may fill the next slot, in ascending order. */
  listEdges(node: Node): readonly SearchEdge<Node>[];
  /**
   * Returns the text of every path from `node`, in order, when there are few and no rotation
   * starts on them with an action of `firstRank` or higher. Otherwise returns `null`.
   */
  findSuffixes?(node: Node, firstRank: number): readonly string[] | null;
}

/** The excess may be negative only between the two hands of a synchronous pair. */
export function getMinExcess(
  { rhythm, objectCount }: GeneratorQuery,
  filledSlotCount: number,
): number {
  return filledSlotCount % getSlotsPerToken(rhythm) === 0 ? 0 : -objectCount;
}

/**
 * Returns how many objects are in flight just after a throw that lands `slotOffset` slots later,
 * counting the same throw of earlier periods. A path never has more than `objectCount` in flight.
 */
export function countObjectsInFlight(slotOffset: number, period: number): number {
  return Math.ceil(slotOffset / period);
}

/** Appends `prefix + suffix` for each suffix. On Hermes, indexing takes half the time of `push`. */
export function appendPrefixed(texts: string[], prefix: string, suffixes: readonly string[]): void {
  const offset = texts.length;
  const suffixCount = suffixes.length;
  for (let index = 0; index < suffixCount; index++) {
    texts[offset + index] = prefix + suffixes[index];
  }
}
