import type { Hand } from '@/domain/siteswap';

import { createFlight } from '../motion/flight';
import type { Flight } from '../motion/flight';
import { HAND_CYCLE_BEATS, listActionKeyframes } from '../motion/hand-keyframes';
import { createHandCurves } from '../motion/hand-path';
import type { HandCurve } from '../motion/hand-path';
import type { MotionParameters } from '../motion/motion-parameters';
import { listHandActions } from '../schedule/hand-actions';
import type { HandAction, LinkedThrow } from '../schedule/hand-actions';
import type { ScheduledThrow } from '../schedule/scheduled-throws';
import type { ThrowSchedule } from '../schedule/throw-schedule';

/** A hand curve depends on actions up to this many beats before and after it. */
export const CURVE_MARGIN_BEATS = 2 * HAND_CYCLE_BEATS;

/** One object from a throw until its next throw: the flight, then the time in the landing hand. */
export interface ThrowMotion {
  readonly scheduled: ScheduledThrow;
  readonly beat: number;
  readonly hand: Hand;
  readonly landingHand: Hand;
  /** `null` for a hold. */
  readonly flight: Flight | null;
  readonly nextThrow: ScheduledThrow;
}

/** The motion of `beatCount` beats, as tables indexed by whole beats since `startBeat`. */
export interface Clip {
  readonly startBeat: number;
  readonly beatCount: number;
  /** One track per object, in the order in which the objects are thrown from `startBeat` on. */
  readonly tracks: readonly (readonly ThrowMotion[])[];
  /** Every flight that overlaps the clip, once. */
  readonly flights: readonly Flight[];
  /** For each beat, the curves that overlap it, in order. */
  readonly handCurves: Readonly<Record<Hand, readonly (readonly HandCurve[])[]>>;
}

export function createClip(
  parameters: MotionParameters,
  schedule: ThrowSchedule,
  startBeat: number,
  beatCount: number,
): Clip {
  const endBeat = startBeat + beatCount;
  const beats = Array.from({ length: beatCount }, (_, index) => startBeat + index);
  const maxThrow = Math.max(...schedule.map((segment) => segment.maxThrow));
  // Backward, a release depends on the pass before it; forward, a throw names the one after it.
  const actions = listHandActions(
    schedule,
    startBeat - CURVE_MARGIN_BEATS - 2 * maxThrow,
    endBeat + CURVE_MARGIN_BEATS + 2 * maxThrow,
  );
  const flightCache = new Map<LinkedThrow, Flight>();

  function getFlight(linkedThrow: LinkedThrow): Flight {
    const flight = flightCache.get(linkedThrow) ?? createFlight(parameters, linkedThrow);
    flightCache.set(linkedThrow, flight);
    return flight;
  }

  function createTrack(firstThrow: LinkedThrow): ThrowMotion[] {
    let linkedThrow = firstThrow;
    let motion = createThrowMotion(linkedThrow, getFlight);
    return beats.map((beat) => {
      if (beat === linkedThrow.target.beat) {
        linkedThrow = getNextThrow(linkedThrow);
        motion = createThrowMotion(linkedThrow, getFlight);
      }
      return motion;
    });
  }

  function createCurveTable(hand: Hand): HandCurve[][] {
    const keyframes = actions
      .filter((action) => action.hand === hand)
      .filter(
        ({ beat }) => beat >= startBeat - CURVE_MARGIN_BEATS && beat < endBeat + CURVE_MARGIN_BEATS,
      )
      .flatMap((action) => listActionKeyframes(parameters, action, getFlight));
    return groupCurvesByBeat(createHandCurves(keyframes), startBeat, endBeat);
  }

  const tracks = listPendingThrows(actions, startBeat).map(createTrack);
  return {
    startBeat,
    beatCount,
    tracks,
    flights: [...new Set(tracks.flat())].flatMap(({ flight }) => flight ?? []),
    handCurves: { left: createCurveTable('left'), right: createCurveTable('right') },
  };
}

/** Returns each object's last throw before `beat`, in the order of their next throws. */
export function listPendingThrows(actions: readonly HandAction[], beat: number): LinkedThrow[] {
  return actions
    .filter((action) => action.beat >= beat)
    .flatMap(({ arrivals }) => arrivals)
    .filter(({ source }) => source.beat < beat);
}

function getNextThrow({ target, scheduled }: LinkedThrow): LinkedThrow {
  return target.throws[scheduled.landingGripIndex];
}

function createThrowMotion(
  linkedThrow: LinkedThrow,
  getFlight: (linkedThrow: LinkedThrow) => Flight,
): ThrowMotion {
  const { scheduled, source, target } = linkedThrow;
  return {
    scheduled,
    beat: source.beat,
    hand: source.hand,
    landingHand: target.hand,
    flight: scheduled.isHold ? null : getFlight(linkedThrow),
    nextThrow: getNextThrow(linkedThrow).scheduled,
  };
}

function groupCurvesByBeat(
  curves: readonly HandCurve[],
  startBeat: number,
  endBeat: number,
): HandCurve[][] {
  const curvesByBeat = Array.from({ length: endBeat - startBeat }, (): HandCurve[] => []);
  for (const curve of curves) {
    const firstBeat = Math.max(Math.floor(curve.startBeat), startBeat);
    for (let beat = firstBeat; beat < Math.min(curve.endBeat, endBeat); beat++) {
      curvesByBeat[beat - startBeat].push(curve);
    }
  }
  return curvesByBeat;
}
