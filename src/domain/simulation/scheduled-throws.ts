import { createThrow, listOrbits, rankThrow } from '@/domain/siteswap';
import type { Siteswap, Throw, ThrowPosition } from '@/domain/siteswap';

/** More lanes would not fit between the chest and the end of the arm's reach. */
const MAX_DEPTH_LANE_COUNT = 3;

export interface ScheduledThrow extends Throw {
  /** Position of the object in the throwing hand. Held objects come first, so they never shift. */
  readonly gripIndex: number;
  readonly landingGripIndex: number;
  /** Distance of the flight in front of the usual plane, in lanes; may be fractional. */
  readonly depthLane: number;
}

/** Returns `siteswap.slots` in grip order, with grip indices that keep each object in its orbit. */
export function listScheduledSlots(siteswap: Siteswap): ScheduledThrow[][] {
  const slots = siteswap.slots.map((): ScheduledThrow[] => []);
  const depthLanes = assignDepthLanes(siteswap);
  for (const { positions } of listOrbits(siteswap)) {
    positions.forEach((position, index) => {
      const { value, isCrossing, isHold } = siteswap.slots[position.slotIndex][position.throwIndex];
      const gripIndex = getGripIndex(siteswap, position);
      slots[position.slotIndex][gripIndex] = {
        value,
        isCrossing,
        isHold,
        gripIndex,
        landingGripIndex: getGripIndex(siteswap, positions[(index + 1) % positions.length]),
        depthLane: depthLanes.get(value) ?? 0,
      };
    });
  }
  return slots;
}

/** `value` is a vanilla throw of 1 or more. */
export function createTransitionThrow(value: number): ScheduledThrow {
  return { ...createThrow('async', 0, value), gripIndex: 0, landingGripIndex: 0, depthLane: 0 };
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

/** Maps each value above 2 to a lane. A third of the spread is toward the body, where room is short. */
function assignDepthLanes({ slots }: Siteswap): Map<number, number> {
  const values = [...new Set(slots.flat().map(({ value }) => value))]
    .filter((value) => value > 2)
    .sort((first, second) => first - second);
  const spread = Math.min(values.length, MAX_DEPTH_LANE_COUNT) - 1;
  return new Map(
    values.map((value, index) => [value, (index % MAX_DEPTH_LANE_COUNT) - spread / 3]),
  );
}
