import type { HandKeyframe, HandVelocity } from './hand-keyframes';
import type { Placement } from './placement';
import { computeSmoothstep } from '../math';

/** With this exponent at both ends a curve is the cubic Hermite spline. */
const HERMITE_EXPONENT = 2;

const EMPTY_GRIP_RATIO = 0.15;
const CONTACT_GRIP_RATIO = 0.3;
const FINGER_TRANSITION_BEATS = 0.15;

/** A keyframe with the values that both adjacent curves share. */
interface Knot {
  readonly keyframe: HandKeyframe;
  readonly velocity: HandVelocity;
  readonly gripRatio: number;
}

/**
 * A Hermite curve whose tangent terms `u * (1 - u) ** exponent` decay faster for a higher
 * exponent. The hand has exactly the knot's velocity at each end, and a bounded overshoot.
 */
export interface HandCurve {
  readonly startBeat: number;
  readonly endBeat: number;
  readonly start: Knot;
  readonly end: Knot;
  readonly startExponent: number;
  readonly endExponent: number;
}

/** Joins `keyframes`, except the first and last, which only shape their neighbours' velocities. */
export function createHandCurves(keyframes: readonly HandKeyframe[]): HandCurve[] {
  const knots = keyframes
    .slice(1, -1)
    .map((keyframe, index) => createKnot(keyframes[index], keyframe, keyframes[index + 2]));
  return knots.slice(1).map((end, index) => {
    const start = knots[index];
    const durationBeats = end.keyframe.beat - start.keyframe.beat;
    return {
      startBeat: start.keyframe.beat,
      endBeat: end.keyframe.beat,
      start,
      end,
      startExponent: computeExponent(start, durationBeats, start.keyframe.contact?.departureLimit),
      endExponent: computeExponent(end, durationBeats, end.keyframe.contact?.approachLimit),
    };
  });
}

/** Writes the hand's placement at `beat`, which lies within `curve`, to `target`. */
export function sampleHandCurve(curve: HandCurve, beat: number, target: Placement): void {
  const durationBeats = curve.endBeat - curve.startBeat;
  const progress = (beat - curve.startBeat) / durationBeats;
  const remainder = 1 - progress;
  const endWeight = progress * progress * (3 - 2 * progress);
  const startWeight = 1 - endWeight;
  const departureWeight = durationBeats * progress * remainder ** curve.startExponent;
  const approachWeight = -durationBeats * remainder * progress ** curve.endExponent;
  const start = curve.start.keyframe.placement;
  const end = curve.end.keyframe.placement;
  const departure = curve.start.velocity;
  const approach = curve.end.velocity;
  // Written out per field: keyed access is several times slower on Hermes.
  target.x =
    start.x * startWeight +
    end.x * endWeight +
    departure.x * departureWeight +
    approach.x * approachWeight;
  target.y =
    start.y * startWeight +
    end.y * endWeight +
    departure.y * departureWeight +
    approach.y * approachWeight;
  target.z =
    start.z * startWeight +
    end.z * endWeight +
    departure.z * departureWeight +
    approach.z * approachWeight;
  target.pitch =
    start.pitch * startWeight +
    end.pitch * endWeight +
    departure.pitch * departureWeight +
    approach.pitch * approachWeight;
  target.yaw = start.yaw * startWeight + end.yaw * endWeight;
  target.roll = start.roll * startWeight + end.roll * endWeight;
}

export function computeGripRatio(
  { start, end, startBeat, endBeat }: HandCurve,
  beat: number,
): number {
  const transitionBeats = Math.min(FINGER_TRANSITION_BEATS, (endBeat - startBeat) / 2);
  const isNearStart = beat - startBeat < endBeat - beat;
  const knotRatio = isNearStart ? start.gripRatio : end.gripRatio;
  const beatsFromKnot = isNearStart ? beat - startBeat : endBeat - beat;
  const steadyRatio = getSteadyGripRatio(start.keyframe);
  return knotRatio + (steadyRatio - knotRatio) * computeSmoothstep(beatsFromKnot / transitionBeats);
}

function getSteadyGripRatio({ isHolding }: HandKeyframe): number {
  return isHolding ? 1 : EMPTY_GRIP_RATIO;
}

function createKnot(previous: HandKeyframe, keyframe: HandKeyframe, next: HandKeyframe): Knot {
  if (keyframe.contact) {
    return { keyframe, velocity: keyframe.contact.velocity, gripRatio: CONTACT_GRIP_RATIO };
  }

  /** The harmonic mean of the adjacent slopes, or 0 at an extremum, so the path never overshoots. */
  function computeSlope(axis: 'x' | 'y' | 'z'): number {
    const value = keyframe.placement[axis];
    const slopeBefore = (value - previous.placement[axis]) / (keyframe.beat - previous.beat);
    const slopeAfter = (next.placement[axis] - value) / (next.beat - keyframe.beat);
    const product = slopeBefore * slopeAfter;
    return product > 0 ? (2 * product) / (slopeBefore + slopeAfter) : 0;
  }

  return {
    keyframe,
    velocity: {
      x: computeSlope('x'),
      y: computeSlope('y'),
      z: computeSlope('z'),
      pitch: 0,
    },
    gripRatio: getSteadyGripRatio(keyframe),
  };
}

/** The maximum of `u * (1 - u) ** n` is close to `1 / (e * (n + 0.5))`; this solves for `n`. */
function computeExponent(
  { velocity }: Knot,
  durationBeats: number,
  limitMeters = Infinity,
): number {
  const tangentLength = Math.hypot(velocity.x, velocity.y, velocity.z) * durationBeats;
  return Math.max(HERMITE_EXPONENT, tangentLength / (Math.E * limitMeters) - 0.5);
}
