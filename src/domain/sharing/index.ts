export { encodePatternLink } from './app-link';
export { decodePatternLink } from './decode';
export { containsPatternLink } from './find-link';
export { formatShareMessage } from './message';
export type { DeclinedFeature, LinkError, OmittedKey, SharedPattern } from './types';
