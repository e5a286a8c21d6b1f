import { isVanilla } from './slots';
import { computeStartState } from './states';
import type { Siteswap } from './types';

/**
 * Returns the fewest throw values that lead from the end of `source` to the start of `target`,
 * each as written. No value is higher than the highest throw of the two patterns.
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
  const maxThrow = Math.max(source.maxThrow, target.maxThrow);

  const values: number[] = [];
  for (let beat = 0; beat < throwCount; beat++) {
    if (!landingBeats.includes(beat)) {
      values.push(0);
      continue;
    }
    const vacantBeats = targetBeats
      .map((targetBeat) => targetBeat + throwCount)
      .filter((targetBeat) => !landingBeats.includes(targetBeat));
    // When every vacant beat is out of reach, the object first lands where one is within reach.
    const [landingBeat] =
      vacantBeats[0] - beat <= maxThrow
        ? vacantBeats
        : vacantBeats
            .map((vacantBeat) => vacantBeat - maxThrow)
            .filter((intermediateBeat) => !landingBeats.includes(intermediateBeat));
    landingBeats.push(landingBeat);
    values.push(landingBeat - beat);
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
