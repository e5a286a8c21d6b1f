import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { FavoriteButton } from '@/components/favorite-button';
import { StageHeader } from '@/components/player/stage-header';
import { describeObjects } from '@/domain/favorites';
import type { CurrentPattern } from '@/state/current-pattern-store';
import type { SharedScene } from '@/state/share-request';
import { useStores } from '@/state/stores-context';
import { IconButton } from '@/ui/icon-button';

import { PatternNotes } from './pattern-notes';
import type { PatternIdentity } from './use-pattern-identity';

interface AnimationHeaderProps {
  pattern: CurrentPattern;
  identity: PatternIdentity;
  sharedScene: SharedScene;
  isCompact: boolean;
}

export function AnimationHeader(props: AnimationHeaderProps): ReactNode {
  const { pattern, sharedScene, isCompact } = props;
  const { draft, favorite, trick } = props.identity;
  const { notation, isGroundState } = pattern.siteswap;
  const { currentPattern, shareSheet } = useStores();
  const title = draft.name ?? notation;
  const objects = describeObjects(draft);
  const state = isGroundState ? 'ground state' : 'excited state';
  const detail = title === notation ? state : `siteswap ${notation}`;
  const subtitle = isCompact ? objects : `${objects} · ${detail}`;
  const isOpenedAsTrick = trick !== undefined && pattern.name === trick.name && !favorite;
  return (
    <>
      <StageHeader title={title} subtitle={subtitle}>
        <FavoriteButton
          pattern={draft}
          favoriteId={pattern.favoriteId}
          onFavoriteIdChange={currentPattern.setFavoriteId}
        />
        <IconButton
          variant="stage"
          icon={Share}
          label="Share"
          onPress={() => shareSheet.openSheet({ pattern: draft, scene: sharedScene })}
        />
      </StageHeader>
      <PatternNotes
        notation={notation}
        handStyle={pattern.settings.handStyle}
        tip={trick?.tip}
        isTipInitiallyOpen={isOpenedAsTrick && !isCompact}
      />
    </>
  );
}
