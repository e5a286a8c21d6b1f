import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { Text } from '@/ui/text';

const MIN_CONTROL_WIDTH = 176;

/** A label with its control at the end of the row, or below it when the control is too wide. */
export function FieldRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <Text>{label}</Text>
      <View style={styles.control}>{children}</View>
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
  control: { minWidth: MIN_CONTROL_WIDTH, maxWidth: '100%' },
});
