import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { Text } from '@/ui/text';

interface FieldRowProps {
  label: string;
  /** For a control that has no width of its own. */
  minControlWidth?: number;
  children: ReactNode;
}

/** A label with its control at the end of the row, or below it when the control is too wide. */
export function FieldRow({ label, minControlWidth, children }: FieldRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text>{label}</Text>
      <View style={[styles.control, { minWidth: minControlWidth }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
  },
  control: { maxWidth: '100%' },
});
