/** The juggler, in metres. Hand paths and object clearances are designed for these figures. */
export const BODY = {
  height: 1.8,
  shoulderHeight: 1.4,
  shoulderWidth: 0.38,
  upperArmLength: 0.31,
  forearmLength: 0.29,
  /** From the wrist to the grip point. */
  handLength: 0.07,
  hipHeight: 0.9,
  torsoHalfWidth: 0.17,
  torsoHalfDepth: 0.12,
  headCenterHeight: 1.63,
  headRadius: 0.125,
} as const;

export const BALL = { radius: 0.04 } as const;

export const CLUB = {
  length: 0.5,
  radius: 0.043,
  /** From the end of the knob to the centre of mass. */
  knobDistance: 0.27,
  /** From the grip point to the centre of mass. */
  gripDistance: 0.17,
} as const;

export const RING = { outerRadius: 0.16, innerRadius: 0.125 } as const;
