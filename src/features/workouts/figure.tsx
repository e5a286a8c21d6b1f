import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { Text } from '@/ui/text';

interface FigureProps {
  label: string;
  value: string;
  unit?: string;
  /** Replaces `value` and `unit` for screen readers. */
  spokenValue?: string;
  variant?: 'title' | 'display';
}

/** A measured value under its label, read as one phrase. */
export function Figure({
  label,
  value,
  unit = '',
  spokenValue = `${value} ${unit}`,
  variant = 'title',
}: FigureProps): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${spokenValue}`}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <View style={styles.quantity}>
        <Text variant={variant} isTabular>
          {value}
        </Text>
        <Text color="textSecondary">{unit}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  quantity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
});
