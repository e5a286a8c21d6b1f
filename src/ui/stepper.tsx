import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AccessibilityInfo, type StyleProp, View, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';

import { IconButton } from './icon-button';
import { Text } from './text';
import { createThemedStyles } from './theme';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** An integer input. Its buttons are labelled "Decrease <label>" and "Increase <label>" in lower case. */
export function Stepper({ label, value, min, max, onChange, style }: StepperProps): ReactNode {
  const styles = useStyles();

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(`${label}: ${nextValue}`);
  }

  return (
    <View style={[styles.tile, style]}>
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <View style={styles.controls}>
        <IconButton
          icon={Minus}
          label={`Decrease ${label.toLowerCase()}`}
          disabled={value <= min}
          onPress={() => changeValue(value - 1)}
          style={styles.button}
        />
        <Text variant="title" aria-label={`${label}: ${value}`}>
          {value}
        </Text>
        <IconButton
          icon={Plus}
          label={`Increase ${label.toLowerCase()}`}
          disabled={value >= max}
          onPress={() => changeValue(value + 1)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.button,
    backgroundColor: colors.background,
  },
  label: { paddingHorizontal: SPACING.xs },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  button: { borderRadius: RADII.control, backgroundColor: colors.border },
}));
