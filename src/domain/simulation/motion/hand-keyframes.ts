import type { Flight, FlightLookup } from './flight';
import {
  computeCarryPlacement,
  computeCatchPlacement,
  computeReleasePlacement,
} from './hand-placement';
import type { MotionParameters } from './motion-parameters';
import type { Placement } from './placement';
import { getStyleStep } from './style-points';
import type { StylePoint } from '../hand-styles/types';
import { findLeadThrow } from '../schedule/hand-actions';
import type { HandAction, LinkedThrow } from '../schedule/hand-actions';

/** A hand acts on every second beat in both rhythms. */
export const HAND_CYCLE_BEATS = 2;

/** Hand speed over object speed at a catch. Below 1, so that the object reaches the hand. */
const CATCH_SPEED_RATIO = 0.65;
/** Wrist rotation speed over object spin at a release. */
const RELEASE_SPIN_RATIO = 0.9;

/** The longest Bézier handle on each side of a contact. */
const RELEASE_APPROACH_LIMIT_METERS = 0.18;
const RELEASE_DEPARTURE_LIMIT_METERS = 0.15;
const CATCH_APPROACH_LIMIT_METERS = 0.09;
const CATCH_DEPARTURE_LIMIT_METERS = 0.19;

/** Per beat. A hand's yaw and roll are at rest at every keyframe. */
export type HandVelocity = Pick<Placement, 'x' | 'y' | 'z' | 'pitch'>;

/** The hand's motion at the instant at which it catches or releases. */
interface Contact {
  readonly velocity: HandVelocity;
  readonly approachLimitMeters: number;
  readonly departureLimitMeters: number;
}

export interface HandKeyframe {
  readonly beat: number;
  readonly placement: Placement;
  /** `null` for a point that the hand only passes through. */
  readonly contact: Contact | null;
  /** The number of objects in the hand until the next keyframe. */
  readonly heldCount: number;
}

/** Returns the keyframes from the catch of `action` until just before the hand's next catch. */
export function listActionKeyframes(
  parameters: MotionParameters,
  action: HandAction,
  getFlight: FlightLookup,
): HandKeyframe[] {
  const catchKeyframe = createCatchKeyframe(parameters, action, getFlight);
  const releaseKeyframe = createReleaseKeyframe(parameters, action, getFlight);
  const { carry, recovery } = getStyleStep(parameters.style, action);

  function listWaypoints(
    start: HandKeyframe,
    endBeat: number,
    points: readonly StylePoint[],
  ): HandKeyframe[] {
    const intervalBeats = (endBeat - start.beat) / (points.length + 1);
    return points.map((point, index) => ({
      beat: start.beat + intervalBeats * (index + 1),
      placement: computeCarryPlacement(parameters, action.hand, point),
      contact: null,
      heldCount: start.heldCount,
    }));
  }

  const nextCatchBeat = catchKeyframe.beat + HAND_CYCLE_BEATS;
  const keyframes = [catchKeyframe];
  if (carry) keyframes.push(...listWaypoints(catchKeyframe, releaseKeyframe.beat, carry));
  keyframes.push(releaseKeyframe);
  if (recovery) keyframes.push(...listWaypoints(releaseKeyframe, nextCatchBeat, recovery));
  return keyframes;
}

function findLeadFlight(throws: readonly LinkedThrow[], getFlight: FlightLookup): Flight | null {
  const leadThrow = findLeadThrow(throws);
  return leadThrow && getFlight(leadThrow);
}

function createCatchKeyframe(
  parameters: MotionParameters,
  action: HandAction,
  getFlight: FlightLookup,
): HandKeyframe {
  const flight = findLeadFlight(action.arrivals, getFlight);
  return {
    beat: action.beat - parameters.dwellRatio,
    placement: flight?.catchingHand ?? computeCatchPlacement(parameters, action),
    contact: flight && createCatchContact(parameters, flight),
    heldCount: action.throws.length,
  };
}

function createReleaseKeyframe(
  parameters: MotionParameters,
  action: HandAction,
  getFlight: FlightLookup,
): HandKeyframe {
  const flight = findLeadFlight(action.throws, getFlight);
  return {
    beat: action.beat,
    placement: flight?.throwingHand ?? computeReleasePlacement(parameters, action),
    contact: flight && createReleaseContact(parameters, flight),
    heldCount: action.throws.filter(({ scheduled }) => scheduled.isHold).length,
  };
}

function createCatchContact({ style }: MotionParameters, flight: Flight): Contact {
  const { scoopScale = 1 } = style;
  const { velocity, gravity, airtimeBeats } = flight;
  const speedRatio = CATCH_SPEED_RATIO * scoopScale;
  return {
    velocity: {
      x: speedRatio * velocity.x,
      y: speedRatio * (velocity.y - gravity * airtimeBeats),
      z: speedRatio * velocity.z,
      pitch: 0,
    },
    approachLimitMeters: CATCH_APPROACH_LIMIT_METERS * scoopScale,
    departureLimitMeters: CATCH_DEPARTURE_LIMIT_METERS * scoopScale,
  };
}

function createReleaseContact(
  { style, handling }: MotionParameters,
  { velocity }: Flight,
): Contact {
  const { scoopScale = 1 } = style;
  const speedRatio = handling.releaseSpeedRatio * scoopScale;
  return {
    velocity: {
      x: speedRatio * velocity.x,
      y: speedRatio * velocity.y,
      z: speedRatio * velocity.z,
      pitch: RELEASE_SPIN_RATIO * velocity.pitch,
    },
    approachLimitMeters: RELEASE_APPROACH_LIMIT_METERS * scoopScale,
    departureLimitMeters: RELEASE_DEPARTURE_LIMIT_METERS * scoopScale,
  };
}
