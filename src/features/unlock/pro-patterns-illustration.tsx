import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PatternThumbnail } from '@/components/pattern-thumbnail';
import { createDefaultSettings, type ObjectType } from '@/domain/simulation';
import { requireSiteswap } from '@/domain/siteswap';
import { SPACING } from '@/theme/metrics';

const SIDE_SIZE_RATIO = 0.78;

/** Stills of three patterns that need Pro. `height` is that of the middle one. */
export function ProPatternsIllustration({ height }: { height: number }): ReactNode {
  const sideSize = Math.round(height * SIDE_SIZE_RATIO);
  return (
    <View style={styles.row}>
      <View style={styles.left}>
        <SampleThumbnail notation="6" objectType="club" size={sideSize} />
      </View>
      <SampleThumbnail notation="7" objectType="ball" size={height} />
      <View style={styles.right}>
        <SampleThumbnail notation="b97531" objectType="ring" size={sideSize} />
      </View>
    </View>
  );
}

interface SampleThumbnailProps {
  notation: string;
  objectType: ObjectType;
  size: number;
}

function SampleThumbnail({ notation, objectType, size }: SampleThumbnailProps): ReactNode {
  const settings = useMemo(
    () => ({ ...createDefaultSettings(requireSiteswap(notation)), objectType }),
    [notation, objectType],
  );
  return <PatternThumbnail notation={notation} settings={settings} size={size} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  left: { transform: [{ rotate: '-6deg' }] },
  right: { transform: [{ rotate: '6deg' }] },
});
