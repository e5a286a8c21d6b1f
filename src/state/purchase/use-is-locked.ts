import { findExceededLimit, type Usage } from '@/domain/entitlement';

import { useIsPro } from './use-is-pro';

/** Returns whether `usage` exceeds a limit of the user's tier. */
export function useIsLocked(usage: Usage): boolean {
  return findExceededLimit(usage, useIsPro()) !== null;
}
