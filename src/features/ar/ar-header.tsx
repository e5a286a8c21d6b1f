import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Move from 'lucide-react-native/icons/move';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { navigateBack } from '@/ui/navigate-back';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';

const MAX_FONT_SCALE = 1.3;

interface ArHeaderProps {
  title: string;
  canMove: boolean;
  onMove: () => void;
}

/** Every part has a background, because the camera image behind it can have any color. */
export function ArHeader({ title, canMove, onMove }: ArHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} />
      <View style={styles.title}>
        <Text
          role="heading"
          variant="figure"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
      </View>
      {canMove && (
        <Button
          label="Move"
          accessibilityLabel="Move the juggler"
          icon={Move}
          variant="secondary"
          size="small"
          onPress={onMove}
          style={styles.moveButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
  title: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  moveButton: { marginLeft: 'auto' },
}));
