import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PatternThumbnail } from '@/components/pattern-thumbnail';
import { RADII, SPACING } from '@/theme/metrics';
import { Icon } from '@/ui/icon';
import { createThemedStyles } from '@/ui/theme';

/** Three overlapping thumbnails with a heart on the front one. */
export function EmptyIllustration(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={[styles.backTile, styles.leftTile]}>
        <PatternThumbnail notation="51" size={72} />
      </View>
      <View style={[styles.backTile, styles.rightTile]}>
        <PatternThumbnail notation="441" size={72} />
      </View>
      <View style={styles.frontTile}>
        <PatternThumbnail notation="531" size={96} />
      </View>
      <View style={styles.heart}>
        <Icon icon={Heart} color="favorite" size={20} isFilled />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { width: 220, height: 120, alignItems: 'center' },
  backTile: { position: 'absolute', top: 22 },
  leftTile: { left: 0, transform: [{ rotate: '-10deg' }] },
  rightTile: { right: 0, transform: [{ rotate: '10deg' }] },
  frontTile: { padding: SPACING.xs, borderRadius: RADII.sheet, backgroundColor: colors.background },
  heart: {
    position: 'absolute',
    bottom: 0,
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
}));
