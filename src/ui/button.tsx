import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';

import { Icon } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text' | 'destructiveText';

interface ButtonColors {
  background: ColorName | null;
  content: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { background: 'accent', content: 'onAccent' },
  secondary: { background: 'surfaceRaised', content: 'textPrimary' },
  destructive: { background: 'destructive', content: 'onDestructive' },
  text: { background: null, content: 'accentText' },
  destructiveText: { background: null, content: 'error' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  /** `'small'` is a pill for toolbars and suggestions. */
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  const { background, content } = VARIANT_COLORS[variant];
  if (!isDisabled) return { background, content };
  return { background: background && 'surfaceRaised', content: 'textSecondary' };
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'regular',
  icon,
  isIconFilled = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, content } = getButtonColors(variant, isDisabled);
  const isSmall = size === 'small';
  const smallTextVariant = background ? 'label' : 'bodyStrong';
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.base,
        styles[size],
        background ? { backgroundColor: colors[background] } : styles.textOnly,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {icon && !isBusy && (
        <Icon
          icon={icon}
          color={content}
          size={isSmall ? 16 : 20}
          isFilled={isIconFilled && !isDisabled}
        />
      )}
      <Text
        variant={isSmall ? smallTextVariant : 'button'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  regular: { minHeight: 52, borderRadius: RADII.button },
  small: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADII.pill },
  textOnly: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
  disabled: { opacity: 0.55 },
  label: { flexShrink: 1 },
});
