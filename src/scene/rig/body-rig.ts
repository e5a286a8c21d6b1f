import { Euler, Vector3 } from 'three';

import { BODY, type Pose } from '@/domain/simulation';

import type { Skeleton } from './skeleton';
import { TwoBoneChain } from './two-bone-chain';
import { JOINT_HEIGHTS, SHIN_LENGTH, THIGH_LENGTH } from '../model/proportions';

/** The direction in which the knees point. */
const KNEE_POLE = new Vector3(0, 0, 1);
const NEUTRAL_HAND_HEIGHT_METERS = 1.05;

/** The offsets of the hands at which the body's response, a tanh, is about 75% of its maximum. */
const RESPONSE_METERS = { side: 0.625, lift: 0.2, tilt: 0.333 };

/** Largest displacements of the waist. `crouch` is its drop at rest. */
const WAIST_METERS = { crouch: 0.011, bounce: 0.007, sway: 0.035 };

/** Largest rotations of the torso. */
const TORSO_RADIANS = { twist: 0.4, tilt: 0.028 };

/** Fractions of the angle to the gaze target that each node turns through. */
const GAZE_RATIOS = { torsoPitch: 0.04, headPitch: 0.36, headYaw: 0.4, headRoll: 0.08 };

/** The gaze target is treated as at least this far ahead, which limits the turn of the head. */
const MIN_GAZE_DEPTH_METERS = 0.45;

const IRIS_METERS_PER_RADIAN = 0.0052;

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
    const totalLift = left.y + right.y - 2 * NEUTRAL_HAND_HEIGHT_METERS;
    const sideRatio = Math.tanh((left.x + right.x) / RESPONSE_METERS.side);
    const liftRatio = Math.tanh(totalLift / RESPONSE_METERS.lift);
    const tiltRatio = Math.tanh((left.y - right.y) / RESPONSE_METERS.tilt);

    const gazeDepth = Math.max(gazeTarget.z, MIN_GAZE_DEPTH_METERS);
    const gazeYaw = Math.atan2(gazeTarget.x, gazeDepth);
    const gazePitch = Math.atan2(gazeTarget.y - BODY.headCenterHeight, gazeDepth);
    const twist = TORSO_RADIANS.twist * sideRatio * Math.abs(sideRatio);

    torso.position.set(
      WAIST_METERS.sway * sideRatio,
      JOINT_HEIGHTS.waist - WAIST_METERS.crouch + WAIST_METERS.bounce * liftRatio,
      0,
    );
    torso.quaternion.setFromEuler(
      this.angles.set(-GAZE_RATIOS.torsoPitch * gazePitch, twist, TORSO_RADIANS.tilt * tiltRatio),
    );
    head.quaternion.setFromEuler(
      this.angles.set(
        -GAZE_RATIOS.headPitch * gazePitch,
        GAZE_RATIOS.headYaw * (gazeYaw - twist),
        -GAZE_RATIOS.headRoll * gazeYaw - TORSO_RADIANS.tilt * tiltRatio,
      ),
    );
    eyes.position.set(IRIS_METERS_PER_RADIAN * gazeYaw, IRIS_METERS_PER_RADIAN * gazePitch, 0);
    this.legs.reachTarget(torso.position, KNEE_POLE);
  }
}
