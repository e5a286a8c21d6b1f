export type { SiteswapError, SyntaxCause, TextRange, UnsupportedFeature } from './errors';
export { formatNotation, formatThrow, formatValue } from './format';
export { MAX_THROW_VALUE, NOTATION_LIMITS } from './limits';
export { NotationSchema } from './notation-schema';
export { parseSiteswap, requireSiteswap } from './parse';
export { createThrow } from './slots';
export type { Hand, Rhythm, ScheduledBeat, Siteswap, Slot, Throw } from './types';
