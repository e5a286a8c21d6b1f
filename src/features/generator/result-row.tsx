import Heart from 'lucide-react-native/icons/heart';
import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { PatternThumbnail } from '@/components/pattern-thumbnail';
import { useOpenPattern } from '@/components/player/use-open-pattern';
import { useFavoriteToggle } from '@/components/use-favorite-toggle';
import { findTrick } from '@/domain/library';
import { requireSiteswap, type Siteswap } from '@/domain/siteswap';
import { createInitialSettings } from '@/state/initial-settings';
import { useStores } from '@/state/stores-context';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';

const THUMBNAIL_SIZE = 48;
/** Longer notations are set smaller. */
const MAX_LARGE_NOTATION_LENGTH = 16;
/** One line for each pair of the longest period. */
const MAX_LINE_COUNT = 4;

function formatSubtitle(
  { notation, period, isGroundState }: Siteswap,
  trickName = notation,
): string {
  const name = trickName === notation ? `Period ${period}` : trickName;
  return `${name} · ${isGroundState ? 'ground state' : 'excited state'}`;
}

/** Inserts word joiners, so that a line breaks between pairs and not inside one. */
function preventBreaksInPairs(notation: string): string {
  return notation.replaceAll(',[', ',\u2060[');
}

export const ResultRow = memo(function ResultRow({ notation }: { notation: string }): ReactNode {
  const { favorites, preferences } = useStores();
  const openPattern = useOpenPattern();
  const { saveFavorite, toggleFavorite } = useFavoriteToggle();
  const savedFavorite = useStore(favorites, ({ value }) =>
    value.find((favorite) => favorite.notation === notation),
  );
  const siteswap = requireSiteswap(notation);
  const settings = createInitialSettings(siteswap, useStore(preferences).value);
  const draft = { notation, settings };

  return (
    <ListRow
      title={preventBreaksInPairs(notation)}
      titleVariant={notation.length > MAX_LARGE_NOTATION_LENGTH ? 'figure' : 'notation'}
      maxTitleLineCount={MAX_LINE_COUNT}
      subtitle={formatSubtitle(siteswap, findTrick(notation, settings.handStyle)?.name)}
      leading={<PatternThumbnail notation={notation} size={THUMBNAIL_SIZE} />}
      onPress={() => openPattern({ notation })}
      onLongPress={() => saveFavorite(savedFavorite ?? draft)}
      action={
        <IconButton
          variant="plain"
          icon={Heart}
          label={
            savedFavorite ? `Remove ${notation} from Favourites` : `Save ${notation} to Favourites`
          }
          color={savedFavorite ? 'favorite' : 'textSecondary'}
          isFilled={savedFavorite !== undefined}
          onPress={() => toggleFavorite(draft, savedFavorite)}
        />
      }
    />
  );
});
