import type { Siteswap } from '@/domain/siteswap';

import { computeLeastCommonMultiple } from './math';
import { createMotionParameters } from './motion/motion-parameters';
import type { MotionParameters } from './motion/motion-parameters';
import { createPatternSegment } from './schedule/throw-schedule';
import type { ThrowSchedule } from './schedule/throw-schedule';
import { fitSettings } from './settings';
import type { PatternSettings } from './settings';
import { computeBounds } from './timeline/bounds';
import type { Bounds } from './timeline/bounds';
import { createClip } from './timeline/clip';
import { createSection } from './timeline/section';
import type { Section } from './timeline/section';

/** The motion of a pattern, or of a sequence of patterns, at every beat. Immutable. */
export interface Simulation {
  /** In a sequence, the last pattern. */
  readonly siteswap: Siteswap;
  /** Fitted to the first pattern. */
  readonly settings: PatternSettings;
  readonly objectCount: number;
  /** Encloses the hands and the objects. */
  readonly bounds: Bounds;
  readonly parameters: MotionParameters;
  readonly schedule: ThrowSchedule;
  /** In order of `startBeat`. The first also extends backward, and the last never ends. */
  readonly sections: readonly Section[];
}

interface SimulationOptions {
  /** The throw value that sets gravity. For a sequence, pass the highest of all its patterns. */
  readonly maxThrow?: number;
}

export function createSimulation(
  siteswap: Siteswap,
  requestedSettings: PatternSettings,
  { maxThrow }: SimulationOptions = {},
): Simulation {
  const settings = fitSettings(requestedSettings, siteswap);
  const parameters = createMotionParameters(siteswap, settings, maxThrow);
  const schedule = [createPatternSegment(siteswap, 0, settings.startHand)];
  const clip = createClip(parameters, schedule, 0, countMotionBeats(siteswap, parameters));
  const trackIndices = clip.tracks.map((_, index) => index);
  return {
    siteswap,
    settings,
    objectCount: siteswap.objectCount,
    bounds: computeBounds([clip], parameters.handling),
    parameters,
    schedule,
    sections: [createSection(clip, trackIndices, settings.startHand)],
  };
}

/** Returns the beats after which both the throws and the hand style repeat. */
export function countMotionBeats({ schedule }: Siteswap, { style }: MotionParameters): number {
  return computeLeastCommonMultiple(schedule.length, style.steps.length);
}
