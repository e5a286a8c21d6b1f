import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { Text } from '@/ui/text';

interface SettingsFieldProps {
  label: string;
  /** Puts the control beside the label when both fit, instead of below it. */
  isInline?: boolean;
  children: ReactNode;
}

/** A labelled control in a `Card` that has no padding. */
export function SettingsField({
  label,
  isInline = false,
  children,
}: SettingsFieldProps): ReactNode {
  return (
    <View style={[styles.field, isInline && styles.inline]}>
      <Text variant="bodyStrong">{label}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
