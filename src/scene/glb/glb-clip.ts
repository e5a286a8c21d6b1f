import { type ClosedLoop, findClosedLoop, type PatternSettings } from '@/domain/simulation';
import type { Siteswap } from '@/domain/siteswap';

/** The name of the only animation in an exported file. */
export const GLB_CLIP_NAME = 'juggle';

/** An AR player can drop a frame when it restarts a clip, so a short loop is repeated. */
const MIN_CLIP_BEAT_COUNT = 12;

/** When the colours take longer to return to their positions, objects are coloured by orbit. */
const MAX_COLOR_CYCLE_BEAT_COUNT = 96;

/** Returns the length of the clip that `exportGlb` writes, and the colours of its objects. */
export function findGlbLoop(siteswap: Siteswap, settings: PatternSettings): ClosedLoop {
  const { beatCount, colors } = findClosedLoop(siteswap, settings, MAX_COLOR_CYCLE_BEAT_COUNT);
  return { colors, beatCount: beatCount * Math.ceil(MIN_CLIP_BEAT_COUNT / beatCount) };
}
