import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '@/theme/metrics';

import { createThemedStyles } from './theme';
import { Touchable } from './touchable';

interface ColorSwatchProps extends Omit<ComponentProps<typeof Touchable>, 'children' | 'style'> {
  color: string;
  isSelected: boolean;
}

export function ColorSwatch({ color, isSelected, ...touchableProps }: ColorSwatchProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.swatch, isSelected && styles.selected]}
      {...touchableProps}
    >
      <View style={[styles.fill, { backgroundColor: color }]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  swatch: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 2.5,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.textPrimary },
  fill: { flex: 1, borderRadius: RADII.pill },
}));
