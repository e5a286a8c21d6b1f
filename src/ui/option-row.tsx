import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

import { Icon } from './icon';
import { Touchable } from './touchable';

interface OptionRowProps {
  /** Read by screen readers. */
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One option of a list, with a check mark when it is selected. It has no padding. */
export function OptionRow({
  label,
  isSelected,
  onPress,
  style,
  children,
}: OptionRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      pressEffect="opacity"
      onPress={() => onPress()}
      style={[styles.row, style]}
    >
      <View style={styles.content}>{children}</View>
      <View style={!isSelected && styles.hidden}>
        <Icon icon={Check} color="accentText" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: { flex: 1 },
  hidden: { opacity: 0 },
});
