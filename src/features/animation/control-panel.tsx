import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { ReactNode } from 'react';

import { DiagramPanel } from '@/components/diagram/diagram-panel';
import { NotationStrip } from '@/components/player/notation-strip';
import type { Playback } from '@/components/player/use-playback';
import { NotationRow, TransportPanel } from '@/components/stage/transport-panel';
import { useStores } from '@/state/stores-context';
import { IconButton } from '@/ui/icon-button';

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
  return (
    <TransportPanel playback={playback} isCompact={isCompact} tools={<Toolbar {...toolbarProps} />}>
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
        <NotationRow>
          <IconButton
            variant="plain"
            icon={StepBack}
            label="Previous throw"
            onPress={() => playback.stepThrow(-1)}
          />
          <NotationStrip tokens={siteswap.tokens} simulation={simulation} clock={playback.clock} />
          <IconButton
            variant="plain"
            icon={StepForward}
            label="Next throw"
            onPress={() => playback.stepThrow(1)}
          />
        </NotationRow>
      )}
    </TransportPanel>
  );
}
