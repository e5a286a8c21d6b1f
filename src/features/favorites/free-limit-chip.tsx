import type { ReactNode } from 'react';

import { findExceededLimit, FREE_LIMITS } from '@/domain/entitlement';
import { useIsPro } from '@/state/purchase/use-is-pro';
import { useStores } from '@/state/stores-context';
import { Chip } from '@/ui/chip';

/** Shows `favoriteCount` against the free limit, and opens the unlock sheet. */
export function FreeLimitChip({ favoriteCount }: { favoriteCount: number }): ReactNode {
  const { unlock } = useStores();
  const isPro = useIsPro();
  if (isPro || favoriteCount === 0) return null;

  // A backup or a refund can leave more favorites than the limit.
  const label = findExceededLimit({ favoriteCount }, isPro)
    ? 'List full'
    : `${favoriteCount} of ${FREE_LIMITS.favoriteCount} used`;
  return (
    <Chip
      label={label}
      accessibilityLabel={`${label}. Unlock unlimited favourites`}
      onPress={unlock.openSheet}
    />
  );
}
