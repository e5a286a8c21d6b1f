export { countStartingObjects, findGroundTransitions } from './analysis';
export type { SiteswapError, SyntaxCause, TextRange, UnsupportedFeature } from './errors';
export { formatNotation, formatSlot, formatThrow, formatValue } from './format';
export { MAX_THROW_VALUE, NOTATION_LIMITS, type NotationLimitName } from './limits';
export { NotationSchema } from './notation-schema';
export { listOrbits, rankThrow } from './orbits';
export { parseSiteswap, requireSiteswap } from './parse';
export { formatOrbit, listPracticeSteps } from './practice';
export { findCanonicalRotation, removeRepetitions } from './rotation';
export { createThrow, getSlotIndex, getSlotOffset, getSlotsPerToken, isVanilla } from './slots';
export { isPrime } from './states';
export { suggestSiteswaps } from './suggestions/suggest';
export { canSwapLandings, swapLandings } from './swap';
export { findTransition } from './transition';
export type {
  Hand,
  Rhythm,
  ScheduledBeat,
  Siteswap,
  Slot,
  SlotSequence,
  Throw,
  ThrowPosition,
} from './types';
