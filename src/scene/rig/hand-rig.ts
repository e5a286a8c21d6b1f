import { Euler, MathUtils, Matrix4, Vector3 } from 'three';

import { BODY, type HandPose } from '@/domain/simulation';
import type { Hand } from '@/domain/siteswap';

import { HAND } from '../model/proportions';

import { OPEN_HAND, type Grip } from './grips';
import type { RigNode, Skeleton } from './skeleton';

const HINGE_AXIS = new Vector3(1, 0, 0);

/** 1 would keep the palm exactly on `HandPose.palmNormal`; less lets it follow the forearm. */
const WRIST_FLEXIBILITY = 0.72;

/** Orients one hand about its grip point and closes its fingers. */
export class HandRig {
  private readonly palm: RigNode;
  private readonly fingers: RigNode;
  private readonly fingertips: RigNode;
  private readonly thumb: RigNode;
  private readonly fingerAxis = new Vector3();
  private readonly palmNormal = new Vector3();
  private readonly knuckleAxis = new Vector3();
  private readonly basis = new Matrix4();
  private readonly thumbAngles = new Euler(0, 0, 0, 'ZXY');

  /** `sideSign` is the sign of x on the side of `hand`. */
  constructor(
    skeleton: Skeleton,
    hand: Hand,
    private readonly sideSign: number,
  ) {
    this.palm = skeleton[`${hand}Hand`];
    this.fingers = skeleton[`${hand}Fingers`];
    this.fingertips = skeleton[`${hand}Fingertips`];
    this.thumb = skeleton[`${hand}Thumb`];
  }

  /** Points the hand away from `elbow` and returns the resulting position of the wrist. */
  placeWrist(handPose: HandPose, grip: Grip, elbow: Vector3): Vector3 {
    const { fingerAxis, knuckleAxis, palmNormal } = this;
    palmNormal.copy(handPose.palmNormal);
    fingerAxis
      .subVectors(handPose.position, elbow)
      .addScaledVector(palmNormal, -WRIST_FLEXIBILITY * fingerAxis.dot(palmNormal))
      .normalize();
    knuckleAxis.crossVectors(fingerAxis, palmNormal).normalize();

    const roll = this.sideSign * grip.pronation * handPose.palmNormal.y;
    palmNormal
      .crossVectors(knuckleAxis, fingerAxis)
      .multiplyScalar(Math.cos(roll))
      .addScaledVector(knuckleAxis, Math.sin(roll));

    return this.palm.position
      .copy(handPose.position)
      .addScaledVector(fingerAxis, -BODY.handLength)
      .addScaledVector(palmNormal, -grip.palmDistance - HAND.palmHalfThickness);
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
}
