import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

/** Inside the touch target, so that six buttons keep 44 pt each on the narrowest phone. */
export const TILE_MARGIN = 3;

interface ToolButtonProps {
  icon: LucideIcon;
  label: string;
  accessibilityLabel?: string;
  /** When defined, the button is a switch. */
  isOn?: boolean;
  onPress: () => void;
}

/** A labelled tile. It takes its size from the bottom row of `TransportPanel`. */
export function ToolButton({
  icon,
  label,
  accessibilityLabel = label,
  isOn,
  onPress,
}: ToolButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      label={accessibilityLabel}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.tile, isOn && styles.activeTile]}>
        <Icon icon={icon} color={isOn ? 'accentText' : 'textPrimary'} />
      </View>
      <Text
        variant="micro"
        color={isOn ? 'accentText' : 'textSecondary'}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { flex: 1, gap: SPACING.xs },
  tile: {
    flex: 1,
    marginHorizontal: TILE_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  activeTile: { borderColor: colors.accentText, backgroundColor: colors.accentSurface },
}));
