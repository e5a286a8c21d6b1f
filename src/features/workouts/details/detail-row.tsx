import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowChevron } from '@/ui/row-chevron';
import { CARD_ROW_STYLE } from '@/ui/row-style';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

interface DetailRowProps {
  leading: ReactNode;
  label: string;
  /** Replaces `children` for screen readers. */
  spokenValue: string;
  onPress: () => void;
  children: ReactNode;
}

/** An editable value, given as `children`, under its label. */
export function DetailRow({
  leading,
  label,
  spokenValue,
  onPress,
  children,
}: DetailRowProps): ReactNode {
  return (
    <Touchable
      label={`${label}, ${spokenValue}`}
      pressEffect="opacity"
      onPress={onPress}
      style={CARD_ROW_STYLE}
    >
      {leading}
      <View style={styles.content}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        {children}
      </View>
      <RowChevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
