import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import type { TextVariant } from '@/theme/typography';
import { IconButton } from '@/ui/icon-button';
import { navigateBack } from '@/ui/navigate-back';
import { Text } from '@/ui/text';

const MIN_REGULAR_WINDOW_WIDTH = 360;
const MAX_FONT_SCALE = 1.3;

/** The characters that fit on one line beside three buttons, by text variant. */
const MAX_LINE_LENGTHS = { title: 7, heading: 16, narrowHeading: 11 };

interface StageHeaderProps {
  title: string;
  subtitle: string;
  /** Replaces `subtitle` in a narrow window. */
  shortSubtitle?: string;
  /** Buttons after the title. */
  children?: ReactNode;
}

function getTitleVariant(title: string, isNarrow: boolean): TextVariant {
  if (title.length <= MAX_LINE_LENGTHS.title) return 'title';
  const maxHeadingLength = isNarrow ? MAX_LINE_LENGTHS.narrowHeading : MAX_LINE_LENGTHS.heading;
  return title.length <= maxHeadingLength ? 'heading' : 'figure';
}

export function StageHeader(props: StageHeaderProps): ReactNode {
  const { title, subtitle, shortSubtitle = subtitle, children } = props;
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  const titleVariant = getTitleVariant(title, isNarrow);
  return (
    <View style={styles.bar}>
      <IconButton variant="stage" icon={ChevronLeft} label="Back" onPress={navigateBack} />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={titleVariant}
          numberOfLines={2}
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
          {isNarrow ? shortSubtitle : subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  // The negative margin centers the largest title on the buttons without making the bar taller.
  titles: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE + 2 * SPACING.xs,
    marginVertical: -SPACING.xs,
    paddingLeft: SPACING.xs,
    justifyContent: 'center',
  },
});
