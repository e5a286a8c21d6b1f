import { MAX_THROW_VALUE } from './limits';
import type { Hand, Rhythm, SlotSequence, Throw, ThrowPosition } from './types';

/**
 * Returns how many slots after `slotIndex` the object of `slotThrow` is thrown again. This is the
 * throw's value, except that a synchronous crossing throw lands in the other slot of its pair.
 * In terms of these offsets, both rhythms obey the same rules.
 */
export function getSlotOffset(rhythm: Rhythm, slotIndex: number, slotThrow: Throw): number {
  if (rhythm === 'async' || !slotThrow.isCrossing) return slotThrow.value;
  return slotIndex % 2 === 0 ? slotThrow.value + 1 : slotThrow.value - 1;
}

/** The inverse of `getSlotOffset`. A 2 that stays in its hand is a hold. */
export function createThrow(rhythm: Rhythm, slotIndex: number, slotOffset: number): Throw {
  const isCrossing = slotOffset % 2 !== 0;
  if (rhythm === 'async' || !isCrossing) {
    return { value: slotOffset, isCrossing, isHold: slotOffset === 2 };
  }
  const value = slotIndex % 2 === 0 ? slotOffset - 1 : slotOffset + 1;
  return { value, isCrossing, isHold: false };
}

/** Returns how many consecutive slots are thrown together. */
export function getSlotsPerToken(rhythm: Rhythm): number {
  return rhythm === 'sync' ? 2 : 1;
}

/** Returns the index into `slots` of what `hand` throws on `beat` of `Siteswap.schedule`. */
export function getSlotIndex({ rhythm, slots }: SlotSequence, beat: number, hand: Hand): number {
  return (rhythm === 'sync' && hand === 'right' ? beat + 1 : beat) % slots.length;
}

export function getThrow({ slots }: SlotSequence, { slotIndex, throwIndex }: ThrowPosition): Throw {
  return slots[slotIndex][throwIndex];
}

export function listThrowPositions({ slots }: SlotSequence): ThrowPosition[] {
  return slots.flatMap((slot, slotIndex) =>
    slot.map((_, throwIndex) => ({ slotIndex, throwIndex })),
  );
}

/** For each slot, returns the throws that land in it. */
export function groupArrivals({ rhythm, slots }: SlotSequence): ThrowPosition[][] {
  const arrivals = slots.map((): ThrowPosition[] => []);
  slots.forEach((slot, slotIndex) => {
    slot.forEach((slotThrow, throwIndex) => {
      const landingIndex = slotIndex + getSlotOffset(rhythm, slotIndex, slotThrow);
      arrivals[landingIndex % slots.length].push({ slotIndex, throwIndex });
    });
  });
  return arrivals;
}

/** True for the values that the notation has. A 0 cannot cross. */
export function isThrowable({ value, isCrossing }: Throw): boolean {
  return value === 0 ? !isCrossing : value > 0 && value <= MAX_THROW_VALUE;
}

export function isVanilla({ rhythm, slots }: SlotSequence): boolean {
  return rhythm === 'async' && slots.every((slot) => slot.length <= 1);
}
