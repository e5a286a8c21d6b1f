import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/typography';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';

import { LADDER_HEIGHT, RAIL_Y } from './ladder-layout';

const RAILS = [
  { label: 'R', y: RAIL_Y.right },
  { label: 'L', y: RAIL_Y.left },
];
const LABEL_WIDTH = SPACING.lg;

/** The labelled rail of each hand, behind `children`. */
export function LadderFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {RAILS.map(({ label, y }) => (
        <View
          key={label}
          aria-hidden
          style={[styles.rail, { top: y - TEXT_STYLES.micro.lineHeight / 2 }]}
        >
          <Text variant="micro" color="textSecondary" allowFontScaling={false} style={styles.label}>
            {label}
          </Text>
          <View style={styles.line} />
        </View>
      ))}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, height: LADDER_HEIGHT, paddingLeft: LABEL_WIDTH },
  rail: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', alignItems: 'center' },
  label: { width: LABEL_WIDTH },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
