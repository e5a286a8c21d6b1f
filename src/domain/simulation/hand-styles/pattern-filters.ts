import { isVanilla } from '@/domain/siteswap';
import type { Siteswap, Throw } from '@/domain/siteswap';

import { findAlignment } from './alignment';
import type { Alignment } from './alignment';
import type { HandStyle } from './types';

/** Steps multiply an odd period by up to 6, and a longer loop does not fit in a GLB file. */
const MAX_CHOREOGRAPHED_PERIOD = 128;

/** True for a hand-across: a 1 or a 2x. */
export function isPass({ isCrossing, value }: Throw): boolean {
  return isCrossing && value <= 2;
}

function listReleases({ slots }: Siteswap): Throw[] {
  return slots.flat().filter(({ isHold }) => !isHold);
}

/** For a style whose steps are choreographed for specific throws. */
export function createNotationMatcher(...notations: string[]): HandStyle['findAlignment'] {
  return (siteswap) => notations.map((notation) => findAlignment(siteswap, notation)).find(Boolean);
}

/** For a style whose arm movements suit any vanilla pattern with a throw above 2. */
export function canCrossArms(siteswap: Siteswap): boolean {
  return (
    isVanilla(siteswap) && siteswap.maxThrow > 2 && siteswap.period <= MAX_CHOREOGRAPHED_PERIOD
  );
}

export function isThreeObjectCascade({ slots, hasMultiplex }: Siteswap): boolean {
  return !hasMultiplex && slots.flat().every(({ value }) => value === 3);
}

export function hasOnlyStraightFours(siteswap: Siteswap): boolean {
  return (
    siteswap.maxThrow === 4 &&
    listReleases(siteswap).every(({ value, isCrossing }) => value === 4 && !isCrossing)
  );
}

export function isShowerLike(siteswap: Siteswap): boolean {
  return siteswap.maxThrow > 2 && listReleases(siteswap).every(({ isCrossing }) => isCrossing);
}

/** For a style with one step per hand: gives the first step to the hand with the highest throw. */
export function alignToHighestThrow({ slots, maxThrow }: Siteswap): Alignment {
  const slotIndex = slots.findIndex((slot) => slot.some(({ value }) => value === maxThrow));
  return { slotOffset: slotIndex % 2, isMirrored: false };
}

/** True for up to three objects with both a hand-across and a throw to the same hand. */
export function isBoxLike(siteswap: Siteswap): boolean {
  const releases = listReleases(siteswap);
  return (
    siteswap.objectCount <= 3 &&
    releases.some(isPass) &&
    releases.some(({ isCrossing }) => !isCrossing)
  );
}
