import { createThrow, listOrbits, rankThrow } from '@/domain/siteswap';
import type { Siteswap, Throw, ThrowPosition } from '@/domain/siteswap';

/** More lanes would not fit between the chest and the end of the arm's reach. */
const MAX_DEPTH_LANE_COUNT = 4;
/** The fraction of the lanes' spread that is toward the body, where there is less room. */
const NEAR_SPREAD_RATIO = 0.38;

export interface ScheduledThrow extends Throw {
  /** Position of the object in the throwing hand. Held objects come first, so they never shift. */
  readonly gripIndex: number;
  readonly landingGripIndex: number;
  /** Distance of the flight in front of the usual plane, in lanes; may be fractional. */
  readonly depthLane: number;
  /** True for the straight throws of a box, which have no other object to avoid. */
  readonly isColumn: boolean;
}

/** Returns `siteswap.slots` in grip order, with grip indices that keep each object in its orbit. */
export function listScheduledSlots(siteswap: Siteswap): ScheduledThrow[][] {
  const slots = siteswap.slots.map((): ScheduledThrow[] => []);
  const depthLanes = assignDepthLanes(siteswap);
  const hasColumns = isBox(siteswap);
  for (const { positions } of listOrbits(siteswap)) {
    positions.forEach((position, index) => {
      const writtenThrow = siteswap.slots[position.slotIndex][position.throwIndex];
      const gripIndex = getGripIndex(siteswap, position);
      slots[position.slotIndex][gripIndex] = {
        ...writtenThrow,
        gripIndex,
        landingGripIndex: getGripIndex(siteswap, positions[(index + 1) % positions.length]),
        depthLane: depthLanes.get(rankThrow(writtenThrow)) ?? 0,
        isColumn: hasColumns && isHighThrow(writtenThrow),
      };
    });
  }
  return slots;
}

/** `value` is a vanilla throw of 1 or more. */
export function createTransitionThrow(value: number): ScheduledThrow {
  return {
    ...createThrow('async', 0, value),
    gripIndex: 0,
    landingGripIndex: 0,
    depthLane: 0,
    isColumn: false,
  };
}

/** Orders a hand's objects as `listOrbits` pairs arrivals with throws: holds, then low to high. */
export function getGripIndex(
  { slots }: Siteswap,
  { slotIndex, throwIndex }: ThrowPosition,
): number {
  const ranks = slots[slotIndex].map(rankThrow);
  const ownRank = ranks[throwIndex];
  return ranks.filter((rank, index) => rank < ownRank || (rank === ownRank && index < throwIndex))
    .length;
}

/** Maps the rank of each throw above 2 to a lane, with lower throws nearer. */
function assignDepthLanes({ slots }: Siteswap): Map<number, number> {
  const highThrows = slots.flat().filter(isHighThrow);
  const ranks = [...new Set(highThrows.map(rankThrow))].sort((first, second) => first - second);
  const nearestLane = NEAR_SPREAD_RATIO * (1 - Math.min(ranks.length, MAX_DEPTH_LANE_COUNT));
  return new Map(ranks.map((rank, index) => [rank, nearestLane + getLaneIndex(index)]));
}

/** Every other throw rises through the path of the lowest, so the first lane is never shared. */
function getLaneIndex(rankIndex: number): number {
  return rankIndex === 0 ? 0 : 1 + ((rankIndex - 1) % (MAX_DEPTH_LANE_COUNT - 1));
}

function isHighThrow({ value }: Throw): boolean {
  return value > 2;
}

/** True when each hand throws at most one object to itself and all other throws are passes. */
function isBox({ schedule }: Siteswap): boolean {
  return (['left', 'right'] as const).every((hand) => {
    const highThrows = schedule.flatMap((beat) => beat[hand] ?? []).filter(isHighThrow);
    return (
      highThrows.length <= 1 &&
      highThrows.every(({ isCrossing, value }) => !isCrossing && value === schedule.length)
    );
  });
}
