export { encodePatternLink, getCustomName } from './app-link';
export { decodePatternLink } from './decode';
export { containsPatternLink } from './find-link';
export { formatShareMessage } from './message';
export type { DeclinedFeature, LinkError, LinkResult, OmittedKey, SharedPattern } from './types';
