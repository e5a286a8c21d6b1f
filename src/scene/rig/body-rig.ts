import { Euler, Vector3 } from 'three';

import { BODY, type Pose } from '@/domain/simulation';

import type { Skeleton } from './skeleton';
import { TwoBoneChain } from './two-bone-chain';
import { JOINT_HEIGHTS, SHIN_LENGTH, THIGH_LENGTH } from '../model/proportions';

const KNEE_POLE = new Vector3(0, 0, 1);
const NEUTRAL_HAND_HEIGHT = 1.05;

/** Largest displacements of the waist, in metres. `crouch` is its drop at rest. */
const WAIST = { crouch: 0.011, bounce: 0.007, sway: 0.035 };

/** Largest rotations of the torso, in radians. */
const TORSO = { twist: 0.4, tilt: 0.028 };

/** Fractions of the angle to the gaze target that each node turns through. */
const GAZE_SHARE = { torsoPitch: 0.04, headPitch: 0.36, headYaw: 0.4, headRoll: 0.08 };

/** The gaze target is treated as at least this far ahead, which keeps the head calm. */
const MIN_GAZE_DEPTH = 0.45;

/** Travel of the irises per radian of gaze, in metres. */
const IRIS_TRAVEL = 0.0052;

/** Poses the legs, torso and head. It keeps no history, so a pose that loops gives a loop. */
export class BodyRig {
  private readonly legs: TwoBoneChain;
  private readonly angles = new Euler(0, 0, 0, 'YXZ');

  constructor(private readonly skeleton: Skeleton) {
    this.legs = new TwoBoneChain(skeleton.shins, skeleton.thighs, SHIN_LENGTH, THIGH_LENGTH);
  }

  applyPose({ hands, gazeTarget }: Pose): void {
    const { torso, head, eyes } = this.skeleton;
    const left = hands.left.position;
    const right = hands.right.position;
    // Each ratio saturates smoothly at -1 and 1.
    const sideRatio = Math.tanh(1.6 * (left.x + right.x));
    const liftRatio = Math.tanh(5 * (left.y + right.y - 2 * NEUTRAL_HAND_HEIGHT));
    const tiltRatio = Math.tanh(3 * (left.y - right.y));

    const gazeDepth = Math.max(gazeTarget.z, MIN_GAZE_DEPTH);
    const gazeYaw = Math.atan2(gazeTarget.x, gazeDepth);
    const gazePitch = Math.atan2(gazeTarget.y - BODY.headCenterHeight, gazeDepth);
    const twist = TORSO.twist * sideRatio * Math.abs(sideRatio);

    torso.position.set(
      WAIST.sway * sideRatio,
      JOINT_HEIGHTS.waist - WAIST.crouch + WAIST.bounce * liftRatio,
      0,
    );
    torso.quaternion.setFromEuler(
      this.angles.set(-GAZE_SHARE.torsoPitch * gazePitch, twist, TORSO.tilt * tiltRatio),
    );
    head.quaternion.setFromEuler(
      this.angles.set(
        -GAZE_SHARE.headPitch * gazePitch,
        GAZE_SHARE.headYaw * (gazeYaw - twist),
        -GAZE_SHARE.headRoll * gazeYaw - TORSO.tilt * tiltRatio,
      ),
    );
    eyes.position.set(IRIS_TRAVEL * gazeYaw, IRIS_TRAVEL * gazePitch, 0);
    this.legs.reachTarget(torso.position, KNEE_POLE);
  }
}
