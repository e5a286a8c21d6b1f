import type { Rhythm, Throw } from './types';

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
