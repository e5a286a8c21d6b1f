import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

/** The width that the longest label needs at 100% text size. */
const MIN_BUTTON_WIDTH = 136;

/** Buttons of equal width side by side, stacked when their labels would not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (button) =>
          button && (
            <View style={[styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}>{button}</View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
