import { BALL, BODY, type ObjectType } from '@/domain/simulation';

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
  /** From the wrist to the grip point, along the hand, in metres. */
  wristDistance: number;
  /** From the skin of the palm to the grip point, in metres. */
  palmDistance: number;
  /** Turn of the palm towards the centre line, in radians: clubs and rings are held thumb up. */
  pronation: number;
  /** 1 keeps the palm on `HandPose.palmNormal`; 0 keeps the hand in line with the forearm. */
  wristFlexibility: number;
}

export const OPEN_HAND: FingerAngles = {
  knuckle: 0.04,
  middleJoint: 0.26,
  thumbSpread: 0.95,
  thumbLift: 0.25,
};

export const GRIPS: Record<ObjectType, Grip> = {
  ball: {
    knuckle: 0.4,
    middleJoint: 0.9,
    thumbSpread: 0.55,
    thumbLift: 0.62,
    wristDistance: BODY.handLength,
    palmDistance: BALL.radius,
    pronation: 0.15,
    wristFlexibility: 0.72,
  },
  club: {
    knuckle: 1.15,
    middleJoint: 1.5,
    thumbSpread: 0.45,
    thumbLift: 0.7,
    wristDistance: 0.076,
    palmDistance: 0.012,
    pronation: 1,
    wristFlexibility: 0.4,
  },
  ring: {
    knuckle: 1.05,
    middleJoint: 1.6,
    thumbSpread: 0.3,
    thumbLift: 0.6,
    wristDistance: 0.076,
    palmDistance: 0.008,
    pronation: 1.35,
    wristFlexibility: 0.3,
  },
};
