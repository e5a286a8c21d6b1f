import type { Hand } from '@/domain/siteswap';

import type { Clip, ThrowMotion } from './clip';
import { getBeatOffset, getThrowMotion } from './section';
import { SIDE_SIGNS } from '../dimensions';
import { sampleFlight } from '../motion/flight';
import { sampleHandCurve } from '../motion/hand-path';
import type { HandCurve } from '../motion/hand-path';
import { applyGrip } from '../motion/object-handling';
import type { ObjectHandling } from '../motion/object-handling';
import { createPlacement } from '../motion/placement';
import type { Placement } from '../motion/placement';
import { findActiveItem } from '../schedule/throw-schedule';
import type { Simulation } from '../simulation';

/** Reused so that sampling allocates nothing. It is fully written before each read. */
const scratchPlacement = createPlacement();

/** `clipBeat` lies in the range of `clip`; rounding may put it on the end. */
export function findHandCurve(clip: Clip, hand: Hand, clipBeat: number): HandCurve {
  const { curvesByBeat } = clip.handTracks[hand];
  const curves =
    curvesByBeat[Math.floor(clipBeat) - clip.startBeat] ?? curvesByBeat[clip.beatCount - 1];
  return findActiveItem(curves, clipBeat);
}

/** Writes the object's placement at `clipBeat` to `target` and returns whether it is in flight. */
export function sampleThrowMotion(
  clip: Clip,
  handling: ObjectHandling,
  motion: ThrowMotion,
  clipBeat: number,
  target: Placement,
): boolean {
  const { flight, landingHand } = motion;
  const elapsedBeats = clipBeat - motion.beat;
  if (flight && elapsedBeats < flight.airtimeBeats) {
    sampleFlight(flight, elapsedBeats, target);
    return true;
  }
  sampleHandCurve(findHandCurve(clip, landingHand, clipBeat), clipBeat, target);
  applyGrip(target, handling, SIDE_SIGNS[landingHand], motion.scheduled.landingGripIndex);
  return false;
}

/**
 * Writes x, y and z of one object at `sampleCount` beats to `target`.
 * `stepBeats` may be negative. The tables are consulted once per whole beat.
 */
export function sampleObjectPath(
  simulation: Simulation,
  objectIndex: number,
  startBeat: number,
  stepBeats: number,
  sampleCount: number,
  target: Float32Array,
): void {
  const { handling } = simulation.parameters;
  const placement = scratchPlacement;
  let sampleIndex = 0;
  let targetIndex = 0;
  let beat = startBeat;
  while (sampleIndex < sampleCount) {
    const wholeBeat = Math.floor(beat);
    const section = findActiveItem(simulation.sections, wholeBeat);
    const beatOffset = getBeatOffset(section, wholeBeat);
    const motion = getThrowMotion(section, objectIndex, wholeBeat, beatOffset);
    do {
      sampleThrowMotion(section.clip, handling, motion, beat - beatOffset, placement);
      target[targetIndex++] = placement.x;
      target[targetIndex++] = placement.y;
      target[targetIndex++] = placement.z;
      sampleIndex++;
      beat = startBeat + sampleIndex * stepBeats;
    } while (sampleIndex < sampleCount && beat >= wholeBeat && beat < wholeBeat + 1);
  }
}
