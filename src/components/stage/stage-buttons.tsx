import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { IconButton } from '@/ui/icon-button';

import type { ScreenMode } from './use-screen-mode';
import type { Playback } from '../player/use-playback';

const SNAPSHOT_ACTIONS = [{ name: 'snapshot', label: 'Take a snapshot' }];

interface StageButtonsProps {
  playback: Playback;
  mode: ScreenMode;
  onModeChange: (mode: ScreenMode) => void;
  /** Called on a long press of the maximize button. */
  onSnapshot?: () => void;
  /** In full screen the play button replaces it. */
  leadingButton?: ReactNode;
  /** Centered between the two buttons. */
  children?: ReactNode;
}

/** The row on the lower edge of the scene, which ends with the maximize button. */
export function StageButtons({
  playback,
  mode,
  onModeChange,
  onSnapshot,
  leadingButton,
  children,
}: StageButtonsProps): ReactNode {
  const isFullScreen = mode === 'fullScreen';
  const playButton = (
    <IconButton
      variant="stage"
      icon={playback.isPlaying ? Pause : Play}
      isFilled
      label={playback.isPlaying ? 'Pause' : 'Play'}
      onPress={playback.togglePlayback}
    />
  );
  const snapshotProps = onSnapshot && {
    accessibilityHint: 'Press and hold for a snapshot',
    accessibilityActions: SNAPSHOT_ACTIONS,
    onAccessibilityAction: onSnapshot,
    onLongPress: onSnapshot,
  };
  return (
    <View style={styles.row}>
      <View style={styles.leading}>{isFullScreen ? playButton : leadingButton}</View>
      {children}
      <IconButton
        variant="stage"
        icon={isFullScreen ? Minimize2 : Maximize2}
        label={isFullScreen ? 'Restore' : 'Maximise'}
        onPress={() => onModeChange(isFullScreen ? 'controls' : 'fullScreen')}
        {...snapshotProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  leading: { minWidth: MIN_TOUCH_SIZE },
});
