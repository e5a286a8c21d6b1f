import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Read by screen readers. */
  label: string;
  /** `'scale'` suits buttons; `'opacity'` suits rows, whose edges must stay aligned. */
  pressEffect?: keyof typeof pressedStyles;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a `Pressable` with a role, a label and a pressed state. */
export function Touchable({
  label,
  pressEffect = 'scale',
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [style, pressed && pressedStyles[pressEffect]]}
      {...pressableProps}
    />
  );
}

const pressedStyles = StyleSheet.create({
  scale: { opacity: 0.8, transform: [{ scale: 0.97 }] },
  opacity: { opacity: 0.6 },
  none: {},
});
