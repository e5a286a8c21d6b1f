import { getSlotIndex } from '@/domain/siteswap';
import type { Hand, Siteswap } from '@/domain/siteswap';

import { createTransitionThrow, listScheduledSlots } from './scheduled-throws';
import type { ScheduledThrow } from './scheduled-throws';
import { computeModulo } from '../math';

/** What one hand does on one beat of a segment. */
interface ScheduledAction {
  readonly hand: Hand;
  /** Added to the beat to index `HandStyle.steps`: 1 for the second throw of a pair, else 0. */
  readonly stepOffset: number;
  readonly throws: readonly ScheduledThrow[];
}

interface SegmentBeat {
  readonly actions: readonly ScheduledAction[];
  readonly tokenIndex: number;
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
  const slots = listScheduledSlots(siteswap);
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
    const throws = value === 0 ? [] : [createTransitionThrow(value)];
    return { tokenIndex: beat, actions: [{ hand, stepOffset: 0, throws }] };
  });
  return { startBeat, maxThrow: Math.max(0, ...values), beats };
}
