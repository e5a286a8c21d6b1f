import { getSlotOffset } from '@/domain/siteswap';

import { type GeneratorQuery, listAllowedThrows } from './query';
import { countObjectsInFlight } from './search-graph';
import { HOLD_VALUE, type SlotAction } from './slot-actions';

/** An action in a particular slot. */
export interface MultiplexCandidate {
  readonly action: SlotAction;
  /** The slot in which each throw lands, not wrapped around the period. */
  readonly landingIndices: readonly number[];
  /** Bit i is set when slot i catches one of the throws. A hold is not caught. */
  readonly catchMask: number;
  readonly inFlightCount: number;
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

/**
 * A multiplex of different throws is caught in two slots. A period has one catch for each slot, so
 * some other slot must cause no catch, which requires a 0 or a hold.
 */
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
  const inFlightCount = landingIndices.reduce(
    (count, landingIndex) => count + countObjectsInFlight(landingIndex - slotIndex, period),
    0,
  );
  return { action, landingIndices, catchMask, inFlightCount };
}
