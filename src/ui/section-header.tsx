import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  /** `'largeTitle'` heads a tab. */
  variant?: 'heading' | 'largeTitle';
  /** Controls or a badge after the title; they wrap below it when the width runs out. */
  accessory?: ReactNode;
}

export function SectionHeader({
  title,
  variant = 'heading',
  accessory,
}: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant={variant}
        style={[styles.title, variant === 'heading' && styles.heading]}
      >
        {title}
      </Text>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  heading: { paddingVertical: SPACING.sm },
});
