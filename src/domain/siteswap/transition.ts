import { computeStartState } from './states';
import type { Siteswap } from './types';

export function isVanilla({ rhythm, hasMultiplex }: Siteswap): boolean {
  return rhythm === 'async' && !hasMultiplex;
}

/**
 * Returns the fewest throw values that lead from the end of `source` to the start of `target`,
 * each as written. Objects land in the order of their throws, which keeps the throws low: none is
 * higher than `target.maxThrow`.
 */
export function findTransition(source: Siteswap, target: Siteswap): number[] {
  if (!isVanilla(source) || !isVanilla(target) || source.objectCount !== target.objectCount) {
    throw new Error(
      `source and target must be vanilla with equal objectCount, received ${source.notation} and ${target.notation}`,
    );
  }
  const sourceBeats = listLandingBeats(source);
  const targetBeats = listLandingBeats(target);

  // Every object that is still in flight after the transition must already be due where `target` needs one.
  let throwCount = 0;
  while (
    sourceBeats.some((beat) => beat >= throwCount && !targetBeats.includes(beat - throwCount))
  ) {
    throwCount++;
  }

  const vacantBeats = targetBeats
    .map((beat) => beat + throwCount)
    .filter((beat) => !sourceBeats.includes(beat));
  const values = new Array<number>(throwCount).fill(0);
  vacantBeats.forEach((landingBeat, index) => {
    values[sourceBeats[index]] = landingBeat - sourceBeats[index];
  });
  return values;
}

function listLandingBeats(siteswap: Siteswap): number[] {
  return computeStartState(siteswap).flatMap((count, beat) => (count > 0 ? [beat] : []));
}
