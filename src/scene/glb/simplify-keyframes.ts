import type { Quaternion } from '@/domain/simulation';

import type { ChannelSource, Keyframe } from './channel';

type Accuracy = Pick<ChannelSource, 'path' | 'tolerance'>;

/** Above this dot product, Viro interpolates two quaternions linearly instead of spherically. */
const MAX_SLERP_DOT_PRODUCT = 0.95;
/** A player takes the shorter arc, so two keyframes must be less than half a turn apart. */
const MIN_SLERP_DOT_PRODUCT = 0.05;

export function computeDotProduct(first: Quaternion, second: Quaternion): number {
  return first.x * second.x + first.y * second.y + first.z * second.z + first.w * second.w;
}

/** Returns whether a player reproduces every sample between two indices from those two alone. */
export function isSegmentAccurate(
  samples: readonly Keyframe[],
  startIndex: number,
  endIndex: number,
  { path, tolerance }: Accuracy,
): boolean {
  const start = samples[startIndex];
  const end = samples[endIndex];
  const dotProduct = path === 'rotation' ? computeDotProduct(start, end) : 1;
  if (dotProduct < MIN_SLERP_DOT_PRODUCT) return false;
  const slerpAngle = dotProduct <= MAX_SLERP_DOT_PRODUCT ? Math.acos(dotProduct) : 0;

  for (let index = startIndex + 1; index < endIndex; index++) {
    const sample = samples[index];
    const ratio = (sample.beat - start.beat) / (end.beat - start.beat);
    const startWeight = slerpAngle > 0 ? computeSlerpWeight(1 - ratio, slerpAngle) : 1 - ratio;
    const endWeight = slerpAngle > 0 ? computeSlerpWeight(ratio, slerpAngle) : ratio;
    const errorX = start.x * startWeight + end.x * endWeight - sample.x;
    const errorY = start.y * startWeight + end.y * endWeight - sample.y;
    const errorZ = start.z * startWeight + end.z * endWeight - sample.z;
    const errorW = start.w * startWeight + end.w * endWeight - sample.w;
    const squaredError = errorX * errorX + errorY * errorY + errorZ * errorZ + errorW * errorW;
    if (squaredError > tolerance * tolerance) return false;
  }
  return true;
}

/** Drops the samples that interpolation reproduces. The result omits the first sample. */
export function simplifyKeyframes(samples: readonly Keyframe[], accuracy: Accuracy): Keyframe[] {
  const keyframes: Keyframe[] = [];
  let index = 0;
  while (index < samples.length - 1) {
    index = findSegmentEnd(samples, index, accuracy);
    keyframes.push(samples[index]);
  }
  return keyframes;
}

function computeSlerpWeight(ratio: number, angle: number): number {
  return Math.sin(ratio * angle) / Math.sin(angle);
}

/** Finds, by bisection, the end of the longest accurate segment from `startIndex`. */
function findSegmentEnd(
  samples: readonly Keyframe[],
  startIndex: number,
  accuracy: Accuracy,
): number {
  const lastIndex = samples.length - 1;
  if (isSegmentAccurate(samples, startIndex, lastIndex, accuracy)) return lastIndex;
  let accurateIndex = startIndex + 1;
  let inaccurateIndex = lastIndex;
  while (inaccurateIndex - accurateIndex > 1) {
    const middleIndex = Math.floor((accurateIndex + inaccurateIndex) / 2);
    if (isSegmentAccurate(samples, startIndex, middleIndex, accuracy)) accurateIndex = middleIndex;
    else inaccurateIndex = middleIndex;
  }
  return accurateIndex;
}
