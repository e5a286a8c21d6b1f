import type { HandKeyframe } from './hand-keyframes';
import type { HandCurve } from './hand-path';
import type { ObjectHandling } from './object-handling';
import { computeSmoothstep } from '../math';
import type { Vector3 } from '../pose';

const EMPTY_GRIP_RATIO = 0.15;
const CONTACT_GRIP_RATIO = 0.3;
const FINGER_TRANSITION_BEATS = 0.15;

/** A hand with several objects moves this fraction of the way from the first to the second. */
const MULTIPLEX_SHIFT_RATIO = 0.4;

/** Returns `HandPose.gripRatio` at `beat`, which lies within `curve`. */
export function computeGripRatio(
  { start, end, startBeat, endBeat }: HandCurve,
  handling: ObjectHandling,
  beat: number,
): number {
  const transitionBeats = Math.min(FINGER_TRANSITION_BEATS, (endBeat - startBeat) / 2);
  const { keyframe } = beat - startBeat < endBeat - beat ? start : end;
  const keyframeRatio = keyframe.contact
    ? CONTACT_GRIP_RATIO
    : getSteadyGripRatio(keyframe, handling);
  const steadyWeight = computeSmoothstep(Math.abs(beat - keyframe.beat) / transitionBeats);
  return (
    keyframeRatio + (getSteadyGripRatio(start.keyframe, handling) - keyframeRatio) * steadyWeight
  );
}

/** Moves the hand's `position`, in place, under all of its objects. The objects do not move. */
export function applyMultiplexShift(
  position: Vector3,
  { start, end, startBeat, endBeat }: HandCurve,
  { gripOffsets }: ObjectHandling,
  sideSign: number,
  beat: number,
): void {
  if (!start.isMultiplex && !end.isMultiplex) return;
  const endWeight = computeSmoothstep((beat - startBeat) / (endBeat - startBeat));
  const weight = (start.isMultiplex ? 1 - endWeight : 0) + (end.isMultiplex ? endWeight : 0);
  const shiftRatio = MULTIPLEX_SHIFT_RATIO * weight;
  const { outward, forward } = gripOffsets[1];
  position.x += shiftRatio * sideSign * outward;
  position.z += shiftRatio * forward;
}

function getSteadyGripRatio({ heldCount }: HandKeyframe, handling: ObjectHandling): number {
  if (heldCount === 0) return EMPTY_GRIP_RATIO;
  return heldCount === 1 ? 1 : handling.multiplexGripRatio;
}
