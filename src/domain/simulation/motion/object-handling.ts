import type { Placement } from './placement';
import { BALL, CLUB, RING } from '../dimensions';
import { convertToRadians } from '../math';
import type { ObjectType } from '../settings';

/** Displacement of one of several objects in a hand, in metres and radians. */
interface GripOffset {
  readonly outward: number;
  readonly up: number;
  readonly forward: number;
  readonly pitch: number;
  readonly outwardYaw: number;
}

/** How the hand is set at a catch, a release or in between, relative to the hand style's point. */
export interface Stance {
  readonly up: number;
  readonly forward: number;
  readonly pitch: number;
}

/** How one type of object is held and thrown. Lengths are in metres. */
export interface ObjectHandling {
  /** From the grip point to the centre of mass. */
  readonly gripDistance: number;
  /** From the centre of mass to the farthest point. */
  readonly boundingRadius: number;
  /** Extent in x, including the usual yaw. */
  readonly boundingHalfWidth: number;
  readonly heightScale: number;
  /** Hand speed over object speed at a release. The wrist supplies the rest. */
  readonly releaseSpeedRatio: number;
  readonly hasSpin: boolean;
  /** The gap between two mirror-image throws, indexed cyclically by their turn count. */
  readonly mirrorThrowOffsets: readonly { readonly up: number; readonly forward: number }[];
  /** 0 for an object that is too deep for lanes to separate. */
  readonly depthLaneSpacing: number;
  readonly stances: Readonly<Record<'catch' | 'carry' | 'release', Stance>>;
  /** How far the fingers close around several objects. */
  readonly multiplexGripRatio: number;
  /** Indexed by grip. */
  readonly gripOffsets: readonly GripOffset[];
}

/** The width of a club handle, or of a finger between two rings. */
const FAN_SPACING_METERS = 0.028;

function createClusterOffset(outward: number, up: number, forward: number): GripOffset {
  return { outward, up, forward, pitch: 0, outwardYaw: 0 };
}

/** Spreads clubs or rings to alternate sides of the first one. */
function createFanOffsets(pitchDegrees: number, yawDegrees: number): GripOffset[] {
  return [0, -1, 1, -2, 2].map((fanIndex) => ({
    outward: fanIndex * FAN_SPACING_METERS,
    up: 0,
    forward: 0,
    pitch: convertToRadians(Math.abs(fanIndex) * pitchDegrees),
    outwardYaw: convertToRadians(fanIndex * yawDegrees),
  }));
}

function createStance(up: number, forward: number, pitchDegrees: number): Stance {
  return { up, forward, pitch: convertToRadians(pitchDegrees) };
}

export const OBJECT_HANDLING: Readonly<Record<ObjectType, ObjectHandling>> = {
  ball: {
    gripDistance: 0,
    boundingRadius: BALL.radius,
    boundingHalfWidth: BALL.radius,
    heightScale: 1,
    releaseSpeedRatio: 1,
    hasSpin: false,
    mirrorThrowOffsets: [{ up: 0.075, forward: 0.075 }],
    depthLaneSpacing: 2 * BALL.radius,
    stances: {
      catch: createStance(0, 0, 8),
      carry: createStance(0, 0, 0),
      release: createStance(0, 0, 4),
    },
    multiplexGripRatio: 0.45,
    gripOffsets: [
      createClusterOffset(0, 0, 0),
      createClusterOffset(-0.04, 0.02, 0.088),
      createClusterOffset(0.05, 0.024, 0.073),
      createClusterOffset(-0.018, 0.086, 0.028),
      createClusterOffset(0.068, 0.06, -0.01),
    ],
  },
  club: {
    gripDistance: CLUB.gripDistance,
    boundingRadius: CLUB.knobDistance,
    boundingHalfWidth: 0.1,
    heightScale: 1.25,
    releaseSpeedRatio: 0.65,
    hasSpin: true,
    // They meet a quarter of the way across: level with an even turn count, upright with an odd one.
    mirrorThrowOffsets: [
      { up: 0.22, forward: 0 },
      { up: 0, forward: 0.19 },
    ],
    depthLaneSpacing: 0.08,
    stances: {
      catch: createStance(0.04, 0.12, 65),
      carry: createStance(0, 0.06, 35),
      release: createStance(-0.02, 0.06, 15),
    },
    multiplexGripRatio: 0.85,
    gripOffsets: createFanOffsets(25, 14),
  },
  ring: {
    gripDistance: (RING.outerRadius + RING.innerRadius) / 2,
    boundingRadius: RING.outerRadius,
    boundingHalfWidth: 0.06,
    heightScale: 1.15,
    releaseSpeedRatio: 0.75,
    hasSpin: true,
    mirrorThrowOffsets: [{ up: 0.32, forward: 0.1 }],
    depthLaneSpacing: 0,
    stances: {
      catch: createStance(0.16, 0.06, 65),
      carry: createStance(0.06, 0.04, 40),
      release: createStance(0.08, 0.04, 35),
    },
    multiplexGripRatio: 0.85,
    gripOffsets: createFanOffsets(-8, 8),
  },
};

/** Returns how many times a club or ring rotates in a throw of `value`: none for a 1 or a 2. */
export function countTurns(value: number): number {
  return value < 3 ? 0 : Math.floor(value / 2);
}

/** Turns the `placement` of a hand, in place, into that of the object at `gripIndex`. */
export function applyGrip(
  placement: Placement,
  handling: ObjectHandling,
  sideSign: number,
  gripIndex: number,
): void {
  const { gripDistance, gripOffsets } = handling;
  const offset = gripOffsets[gripIndex];
  const pitch = placement.pitch + offset.pitch;
  const yaw = placement.yaw + sideSign * offset.outwardYaw;
  const horizontalDistance = gripDistance * Math.cos(pitch);
  placement.x += sideSign * offset.outward + horizontalDistance * Math.sin(yaw);
  placement.y += offset.up + gripDistance * Math.sin(pitch);
  placement.z += offset.forward + horizontalDistance * Math.cos(yaw);
  placement.pitch = pitch;
  placement.yaw = yaw;
}
