import type { Hand } from '@/domain/siteswap';

import type { Clip, ThrowMotion } from './clip';
import { computeModulo } from '../math';

/** A clip that repeats from its `startBeat` until the next section starts. */
export interface Section {
  readonly startBeat: number;
  readonly clip: Clip;
  /** For each object, the track that it follows in each repetition of `clip`, cyclically. */
  readonly trackCycles: readonly (readonly number[])[];
}

/** `firstTrackIndices` holds the track of each object in the first repetition of `clip`. */
export function createSection(
  clip: Clip,
  firstTrackIndices: readonly number[],
  startHand: Hand,
): Section {
  const lastMotions = clip.tracks.map((track) => track[clip.beatCount - 1]);
  const nextTrackIndices = rankByNextThrow(lastMotions, startHand);
  const trackCycles = firstTrackIndices.map((firstIndex) => {
    const cycle = [firstIndex];
    let trackIndex = nextTrackIndices[firstIndex];
    while (trackIndex !== firstIndex) {
      cycle.push(trackIndex);
      trackIndex = nextTrackIndices[trackIndex];
    }
    return cycle;
  });
  return { startBeat: clip.startBeat, clip, trackCycles };
}

/** Returns the track on which each of `motions` continues in a clip that starts after them. */
export function rankByNextThrow(motions: readonly ThrowMotion[], startHand: Hand): number[] {
  const sortedMotions = [...motions].sort(
    (first, second) =>
      first.beat + first.scheduled.value - (second.beat + second.scheduled.value) ||
      Number(second.landingHand === startHand) - Number(first.landingHand === startHand) ||
      first.scheduled.landingGripIndex - second.scheduled.landingGripIndex,
  );
  return motions.map((motion) => sortedMotions.indexOf(motion));
}

/** Returns the whole beats to subtract from `beat` to bring it into the range of the clip. */
export function getBeatOffset({ startBeat, clip }: Section, beat: number): number {
  return Math.floor((Math.floor(beat) - startBeat) / clip.beatCount) * clip.beatCount;
}

/** `beatOffset` is the result of `getBeatOffset` for `beat`. */
export function getThrowMotion(
  section: Section,
  objectIndex: number,
  beat: number,
  beatOffset: number,
): ThrowMotion {
  const { clip, startBeat } = section;
  const cycle = section.trackCycles[objectIndex];
  const trackIndex = cycle[computeModulo(beatOffset / clip.beatCount, cycle.length)];
  return clip.tracks[trackIndex][Math.floor(beat) - beatOffset - startBeat];
}
