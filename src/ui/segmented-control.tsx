import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';

import { Text } from './text';
import { createThemedStyles } from './theme';
import { Touchable } from './touchable';

const TRACK_INSET = 3;

interface SegmentedControlProps<Value extends string> {
  /** Names the whole choice for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            pressEffect="opacity"
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.selection} />}
            <Text
              variant="label"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.control + 2,
    backgroundColor: colors.surfaceRaised,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
  },
  selection: {
    position: 'absolute',
    inset: TRACK_INSET,
    borderRadius: RADII.control + 2 - TRACK_INSET,
    backgroundColor: colors.surfaceSelected,
  },
}));
