import {
  computeDotProduct,
  type Keyframe,
  measureError,
  simplifyKeyframes,
} from './simplify-keyframes';

/** One translation, rotation or scale that changes with the beat. */
export interface Signal {
  readValue(): Keyframe['value'];
  /** The largest error that interpolation may leave. */
  tolerance: number;
}

/** A keyframe for each signal, all at one beat. */
type Sample = Keyframe[];

const MIN_SAMPLES_PER_BEAT = 8;
const MIN_INTERVAL_BEATS = 1 / 512;
/** Samples are simplified in batches, which bounds the memory and the length of a step. */
const BATCH_BEAT_COUNT = 6;

/** A longer clip spends the whole 1 cm error budget, to keep the file small. */
const MAX_PRECISE_BEAT_COUNT = 192;
const LONG_CLIP_TOLERANCE_FACTOR = 2.4;

/** q and -q are one rotation; errors are measured against the nearer of them. */
function alignQuaternion(value: number[], previous: number[]): number[] {
  return computeDotProduct(value, previous) < 0 ? value.map((component) => -component) : value;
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

  const toleranceFactor = beatCount > MAX_PRECISE_BEAT_COUNT ? LONG_CLIP_TOLERANCE_FACTOR : 1;
  let start = takeSample(0);
  const tracks = start.map((keyframe) => [keyframe]);
  while (start[0].beat < beatCount) {
    const batchEndBeat = Math.min(start[0].beat + BATCH_BEAT_COUNT, beatCount);
    const samples = [start];
    while (start[0].beat < batchEndBeat) {
      const end = takeSample(start[0].beat + 1 / MIN_SAMPLES_PER_BEAT, start);
      samples.push(...subdivideInterval(start, end));
      start = end;
      yield;
    }
    for (const [index, { tolerance }] of signals.entries()) {
      const keyframes = samples.map((sample) => sample[index]);
      tracks[index].push(...simplifyKeyframes(keyframes, tolerance * toleranceFactor));
      yield;
    }
  }
  return tracks;
}
