export { applyOwnership, EntitlementSchema, FREE_ENTITLEMENT } from './entitlement';
export type { Entitlement, Ownership } from './entitlement';
export { findExceededLimit, FREE_LIMITS, LIMIT_NAMES } from './free-limits';
export type { ExceededLimit, LimitName, Usage } from './free-limits';
