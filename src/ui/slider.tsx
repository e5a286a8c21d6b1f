import NativeSlider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import {
  type AccessibilityActionEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { clampValue } from '@/domain/simulation';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

import { Text } from './text';
import { useColors } from './theme';

const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  label: string;
  /** The value with its unit, as shown and spoken. */
  valueText: string;
  value: number;
  range: { min: number; max: number; step: number };
  onChange: (value: number) => void;
  /** Uses a caption for `label`, to fit beside other controls. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The native sliders report 32-bit floats: 0.8 arrives as 0.800000011920929, outside its range. */
function snapToRange(value: number, { min, max, step }: SliderProps['range']): number {
  const snappedValue = min + Math.round((value - min) / step) * step;
  return clampValue(Number(snappedValue.toFixed(6)), min, max);
}

export function Slider({
  label,
  valueText,
  value,
  range,
  onChange,
  isCompact = false,
  style,
}: SliderProps): ReactNode {
  const colors = useColors();
  const maxFontScale = isCompact ? 1.3 : 2;
  // Writing the value back during a drag would move the native thumb to an outdated position.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);

  function adjustValue({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const direction = actionName === 'increment' ? 1 : -1;
    onChange(snapToRange(value + direction * range.step, range));
  }

  return (
    // VoiceOver cannot reach the native slider, and iOS maps only `adjustable` to its trait.
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUSTMENT_ACTIONS}
      onAccessibilityAction={adjustValue}
      style={style}
    >
      <View style={styles.labels}>
        <Text
          variant={isCompact ? 'caption' : 'body'}
          color={isCompact ? 'textSecondary' : 'textPrimary'}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.label}
        >
          {label}
        </Text>
        <Text
          variant="figure"
          maxFontSizeMultiplier={maxFontScale}
          color={isCompact ? 'textPrimary' : 'textSecondary'}
        >
          {valueText}
        </Text>
      </View>
      <NativeSlider
        testID="native-slider"
        aria-hidden
        importantForAccessibility="no"
        value={dragStartValue ?? value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={range.step}
        tapToSeek
        onSlidingStart={() => setDragStartValue(value)}
        onValueChange={(nativeValue) => onChange(snapToRange(nativeValue, range))}
        onSlidingComplete={() => setDragStartValue(null)}
        minimumTrackTintColor={colors.accentFill}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.textPrimary}
        thumbSize={22}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  label: { flexShrink: 1 },
  slider: { height: MIN_TOUCH_SIZE },
});
