import { createLimitError, type SiteswapError } from './errors';
import { formatThrow } from '../format';
import { MAX_THROW_VALUE, NOTATION_LIMITS } from '../limits';
import { getSlotOffset, getSlotsPerToken } from '../slots';
import type { ThrowToken } from './tokenize';
import type { Rhythm, Throw } from '../types';

/** A `SlotSequence` as typed, in which a 0 is a token like any other value. */
export interface TypedSequence {
  readonly rhythm: Rhythm;
  readonly slots: readonly (readonly ThrowToken[])[];
}

/** Returns the first error of `sequence`, or `null` when it is valid. */
export function validateSequence(sequence: TypedSequence): SiteswapError | null {
  const tokens = sequence.slots.flat();
  const highTokens = tokens.filter(({ value }) => value > MAX_THROW_VALUE);
  if (highTokens.length > 0) {
    return { code: 'throw-too-high', ranges: highTokens.map(({ range }) => range) };
  }
  const period = sequence.slots.length;
  const throwSum = tokens.reduce((sum, { value }) => sum + value, 0);
  if (throwSum / period > NOTATION_LIMITS.objectCount) return createLimitError('objectCount');
  if (throwSum % period !== 0) return { code: 'non-integer-average', throwSum, period, ranges: [] };
  if (throwSum === 0) return { code: 'no-objects', ranges: [] };
  return findCollision(sequence);
}

export function convertToken(rhythm: Rhythm, { value, modifiers }: ThrowToken): Throw {
  const isCrossing = rhythm === 'sync' ? modifiers.includes('x') : value % 2 === 1;
  return { value, isCrossing, isHold: value === 2 && modifiers === '' };
}

/** A slot can receive as many objects as it throws. A 0 occupies its own slot. */
function findCollision({ rhythm, slots }: TypedSequence): SiteswapError | null {
  const arrivals = slots.map((): ThrowToken[] => []);
  for (let slotIndex = 0; slotIndex < slots.length; slotIndex++) {
    for (const token of slots[slotIndex]) {
      const offset = getSlotOffset(rhythm, slotIndex, convertToken(rhythm, token));
      const landingIndex = (slotIndex + offset) % slots.length;
      const landingTokens = arrivals[landingIndex];
      landingTokens.push(token);
      if (landingTokens.length <= slots[landingIndex].length) continue;
      return {
        code: 'collision',
        beatNumber: slotIndex - (slotIndex % getSlotsPerToken(rhythm)) + 1,
        throwNotations: landingTokens.map((landing) => formatThrow(convertToken(rhythm, landing))),
        capacity: slots[landingIndex].filter(({ value }) => value > 0).length,
        ranges: landingTokens.map(({ range }) => range),
      };
    }
  }
  return null;
}
