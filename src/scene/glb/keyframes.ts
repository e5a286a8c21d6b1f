import { MathUtils } from 'three';

/** One translation, rotation or scale that changes with the beat. */
export interface Signal {
  /** Three components, or the four of a quaternion. */
  readValue(): number[];
  /** The largest error that interpolation may leave in any component. */
  tolerance: number;
}

export interface Keyframe {
  beat: number;
  value: number[];
}

/** A keyframe for each signal, all at one beat. */
type Sample = Keyframe[];

const MIN_SAMPLES_PER_BEAT = 8;
const MIN_INTERVAL_BEATS = 1 / 512;

function measureError(start: Keyframe, end: Keyframe, { beat, value }: Keyframe): number {
  const ratio = MathUtils.inverseLerp(start.beat, end.beat, beat);
  let maxError = 0;
  for (let index = 0; index < value.length; index++) {
    const error = start.value[index] * (1 - ratio) + end.value[index] * ratio - value[index];
    maxError = Math.max(maxError, error, -error);
  }
  return maxError;
}

/** q and -q are one rotation; a player that interpolates components needs the nearer of them. */
function alignQuaternion(value: number[], previous: number[]): number[] {
  const dotProduct = value.reduce((sum, component, index) => sum + component * previous[index], 0);
  return dotProduct < 0 ? value.map((component) => -component) : value;
}

/** The Douglas-Peucker algorithm. The result omits the first keyframe. */
function simplifyKeyframes(keyframes: Keyframe[], tolerance: number): Keyframe[] {
  const last = keyframes[keyframes.length - 1];
  let splitIndex = 0;
  let maxError = tolerance;
  for (let index = 1; index < keyframes.length - 1; index++) {
    const error = measureError(keyframes[0], last, keyframes[index]);
    if (error > maxError) {
      maxError = error;
      splitIndex = index;
    }
  }
  if (splitIndex === 0) return [last];
  return simplifyKeyframes(keyframes.slice(0, splitIndex + 1), tolerance).concat(
    simplifyKeyframes(keyframes.slice(splitIndex), tolerance),
  );
}

/**
 * Returns the keyframes of each signal from beat 0 to `beatCount`, and yields between short steps.
 * `seekBeat` must bring every signal to the given beat. Sampling is densest at catches and
 * releases, and each signal then keeps only the samples that it needs.
 */
export function* recordKeyframes(
  signals: Signal[],
  seekBeat: (beat: number) => void,
  beatCount: number,
): Generator<void, Keyframe[][]> {
  function takeSample(beat: number, previous?: Sample): Sample {
    seekBeat(beat);
    return signals.map((signal, index) => {
      const value = signal.readValue();
      const needsAlignment = previous && value.length === 4;
      return {
        beat,
        value: needsAlignment ? alignQuaternion(value, previous[index].value) : value,
      };
    });
  }

  /** Returns the samples after `start`, up to and including `end`. */
  function subdivideInterval(start: Sample, end: Sample): Sample[] {
    if (end[0].beat - start[0].beat <= MIN_INTERVAL_BEATS) return [end];
    const middle = takeSample((start[0].beat + end[0].beat) / 2, start);
    const isAccurate = signals.every(
      ({ tolerance }, index) => measureError(start[index], end[index], middle[index]) <= tolerance,
    );
    if (isAccurate) return [middle, end];
    return subdivideInterval(start, middle).concat(subdivideInterval(middle, end));
  }

  let start = takeSample(0);
  const tracks = start.map((keyframe) => [keyframe]);
  for (let beat = 0; beat < beatCount; beat++) {
    const samples = [start];
    for (let step = 1; step <= MIN_SAMPLES_PER_BEAT; step++) {
      const end = takeSample(beat + step / MIN_SAMPLES_PER_BEAT, start);
      samples.push(...subdivideInterval(start, end));
      start = end;
      yield;
    }
    signals.forEach(({ tolerance }, index) => {
      const keyframes = samples.map((sample) => sample[index]);
      tracks[index].push(...simplifyKeyframes(keyframes, tolerance));
    });
  }
  return tracks;
}
