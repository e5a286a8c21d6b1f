import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeObjects, type FavoriteDraft } from '@/domain/favorites';
import { getCustomName } from '@/domain/sharing';
import { SPACING } from '@/theme/metrics';
import { Text } from '@/ui/text';

import { PatternThumbnail } from './pattern-thumbnail';

export const SUMMARY_THUMBNAIL_SIZE = 60;

interface PatternSummaryProps {
  pattern: FavoriteDraft;
  /** Badges after the description. */
  children?: ReactNode;
}

/** Returns text such as `441 · 3 clubs`, without the notation when the name already is that. */
export function describePattern(pattern: FavoriteDraft): string {
  const objects = describeObjects(pattern);
  return getCustomName(pattern) === null ? objects : `${pattern.notation} · ${objects}`;
}

/** A still of a named pattern beside its name and description. */
export function PatternSummary({ pattern, children }: PatternSummaryProps): ReactNode {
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
            numberOfLines={1}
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
