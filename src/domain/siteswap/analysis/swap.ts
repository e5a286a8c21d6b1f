import { formatNotation } from '../format';
import { removeRepetitions } from '../rotation';
import { createThrow, getSlotOffset, isThrowable } from '../slots';
import type { Siteswap, Throw, ThrowPosition } from '../types';

/**
 * True when exchanging the landings of two throws changes the pattern, and each is still at most
 * the highest value and lands after its release. Throw 0 of an empty slot stands for its 0.
 */
export function canSwapLandings(
  siteswap: Siteswap,
  first: ThrowPosition,
  second: ThrowPosition,
): boolean {
  return (
    first.slotIndex !== second.slotIndex &&
    getLandingIndex(siteswap, first) !== getLandingIndex(siteswap, second) &&
    isThrowable(redirectThrow(siteswap, first, second)) &&
    isThrowable(redirectThrow(siteswap, second, first))
  );
}

/**
 * Returns the notation of `siteswap` with the landings of two throws exchanged in every period.
 * For two occurrences of the same throw, the period first grows to hold both: `3` becomes `42`.
 */
export function swapLandings(
  siteswap: Siteswap,
  first: ThrowPosition,
  second: ThrowPosition,
): string {
  if (!canSwapLandings(siteswap, first, second)) {
    throw new Error(
      `slots ${first.slotIndex} and ${second.slotIndex} of ${siteswap.notation} cannot swap landings`,
    );
  }
  const { rhythm, period } = siteswap;
  const distance = Math.abs(first.slotIndex - second.slotIndex);
  const length = distance % period === 0 ? distance + period : period;
  const slots = Array.from({ length }, (_, slotIndex) =>
    siteswap.slots[slotIndex % period].slice(),
  );
  slots[first.slotIndex % length][first.throwIndex] = redirectThrow(siteswap, first, second);
  slots[second.slotIndex % length][second.throwIndex] = redirectThrow(siteswap, second, first);
  const nonZeroSlots = slots.map((slot) => slot.filter(({ value }) => value > 0));
  return formatNotation(removeRepetitions({ rhythm, slots: nonZeroSlots }));
}

/** Returns the throw from `position` that lands where the throw at `other` does. */
function redirectThrow(siteswap: Siteswap, position: ThrowPosition, other: ThrowPosition): Throw {
  const slotOffset = getLandingIndex(siteswap, other) - position.slotIndex;
  return createThrow(siteswap.rhythm, position.slotIndex, slotOffset);
}

function getLandingIndex(
  { rhythm, slots }: Siteswap,
  { slotIndex, throwIndex }: ThrowPosition,
): number {
  const slot = slots[slotIndex % slots.length];
  return slot.length === 0
    ? slotIndex
    : slotIndex + getSlotOffset(rhythm, slotIndex, slot[throwIndex]);
}
