import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';

import { Text } from './text';
import { createThemedStyles } from './theme';
import { Touchable } from './touchable';

const THUMB_SIZE = 26;
const THUMB_INSET = 2;
const THUMB_TRAVEL = 20;
const THUMB_TIMING = { duration: 160 };

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A labelled switch whose whole row is the touch target. It has no horizontal padding. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  leading,
  style,
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, THUMB_TIMING) }],
  }));
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={value}
      pressEffect="opacity"
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      {leading}
      <View style={styles.labels}>
        <Text variant={leading ? 'bodyStrong' : 'body'}>{label}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1, paddingVertical: SPACING.xs },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_INSET,
    padding: THUMB_INSET,
    borderRadius: RADII.pill,
    backgroundColor: colors.track,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.thumb,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
  },
}));
