import { isVanilla } from '../slots';
import type { Slot, SlotSequence } from '../types';
import { findImbalance, isCollisionFree } from './collisions';

/** Bounds the time of the permutation search, which is exhaustive up to about eight throws. */
const MAX_SEARCH_STEP_COUNT = 4000;
const MAX_PERMUTATION_COUNT = 24;
/** Beyond this period, a permutation no longer resembles what was typed. */
const MAX_PERMUTED_PERIOD = 16;

/** Yields valid orders of the slots of a colliding `sequence`, nearest to the typed order first. */
export function* generateReorderings(sequence: SlotSequence): Generator<SlotSequence> {
  yield* listTranspositions(sequence).filter(isCollisionFree);
  if (isVanilla(sequence) && sequence.slots.length <= MAX_PERMUTED_PERIOD) {
    yield* searchPermutations(sequence);
  }
}

/** Exchanges each throw of the first collision with each of its neighbours. */
function listTranspositions(sequence: SlotSequence): SlotSequence[] {
  const { rhythm, slots } = sequence;
  return findImbalance(sequence).collisions[0].flatMap(({ slotIndex }) =>
    [slotIndex + 1, slotIndex + slots.length - 1].map((neighborIndex) => {
      const transposedSlots = slots.slice();
      transposedSlots[slotIndex] = slots[neighborIndex % slots.length];
      transposedSlots[neighborIndex % slots.length] = slots[slotIndex];
      return { rhythm, slots: transposedSlots };
    }),
  );
}

/** Depth-first search that tries the unused throws in their typed order. */
function searchPermutations({ rhythm, slots }: SlotSequence): SlotSequence[] {
  const permutations: SlotSequence[] = [];
  const prefix: Slot[] = [];
  const isLandingUsed = slots.map(() => false);
  let stepCount = 0;

  function extendPrefix(unusedSlots: readonly Slot[]): void {
    if (unusedSlots.length === 0) permutations.push({ rhythm, slots: prefix.slice() });
    // Any other first throw would only give rotations of the same patterns.
    const choices = prefix.length === 0 ? unusedSlots.slice(0, 1) : unusedSlots;
    const triedValues: number[] = [];
    for (const slot of choices) {
      if (++stepCount > MAX_SEARCH_STEP_COUNT || permutations.length === MAX_PERMUTATION_COUNT) {
        return;
      }
      const { value } = slot[0];
      const landingIndex = (prefix.length + value) % slots.length;
      if (isLandingUsed[landingIndex] || triedValues.includes(value)) continue;
      triedValues.push(value);
      isLandingUsed[landingIndex] = true;
      prefix.push(slot);
      extendPrefix(unusedSlots.filter((unusedSlot) => unusedSlot !== slot));
      prefix.pop();
      isLandingUsed[landingIndex] = false;
    }
  }

  extendPrefix(slots);
  return permutations;
}
