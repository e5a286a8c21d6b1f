import { memo, type ReactNode } from 'react';

import { LibraryThumbnail } from '@/components/library-thumbnail';
import { useOpenPattern } from '@/components/player/use-open-pattern';
import type { Trick } from '@/domain/library';
import { requireSiteswap } from '@/domain/siteswap';
import { useIsLocked } from '@/state/purchase/use-is-locked';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';

import { createTrickRequest } from './trick-request';

/** Memoized, so that a keystroke renders only the matches that are new. */
export const TrickRow = memo(function TrickRow({ trick }: { trick: Trick }): ReactNode {
  const { name, notation, tip } = trick;
  const openPattern = useOpenPattern();
  const isLocked = useIsLocked(requireSiteswap(notation));
  return (
    <ListRow
      title={name}
      subtitle={name === notation ? tip : `Siteswap ${notation} · ${tip}`}
      maxSubtitleLineCount={2}
      leading={<LibraryThumbnail pattern={trick} />}
      trailing={isLocked ? <Badge label="Pro" /> : undefined}
      accessibilityHint={isLocked ? 'Needs Pro' : undefined}
      onPress={() => openPattern(createTrickRequest(trick))}
    />
  );
});
