import type { Slot, SlotSequence, Throw } from './types';

/** Writes a value from 0 to 15 as one character. */
export function formatValue(value: number): string {
  return value.toString(16);
}

/** Writes one throw, such as `5`, `4x` or `2T`. An odd value crosses without an `x`. */
export function formatThrow({ value, isCrossing, isHold }: Throw): string {
  if (isCrossing) return value % 2 === 0 ? `${formatValue(value)}x` : formatValue(value);
  return value === 2 && !isHold ? '2T' : formatValue(value);
}

/** Returns the text of each throw, multiplex or pair. */
export function formatTokens({ rhythm, slots }: SlotSequence): string[] {
  if (rhythm === 'async') return slots.map(formatSlot);
  const tokens: string[] = [];
  for (let index = 0; index < slots.length; index += 2) {
    tokens.push(`(${formatSlot(slots[index])},${formatSlot(slots[index + 1])})`);
  }
  return tokens;
}

/** Writes `sequence` in its own rotation, with `*` when its second half mirrors its first. */
export function formatNotation(sequence: SlotSequence): string {
  return joinTokens(formatTokens(sequence), hasMirroredHalves(sequence));
}

export function joinTokens(tokens: readonly string[], isMirrored: boolean): string {
  return isMirrored ? `${tokens.slice(0, tokens.length / 2).join('')}*` : tokens.join('');
}

/** Returns text that is equal for slots with the same throws, in whatever order. */
export function getSlotKey(slot: Slot): string {
  return slot.length > 1 ? slot.map(formatThrow).sort().join('') : formatSlot(slot);
}

export function formatSlot(slot: Slot): string {
  if (slot.length === 0) return '0';
  return slot.length === 1 ? formatThrow(slot[0]) : `[${slot.map(formatThrow).join('')}]`;
}

function hasMirroredHalves({ rhythm, slots }: SlotSequence): boolean {
  if (rhythm === 'async' || slots.length % 4 !== 0) return false;
  const halfLength = slots.length / 2;
  return slots.slice(0, halfLength).every((slot, index) => {
    const otherHandIndex = index % 2 === 0 ? index + 1 : index - 1;
    return getSlotKey(slot) === getSlotKey(slots[halfLength + otherHandIndex]);
  });
}
