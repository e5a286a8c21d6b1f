import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

import { IconButton } from './icon-button';
import { navigateBack } from './navigate-back';
import { CONTENT_COLUMN_STYLE } from './screen';
import { Text } from './text';

interface NavigationBarProps {
  title: string;
  backLabel?: string;
  backIcon?: LucideIcon;
  onBack?: () => void;
  accessory?: ReactNode;
}

/** The top of a pushed screen: a back button and a centred title. */
export function NavigationBar({
  title,
  backLabel = 'Back',
  backIcon = ChevronLeft,
  onBack = navigateBack,
  accessory,
}: NavigationBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <IconButton icon={backIcon} label={backLabel} onPress={() => onBack()} />
      <Text
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...CONTENT_COLUMN_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  accessory: { minWidth: MIN_TOUCH_SIZE },
});
