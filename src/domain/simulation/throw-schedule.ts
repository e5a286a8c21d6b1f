import { getSlotIndex, listOrbits, rankThrow } from '@/domain/siteswap';
import type { Hand, Siteswap, Throw, ThrowPosition } from '@/domain/siteswap';

import { computeModulo } from './math';

export interface ScheduledThrow extends Throw {
  /** Position of the object in the throwing hand. Held objects come first, so they never shift. */
  readonly gripIndex: number;
  readonly landingGripIndex: number;
}

/** What one hand does on one beat of a segment. */
interface ScheduledAction {
  readonly hand: Hand;
  /** Added to the beat to index `HandStyle.steps`: 1 for the second throw of a pair, else 0. */
  readonly stepOffset: number;
  readonly throws: readonly ScheduledThrow[];
}

interface SegmentBeat {
  readonly actions: readonly ScheduledAction[];
  /** `null` for a transition throw. */
  readonly tokenIndex: number | null;
}

interface ScheduleSegment {
  readonly startBeat: number;
  readonly maxThrow: number;
  /** Repeated until the next segment starts. */
  readonly beats: readonly SegmentBeat[];
}

/** Segments in order of `startBeat`. The first also extends backward, and the last never ends. */
export type ThrowSchedule = readonly ScheduleSegment[];

export function getOppositeHand(hand: Hand): Hand {
  return hand === 'left' ? 'right' : 'left';
}

/** Returns the last item that has started by `beat`, or the first when none has. */
export function findActiveItem<Item extends { readonly startBeat: number }>(
  items: readonly Item[],
  beat: number,
): Item {
  let index = items.length - 1;
  while (index > 0 && items[index].startBeat > beat) index--;
  return items[index];
}

/** `beat` is an integer. */
export function getSegmentBeat(schedule: ThrowSchedule, beat: number): SegmentBeat {
  const { startBeat, beats } = findActiveItem(schedule, beat);
  return beats[computeModulo(beat - startBeat, beats.length)];
}

/** `startHand` makes the throws that `siteswap.schedule` gives to the right hand. */
export function createPatternSegment(
  siteswap: Siteswap,
  startBeat: number,
  startHand: Hand,
): ScheduleSegment {
  const slots = assignGripIndices(siteswap);
  const hands = { right: startHand, left: getOppositeHand(startHand) };
  const beats = siteswap.schedule.map((scheduledBeat, beat) => ({
    tokenIndex: scheduledBeat.tokenIndex,
    actions: (['right', 'left'] as const)
      .filter((writtenHand) => scheduledBeat[writtenHand] !== null)
      .map((writtenHand) => ({
        hand: hands[writtenHand],
        stepOffset: siteswap.rhythm === 'sync' && writtenHand === 'right' ? 1 : 0,
        throws: slots[getSlotIndex(siteswap, beat, writtenHand)],
      })),
  }));
  return { startBeat, maxThrow: siteswap.maxThrow, beats };
}

/** `values` are vanilla throws, the first from `startHand`. */
export function createTransitionSegment(
  values: readonly number[],
  startBeat: number,
  startHand: Hand,
): ScheduleSegment {
  const beats = values.map((value, beat) => {
    const hand = beat % 2 === 0 ? startHand : getOppositeHand(startHand);
    const throws = value === 0 ? [] : [createVanillaThrow(value)];
    return { tokenIndex: null, actions: [{ hand, stepOffset: 0, throws }] };
  });
  return { startBeat, maxThrow: Math.max(0, ...values), beats };
}

function createVanillaThrow(value: number): ScheduledThrow {
  return {
    value,
    isCrossing: value % 2 === 1,
    isHold: value === 2,
    gripIndex: 0,
    landingGripIndex: 0,
  };
}

/** Returns `siteswap.slots` with grip indices that keep every object in its orbit. */
function assignGripIndices(siteswap: Siteswap): ScheduledThrow[][] {
  const slots = siteswap.slots.map((): ScheduledThrow[] => []);
  for (const { positions } of listOrbits(siteswap)) {
    positions.forEach((position, index) => {
      const { value, isCrossing, isHold } = siteswap.slots[position.slotIndex][position.throwIndex];
      const gripIndex = getGripIndex(siteswap, position);
      const landingGripIndex = getGripIndex(siteswap, positions[(index + 1) % positions.length]);
      slots[position.slotIndex][gripIndex] = {
        value,
        isCrossing,
        isHold,
        gripIndex,
        landingGripIndex,
      };
    });
  }
  return slots;
}

/** Orders a hand's objects as `listOrbits` pairs arrivals with throws: holds, then low to high. */
export function getGripIndex(
  { slots }: Siteswap,
  { slotIndex, throwIndex }: ThrowPosition,
): number {
  const ranks = slots[slotIndex].map(rankThrow);
  return ranks.filter((rank, index) => (rank - ranks[throwIndex] || index - throwIndex) < 0).length;
}
