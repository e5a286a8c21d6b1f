import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DiagramPanel } from '@/components/diagram/diagram-panel';
import { NotationStrip } from '@/components/player/notation-strip';
import { PlayButton } from '@/components/player/play-button';
import { SpeedSlider } from '@/components/player/speed-slider';
import type { Playback } from '@/components/player/use-playback';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { IconButton } from '@/ui/icon-button';

import { getBeatsPerThrow } from './step-size';
import { Toolbar, type ToolbarProps } from './toolbar';

interface ControlPanelProps extends ToolbarProps {
  /** The object colors as drawn, which the diagram repeats. */
  colors: readonly string[];
  playback: Playback;
  isCompact: boolean;
}

export function ControlPanel(props: ControlPanelProps): ReactNode {
  const { colors, playback, isCompact, ...toolbarProps } = props;
  const { simulation, isDiagramOpen } = toolbarProps;
  const { siteswap } = simulation;
  const { currentPattern } = useStores();
  const beatsPerThrow = getBeatsPerThrow(siteswap);
  return (
    <View style={[styles.panel, isCompact && styles.compactPanel]}>
      {isDiagramOpen ? (
        <DiagramPanel
          siteswap={siteswap}
          simulation={simulation}
          colors={colors}
          beat={playback.clock.beat}
          onScrubStart={playback.startScrub}
          onChangePattern={currentPattern.changeNotation}
        />
      ) : (
        <View style={styles.throwRow}>
          <IconButton
            variant="plain"
            icon={StepBack}
            color="textSecondary"
            label="Previous throw"
            onPress={() => playback.stepBy(-beatsPerThrow)}
          />
          <NotationStrip tokens={siteswap.tokens} simulation={simulation} clock={playback.clock} />
          <IconButton
            variant="plain"
            icon={StepForward}
            color="textSecondary"
            label="Next throw"
            onPress={() => playback.stepBy(beatsPerThrow)}
          />
        </View>
      )}
      <View style={styles.transportRow}>
        <PlayButton isPlaying={playback.isPlaying} onPress={playback.togglePlayback} />
        <SpeedSlider speed={playback.speed} onChange={playback.setSpeed} />
      </View>
      <Toolbar {...toolbarProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.md },
  compactPanel: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  throwRow: { flexDirection: 'row', gap: SPACING.xs, marginHorizontal: -SPACING.sm },
  transportRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
});
