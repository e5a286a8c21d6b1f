import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FavoriteButton } from '@/components/favorite-button';
import type { Siteswap } from '@/domain/siteswap';
import { formatCount } from '@/domain/text';
import type { CurrentPattern } from '@/state/current-pattern-store';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { IconButton } from '@/ui/icon-button';
import { navigateBack } from '@/ui/navigate-back';
import { Text } from '@/ui/text';

import { PatternNotes } from './pattern-notes';
import type { PatternIdentity } from './use-pattern-identity';

/** A longer title uses the smaller heading size. */
const MAX_LARGE_TITLE_LENGTH = 9;

interface AnimationHeaderProps {
  pattern: CurrentPattern;
  identity: PatternIdentity;
  isCompact: boolean;
  onShare: () => void;
}

function formatSubtitle({ notation, objectCount, isGroundState }: Siteswap, title: string): string {
  const objects = formatCount(objectCount, 'object');
  if (title !== notation) return `${notation} · ${objects}`;
  return `${objects} · ${isGroundState ? 'ground state' : 'excited state'}`;
}

export function AnimationHeader({
  pattern,
  identity,
  isCompact,
  onShare,
}: AnimationHeaderProps): ReactNode {
  const { currentPattern } = useStores();
  const { siteswap, favoriteId } = pattern;
  const title = identity.draft.name ?? siteswap.notation;
  const titleVariant = title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';
  const isOpenedAsTrick = pattern.name !== undefined && pattern.name === identity.trick?.name;
  return (
    <>
      <View style={styles.bar}>
        <IconButton variant="stage" icon={ChevronLeft} label="Back" onPress={navigateBack} />
        <View style={styles.titles}>
          <Text role="heading" variant={titleVariant} numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {formatSubtitle(siteswap, title)}
          </Text>
        </View>
        <FavoriteButton
          pattern={identity.draft}
          favoriteId={favoriteId}
          onFavoriteIdChange={currentPattern.setFavoriteId}
        />
        <IconButton variant="stage" icon={Share} label="Share" onPress={onShare} />
      </View>
      <PatternNotes
        notation={siteswap.notation}
        tip={identity.trick?.tip}
        isTipInitiallyOpen={isOpenedAsTrick && !isCompact}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1, paddingLeft: SPACING.xs },
});
