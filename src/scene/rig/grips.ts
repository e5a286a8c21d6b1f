import { BALL, type ObjectType } from '@/domain/simulation';

/** Joint angles of a hand, in radians. */
interface FingerAngles {
  knuckle: number;
  middleJoint: number;
  /** Away from the index finger, in the plane of the palm. */
  thumbSpread: number;
  /** Out of the plane of the palm. */
  thumbLift: number;
}

export interface Grip extends FingerAngles {
  /** From the skin of the palm to the grip point, in metres. */
  palmDistance: number;
  /** Turn of the palm towards the centre line, in radians: clubs and rings are held thumb up. */
  pronation: number;
}

export const OPEN_HAND: FingerAngles = {
  knuckle: 0.14,
  middleJoint: 0.3,
  thumbSpread: 0.95,
  thumbLift: 0.25,
};

export const GRIPS: Record<ObjectType, Grip> = {
  ball: {
    knuckle: 0.72,
    middleJoint: 0.85,
    thumbSpread: 0.65,
    thumbLift: 0.9,
    palmDistance: BALL.radius,
    pronation: 0.15,
  },
  club: {
    knuckle: 1.15,
    middleJoint: 1.5,
    thumbSpread: 0.45,
    thumbLift: 0.7,
    palmDistance: 0.012,
    pronation: 1.1,
  },
  ring: {
    knuckle: 1.05,
    middleJoint: 1.6,
    thumbSpread: 0.3,
    thumbLift: 0.6,
    palmDistance: 0.008,
    pronation: 1.35,
  },
};
