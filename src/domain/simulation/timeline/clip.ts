import { MAX_THROW_VALUE } from '@/domain/siteswap';
import type { Hand } from '@/domain/siteswap';

import { createFlightLookup } from '../motion/flight';
import type { Flight, FlightLookup } from '../motion/flight';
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
}

interface HandTrack {
  /** Every curve that overlaps the clip, in order. */
  readonly curves: readonly HandCurve[];
  /** For each beat, the curves that overlap it. */
  readonly curvesByBeat: readonly (readonly HandCurve[])[];
}

/** The motion of `beatCount` beats, as tables indexed by whole beats since `startBeat`. */
export interface Clip {
  readonly startBeat: number;
  readonly beatCount: number;
  /** One track per object, in the order in which the objects are thrown from `startBeat` on. */
  readonly tracks: readonly (readonly ThrowMotion[])[];
  /** Every flight that overlaps the clip, once. */
  readonly flights: readonly Flight[];
  readonly handTracks: Readonly<Record<Hand, HandTrack>>;
}

export function createClip(
  parameters: MotionParameters,
  schedule: ThrowSchedule,
  startBeat: number,
  beatCount: number,
): Clip {
  const endBeat = startBeat + beatCount;

  const maxThrow = Math.max(...schedule.map((segment) => segment.maxThrow));
  // The margin is doubled backward, because a release point depends on the throw caught before it.
  const actions = listHandActions(
    schedule,
    startBeat - CURVE_MARGIN_BEATS - 2 * maxThrow,
    endBeat + CURVE_MARGIN_BEATS + maxThrow,
  );
  const getFlight = createFlightLookup(parameters);

  function createHandTrack(hand: Hand): HandTrack {
    const keyframes = selectActions(
      actions,
      startBeat - CURVE_MARGIN_BEATS,
      endBeat + CURVE_MARGIN_BEATS,
    )
      .filter((action) => action.hand === hand)
      .flatMap((action) => listActionKeyframes(parameters, action, getFlight));
    const curves = createHandCurves(keyframes).filter(
      (curve) => curve.endBeat > startBeat && curve.startBeat < endBeat,
    );
    return { curves, curvesByBeat: groupCurvesByBeat(curves, startBeat, endBeat) };
  }

  const pendingThrows = listPendingThrows(actions, startBeat);
  const ownThrows = selectActions(actions, startBeat, endBeat).flatMap(({ throws }) => throws);
  return {
    startBeat,
    beatCount,
    tracks: pendingThrows.map((firstThrow) =>
      createTrack(firstThrow, startBeat, endBeat, getFlight),
    ),
    flights: [...pendingThrows, ...ownThrows]
      .filter(({ scheduled }) => !scheduled.isHold)
      .map(getFlight),
    handTracks: { left: createHandTrack('left'), right: createHandTrack('right') },
  };
}

/** Returns each object's last throw before `beat`, in the order of their next throws. */
export function listPendingThrows(actions: readonly HandAction[], beat: number): LinkedThrow[] {
  return selectActions(actions, beat, beat + MAX_THROW_VALUE)
    .flatMap(({ arrivals }) => arrivals)
    .filter(({ source }) => source.beat < beat);
}

function selectActions(
  actions: readonly HandAction[],
  startBeat: number,
  endBeat: number,
): HandAction[] {
  return actions.filter(({ beat }) => beat >= startBeat && beat < endBeat);
}

/** Follows one object from `firstThrow`, and returns its motion on each beat. */
function createTrack(
  firstThrow: LinkedThrow,
  startBeat: number,
  endBeat: number,
  getFlight: FlightLookup,
): ThrowMotion[] {
  const track: ThrowMotion[] = [];
  let linkedThrow = firstThrow;
  let motion = createThrowMotion(linkedThrow, getFlight);
  for (let beat = startBeat; beat < endBeat; beat++) {
    if (beat === linkedThrow.target.beat) {
      linkedThrow = linkedThrow.target.throws[linkedThrow.scheduled.landingGripIndex];
      motion = createThrowMotion(linkedThrow, getFlight);
    }
    track.push(motion);
  }
  return track;
}

function createThrowMotion(linkedThrow: LinkedThrow, getFlight: FlightLookup): ThrowMotion {
  const { scheduled, source, target } = linkedThrow;
  return {
    scheduled,
    beat: source.beat,
    hand: source.hand,
    landingHand: target.hand,
    flight: scheduled.isHold ? null : getFlight(linkedThrow),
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
