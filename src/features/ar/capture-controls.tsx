import Camera from 'lucide-react-native/icons/camera';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

/** Each speed needs its own model file, so the button steps through a few. */
const SPEEDS = [1, 0.5, 0.25];

const SIDE_BUTTON_SIZE = 54;
const SHUTTER_SIZE = 76;

interface CaptureControlsProps {
  isPlaying: boolean;
  speed: number;
  isModelLoading: boolean;
  onTogglePlayback: () => void;
  onSpeedChange: (speed: number) => void;
  onCapture: () => void;
}

export function CaptureControls(props: CaptureControlsProps): ReactNode {
  const { isPlaying, speed, isModelLoading, onTogglePlayback, onSpeedChange, onCapture } = props;
  const styles = useStyles();
  const colors = useColors();
  const nextSpeed = SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length];
  return (
    <View style={styles.row}>
      <Touchable
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={() => onTogglePlayback()}
        style={[styles.button, styles.sideButton]}
      >
        <Icon icon={isPlaying ? Pause : Play} isFilled />
      </Touchable>
      <Touchable
        label="Take a snapshot"
        onPress={() => onCapture()}
        style={[styles.button, styles.shutter]}
      >
        <Icon icon={Camera} color="onAccent" size={30} />
      </Touchable>
      <Touchable
        label={`Speed, ${speed}×`}
        accessibilityHint={`Changes to ${nextSpeed}×`}
        aria-busy={isModelLoading}
        onPress={() => onSpeedChange(nextSpeed)}
        style={[styles.button, styles.sideButton]}
      >
        {isModelLoading ? (
          <ActivityIndicator color={colors.textPrimary} />
        ) : (
          <Text
            variant="figure"
            color={speed < 1 ? 'accentText' : 'textPrimary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {`${speed}×`}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    pointerEvents: 'box-none',
  },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  sideButton: {
    width: SIDE_BUTTON_SIZE,
    height: SIDE_BUTTON_SIZE,
    backgroundColor: colors.surfaceRaised,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    borderWidth: SPACING.xs,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.accent,
  },
}));
