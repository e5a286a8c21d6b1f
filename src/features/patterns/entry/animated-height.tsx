import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const RESIZE_TIMING = { duration: 160 };

interface AnimatedHeightProps {
  /** The height until `children` have been measured. */
  initialHeight: number;
  children: ReactNode;
}

/** Animates to the height of `children`, so that the views below it slide instead of jumping. */
export function AnimatedHeight({ initialHeight, children }: AnimatedHeightProps): ReactNode {
  const height = useSharedValue(initialHeight);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));
  return (
    <Animated.View style={[styles.container, heightStyle]}>
      <View
        onLayout={({ nativeEvent }) =>
          height.set(withTiming(nativeEvent.layout.height, RESIZE_TIMING))
        }
        style={styles.content}
      >
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  content: { position: 'absolute', top: 0, left: 0, right: 0 },
});
