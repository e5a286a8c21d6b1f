import { getSlotOffset } from '@/domain/siteswap';

import { type GeneratorQuery, listAllowedThrows } from './query';
import { HOLD_VALUE, type SlotAction } from './slot-actions';

/** Listing the edges of one node tests up to 816 candidates. */
export const MULTIPLEX_EDGES_PER_BATCH = 2;

/** An action in a particular slot. */
export interface MultiplexCandidate {
  readonly action: SlotAction;
  /** The slot in which each throw lands, not wrapped around the period. */
  readonly landingIndices: readonly number[];
  /** Bit i is set when slot i catches one of the throws. A hold is not caught. */
  readonly catchMask: number;
}

/**
 * Returns a function that lists the candidates for a slot when the slots of `catchMask` already
 * catch a throw. A slot catches only one kind of throw, which excludes squeeze catches.
 */
export function createCandidateLookup(
  query: GeneratorQuery,
  actions: readonly SlotAction[],
  period: number,
): (slotIndex: number, catchMask: number) => MultiplexCandidate[] {
  const usableActions = canSplitMultiplex(query) ? actions : actions.filter(hasEqualThrows);
  const candidatesByKey = new Map<number, MultiplexCandidate[]>();

  return function getCandidates(slotIndex, catchMask): MultiplexCandidate[] {
    const key = (slotIndex << period) | catchMask;
    let candidates = candidatesByKey.get(key);
    if (candidates === undefined) {
      candidates =
        catchMask === 0
          ? usableActions.flatMap(
              (action) => createCandidate(query, period, slotIndex, action) ?? [],
            )
          : getCandidates(slotIndex, 0).filter((candidate) => !(candidate.catchMask & catchMask));
      candidatesByKey.set(key, candidates);
    }
    return candidates;
  };
}

/** A split uses up two catches, so another slot must use none, with a 0 or a hold. */
function canSplitMultiplex(query: GeneratorQuery): boolean {
  return listAllowedThrows(query).some((value) => value === 0 || value === HOLD_VALUE);
}

function hasEqualThrows({ throws }: SlotAction): boolean {
  return throws[0] === throws[throws.length - 1];
}

/** Returns `null` when two different throws of `action` would be caught in one slot. */
function createCandidate(
  { rhythm }: GeneratorQuery,
  period: number,
  slotIndex: number,
  action: SlotAction,
): MultiplexCandidate | null {
  const { throws } = action;
  const landingIndices = throws.map(
    (slotThrow) => slotIndex + getSlotOffset(rhythm, slotIndex, slotThrow),
  );
  let catchMask = 0;
  for (let index = 0; index < throws.length; index++) {
    if (throws[index].isHold || throws.indexOf(throws[index]) < index) continue;
    const catchBit = 1 << (landingIndices[index] % period);
    if (catchMask & catchBit) return null;
    catchMask |= catchBit;
  }
  return { action, landingIndices, catchMask };
}
