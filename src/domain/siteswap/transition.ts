import { isVanilla } from './slots';
import { computeStartState } from './states';
import type { Siteswap } from './types';

/**
 * Returns the fewest throw values that lead from the end of `source` to the start of `target`,
 * each as written. Each throw is as low as it can be, so none is higher than both patterns.
 */
export function findTransition(source: Siteswap, target: Siteswap): number[] {
  if (!isVanilla(source) || !isVanilla(target) || source.objectCount !== target.objectCount) {
    throw new Error(
      `source and target must be vanilla with equal objectCount, received ${source.notation} and ${target.notation}`,
    );
  }
  const landingBeats = listLandingBeats(source);
  const targetBeats = listLandingBeats(target);
  const throwCount = countTransitionThrows(landingBeats, targetBeats);

  function isVacant(beat: number): boolean {
    const isUsable = beat < throwCount || targetBeats.includes(beat - throwCount);
    return isUsable && !landingBeats.includes(beat);
  }

  const values = new Array<number>(throwCount).fill(0);
  for (let beat = 0; beat < throwCount; beat++) {
    if (!landingBeats.includes(beat)) continue;
    while (!isVacant(beat + values[beat])) values[beat]++;
    landingBeats.push(beat + values[beat]);
  }
  return values;
}

/** Each object that the transition does not throw must already be due on one of `targetBeats`. */
function countTransitionThrows(sourceBeats: number[], targetBeats: number[]): number {
  let count = 0;
  while (sourceBeats.some((beat) => beat >= count && !targetBeats.includes(beat - count))) count++;
  return count;
}

function listLandingBeats(siteswap: Siteswap): number[] {
  return computeStartState(siteswap).flatMap((count, beat) => (count > 0 ? [beat] : []));
}
