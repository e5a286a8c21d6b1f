import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { STAGE_COLORS } from '@/theme/colors';

/** Fills its parent with the colors of the 3D scene's backdrop. */
export function StageGradient(): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x2="0%" y2="100%">
            <Stop offset={0} stopColor={STAGE_COLORS.center} />
            <Stop offset={1} stopColor={STAGE_COLORS.edge} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
