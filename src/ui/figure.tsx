import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { getMaxFontScale } from '@/theme/typography';

import { Text } from './text';

interface FigureProps {
  label: string;
  value: string;
  unit?: string;
  /** Replaces `value` and `unit` for screen readers. */
  spokenValue?: string;
  variant?: 'figure' | 'title' | 'display';
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

/** A value under its label, which screen readers announce as one phrase. */
export function Figure({
  label,
  value,
  unit,
  spokenValue = unit ? `${value} ${unit}` : value,
  variant = 'title',
  maxFontSizeMultiplier,
  style,
}: FigureProps): ReactNode {
  const maxValueScale = maxFontSizeMultiplier ?? getMaxFontScale(variant);
  return (
    <View accessible aria-label={`${label}: ${spokenValue}`} style={style}>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {label}
      </Text>
      <View style={styles.quantity}>
        <Text variant={variant} maxFontSizeMultiplier={maxValueScale} style={styles.value}>
          {value}
        </Text>
        {unit ? (
          <Text color="textSecondary" maxFontSizeMultiplier={maxValueScale}>
            {unit}
          </Text>
        ) : null}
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
  value: { flexShrink: 1 },
});
