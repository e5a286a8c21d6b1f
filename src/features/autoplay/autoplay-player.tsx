import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FavoriteButton } from '@/components/favorite-button';
import { ControlsOverlay } from '@/components/player/controls-overlay';
import { StageScreen } from '@/components/player/stage-screen';
import { usePlayback } from '@/components/player/use-playback';
import { useScreenMode } from '@/components/player/use-screen-mode';
import { useStageLayout } from '@/components/player/use-stage-layout';
import { SceneView } from '@/components/scene-view/scene-view';
import type { ResultCount } from '@/domain/generator';
import type { Simulation } from '@/domain/simulation';
import { createInitialSettings } from '@/state/initial-settings';
import { useStores } from '@/state/stores-context';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { IconButton } from '@/ui/icon-button';

import { AutoplayHeader } from './autoplay-header';
import { AutoplayPanel } from './autoplay-panel';
import type { AutoplayRun } from './autoplay-run';
import { FadeOverlay } from './fade-overlay';
import { NextPatternPill } from './next-pattern-pill';

interface AutoplayPlayerProps {
  run: AutoplayRun;
  simulation: Simulation;
  resultCount: ResultCount;
}

export function AutoplayPlayer({ run, simulation, resultCount }: AutoplayPlayerProps): ReactNode {
  const { generator, preferences } = useStores();
  const state = useStore(run);
  const { traceOn } = useStore(generator.autoplayOptions).value;
  const [mode, setMode] = useScreenMode();
  const layout = useStageLayout(mode);
  const playback = usePlayback(simulation);
  const { siteswap } = state.history[state.history.length - 1];
  const favoriteSettings = createInitialSettings(siteswap, useStore(preferences).value);
  const isFullScreen = mode === 'fullScreen';
  useEffect(() => run.connectClock(playback.clock), [playback.clock, run]);

  const buttons = (
    <View style={styles.buttons}>
      <FavoriteButton pattern={{ notation: siteswap.notation, settings: favoriteSettings }} />
      <NextPatternPill state={state} playingNotation={isFullScreen ? siteswap.notation : null} />
      <IconButton
        variant="stage"
        icon={isFullScreen ? Minimize2 : Maximize2}
        label={isFullScreen ? 'Restore' : 'Maximise'}
        onPress={() => setMode(isFullScreen ? 'controls' : 'fullScreen')}
      />
    </View>
  );

  return (
    <StageScreen isStatusBarHidden={isFullScreen}>
      <SceneView
        label={`Juggler throwing ${siteswap.notation}`}
        simulation={simulation}
        clock={playback.clock}
        appearance={{ traceBeats: traceOn ? simulation.settings.traceBeats : 0 }}
        // The announcement lies across the bottom of the scene and must not hide the hands.
        insets={{ ...layout.sceneInsets, bottom: layout.sceneInsets.bottom + MIN_TOUCH_SIZE }}
      />
      <FadeOverlay isOpaque={state.isFadingOut} />
      <ControlsOverlay
        mode={mode}
        layout={layout}
        header={<AutoplayHeader state={state} clock={playback.clock} resultCount={resultCount} />}
        buttons={buttons}
        panel={
          <AutoplayPanel
            run={run}
            simulation={simulation}
            playback={playback}
            isCompact={layout.isCompact}
          />
        }
      />
    </StageScreen>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
