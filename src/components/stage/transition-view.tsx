import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

const TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

interface TransitionViewProps extends ViewProps {
  /** A hidden view keeps its layout, but takes no touches and is skipped by screen readers. */
  isVisible: boolean;
  offsetY?: number;
}

/** Eases between opacities and offsets. Touches between its children reach the scene. */
export function TransitionView({
  isVisible,
  offsetY = 0,
  style,
  ...viewProps
}: TransitionViewProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, TIMING),
    transform: [{ translateY: withTiming(offsetY, TIMING) }],
  }));
  return (
    <Animated.View
      aria-hidden={!isVisible}
      pointerEvents={isVisible ? 'box-none' : 'none'}
      style={[style, animatedStyle]}
      {...viewProps}
    />
  );
}
