import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { Chip } from '@/ui/chip';
import { Text } from '@/ui/text';

interface SuggestionChipsProps {
  notations: readonly string[];
  onSelect: (notation: string) => void;
}

export function SuggestionChips({ notations, onSelect }: SuggestionChipsProps): ReactNode {
  if (notations.length === 0) return null;
  return (
    <View style={styles.suggestions}>
      <Text variant="caption" color="textSecondary">
        Did you mean
      </Text>
      <View style={styles.chips}>
        {notations.map((notation) => (
          <Chip
            key={notation}
            isNotation
            label={notation}
            accessibilityLabel={`Use ${notation}`}
            onPress={() => onSelect(notation)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.xs,
  },
  chips: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
