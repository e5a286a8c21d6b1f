export interface Keyframe {
  beat: number;
  /** Three components, or the four of a quaternion. */
  value: number[];
}

/** Above this dot product, Viro interpolates two quaternions linearly instead of spherically. */
const MAX_SLERP_DOT_PRODUCT = 0.95;
/** A player takes the shorter arc, so two keyframes must be less than half a turn apart. */
const MIN_SLERP_DOT_PRODUCT = 0.05;

export function computeDotProduct(first: number[], second: number[]): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2] + first[3] * second[3];
}

/** Returns the distance between `sample` and what a player interpolates from `start` to `end`. */
export function measureError(start: Keyframe, end: Keyframe, sample: Keyframe): number {
  const { beat, value } = sample;
  let endWeight = (beat - start.beat) / (end.beat - start.beat);
  let startWeight = 1 - endWeight;
  const dotProduct = value.length === 4 ? computeDotProduct(start.value, end.value) : 1;
  if (dotProduct < MIN_SLERP_DOT_PRODUCT) return Infinity;
  if (dotProduct <= MAX_SLERP_DOT_PRODUCT) {
    const angle = Math.acos(dotProduct);
    startWeight = Math.sin(startWeight * angle) / Math.sin(angle);
    endWeight = Math.sin(endWeight * angle) / Math.sin(angle);
  }
  let squaredError = 0;
  for (let index = 0; index < value.length; index++) {
    const error = start.value[index] * startWeight + end.value[index] * endWeight - value[index];
    squaredError += error * error;
  }
  return Math.sqrt(squaredError);
}

/**
 * Drops the samples that interpolation reproduces within `tolerance`. Each keyframe is found by
 * bisection, as far as possible from the one before. The result omits the first sample.
 */
export function simplifyKeyframes(samples: Keyframe[], tolerance: number): Keyframe[] {
  function isSegmentAccurate(startIndex: number, endIndex: number): boolean {
    for (let index = startIndex + 1; index < endIndex; index++) {
      const error = measureError(samples[startIndex], samples[endIndex], samples[index]);
      if (error > tolerance) return false;
    }
    return true;
  }

  function findSegmentEnd(startIndex: number): number {
    let accurateIndex = startIndex + 1;
    let inaccurateIndex = samples.length - 1;
    if (isSegmentAccurate(startIndex, inaccurateIndex)) return inaccurateIndex;
    while (inaccurateIndex - accurateIndex > 1) {
      const middleIndex = Math.floor((accurateIndex + inaccurateIndex) / 2);
      if (isSegmentAccurate(startIndex, middleIndex)) accurateIndex = middleIndex;
      else inaccurateIndex = middleIndex;
    }
    return accurateIndex;
  }

  const keyframes: Keyframe[] = [];
  let index = 0;
  while (index < samples.length - 1) {
    index = findSegmentEnd(index);
    keyframes.push(samples[index]);
  }
  return keyframes;
}
