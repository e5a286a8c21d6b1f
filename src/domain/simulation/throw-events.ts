import type { Hand, Throw } from '@/domain/siteswap';

import { findActiveItem, getSegmentBeat } from './schedule/throw-schedule';
import type { Simulation } from './simulation';
import { getBeatOffset, getThrowMotion } from './timeline/section';

/** One throw or hold by a specific object. */
export interface ThrowEvent extends Throw {
  readonly beat: number;
  readonly hand: Hand;
  readonly objectIndex: number;
  /** The beat of the object's next throw: `beat + value`. The catch is `dwellRatio` earlier. */
  readonly landingBeat: number;
  readonly landingHand: Hand;
  /** As `getTokenIndex`. */
  readonly tokenIndex: number;
}

/** Returns the throws and holds in `[startBeat, endBeat)`, in order of beat. */
export function listThrows(
  simulation: Simulation,
  startBeat: number,
  endBeat: number,
): ThrowEvent[] {
  const events: ThrowEvent[] = [];
  // Adding 0 turns the -0 that `Math.ceil` returns for a small negative number into 0.
  for (let beat = Math.ceil(startBeat) + 0; beat < endBeat; beat++) {
    const section = findActiveItem(simulation.sections, beat);
    const beatOffset = getBeatOffset(section, beat);
    for (let objectIndex = 0; objectIndex < simulation.objectCount; objectIndex++) {
      const motion = getThrowMotion(section, objectIndex, beat, beatOffset);
      if (motion.beat + beatOffset !== beat) continue;
      const { value, isCrossing, isHold } = motion.scheduled;
      events.push({
        beat,
        hand: motion.hand,
        objectIndex,
        value,
        isCrossing,
        isHold,
        landingBeat: beat + value,
        landingHand: motion.landingHand,
        tokenIndex: getTokenIndex(simulation, beat),
      });
    }
  }
  return events;
}

/** Returns the index into the playing pattern's `tokens` or, in a transition, into its throws. */
export function getTokenIndex({ schedule }: Simulation, beat: number): number {
  return getSegmentBeat(schedule, Math.floor(beat)).tokenIndex;
}
