import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { SPACING } from '@/theme/metrics';
import { useColors } from '@/ui/theme';

import { LADDER_HEIGHT } from './ladder-layout';

const FADE_WIDTH = SPACING.xl;

/** Blends one end of a ladder into the panel. */
export function EdgeFade({ side }: { side: 'left' | 'right' }): ReactNode {
  const { surface } = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.fade, styles[side]]}>
      <Svg width={FADE_WIDTH} height={LADDER_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={surface} stopOpacity={side === 'left' ? 1 : 0} />
            <Stop offset={1} stopColor={surface} stopOpacity={side === 'left' ? 0 : 1} />
          </LinearGradient>
        </Defs>
        <Rect width={FADE_WIDTH} height={LADDER_HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, pointerEvents: 'none' },
  left: { left: 0 },
  right: { right: 0 },
});
