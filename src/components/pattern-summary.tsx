import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { describeObjects, type FavoriteDraft, getCustomName } from '@/domain/favorites';
import { SPACING } from '@/theme/metrics';
import { Text } from '@/ui/text';

import { PatternThumbnail } from './pattern-thumbnail';

export const SUMMARY_THUMBNAIL_SIZE = 60;

interface PatternSummaryProps {
  pattern: FavoriteDraft;
  /** Badges after the description. */
  children?: ReactNode;
}

/** Returns text such as `3 clubs · 441`, or `3 clubs` when the name is the notation. */
export function describePattern(pattern: FavoriteDraft): string {
  const objects = describeObjects(pattern);
  if (getCustomName(pattern) === null) return objects;
  // A single digit would read as a second object count.
  const prefix = pattern.notation.length === 1 ? 'siteswap ' : '';
  return `${objects} · ${prefix}${pattern.notation}`;
}

/** The thumbnail of a pattern beside its name and description. */
export function PatternSummary({ pattern, children }: PatternSummaryProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const name = getCustomName(pattern);
  return (
    <View style={styles.summary}>
      <PatternThumbnail
        notation={pattern.notation}
        settings={pattern.settings}
        size={SUMMARY_THUMBNAIL_SIZE}
      />
      <View style={styles.labels}>
        <Text variant={name === null ? 'notation' : 'bodyStrong'} numberOfLines={2}>
          {name ?? pattern.notation}
        </Text>
        <View style={styles.details}>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={fontScale > 1 ? 2 : 1}
            style={styles.description}
          >
            {describePattern(pattern)}
          </Text>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1, gap: 2 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  description: { flexShrink: 1 },
});
