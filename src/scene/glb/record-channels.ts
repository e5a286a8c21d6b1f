import type { Simulation } from '@/domain/simulation';

import type { Channel } from './channel';
import { ChannelSampler, type Sample } from './channel-sampler';
import { simplifyKeyframes } from './simplify-keyframes';

const MAX_INTERVAL_BEATS = 1 / 8;
/** Samples are simplified in batches, which bounds the memory and the duration of a step. */
const BATCH_BEAT_COUNT = 6;

/** A longer clip has larger tolerances, still within 1 cm, which keeps the file under 3 MB. */
const MAX_PRECISE_BEAT_COUNT = 192;
const LONG_CLIP_TOLERANCE_FACTOR = 2.4;

/** Returns the keyframes of the first `beatCount` beats, and yields between short steps. */
export function* recordChannels(
  simulation: Simulation,
  beatCount: number,
): Generator<void, Channel[]> {
  const toleranceFactor = beatCount > MAX_PRECISE_BEAT_COUNT ? LONG_CLIP_TOLERANCE_FACTOR : 1;
  const sampler = new ChannelSampler(simulation);
  let start = sampler.takeSample(0);
  const channels = sampler.sources.map(({ nodeIndex, path }, index) => ({
    nodeIndex,
    path,
    keyframes: [start.keyframes[index]],
  }));

  while (start.beat < beatCount) {
    const endBeat = Math.min(start.beat + BATCH_BEAT_COUNT, beatCount);
    const samples = yield* sampleBatch(sampler, start, endBeat);
    for (const [index, { path, tolerance }] of sampler.sources.entries()) {
      const keyframes = samples.map((sample) => sample.keyframes[index]);
      const accuracy = { path, tolerance: tolerance * toleranceFactor };
      channels[index].keyframes.push(...simplifyKeyframes(keyframes, accuracy));
      yield;
    }
    start = samples[samples.length - 1];
  }
  return channels;
}

/** Returns the samples from `start` to `endBeat`, both included. */
function* sampleBatch(
  sampler: ChannelSampler,
  start: Sample,
  endBeat: number,
): Generator<void, Sample[]> {
  const samples = [start];
  let previous = start;
  while (previous.beat < endBeat) {
    const next = sampler.takeSample(previous.beat + MAX_INTERVAL_BEATS, previous);
    samples.push(...sampler.subdivideInterval(previous, next));
    previous = next;
    yield;
  }
  return samples;
}
