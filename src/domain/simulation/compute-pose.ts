import type { Hand } from '@/domain/siteswap';

import { SIDE_SIGNS } from './dimensions';
import { applyMultiplexShift, computeGripRatio } from './motion/hand-grip';
import { sampleHandCurve } from './motion/hand-path';
import type { ObjectHandling } from './motion/object-handling';
import { createPlacement } from './motion/placement';
import type { Placement } from './motion/placement';
import type { HandPose, ObjectPose, Pose, Quaternion, Vector3 } from './pose';
import { findActiveItem } from './schedule/throw-schedule';
import type { Simulation } from './simulation';
import type { Clip } from './timeline/clip';
import { findHandCurve, sampleThrowMotion } from './timeline/sampling';
import { getBeatOffset, getThrowMotion } from './timeline/section';

/** An object's weight in the gaze target is the cube of its height above this. */
const GAZE_BASE_HEIGHT_METERS = 1.1;
/** The gaze target when every object is low. It has the weight of an object 0.3 m above the base. */
const REST_GAZE_TARGET: Vector3 = { x: 0, y: 1.55, z: 0.8 };
const REST_GAZE_WEIGHT = 0.3 ** 3;

/** Reused so that a frame allocates nothing. It is fully written before each read. */
const scratchPlacement = createPlacement();

export function createPose(objectCount: number): Pose {
  return {
    objects: Array.from({ length: objectCount }, createObjectPose),
    hands: { left: createHandPose(), right: createHandPose() },
    gazeTarget: { ...REST_GAZE_TARGET },
  };
}

/**
 * Returns the pose at `beat`, which may be fractional or negative, in constant time. `targetPose`
 * is overwritten and returned; it must have `simulation.objectCount` objects.
 */
export function computePose(
  simulation: Simulation,
  beat: number,
  targetPose: Pose = createPose(simulation.objectCount),
): Pose {
  const { handling } = simulation.parameters;
  const section = findActiveItem(simulation.sections, beat);
  const beatOffset = getBeatOffset(section, beat);
  const clipBeat = beat - beatOffset;
  for (let objectIndex = 0; objectIndex < simulation.objectCount; objectIndex++) {
    const object = targetPose.objects[objectIndex];
    const motion = getThrowMotion(section, objectIndex, beat, beatOffset);
    object.isInFlight = sampleThrowMotion(
      section.clip,
      handling,
      motion,
      clipBeat,
      scratchPlacement,
    );
    copyVector(scratchPlacement, object.position);
    writeRotation(scratchPlacement, object.rotation);
    const { value, isCrossing } = motion.scheduled;
    object.throwValue = value;
    object.beatsSinceThrow = clipBeat - motion.beat;
    object.hasCrossingMark = isCrossing && value % 2 === 0;
  }
  writeHandPose(section.clip, handling, 'left', clipBeat, targetPose.hands.left);
  writeHandPose(section.clip, handling, 'right', clipBeat, targetPose.hands.right);
  writeGazeTarget(targetPose);
  return targetPose;
}

function createObjectPose(): ObjectPose {
  return {
    position: { x: 0, y: 0, z: 0 },
    rotation: { x: 0, y: 0, z: 0, w: 1 },
    isInFlight: false,
    throwValue: 0,
    beatsSinceThrow: 0,
    hasCrossingMark: false,
  };
}

function createHandPose(): HandPose {
  return { position: { x: 0, y: 0, z: 0 }, palmNormal: { x: 0, y: 1, z: 0 }, gripRatio: 0 };
}

function copyVector(source: Vector3, target: Vector3): void {
  target.x = source.x;
  target.y = source.y;
  target.z = source.z;
}

/** Tilts +y forward about x until it has the elevation `pitch`, then turns it by `yaw` about y. */
function writeRotation({ pitch, yaw }: Placement, target: Quaternion): void {
  const halfTilt = (Math.PI / 2 - pitch) / 2;
  const tiltSine = Math.sin(halfTilt);
  const tiltCosine = Math.cos(halfTilt);
  const yawSine = Math.sin(yaw / 2);
  const yawCosine = Math.cos(yaw / 2);
  target.x = yawCosine * tiltSine;
  target.y = yawSine * tiltCosine;
  target.z = -yawSine * tiltSine;
  target.w = yawCosine * tiltCosine;
}

function writeHandPose(
  clip: Clip,
  handling: ObjectHandling,
  hand: Hand,
  clipBeat: number,
  target: HandPose,
): void {
  const curve = findHandCurve(clip, hand, clipBeat);
  sampleHandCurve(curve, clipBeat, scratchPlacement);
  copyVector(scratchPlacement, target.position);
  applyMultiplexShift(target.position, curve, handling, SIDE_SIGNS[hand], clipBeat);
  const { pitch, roll } = scratchPlacement;
  const rollCosine = Math.cos(roll);
  target.palmNormal.x = Math.sin(roll);
  target.palmNormal.y = rollCosine * Math.cos(pitch);
  target.palmNormal.z = -rollCosine * Math.sin(pitch);
  target.gripRatio = computeGripRatio(curve, handling, clipBeat);
}

/** A juggler watches the top of the pattern, so the target is a mean weighted by height. */
function writeGazeTarget({ objects, gazeTarget }: Pose): void {
  copyVector(REST_GAZE_TARGET, gazeTarget);
  let totalWeight = REST_GAZE_WEIGHT;
  for (let objectIndex = 0; objectIndex < objects.length; objectIndex++) {
    const { position } = objects[objectIndex];
    const height = position.y - GAZE_BASE_HEIGHT_METERS;
    if (height <= 0) continue;
    const weight = height * height * height;
    totalWeight += weight;
    gazeTarget.x += ((position.x - gazeTarget.x) * weight) / totalWeight;
    gazeTarget.y += ((position.y - gazeTarget.y) * weight) / totalWeight;
    gazeTarget.z += ((position.z - gazeTarget.z) * weight) / totalWeight;
  }
}
