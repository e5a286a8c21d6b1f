import { MAX_THROW_VALUE } from './limits';
import { getSlotOffset, getSlotsPerToken } from './slots';
import type { SlotSequence } from './types';

/*
 * A state is the number of objects due in each coming slot. Its code has one base-8 digit per
 * slot, the next slot lowest, which holds the largest multiplex and stays a safe integer. The
 * generator tests every candidate, so the code is computed with plain loops.
 */
const STATE_BASE = 8;
const SLOT_WEIGHTS = Array.from({ length: MAX_THROW_VALUE + 1 }, (_, index) => STATE_BASE ** index);

/** Returns the state before the first throw of a valid pattern. */
export function computeStartState(sequence: SlotSequence): number[] {
  return decodeState(computeStartCode(sequence));
}

/** Returns the state before each throw, multiplex or pair of a valid pattern. */
export function listStates(sequence: SlotSequence): number[][] {
  return listStateCodes(sequence).map(decodeState);
}

/** True when some rotation of a valid pattern starts with one object in each of the earliest slots. */
export function visitsGroundState(sequence: SlotSequence, objectCount: number): boolean {
  const codes = listStateCodes(sequence);
  const groundCode = (SLOT_WEIGHTS[objectCount] - 1) / (STATE_BASE - 1);
  if (codes.includes(groundCode)) return true;
  // The two slots of a pair are equally early, so an odd last object may be in either hand.
  const otherHandCode = groundCode - SLOT_WEIGHTS[objectCount - 1] + SLOT_WEIGHTS[objectCount];
  return sequence.rhythm === 'sync' && objectCount % 2 === 1 && codes.includes(otherHandCode);
}

/** True when a valid pattern, as written, visits no state twice. */
export function isPrime(sequence: SlotSequence): boolean {
  const codes = listStateCodes(sequence);
  return codes.every((code, index) => codes.indexOf(code) === index);
}

function decodeState(code: number): number[] {
  return SLOT_WEIGHTS.map((weight) => Math.floor(code / weight) % STATE_BASE);
}

function computeStartCode({ rhythm, slots }: SlotSequence): number {
  let code = 0;
  for (let slotIndex = 0; slotIndex < slots.length; slotIndex++) {
    for (const slotThrow of slots[slotIndex]) {
      const landingIndex = slotIndex + getSlotOffset(rhythm, slotIndex, slotThrow);
      // The same throw was made in every earlier period.
      for (let index = landingIndex - slots.length; index >= 0; index -= slots.length) {
        code += SLOT_WEIGHTS[index];
      }
    }
  }
  return code;
}

function listStateCodes(sequence: SlotSequence): number[] {
  const { rhythm, slots } = sequence;
  const slotsPerToken = getSlotsPerToken(rhythm);
  const codes: number[] = [];
  let code = computeStartCode(sequence);
  for (let slotIndex = 0; slotIndex < slots.length; slotIndex++) {
    if (slotIndex % slotsPerToken === 0) codes.push(code);
    for (const slotThrow of slots[slotIndex]) {
      code += SLOT_WEIGHTS[getSlotOffset(rhythm, slotIndex, slotThrow)] - 1;
    }
    code /= STATE_BASE;
  }
  return codes;
}
