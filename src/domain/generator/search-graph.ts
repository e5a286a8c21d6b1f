import { getSlotsPerToken } from '@/domain/siteswap';

import type { GeneratorQuery } from './query';
import type { SlotAction } from './slot-actions';

/** The situation after the first slots of a period have been filled. */
export interface SearchNode {
  /** True when another rotation of the pattern starts here and is a path too. */
  readonly isRotationStart: boolean;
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
  /** How many edges a search follows before it pauses, which takes a millisecond or less. */
  readonly edgesPerBatch: number;
  /** Returns the actions that may fill the next slot, in ascending order. */
  listEdges(node: Node): readonly SearchEdge<Node>[];
  /**
   * Returns the text of every path from `node`, in order, when there are few and no rotation
   * starts on them with an action of `firstRank` or higher. Otherwise returns `null`.
   */
  findSuffixes?(node: Node, firstRank: number): readonly string[] | null;
}

/**
 * Returns the bounds on the excess after `filledSlotCount` slots. It may be negative between the
 * two hands of a pair, and a 0 in every remaining slot must be able to bring it back to zero.
 */
export function getExcessRange(
  { rhythm, objectCount }: GeneratorQuery,
  period: number,
  filledSlotCount: number,
): { minExcess: number; maxExcess: number } {
  return {
    minExcess: filledSlotCount % getSlotsPerToken(rhythm) === 0 ? 0 : -objectCount,
    maxExcess: (period - filledSlotCount) * objectCount,
  };
}

/** Appends `prefix + suffix` for each suffix. On Hermes, indexing takes half the time of `push`. */
export function appendPrefixed(texts: string[], prefix: string, suffixes: readonly string[]): void {
  const offset = texts.length;
  const suffixCount = suffixes.length;
  for (let index = 0; index < suffixCount; index++)
    texts[offset + index] = prefix + suffixes[index];
}
