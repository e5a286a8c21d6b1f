import { Euler, MathUtils, Matrix4, Vector3 } from 'three';

import { SIDE_SIGNS, type HandPose } from '@/domain/simulation';
import type { Hand } from '@/domain/siteswap';

import { OPEN_HAND, type Grip } from './grips';
import type { RigNode, Skeleton } from './skeleton';
import { HAND } from '../model/proportions';

const HINGE_AXIS = new Vector3(1, 0, 0);

/** The heights between which a hand changes to its overhead posture. */
const OVERHEAD_HEIGHTS_METERS = { start: 1.55, end: 1.8 };

/** Orients one hand about its grip point and closes its fingers. */
export class HandRig {
  private readonly sideSign: number;
  private readonly palm: RigNode;
  private readonly fingers: RigNode;
  private readonly fingertips: RigNode;
  private readonly thumb: RigNode;
  /** Above the head, the fingers of an upturned hand point inwards and back. */
  private readonly overheadBias: Vector3;
  private readonly fingerAxis = new Vector3();
  private readonly palmNormal = new Vector3();
  private readonly knuckleAxis = new Vector3();
  private readonly basis = new Matrix4();
  private readonly thumbAngles = new Euler(0, 0, 0, 'ZXY');

  constructor(skeleton: Skeleton, hand: Hand) {
    this.sideSign = SIDE_SIGNS[hand];
    this.overheadBias = new Vector3(-0.35 * this.sideSign, 0, -0.35);
    this.palm = skeleton[`${hand}Hand`];
    this.fingers = skeleton[`${hand}Fingers`];
    this.fingertips = skeleton[`${hand}Fingertips`];
    this.thumb = skeleton[`${hand}Thumb`];
  }

  /** Points the hand away from `elbow` and returns the resulting position of the wrist. */
  placeWrist(handPose: HandPose, grip: Grip, elbow: Vector3): Vector3 {
    // From 1 for palm up to -1 for palm down, whatever the pitch of the hand.
    const { y, z } = handPose.palmNormal;
    const upRatio = Math.sign(y) * Math.hypot(y, z);
    this.aimFingers(handPose, grip, elbow, upRatio);
    const requestedRoll = -Math.atan2(handPose.palmNormal.x, upRatio);
    this.rollPalm(requestedRoll + this.sideSign * grip.pronation * upRatio);
    return this.palm.position
      .copy(handPose.position)
      .addScaledVector(this.fingerAxis, -grip.wristDistance)
      .addScaledVector(this.palmNormal, -grip.palmDistance - HAND.palmHalfThickness);
  }

  /** Applies the orientation that the last `placeWrist` found, and bends the fingers. */
  applyGrip(grip: Grip, gripRatio: number): void {
    const { basis, fingerAxis, knuckleAxis, palmNormal } = this;
    knuckleAxis.crossVectors(fingerAxis, palmNormal);
    this.palm.quaternion.setFromRotationMatrix(
      basis.makeBasis(knuckleAxis, fingerAxis, palmNormal),
    );

    const knuckle = MathUtils.lerp(OPEN_HAND.knuckle, grip.knuckle, gripRatio);
    const middleJoint = MathUtils.lerp(OPEN_HAND.middleJoint, grip.middleJoint, gripRatio);
    const thumbLift = MathUtils.lerp(OPEN_HAND.thumbLift, grip.thumbLift, gripRatio);
    const thumbSpread = MathUtils.lerp(OPEN_HAND.thumbSpread, grip.thumbSpread, gripRatio);
    this.fingers.quaternion.setFromAxisAngle(HINGE_AXIS, knuckle);
    this.fingertips.quaternion.setFromAxisAngle(HINGE_AXIS, middleJoint);
    this.thumb.quaternion.setFromEuler(
      this.thumbAngles.set(thumbLift, 0, this.sideSign * thumbSpread),
    );
  }

  /** Sets `fingerAxis` between the forearm and the plane of an upturned palm, and `palmNormal` up. */
  private aimFingers(handPose: HandPose, grip: Grip, elbow: Vector3, upRatio: number): void {
    const { fingerAxis, palmNormal } = this;
    const { start, end } = OVERHEAD_HEIGHTS_METERS;
    const overheadRatio =
      MathUtils.smoothstep(handPose.position.y, start, end) * Math.max(upRatio, 0);
    palmNormal.set(0, 1, upRatio * handPose.palmNormal.z).normalize();
    fingerAxis.subVectors(handPose.position, elbow);
    fingerAxis
      .addScaledVector(palmNormal, -grip.wristFlexibility * fingerAxis.dot(palmNormal))
      .addScaledVector(this.overheadBias, grip.wristFlexibility * overheadRatio)
      .normalize();
  }

  /** Makes `palmNormal` perpendicular to `fingerAxis`, then rotates it about that axis. */
  private rollPalm(rollRadians: number): void {
    const { fingerAxis, knuckleAxis, palmNormal } = this;
    knuckleAxis.crossVectors(fingerAxis, palmNormal).normalize();
    palmNormal
      .crossVectors(knuckleAxis, fingerAxis)
      .multiplyScalar(Math.cos(rollRadians))
      .addScaledVector(knuckleAxis, Math.sin(rollRadians));
  }
}
