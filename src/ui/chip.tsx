import type { ReactNode } from 'react';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';

import { Text } from './text';
import { createThemedStyles } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  /** When defined, the chip is one option of a choice, and has `role`. */
  isSelected?: boolean;
  role?: 'radio' | 'checkbox';
  /** Sets the label in the notation typeface. */
  isNotation?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  isSelected,
  role = 'radio',
  isNotation = false,
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={accessibilityLabel}
      role={isSelected === undefined ? 'button' : role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text
        variant={isNotation ? 'figure' : 'label'}
        color={isSelected ? 'accentText' : 'textPrimary'}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentSurface },
}));
