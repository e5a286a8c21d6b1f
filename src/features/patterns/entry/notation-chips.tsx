import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { Chip } from '@/ui/chip';
import { Text } from '@/ui/text';

/** A longer notation would be truncated, which hides how it differs from the typed text. */
const MAX_VISIBLE_NOTATION_LENGTH = 24;

interface NotationChipsProps {
  notations: readonly string[];
  onSelect: (notation: string) => void;
}

export function NotationChips({ notations, onSelect }: NotationChipsProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="caption" color="textSecondary">
        Try
      </Text>
      <View style={styles.chips}>
        {notations.map((notation) => {
          const isNotationVisible = notation.length <= MAX_VISIBLE_NOTATION_LENGTH;
          const text = isNotationVisible ? notation : 'a corrected version';
          return (
            <Chip
              key={notation}
              isNotation={isNotationVisible}
              label={text}
              accessibilityLabel={`Use ${text}`}
              onPress={() => onSelect(notation)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.xs,
  },
  chips: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
