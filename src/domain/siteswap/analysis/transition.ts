import { formatValue } from '../format';
import { rotateItems } from '../rotation';
import { isVanilla } from '../slots';
import { computeStartState, listStates } from '../states';
import type { Siteswap } from '../types';

interface GroundTransitions {
  /** Notation of the throws from the ground state to `rotation`. Empty when none is needed. */
  readonly entry: string;
  /** Notation of the pattern, starting with the throw that follows `entry`. */
  readonly rotation: string;
  /** Notation of the throws from the end of `rotation` to the ground state. */
  readonly exit: string;
}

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
  return connectStates(computeStartState(source), computeStartState(target));
}

/**
 * Returns the transitions from the cascade or fountain and back, for the rotation that needs the
 * fewest throws in total. A tie goes to the earliest rotation. Returns `null` unless vanilla.
 */
export function findGroundTransitions(siteswap: Siteswap): GroundTransitions | null {
  if (!isVanilla(siteswap)) return null;
  const groundState = new Array<number>(siteswap.objectCount).fill(1);
  const candidates = listStates(siteswap).map((state) => ({
    entry: connectStates(groundState, state).map(formatValue).join(''),
    exit: connectStates(state, groundState).map(formatValue).join(''),
  }));
  const throwCounts = candidates.map(({ entry, exit }) => entry.length + exit.length);
  const startIndex = throwCounts.indexOf(Math.min(...throwCounts));
  return { ...candidates[startIndex], rotation: rotateItems(siteswap.tokens, startIndex).join('') };
}

function connectStates(sourceState: readonly number[], targetState: readonly number[]): number[] {
  const landingBeats = listLandingBeats(sourceState);
  const targetBeats = listLandingBeats(targetState);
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

function listLandingBeats(state: readonly number[]): number[] {
  return state.flatMap((count, beat) => (count > 0 ? [beat] : []));
}
