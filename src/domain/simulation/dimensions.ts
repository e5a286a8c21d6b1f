import type { Hand } from '@/domain/siteswap';

import type { Vector3 } from './pose';

/** The juggler, in metres. Hand paths and object clearances are designed for these figures. */
export const BODY = {
  height: 1.8,
  shoulderHeight: 1.4,
  shoulderWidth: 0.38,
  upperArmLength: 0.3,
  forearmLength: 0.27,
  /** From the wrist to the grip point. */
  handLength: 0.09,
  hipHeight: 0.9,
  torsoHalfWidth: 0.17,
  torsoHalfDepth: 0.13,
  headCenterHeight: 1.63,
  headRadius: 0.135,
} as const;

export const BALL = { radius: 0.045 } as const;

export const CLUB = {
  length: 0.5,
  radius: 0.043,
  /** From the end of the knob to the centre of mass. */
  knobDistance: 0.27,
  /** From the grip point to the centre of mass. */
  gripDistance: 0.17,
} as const;

export const RING = { outerRadius: 0.16, innerRadius: 0.125 } as const;

/** The sign of x on each hand's own side of the body. */
export const SIDE_SIGNS: Readonly<Record<Hand, number>> = { left: 1, right: -1 };

export const SHOULDER_POSITIONS: Readonly<Record<Hand, Readonly<Vector3>>> = {
  left: { x: BODY.shoulderWidth / 2, y: BODY.shoulderHeight, z: 0 },
  right: { x: -BODY.shoulderWidth / 2, y: BODY.shoulderHeight, z: 0 },
};
