import { MathUtils, Vector3 } from 'three';

import { BODY, SIDE_SIGNS, type HandPose } from '@/domain/simulation';
import type { Hand } from '@/domain/siteswap';

import type { Grip } from './grips';
import { HandRig } from './hand-rig';
import type { RigNode, Skeleton } from './skeleton';
import { TwoBoneChain } from './two-bone-chain';
import { JOINT_HEIGHTS } from '../model/proportions';

/** Vectors are for the left arm, in the space of the torso. */
interface ArmPosture {
  shoulder: Vector3;
  /** The direction in which the elbow points. */
  pole: Vector3;
}

const SHOULDER_X = BODY.shoulderWidth / 2;
const SHOULDER_Y = BODY.shoulderHeight - JOINT_HEIGHTS.waist;

const RELAXED: ArmPosture = {
  shoulder: new Vector3(SHOULDER_X - 0.008, SHOULDER_Y, -0.004),
  pole: new Vector3(0.42, -0.6, -0.7),
};
const CROSSED: ArmPosture = {
  shoulder: new Vector3(SHOULDER_X - 0.016, SHOULDER_Y - 0.006, 0.045),
  pole: new Vector3(1, -0.35, 0.6),
};
const RAISED: ArmPosture = {
  shoulder: new Vector3(SHOULDER_X - 0.012, SHOULDER_Y + 0.028, 0.008),
  pole: new Vector3(0.72, -0.9, 0.25),
};

/** Where each posture blends in: the distance of the hand past the centre line, and its height. */
const CROSSING_METERS = { start: -0.16, end: 0.16 };
const RAISING_METERS = { start: 1.28, end: 1.8 };

/** Of two crossed arms, the upper raises its pole by up to `maxOffset` and the lower drops it. */
const ELBOW_LIFT = { maxOffset: 0.4, heightGapMeters: 0.1 };

/** Poses one arm so that its hand holds the grip point. */
export class ArmRig {
  private readonly sideSign: number;
  private readonly torso: RigNode;
  private readonly shoulder: Vector3;
  private readonly elbow: Vector3;
  private readonly chain: TwoBoneChain;
  private readonly handRig: HandRig;
  private readonly pole = new Vector3();
  private readonly gripPoint = new Vector3();

  constructor(skeleton: Skeleton, hand: Hand) {
    const upperArm = skeleton[`${hand}UpperArm`];
    const forearm = skeleton[`${hand}Forearm`];
    this.sideSign = SIDE_SIGNS[hand];
    this.torso = skeleton.torso;
    this.shoulder = upperArm.position;
    this.elbow = forearm.position;
    this.chain = new TwoBoneChain(upperArm, forearm, BODY.upperArmLength, BODY.forearmLength);
    this.handRig = new HandRig(skeleton, hand);
  }

  /** Requires the torso to be posed. */
  applyPose(handPose: HandPose, otherHandPose: HandPose, grip: Grip): void {
    this.blendPostures(handPose, otherHandPose);
    // The wrist depends on the elbow and the elbow on the wrist, so the elbow is estimated first.
    this.chain.placeJoint(this.gripPoint.copy(handPose.position), this.pole);
    const wrist = this.handRig.placeWrist(handPose, grip, this.elbow);
    this.chain.reachTarget(wrist, this.pole);
    this.handRig.applyGrip(grip, handPose.gripRatio);
  }

  private blendPostures({ position }: HandPose, otherHandPose: HandPose): void {
    const { pole, shoulder, sideSign, torso } = this;
    const crossRatio = MathUtils.smoothstep(
      -sideSign * position.x,
      CROSSING_METERS.start,
      CROSSING_METERS.end,
    );
    const raiseRatio = MathUtils.smoothstep(position.y, RAISING_METERS.start, RAISING_METERS.end);

    shoulder.lerpVectors(RELAXED.shoulder, CROSSED.shoulder, crossRatio);
    shoulder.lerp(RAISED.shoulder, raiseRatio).x *= sideSign;
    shoulder.applyQuaternion(torso.quaternion).add(torso.position);

    pole.lerpVectors(RELAXED.pole, CROSSED.pole, crossRatio);
    const heightGap = position.y - otherHandPose.position.y;
    pole.y += ELBOW_LIFT.maxOffset * crossRatio * Math.tanh(heightGap / ELBOW_LIFT.heightGapMeters);
    pole.lerp(RAISED.pole, raiseRatio).x *= sideSign;
    pole.applyQuaternion(torso.quaternion);
  }
}
