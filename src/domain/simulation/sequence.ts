import { findTransition, MAX_THROW_VALUE } from '@/domain/siteswap';
import type { Hand, Siteswap } from '@/domain/siteswap';

import {
  createPatternSegment,
  createTransitionSegment,
  findActiveItem,
  getOppositeHand,
} from './schedule/throw-schedule';
import { SETTING_RANGES } from './settings';
import { countMotionBeats } from './simulation';
import type { Simulation } from './simulation';
import { computeBounds } from './timeline/bounds';
import { createClip, CURVE_MARGIN_BEATS } from './timeline/clip';
import type { Clip } from './timeline/clip';
import { createSection, getBeatOffset, getThrowMotion, rankByNextThrow } from './timeline/section';
import type { Section } from './timeline/section';

/** The hands start to prepare a throw less than this many beats before its release. */
export const ANTICIPATION_BEATS = 3;
/** After this many beats of a pattern, no flight or hand curve depends on earlier throws. */
const SETTLING_BEATS = MAX_THROW_VALUE + CURVE_MARGIN_BEATS;
/** Motion is kept for the longest trace. */
const MOTION_HISTORY_BEATS = SETTING_RANGES.traceBeats.max + 1;
/** Throws are kept as far back as `createClip` reads them. */
const SCHEDULE_HISTORY_BEATS = 2 * MAX_THROW_VALUE + CURVE_MARGIN_BEATS;

interface AppendedPattern {
  readonly simulation: Simulation;
  /** The beat of the first transition throw. Equal to `startBeat` when none is needed. */
  readonly transitionBeat: number;
  /** The beat of the first throw of the appended pattern. */
  readonly startBeat: number;
}

/**
 * Returns a simulation that leaves the last pattern of `simulation` at the first end of a period
 * that is at least `ANTICIPATION_BEATS` after `currentBeat`, makes the fewest transition throws
 * and then repeats `siteswap`. Both patterns are vanilla with the same `objectCount`. The motion
 * of the `MOTION_HISTORY_BEATS` up to `currentBeat` is unchanged, and older motion is dropped.
 */
export function appendPattern(
  simulation: Simulation,
  siteswap: Siteswap,
  currentBeat: number,
): AppendedPattern {
  const { parameters, settings } = simulation;
  const transitionValues = findTransition(simulation.siteswap, siteswap);
  const transitionBeat = findTransitionBeat(simulation, currentBeat);
  const startBeat = transitionBeat + transitionValues.length;
  const schedule = [
    ...dropHistory(simulation.schedule, currentBeat - SCHEDULE_HISTORY_BEATS),
    createTransitionSegment(
      transitionValues,
      transitionBeat,
      getThrowingHand(simulation, transitionBeat),
    ),
    createPatternSegment(siteswap, startBeat, getThrowingHand(simulation, startBeat)),
  ];

  const bridgeBeat = transitionBeat - ANTICIPATION_BEATS;
  const steadyBeat = startBeat + SETTLING_BEATS;
  const bridgeClip = createClip(parameters, schedule, bridgeBeat, steadyBeat - bridgeBeat);
  const steadyClip = createClip(
    parameters,
    schedule,
    steadyBeat,
    countMotionBeats(siteswap, parameters),
  );
  const sections = dropHistory(simulation.sections, currentBeat - MOTION_HISTORY_BEATS).filter(
    (section, index) => index === 0 || section.startBeat < bridgeBeat,
  );
  for (const clip of [bridgeClip, steadyClip]) {
    sections.push(createNextSection(sections, clip, settings.startHand));
  }

  const upcomingClips = dropHistory(sections, currentBeat).map(({ clip }) => clip);
  const bounds = computeBounds(upcomingClips, parameters.handling);
  return {
    simulation: { ...simulation, siteswap, schedule, sections, bounds },
    transitionBeat,
    startBeat,
  };
}

function findTransitionBeat(
  { schedule, siteswap: { period } }: Simulation,
  currentBeat: number,
): number {
  const { startBeat } = schedule[schedule.length - 1];
  const periodCount = Math.ceil((currentBeat + ANTICIPATION_BEATS - startBeat) / period);
  return startBeat + Math.max(periodCount, 0) * period;
}

function getThrowingHand({ settings: { startHand } }: Simulation, beat: number): Hand {
  return beat % 2 === 0 ? startHand : getOppositeHand(startHand);
}

/** Removes the items that have ended by `beat`. */
function dropHistory<Item extends { readonly startBeat: number }>(
  items: readonly Item[],
  beat: number,
): Item[] {
  return items.slice(items.indexOf(findActiveItem(items, beat)));
}

/** Gives each object the track of `clip` that continues its last throw in `sections`. */
function createNextSection(sections: readonly Section[], clip: Clip, startHand: Hand): Section {
  const beat = clip.startBeat - 1;
  const section = findActiveItem(sections, beat);
  const motions = section.trackCycles.map((_, objectIndex) =>
    getThrowMotion(section, objectIndex, beat, getBeatOffset(section, beat)),
  );
  return createSection(clip, rankByNextThrow(motions, startHand), startHand);
}
