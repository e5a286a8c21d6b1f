import { computeStartState } from '../states';
import type { Hand, Siteswap, Slot } from '../types';

/**
 * Returns how many objects each hand holds before the first throw of `siteswap.schedule`. Of the
 * objects that a hand would first throw as a 1, all but the last start in the receiving hand, as
 * in the usual start of a shower.
 */
export function countStartingObjects(siteswap: Siteswap): Record<Hand, number> {
  const leftSlots = listFirstSlots(siteswap, 'left');
  const rightSlots = listFirstSlots(siteswap, 'right');
  const left = leftSlots.length - countSkippedOnes(leftSlots) + countSkippedOnes(rightSlots);
  return { left, right: siteswap.objectCount - left };
}

/** For each object that `hand` throws first, returns the slot of that throw. */
function listFirstSlots(siteswap: Siteswap, hand: Hand): Slot[] {
  const { rhythm, slots } = siteswap;
  const evenSlotHand = rhythm === 'sync' ? 'left' : 'right';
  const slotParity = hand === evenSlotHand ? 0 : 1;
  return computeStartState(siteswap).flatMap((objectCount, slotIndex) =>
    slotIndex % 2 === slotParity
      ? new Array<Slot>(objectCount).fill(slots[slotIndex % slots.length])
      : [],
  );
}

function countSkippedOnes(firstSlots: readonly Slot[]): number {
  const oneCount = firstSlots.filter((slot) => slot.every(({ value }) => value === 1)).length;
  return Math.max(oneCount - 1, 0);
}
