import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Playback } from '@/components/player/use-playback';
import type { ScreenMode } from '@/components/player/use-screen-mode';
import type { Siteswap } from '@/domain/siteswap';
import { SPACING } from '@/theme/metrics';
import { IconButton } from '@/ui/icon-button';

import { Scrubber } from './scrubber';
import { getBeatsPerThrow } from './step-size';

const SNAPSHOT_ACTIONS = [{ name: 'snapshot', label: 'Take a snapshot' }];

interface StageButtonsProps {
  siteswap: Siteswap;
  playback: Playback;
  hasScrubber: boolean;
  mode: ScreenMode;
  onModeChange: (mode: ScreenMode) => void;
  onSnapshot: () => void;
}

export function StageButtons({
  siteswap,
  playback,
  hasScrubber,
  mode,
  onModeChange,
  onSnapshot,
}: StageButtonsProps): ReactNode {
  const { isPlaying, togglePlayback } = playback;
  const isFullScreen = mode === 'fullScreen';
  return (
    <View style={styles.row}>
      {isFullScreen ? (
        <IconButton
          variant="stage"
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? 'Pause' : 'Play'}
          onPress={togglePlayback}
        />
      ) : (
        <IconButton
          variant="stage"
          icon={Rotate3d}
          label="View options"
          onPress={() => onModeChange('viewOptions')}
        />
      )}
      {hasScrubber && <Scrubber playback={playback} beatsPerThrow={getBeatsPerThrow(siteswap)} />}
      <IconButton
        variant="stage"
        icon={isFullScreen ? Minimize2 : Maximize2}
        label={isFullScreen ? 'Restore' : 'Maximise'}
        accessibilityHint="Press and hold for a snapshot"
        accessibilityActions={SNAPSHOT_ACTIONS}
        onAccessibilityAction={() => onSnapshot()}
        onPress={() => onModeChange(isFullScreen ? 'controls' : 'fullScreen')}
        onLongPress={() => onSnapshot()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
});
