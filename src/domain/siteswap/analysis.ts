import { formatValue } from './format';
import { requireSiteswap } from './parse';
import { isVanilla } from './slots';
import { computeStartState } from './states';
import { findTransition } from './transition';
import type { Hand, Siteswap } from './types';

interface GroundTransitions {
  /** Notation of the throws that lead in. Empty when none is needed. */
  readonly entry: string;
  readonly exit: string;
}

/** Returns how many objects each hand holds before the first throw of `siteswap.schedule`. */
export function countStartingObjects(siteswap: Siteswap): Record<Hand, number> {
  const evenSlotCount = computeStartState(siteswap)
    .filter((_, slotIndex) => slotIndex % 2 === 0)
    .reduce((sum, count) => sum + count, 0);
  const oddSlotCount = siteswap.objectCount - evenSlotCount;
  return siteswap.rhythm === 'sync'
    ? { left: evenSlotCount, right: oddSlotCount }
    : { left: oddSlotCount, right: evenSlotCount };
}

/** Returns the shortest way in from the cascade or fountain and back; `null` unless vanilla. */
export function findGroundTransitions(siteswap: Siteswap): GroundTransitions | null {
  if (!isVanilla(siteswap)) return null;
  const basePattern = requireSiteswap(formatValue(siteswap.objectCount));
  return {
    entry: findTransition(basePattern, siteswap).map(formatValue).join(''),
    exit: findTransition(siteswap, basePattern).map(formatValue).join(''),
  };
}
