import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { STAGE_COLORS } from '@/theme/colors';

import { FADE_DURATION_MS } from './autoplay-run';

/** Hides the scene while one pattern replaces another without transition throws. */
export function FadeOverlay({ isOpaque }: { isOpaque: boolean }): ReactNode {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));
  return <Animated.View style={[styles.overlay, opacityStyle]} />;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    backgroundColor: STAGE_COLORS.edge,
    pointerEvents: 'none',
  },
});
