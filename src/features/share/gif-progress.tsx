import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useKeepAwakeWhile } from '@/components/player/use-keep-awake-while';
import { SPACING } from '@/theme/metrics';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

const RING_SIZE = 136;
const RING = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: 62, strokeWidth: 10, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** `progress` is between 0 and 1. */
export function GifProgress({ progress }: { progress: number }): ReactNode {
  const colors = useColors();
  const percentage = Math.floor(progress * 100);
  useKeepAwakeWhile(true);

  return (
    <View style={styles.container}>
      <View
        accessible
        role="progressbar"
        aria-label="Making your GIF"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.dial}
      >
        <View style={styles.ring}>
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <Circle {...RING} stroke={colors.surfaceRaised} />
            <Circle
              {...RING}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          </Svg>
        </View>
        <Text variant="title" isTabular>
          {percentage}%
        </Text>
      </View>
      <Text color="textSecondary" align="center">
        Recording one loop of this view
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.lg },
  dial: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
