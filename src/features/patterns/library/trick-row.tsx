import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LibraryThumbnail } from '@/components/library-thumbnail';
import { useOpenPattern } from '@/components/player/use-open-pattern';
import type { Trick } from '@/domain/library';
import { requireSiteswap } from '@/domain/siteswap';
import { useIsLocked } from '@/state/purchase/use-is-locked';
import { SPACING } from '@/theme/metrics';
import { Badge } from '@/ui/badge';
import { CARD_ROW_STYLE } from '@/ui/row-style';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { createTrickRequest } from './trick-request';

/** Memoized, so that a keystroke renders only the matches that are new. */
export const TrickRow = memo(function TrickRow({ trick }: { trick: Trick }): ReactNode {
  const { name, notation, tip } = trick;
  const openPattern = useOpenPattern();
  const isLocked = useIsLocked(requireSiteswap(notation));
  const hasOwnName = name !== notation;
  return (
    <Touchable
      label={hasOwnName ? `${name}, siteswap ${notation}, ${tip}` : `${name}, ${tip}`}
      accessibilityHint={isLocked ? 'Needs Pro' : undefined}
      pressEffect="opacity"
      onPress={() => openPattern(createTrickRequest(trick))}
      style={styles.row}
    >
      <LibraryThumbnail pattern={trick} />
      <View style={styles.labels}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" style={styles.name}>
            {name}
          </Text>
          <View style={styles.accessories}>
            {hasOwnName && (
              <Text variant="figure" color="textSecondary">
                {notation}
              </Text>
            )}
            {isLocked && <Badge label="Pro" />}
          </View>
        </View>
        <Text variant="caption" color="textSecondary">
          {tip}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { ...CARD_ROW_STYLE, alignItems: 'flex-start' },
  labels: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  accessories: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
