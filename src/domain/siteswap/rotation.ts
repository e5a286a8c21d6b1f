import { formatNotation, getSlotKey } from './format';
import { getSlotsPerToken } from './slots';
import type { SlotSequence } from './types';

/**
 * Writes one repetition of a valid pattern in its canonical rotation: the one in which the running
 * sum of `token value - average` is never negative and, among several, the lexically greatest.
 */
export function formatCanonicalNotation(sequence: SlotSequence): string {
  const { rhythm, slots } = removeRepetitions(sequence);
  const slotsPerToken = getSlotsPerToken(rhythm);
  const tokenSums = new Array<number>(slots.length / slotsPerToken).fill(0);
  slots.forEach((slot, slotIndex) => {
    for (const { value } of slot) tokenSums[Math.floor(slotIndex / slotsPerToken)] += value;
  });
  const startIndex = findCanonicalStart(tokenSums) * slotsPerToken;
  return formatNotation({ rhythm, slots: rotateItems(slots, startIndex) });
}

/**
 * Returns a key that is equal for all rotations and repetitions of a pattern (`531`, `153153`),
 * whatever the order of the throws in a multiplex.
 */
export function computeRotationKey(sequence: SlotSequence): string {
  const { rhythm, slots } = removeRepetitions(sequence);
  const slotKeys = slots.map(getSlotKey);
  const rotations: string[] = [];
  for (let index = 0; index < slots.length; index += getSlotsPerToken(rhythm)) {
    rotations.push(rotateItems(slotKeys, index).join());
  }
  return `${rhythm} ${rotations.sort()[0]}`;
}

/** Returns the shortest sequence of which `sequence` is a repetition: `531` for `531531`. */
export function removeRepetitions({ rhythm, slots }: SlotSequence): SlotSequence {
  const keys = slots.map(getSlotKey);
  let length = getSlotsPerToken(rhythm);
  while (keys.length % length !== 0 || keys.some((key, index) => key !== keys[index % length])) {
    length += getSlotsPerToken(rhythm);
  }
  return { rhythm, slots: slots.slice(0, length) };
}

function findCanonicalStart(values: readonly number[]): number {
  const average = values.reduce((sum, value) => sum + value, 0) / values.length;
  let bestIndex = 0;
  let minRunningSum = 0;
  let runningSum = 0;
  for (let index = 1; index < values.length; index++) {
    runningSum += values[index - 1] - average;
    const isBetter =
      runningSum < minRunningSum ||
      (runningSum === minRunningSum && compareRotations(values, index, bestIndex) > 0);
    if (isBetter) {
      bestIndex = index;
      minRunningSum = runningSum;
    }
  }
  return bestIndex;
}

function compareRotations(
  values: readonly number[],
  firstStart: number,
  secondStart: number,
): number {
  for (let offset = 0; offset < values.length; offset++) {
    const difference =
      values[(firstStart + offset) % values.length] -
      values[(secondStart + offset) % values.length];
    if (difference !== 0) return difference;
  }
  return 0;
}

export function rotateItems<Item>(items: readonly Item[], startIndex: number): Item[] {
  return items.slice(startIndex).concat(items.slice(0, startIndex));
}
