import type { Flight } from './flight';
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

/** Hand speed over object speed at a catch: the hand gives way without outrunning the object. */
const CATCH_SPEED_RATIO = 0.65;
/** Wrist rotation speed over object spin at a release. */
const RELEASE_SPIN_RATIO = 0.9;

/** The longest Bézier handle on each side of a contact, in metres. */
const WIND_UP_LIMIT = 0.18;
const FOLLOW_THROUGH_LIMIT = 0.15;
const CATCH_APPROACH_LIMIT = 0.09;
const CATCH_CUSHION_LIMIT = 0.19;

/** Per beat. A hand's yaw and roll are at rest at every keyframe. */
export type HandVelocity = Pick<Placement, 'x' | 'y' | 'z' | 'pitch'>;

/** The hand's motion at the instant at which it catches or releases. */
interface Contact {
  readonly velocity: HandVelocity;
  readonly approachLimit: number;
  readonly departureLimit: number;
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
  getFlight: (linkedThrow: LinkedThrow) => Flight,
): HandKeyframe[] {
  const arrival = findLeadThrow(action.arrivals);
  const leadThrow = findLeadThrow(action.throws);
  const catchKeyframe = {
    beat: action.beat - parameters.dwellRatio,
    placement: computeCatchPlacement(parameters, action),
    contact: arrival && createCatchContact(parameters, getFlight(arrival)),
    heldCount: action.throws.length,
  };
  const releaseKeyframe = {
    beat: action.beat,
    placement: computeReleasePlacement(parameters, action),
    contact: leadThrow && createReleaseContact(parameters, getFlight(leadThrow)),
    heldCount: action.throws.filter(({ scheduled }) => scheduled.isHold).length,
  };

  function listWaypoints(
    start: HandKeyframe,
    endBeat: number,
    points: readonly StylePoint[] = [],
  ): HandKeyframe[] {
    const intervalBeats = (endBeat - start.beat) / (points.length + 1);
    return points.map((point, index) => ({
      beat: start.beat + intervalBeats * (index + 1),
      placement: computeCarryPlacement(parameters, action.hand, point),
      contact: null,
      heldCount: start.heldCount,
    }));
  }

  const { carry, recovery } = getStyleStep(parameters.style, action);
  return [
    catchKeyframe,
    ...listWaypoints(catchKeyframe, releaseKeyframe.beat, carry),
    releaseKeyframe,
    ...listWaypoints(releaseKeyframe, catchKeyframe.beat + HAND_CYCLE_BEATS, recovery),
  ];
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
    approachLimit: CATCH_APPROACH_LIMIT * scoopScale,
    departureLimit: CATCH_CUSHION_LIMIT * scoopScale,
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
    approachLimit: WIND_UP_LIMIT * scoopScale,
    departureLimit: FOLLOW_THROUGH_LIMIT * scoopScale,
  };
}
