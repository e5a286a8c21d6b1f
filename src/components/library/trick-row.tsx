import type { ReactNode } from 'react';

import { findExceededLimit } from '@/domain/entitlement';
import type { Trick } from '@/domain/library';
import { requireSiteswap } from '@/domain/siteswap';
import { useIsPro } from '@/state/use-is-pro';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';

import { LibraryThumbnail } from './library-thumbnail';
import { useOpenPattern } from '../player/use-open-pattern';

export function TrickRow({ trick }: { trick: Trick }): ReactNode {
  const { name, notation, handStyle } = trick;
  const openPattern = useOpenPattern();
  const isLocked = findExceededLimit(requireSiteswap(notation), useIsPro()) !== null;
  return (
    <ListRow
      title={name}
      subtitle={name === notation ? undefined : `Siteswap ${notation}`}
      leading={<LibraryThumbnail pattern={trick} />}
      trailing={isLocked ? <Badge label="Pro" /> : undefined}
      accessibilityHint={isLocked ? 'Needs Pro' : undefined}
      onPress={() => openPattern({ notation, name, settings: { handStyle } })}
    />
  );
}
