import { getSlotOffset, groupArrivals } from '../slots';
import type { SlotSequence, ThrowPosition } from '../types';

interface Imbalance {
  /** For each surplus landing, all the throws that land in its slot. */
  readonly collisions: readonly (readonly ThrowPosition[])[];
  /** For each missing landing, its slot index. There are as many as `collisions`. */
  readonly vacancies: readonly number[];
}

export function findImbalance(sequence: SlotSequence): Imbalance {
  const collisions: ThrowPosition[][] = [];
  const vacancies: number[] = [];
  groupArrivals(sequence).forEach((arrivals, slotIndex) => {
    const capacity = sequence.slots[slotIndex].length;
    for (let count = capacity; count < arrivals.length; count++) collisions.push(arrivals);
    for (let count = arrivals.length; count < capacity; count++) vacancies.push(slotIndex);
  });
  return { collisions, vacancies };
}

/** Equivalent to an empty `findImbalance`, but stops at the first collision. */
export function isCollisionFree({ rhythm, slots }: SlotSequence): boolean {
  const arrivalCounts = new Uint8Array(slots.length);
  return slots.every((slot, slotIndex) =>
    slot.every((slotThrow) => {
      const landingIndex = (slotIndex + getSlotOffset(rhythm, slotIndex, slotThrow)) % slots.length;
      return ++arrivalCounts[landingIndex] <= slots[landingIndex].length;
    }),
  );
}
