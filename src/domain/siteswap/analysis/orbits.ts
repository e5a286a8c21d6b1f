import { getThrow, groupArrivals, listThrowPositions } from '../slots';
import type { Siteswap, Throw, ThrowPosition } from '../types';

/** The throws that one group of objects makes, and no other object does. */
export interface Orbit {
  readonly objectCount: number;
  /** In the order in which each object makes them. */
  readonly positions: readonly ThrowPosition[];
}

/**
 * For each throw of `siteswap.slots`, returns the next throw of the same object. The notation
 * leaves that open in a multiplex: here a held object stays held, and the others keep their order
 * by height, which gives the same result in every rotation.
 */
function linkThrows(siteswap: Siteswap): ThrowPosition[][] {
  function comparePositions(first: ThrowPosition, second: ThrowPosition): number {
    const rankDifference =
      rankThrow(getThrow(siteswap, first)) - rankThrow(getThrow(siteswap, second));
    return rankDifference || first.throwIndex - second.throwIndex;
  }

  const nextPositions = siteswap.slots.map((slot) => new Array<ThrowPosition>(slot.length));
  groupArrivals(siteswap).forEach((arrivals, slotIndex) => {
    const departures = arrivals.map((_, throwIndex) => ({ slotIndex, throwIndex }));
    departures.sort(comparePositions);
    arrivals.sort(comparePositions).forEach((arrival, index) => {
      nextPositions[arrival.slotIndex][arrival.throwIndex] = departures[index];
    });
  });
  return nextPositions;
}

/** Returns the orbits in the order of their first written throws. */
export function listOrbits(siteswap: Siteswap): Orbit[] {
  const nextPositions = linkThrows(siteswap);
  const isVisited = siteswap.slots.map((slot) => slot.map(() => false));
  const orbits: Orbit[] = [];
  for (const firstPosition of listThrowPositions(siteswap)) {
    const positions: ThrowPosition[] = [];
    let valueSum = 0;
    let position = firstPosition;
    while (!isVisited[position.slotIndex][position.throwIndex]) {
      isVisited[position.slotIndex][position.throwIndex] = true;
      positions.push(position);
      valueSum += getThrow(siteswap, position).value;
      position = nextPositions[position.slotIndex][position.throwIndex];
    }
    if (positions.length > 0) orbits.push({ objectCount: valueSum / siteswap.period, positions });
  }
  return orbits;
}

/** Orders the throws of one hand: holds first, then by height. */
export function rankThrow({ value, isCrossing, isHold }: Throw): number {
  return isHold ? 0 : 2 * value + Number(isCrossing);
}
