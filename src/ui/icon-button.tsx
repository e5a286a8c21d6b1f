import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactNode } from 'react';

import { type ColorName, STAGE_COLORS } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/metrics';

import { Icon } from './icon';
import { createThemedStyles } from './theme';
import { Touchable } from './touchable';

interface IconButtonProps extends Omit<ComponentProps<typeof Touchable>, 'children'> {
  icon: LucideIcon;
  /** `'stage'` is translucent, for a button over the 3D scene or the camera. */
  variant?: 'raised' | 'stage' | 'plain';
  color?: ColorName;
  iconSize?: number;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  variant = 'raised',
  color,
  iconSize,
  isFilled,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.base, styles[variant], touchableProps.disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <Icon icon={icon} color={color} size={iconSize} isFilled={isFilled} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: colors.surfaceRaised },
  stage: { backgroundColor: STAGE_COLORS.control },
  plain: {},
  disabled: { opacity: 0.4 },
}));
