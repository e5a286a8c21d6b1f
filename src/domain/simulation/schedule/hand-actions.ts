import type { Hand } from '@/domain/siteswap';

import type { ScheduledThrow } from './scheduled-throws';
import { getOppositeHand, getSegmentBeat } from './throw-schedule';
import type { ThrowSchedule } from './throw-schedule';

/** One hand's turn: it catches `dwellRatio` before `beat` and releases on it. */
export interface HandAction {
  readonly beat: number;
  readonly hand: Hand;
  /** Index into `HandStyle.steps`, before wrapping. */
  readonly stepIndex: number;
  /** Indexed by grip. */
  readonly arrivals: LinkedThrow[];
  /** Indexed by grip. */
  readonly throws: LinkedThrow[];
}

/** A throw at a specific beat, between the two actions that it connects. */
export interface LinkedThrow {
  readonly scheduled: ScheduledThrow;
  readonly source: HandAction;
  readonly target: HandAction;
  /** True when the other hand makes the same crossing throw on the same beat. */
  readonly hasMirrorThrow: boolean;
}

/**
 * Unrolls `schedule` over `[startBeat, endBeat)`, in order of beat. Throws that leave or enter
 * that range are omitted, so callers add a margin of the highest throw on both sides.
 */
export function listHandActions(
  schedule: ThrowSchedule,
  startBeat: number,
  endBeat: number,
): HandAction[] {
  const segmentBeats = Array.from({ length: endBeat - startBeat }, (_, index) =>
    getSegmentBeat(schedule, startBeat + index),
  );
  const actionsByBeat = segmentBeats.map(({ actions }, index) =>
    actions.map(({ hand, stepOffset }): HandAction => {
      const beat = startBeat + index;
      return { beat, hand, stepIndex: beat + stepOffset, arrivals: [], throws: [] };
    }),
  );

  function linkThrow(
    scheduled: ScheduledThrow,
    source: HandAction,
    otherHandThrows: readonly ScheduledThrow[],
  ): void {
    const { value, isCrossing } = scheduled;
    const landingHand = isCrossing ? getOppositeHand(source.hand) : source.hand;
    const target = actionsByBeat[source.beat + value - startBeat]?.find(
      ({ hand }) => hand === landingHand,
    );
    if (!target) return;
    const hasMirrorThrow =
      isCrossing && otherHandThrows.some((other) => other.isCrossing && other.value === value);
    const linkedThrow = { scheduled, source, target, hasMirrorThrow };
    source.throws[scheduled.gripIndex] = linkedThrow;
    target.arrivals[scheduled.landingGripIndex] = linkedThrow;
  }

  segmentBeats.forEach(({ actions }, beatIndex) => {
    actions.forEach(({ throws }, actionIndex) => {
      const otherHandThrows = actions[1 - actionIndex]?.throws ?? [];
      for (const scheduled of throws) {
        linkThrow(scheduled, actionsByBeat[beatIndex][actionIndex], otherHandThrows);
      }
    });
  });
  return actionsByBeat.flat();
}

/** Returns the highest of `throws` that leaves the hand, which determines how the hand moves. */
export function findLeadThrow(throws: readonly LinkedThrow[]): LinkedThrow | null {
  let leadThrow: LinkedThrow | null = null;
  for (const candidate of throws) {
    const { isHold, value } = candidate.scheduled;
    if (!isHold && value > (leadThrow?.scheduled.value ?? 0)) leadThrow = candidate;
  }
  return leadThrow;
}
