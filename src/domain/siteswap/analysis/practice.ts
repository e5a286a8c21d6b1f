import { formatNotation, formatValue } from '../format';
import { NOTATION_LIMITS } from '../limits';
import { listOrbits, type Orbit } from './orbits';
import { parseSiteswap, requireSiteswap } from '../parsing/parse';
import { formatCanonicalNotation } from '../rotation';
import { getSlotOffset, getThrow } from '../slots';
import type { Siteswap, SlotSequence, Throw } from '../types';

/** Some or all of the objects of one orbit. */
interface OrbitSelection {
  readonly orbit: Orbit;
  readonly objectCount: number;
}

/**
 * Returns a pattern for each object count up to `siteswap` itself. A step consists of whole orbits
 * where their sizes add up, and otherwise leaves some objects out of one orbit.
 */
export function listPracticeSteps(siteswap: Siteswap): Siteswap[] {
  const orbits = listOrbits(siteswap).sort(
    (first, second) => findHighestThrow(siteswap, second) - findHighestThrow(siteswap, first),
  );
  // Orbits of holds are left out of the subsets, so their objects are added last.
  const subsets = findSubsetsBySize(
    orbits.filter((orbit) => findHighestThrow(siteswap, orbit) > 0),
  );
  const steps: Siteswap[] = [];
  for (let objectCount = 1; objectCount < siteswap.objectCount; objectCount++) {
    const selections = selectObjects(subsets.get(objectCount) ?? orbits, objectCount);
    const step = createStep(siteswap, selections) ?? createFlash(siteswap.maxThrow, objectCount);
    if (step) steps.push(step);
  }
  return [...steps, siteswap];
}

/** Writes `siteswap` with the objects of `orbit` alone, in the same rotation: `501` or `030`. */
export function formatOrbit(siteswap: Siteswap, orbit: Orbit): string {
  return formatNotation(extractObjects(siteswap, [{ orbit, objectCount: orbit.objectCount }]));
}

/** Returns 0 for an orbit of holds. */
function findHighestThrow(siteswap: Siteswap, { positions }: Orbit): number {
  const orbitThrows = positions.map((position) => getThrow(siteswap, position));
  return Math.max(...orbitThrows.map(({ value, isHold }) => (isHold ? 0 : value)));
}

/** Maps each attainable total of objects to a subset of `orbits`, preferring the earlier ones. */
function findSubsetsBySize(orbits: readonly Orbit[]): Map<number, Orbit[]> {
  const subsets = new Map<number, Orbit[]>([[0, []]]);
  for (const orbit of orbits) {
    for (const [size, subset] of Array.from(subsets)) {
      const extendedSize = size + orbit.objectCount;
      if (!subsets.has(extendedSize)) subsets.set(extendedSize, [...subset, orbit]);
    }
  }
  return subsets;
}

/** Takes objects from `orbits` in order, so only the last selection can be partial. */
function selectObjects(orbits: readonly Orbit[], objectCount: number): OrbitSelection[] {
  const selections: OrbitSelection[] = [];
  let remainingCount = objectCount;
  for (const orbit of orbits) {
    if (remainingCount <= 0) break;
    selections.push({ orbit, objectCount: Math.min(orbit.objectCount, remainingCount) });
    remainingCount -= orbit.objectCount;
  }
  return selections;
}

/** Returns `null` when the step exceeds the limits of the notation. */
function createStep(siteswap: Siteswap, selections: readonly OrbitSelection[]): Siteswap | null {
  if (countRepetitions(selections) * siteswap.period > NOTATION_LIMITS.period) return null;
  const result = parseSiteswap(formatCanonicalNotation(extractObjects(siteswap, selections)));
  return result.ok ? result.siteswap : null;
}

/** One object takes as many periods to traverse its orbit as the orbit has objects. */
function countRepetitions(selections: readonly OrbitSelection[]): number {
  const { orbit, objectCount } = selections[selections.length - 1];
  return objectCount < orbit.objectCount ? orbit.objectCount : 1;
}

function extractObjects(siteswap: Siteswap, selections: readonly OrbitSelection[]): SlotSequence {
  const { rhythm, period } = siteswap;
  const repetitionCount = countRepetitions(selections);
  const slots = Array.from({ length: repetitionCount * period }, (): Throw[] => []);
  for (const selection of selections) {
    const { positions } = selection.orbit;
    for (const repetitionIndex of listStartRepetitions(siteswap, selection, repetitionCount)) {
      let slotIndex = repetitionIndex * period + positions[0].slotIndex;
      for (const position of positions) {
        const slotThrow = getThrow(siteswap, position);
        slots[slotIndex % slots.length].push(slotThrow);
        slotIndex += getSlotOffset(rhythm, slotIndex, slotThrow);
      }
    }
  }
  return { rhythm, slots };
}

/** Returns the repetitions of the pattern in which a selected object starts its orbit. */
function listStartRepetitions(
  siteswap: Siteswap,
  { orbit, objectCount }: OrbitSelection,
  repetitionCount: number,
): number[] {
  const indices = Array.from({ length: repetitionCount }, (_, index) => index);
  if (objectCount === orbit.objectCount) return indices;
  const isFountain =
    siteswap.period % 2 === 1 &&
    orbit.positions.every((position) => !getThrow(siteswap, position).isCrossing);
  // A fountain is learned one hand at a time: `40` rather than `4400`.
  if (isFountain) indices.sort((first, second) => (first % 2) - (second % 2) || first - second);
  return indices.slice(0, objectCount);
}

/** Returns a pattern of `value` and 0s, such as `7700000`, or `null` if `objectCount > value`. */
function createFlash(value: number, objectCount: number): Siteswap | null {
  if (objectCount > value) return null;
  const flash = requireSiteswap(formatValue(value).repeat(objectCount).padEnd(value, '0'));
  return requireSiteswap(formatCanonicalNotation(flash));
}
