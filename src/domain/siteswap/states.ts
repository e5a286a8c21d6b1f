import { MAX_THROW_VALUE } from './limits';
import { getSlotOffset, getSlotsPerToken } from './slots';
import type { SlotSequence } from './types';

/** For each slot from the next one on, the number of objects that are due to land in it. */
export type JugglingState = readonly number[];

/** Returns the state before the first throw of a valid pattern that is already running. */
export function computeStartState({ rhythm, slots }: SlotSequence): JugglingState {
  const state = new Array<number>(MAX_THROW_VALUE).fill(0);
  slots.forEach((slot, slotIndex) => {
    slot.forEach((slotThrow) => {
      const landingIndex = slotIndex + getSlotOffset(rhythm, slotIndex, slotThrow);
      // The same throw was made in every earlier period.
      for (let index = landingIndex - slots.length; index >= 0; index -= slots.length)
        state[index]++;
    });
  });
  return state;
}

/** Returns the state before each throw, multiplex or pair of a valid pattern. */
export function listStates(sequence: SlotSequence): JugglingState[] {
  const { rhythm, slots } = sequence;
  const state = computeStartState(sequence).slice();
  const states: JugglingState[] = [];
  slots.forEach((slot, slotIndex) => {
    if (slotIndex % getSlotsPerToken(rhythm) === 0) states.push(state.slice());
    state.shift();
    state.push(0);
    slot.forEach((slotThrow) => state[getSlotOffset(rhythm, slotIndex, slotThrow) - 1]++);
  });
  return states;
}

/** True when some rotation starts with one object in each of the earliest slots. */
export function visitsGroundState(sequence: SlotSequence, objectCount: number): boolean {
  // The two slots of a pair are equally early, so an odd last object may be in either hand.
  const hasTwoGroundStates = sequence.rhythm === 'sync' && objectCount % 2 === 1;
  const lastIndex = objectCount - 1;
  return listStates(sequence).some(
    (state) =>
      (state[lastIndex] === 1 || (hasTwoGroundStates && state[lastIndex + 1] === 1)) &&
      state.slice(0, lastIndex).every((count) => count === 1),
  );
}
