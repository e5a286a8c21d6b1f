import type { HandKeyframe, HandVelocity } from './hand-keyframes';
import type { Placement } from './placement';

/** A keyframe with the values that both adjacent curves share. */
interface Knot {
  readonly keyframe: HandKeyframe;
  readonly velocity: HandVelocity;
  /** Whether the hand holds several objects on either side of the keyframe. */
  readonly isMultiplex: boolean;
}

/**
 * A cubic Bézier curve whose handles have a limited length, which keeps a scoop round and within
 * reach. Where a handle is shortened, the hand runs along the curve faster by the same factor, so
 * it has exactly the knot's velocity at each end.
 */
export interface HandCurve {
  readonly startBeat: number;
  readonly endBeat: number;
  readonly start: Knot;
  readonly end: Knot;
  /** The factor by which each handle is shortened. At least 1. */
  readonly startRate: number;
  readonly endRate: number;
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
      startRate: computeRate(start, durationBeats, start.keyframe.contact?.departureLimitMeters),
      endRate: computeRate(end, durationBeats, end.keyframe.contact?.approachLimitMeters),
    };
  });
}

/** Writes the hand's placement at `beat`, which lies within `curve`, to `target`. */
export function sampleHandCurve(curve: HandCurve, beat: number, target: Placement): void {
  const durationBeats = curve.endBeat - curve.startBeat;
  const progress = computeProgress(curve, (beat - curve.startBeat) / durationBeats);
  const remainder = 1 - progress;
  const endWeight = progress * progress * (3 - 2 * progress);
  const startWeight = 1 - endWeight;
  const tangentWeight = durationBeats * progress * remainder;
  const departureWeight = (tangentWeight * remainder) / curve.startRate;
  const approachWeight = -(tangentWeight * progress) / curve.endRate;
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

function createKnot(previous: HandKeyframe, keyframe: HandKeyframe, next: HandKeyframe): Knot {
  const isMultiplex = previous.heldCount > 1 || keyframe.heldCount > 1;
  if (keyframe.contact) return { keyframe, velocity: keyframe.contact.velocity, isMultiplex };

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
    isMultiplex,
  };
}

function computeRate({ velocity }: Knot, durationBeats: number, limitMeters = Infinity): number {
  const handleLength = (Math.hypot(velocity.x, velocity.y, velocity.z) * durationBeats) / 3;
  return Math.max(1, handleLength / limitMeters);
}

/** A rational quadratic that rises monotonically from 0 to 1, with the curve's rates as end slopes. */
function computeProgress({ startRate, endRate }: HandCurve, elapsedRatio: number): number {
  const blend = elapsedRatio * (1 - elapsedRatio);
  return (
    (elapsedRatio * elapsedRatio + startRate * blend) / (1 + (startRate + endRate - 2) * blend)
  );
}
