import Heart from 'lucide-react-native/icons/heart';
import { memo, type ReactNode, useMemo } from 'react';

import { describeState, getNotationVariant } from '@/components/pattern-text';
import { PatternThumbnail } from '@/components/pattern-thumbnail';
import { useFavoriteToggle } from '@/components/use-favorite-toggle';
import { useGeneratedPattern } from '@/components/use-generated-pattern';
import { getCustomName } from '@/domain/favorites';
import { requireSiteswap } from '@/domain/siteswap';
import { IconButton } from '@/ui/icon-button';
import { ListRow, ROW_THUMBNAIL_SIZE } from '@/ui/list-row';

/** One line for each pair of the longest period. */
const MAX_LINE_COUNT = 4;

/** Inserts word joiners, so that a line breaks between pairs and not inside one. */
function preventBreaksInPairs(notation: string): string {
  return notation.replaceAll(',[', ',\u2060[');
}

export const ResultRow = memo(function ResultRow({ notation }: { notation: string }): ReactNode {
  const siteswap = useMemo(() => requireSiteswap(notation), [notation]);
  const { draft, savedFavorite, openInAnimation } = useGeneratedPattern(siteswap);
  const { saveFavorite, toggleFavorite } = useFavoriteToggle();
  const description = getCustomName(draft) ?? `Period ${siteswap.period}`;

  return (
    <ListRow
      title={preventBreaksInPairs(notation)}
      titleVariant={getNotationVariant(notation)}
      maxTitleLineCount={MAX_LINE_COUNT}
      subtitle={`${description} · ${describeState(siteswap)}`}
      leading={
        <PatternThumbnail notation={notation} settings={draft.settings} size={ROW_THUMBNAIL_SIZE} />
      }
      onPress={openInAnimation}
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
