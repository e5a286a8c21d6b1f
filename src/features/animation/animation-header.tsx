import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { FavoriteButton } from '@/components/favorite-button';
import { describeObjects } from '@/components/pattern-summary';
import { StageHeader } from '@/components/player/stage-header';
import type { CurrentPattern } from '@/state/current-pattern-store';
import { useStores } from '@/state/stores-context';
import { IconButton } from '@/ui/icon-button';

import { PatternNotes } from './pattern-notes';
import type { PatternIdentity } from './use-pattern-identity';

interface AnimationHeaderProps {
  pattern: CurrentPattern;
  identity: PatternIdentity;
  isCompact: boolean;
  onShare: () => void;
}

export function AnimationHeader(props: AnimationHeaderProps): ReactNode {
  const { pattern, isCompact, onShare } = props;
  const { draft, trick } = props.identity;
  const { notation, isGroundState } = pattern.siteswap;
  const { currentPattern } = useStores();
  const title = draft.name ?? notation;
  const objects = describeObjects(draft);
  const state = isGroundState ? 'ground state' : 'excited state';
  const subtitle = title === notation ? `${objects} · ${state}` : `${notation} · ${objects}`;
  const isOpenedAsTrick = trick !== undefined && pattern.name === trick.name;
  return (
    <>
      <StageHeader title={title} subtitle={subtitle}>
        <FavoriteButton
          pattern={draft}
          favoriteId={pattern.favoriteId}
          onFavoriteIdChange={currentPattern.setFavoriteId}
        />
        <IconButton variant="stage" icon={Share} label="Share" onPress={onShare} />
      </StageHeader>
      <PatternNotes
        notation={notation}
        tip={trick?.tip}
        isTipInitiallyOpen={isOpenedAsTrick && !isCompact}
      />
    </>
  );
}
