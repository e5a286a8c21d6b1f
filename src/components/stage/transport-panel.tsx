import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { TILE_MARGIN } from './tool-button';
import { PlayButton } from '../player/play-button';
import { SpeedSlider } from '../player/speed-slider';
import type { Playback } from '../player/use-playback';

interface TransportPanelProps {
  playback: Playback;
  isCompact: boolean;
  /** The `ToolButton`s of the bottom row. */
  tools: ReactNode;
  /** The top row, usually a `NotationRow`. */
  children: ReactNode;
}

/** The three rows of the control panel. The middle one has the play button and the speed slider. */
export function TransportPanel({
  playback,
  isCompact,
  tools,
  children,
}: TransportPanelProps): ReactNode {
  return (
    <View style={[styles.panel, isCompact && styles.compactPanel]}>
      {children}
      <View style={styles.transportRow}>
        <PlayButton isPlaying={playback.isPlaying} onPress={playback.togglePlayback} />
        <SpeedSlider speed={playback.speed} onChange={playback.setSpeed} />
      </View>
      <View style={[styles.toolRow, isCompact && styles.compactToolRow]}>{tools}</View>
    </View>
  );
}

/** Lays out a `NotationStrip` between two plain `IconButton`s. */
export function NotationRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.notationRow}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.md },
  compactPanel: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  notationRow: { flexDirection: 'row', gap: SPACING.xs, marginHorizontal: -SPACING.sm },
  transportRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  toolRow: { height: 64, flexDirection: 'row', marginHorizontal: -TILE_MARGIN },
  compactToolRow: { height: 56 },
});
