import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { IconButton } from '@/ui/icon-button';
import { navigateBack } from '@/ui/navigate-back';
import { Text } from '@/ui/text';

/** A longer title uses the smaller heading size. */
const MAX_LARGE_TITLE_LENGTH = 7;
const MAX_FONT_SCALE = 1.3;

interface StageHeaderProps {
  title: string;
  subtitle: string;
  /** Buttons after the title. */
  children?: ReactNode;
}

export function StageHeader({ title, subtitle, children }: StageHeaderProps): ReactNode {
  const titleVariant = title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';
  return (
    <View style={styles.bar}>
      <IconButton variant="stage" icon={ChevronLeft} label="Back" onPress={navigateBack} />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={titleVariant}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1, paddingLeft: SPACING.xs },
});
