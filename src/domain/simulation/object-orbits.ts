import { getSlotIndex, listOrbits } from '@/domain/siteswap';
import type { Siteswap } from '@/domain/siteswap';

import { listHandActions } from './schedule/hand-actions';
import { getGripIndex } from './schedule/scheduled-throws';
import { createPatternSegment } from './schedule/throw-schedule';
import { getPaletteColor } from './settings';
import { listPendingThrows } from './timeline/clip';

/** For each object of a simulation of `siteswap`, returns its index into `listOrbits(siteswap)`. */
export function listObjectOrbits(siteswap: Siteswap): number[] {
  const orbitIndicesBySlot = siteswap.slots.map((): number[] => []);
  listOrbits(siteswap).forEach(({ positions }, orbitIndex) => {
    for (const position of positions) {
      orbitIndicesBySlot[position.slotIndex][getGripIndex(siteswap, position)] = orbitIndex;
    }
  });
  const schedule = [createPatternSegment(siteswap, 0, 'right')];
  const actions = listHandActions(schedule, -siteswap.maxThrow, siteswap.maxThrow);
  return listPendingThrows(actions, 0).map(({ target, scheduled }) => {
    const slotIndex = getSlotIndex(siteswap, target.beat, target.hand);
    return orbitIndicesBySlot[slotIndex][scheduled.landingGripIndex];
  });
}

/** Returns one palette color per object, equal for the objects of one orbit. */
export function listOrbitColors(siteswap: Siteswap): string[] {
  return listObjectOrbits(siteswap).map(getPaletteColor);
}
