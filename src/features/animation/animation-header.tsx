import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { FavoriteButton } from '@/components/favorite-button';
import { describeState } from '@/components/pattern-text';
import { StageHeader } from '@/components/stage/stage-header';
import { formatCatches } from '@/components/workout/workout-text';
import { describeObjects } from '@/domain/favorites';
import type { Siteswap } from '@/domain/siteswap';
import { createDraft, type CurrentPattern } from '@/state/pattern/current-pattern';
import { usePatternTitle } from '@/state/pattern/use-pattern-title';
import type { SharedScene } from '@/state/share-request';
import { useStores } from '@/state/stores-context';
import { usePersonalBest } from '@/state/workouts/use-personal-best';
import { IconButton } from '@/ui/icon-button';

import { TrickTip } from './trick-tip';

/** A longer notation does not fit in the subtitle; the notation strip shows it. */
const MAX_SUBTITLE_NOTATION_LENGTH = 10;

interface AnimationHeaderProps {
  pattern: CurrentPattern;
  sharedScene: SharedScene;
}

/** Returns the one fact that the subtitle has room for after the object count. */
function describeDetail(siteswap: Siteswap, title: string, bestCatchCount: number | null): string {
  if (bestCatchCount !== null) return `best ${formatCatches(bestCatchCount)}`;
  const { notation } = siteswap;
  const showsNotation = title !== notation && notation.length <= MAX_SUBTITLE_NOTATION_LENGTH;
  return showsNotation ? `siteswap ${notation}` : describeState(siteswap);
}

export function AnimationHeader({ pattern, sharedScene }: AnimationHeaderProps): ReactNode {
  const { siteswap, settings, favoriteId, trick, isOpenedAsTrick = false } = pattern;
  const { currentPattern, shareSheet } = useStores();
  const title = usePatternTitle(pattern);
  const bestCatchCount = usePersonalBest(siteswap.notation, settings.handStyle);
  const draft = { ...createDraft(pattern), name: title };
  const objects = describeObjects(draft);
  return (
    <>
      <StageHeader
        title={title}
        subtitle={`${objects} · ${describeDetail(siteswap, title, bestCatchCount)}`}
        shortSubtitle={bestCatchCount === null ? objects : `Best ${formatCatches(bestCatchCount)}`}
      >
        <FavoriteButton
          pattern={draft}
          favoriteId={favoriteId}
          onFavoriteIdChange={currentPattern.setFavoriteId}
        />
        <IconButton
          variant="stage"
          icon={Share}
          label="Share"
          onPress={() => shareSheet.openSheet({ pattern: draft, scene: sharedScene })}
        />
      </StageHeader>
      {trick && <TrickTip tip={trick.tip} isInitiallyOpen={isOpenedAsTrick} />}
    </>
  );
}
