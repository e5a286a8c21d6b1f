import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { LADDER_HEIGHT } from './ladder-layout';

/** The largest font scale that fits the fixed height of the panel. */
export const MAX_PANEL_FONT_SCALE = 1.25;

interface PanelLayoutProps {
  header: ReactNode;
  children: ReactNode;
}

/** Gives every view of the panel one height, so that switching does not reframe the juggler. */
export function PanelLayout({ header, children }: PanelLayoutProps): ReactNode {
  return (
    <View style={styles.panel}>
      {header}
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
  body: { height: LADDER_HEIGHT, flexDirection: 'row', gap: SPACING.xs },
});
