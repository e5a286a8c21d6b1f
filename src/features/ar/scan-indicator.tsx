import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { RADII, SPACING } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/ui/theme';

const TILE_SIZE = { width: 184, height: 132 };
const SWEEP_DISTANCE = 38;
const SWEEP_TIMING = { duration: 3200, easing: Easing.linear };
const INFINITE_REPETITIONS = -1;

/** A surface in perspective, and the lines of its grid. */
const OUTLINE_PATH = 'M52 28H132L164 82H20Z';
const GRID_PATH = 'M44 42H140M33 60H151M72 28L56 82M92 28V82M112 28L128 82';

/** Shows the scanning movement: a phone that sweeps over a surface. Still under reduced motion. */
export function ScanIndicator(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const phaseRadians = useSharedValue(0);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: SWEEP_DISTANCE * Math.sin(phaseRadians.get()) }],
  }));

  useEffect(() => {
    phaseRadians.set(withRepeat(withTiming(2 * Math.PI, SWEEP_TIMING), INFINITE_REPETITIONS));
    return () => cancelAnimation(phaseRadians);
  }, [phaseRadians]);

  return (
    <View aria-hidden style={styles.tile}>
      <Svg {...TILE_SIZE} fill="none" stroke={colors.accent} strokeLinejoin="round">
        <Path d={GRID_PATH} strokeOpacity={0.45} />
        <Path d={OUTLINE_PATH} strokeWidth={2} fill={colors.accent} fillOpacity={0.14} />
      </Svg>
      <Animated.View style={[styles.phone, sweepStyle]}>
        <View style={styles.speaker} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { alignItems: 'center', borderRadius: RADII.sheet, backgroundColor: `${colors.surface}E6` },
  phone: {
    position: 'absolute',
    bottom: SPACING.lg,
    width: 36,
    height: 62,
    alignItems: 'center',
    paddingTop: SPACING.xs,
    borderRadius: 9,
    borderWidth: 2.5,
    borderColor: colors.textPrimary,
    backgroundColor: colors.surface,
  },
  speaker: { width: 10, height: 3, borderRadius: RADII.pill, backgroundColor: colors.textPrimary },
}));
