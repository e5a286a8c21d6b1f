import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { STAGE_COLORS } from '@/theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

const MAX_TIP_WIDTH = 440;
const MAX_FONT_SCALE = 1.5;
const ICON_SIZE = 22;

interface TrickTipProps {
  tip: string;
  isInitiallyOpen: boolean;
}

/** A button below the header that expands into the tip of a library trick. */
export function TrickTip({ tip, isInitiallyOpen }: TrickTipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);

  if (!isOpen) {
    return (
      <IconButton
        variant="stage"
        icon={Lightbulb}
        label="Show tip"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
    );
  }
  return (
    <Touchable
      label={`Tip: ${tip}`}
      accessibilityHint="Hides the tip"
      onPress={() => setIsOpen(false)}
      style={styles.tip}
    >
      <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
        {tip}
      </Text>
      <Icon icon={Lightbulb} color="accentText" size={ICON_SIZE} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // No throw reaches the corner, so the button adds no height to the header that the camera avoids.
  button: {
    alignSelf: 'flex-end',
    marginTop: SPACING.md,
    marginBottom: -(SPACING.md + MIN_TOUCH_SIZE),
  },
  tip: {
    alignSelf: 'flex-end',
    width: '100%',
    maxWidth: MAX_TIP_WIDTH,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: (MIN_TOUCH_SIZE - ICON_SIZE) / 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: STAGE_COLORS.control,
  },
  text: { flex: 1 },
});
