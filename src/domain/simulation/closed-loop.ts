import type { Siteswap } from '@/domain/siteswap';

import { computeLeastCommonMultiple } from './math';
import { listOrbitColors } from './object-orbits';
import type { PatternSettings } from './settings';
import { createSimulation } from './simulation';
import type { Simulation } from './simulation';

/**
 * The picture at `beatCount` equals the picture at beat 0 when the objects have `colors`. Objects
 * of equal color may have exchanged positions.
 */
export interface ClosedLoop {
  readonly beatCount: number;
  readonly colors: string[];
}

/**
 * Returns the shortest loop with the colors of `settings`. When that exceeds `maxBeatCount`,
 * returns the shortest loop of the motion, colored by orbit, even if it is still longer.
 */
export function findClosedLoop(
  siteswap: Siteswap,
  settings: PatternSettings,
  maxBeatCount: number,
): ClosedLoop {
  const simulation = createSimulation(siteswap, settings);
  const motionBeatCount = simulation.sections[0].clip.beatCount;
  const beatCount = countColorCycleBeats(simulation);
  return beatCount <= Math.max(maxBeatCount, motionBeatCount)
    ? { beatCount, colors: simulation.settings.colors }
    : { beatCount: motionBeatCount, colors: listOrbitColors(siteswap) };
}

/** Returns the beats after which every position has its first color again. */
function countColorCycleBeats({ sections: [{ clip, trackCycles }], settings }: Simulation): number {
  const repetitionCount = trackCycles
    .map((cycle) => findShortestPeriod(cycle.map((trackIndex) => settings.colors[trackIndex])))
    .reduce(computeLeastCommonMultiple);
  return repetitionCount * clip.beatCount;
}

function findShortestPeriod(colors: readonly string[]): number {
  let period = 1;
  while (colors.some((color, index) => color !== colors[(index + period) % colors.length])) {
    period++;
  }
  return period;
}
