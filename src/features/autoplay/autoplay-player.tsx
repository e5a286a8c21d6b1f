import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FavoriteButton } from '@/components/favorite-button';
import { usePlayback } from '@/components/player/use-playback';
import { SceneView } from '@/components/scene-view/scene-view';
import { ControlsOverlay } from '@/components/stage/controls-overlay';
import { StageButtons } from '@/components/stage/stage-buttons';
import { StageScreen } from '@/components/stage/stage-screen';
import { TransportPanel } from '@/components/stage/transport-panel';
import { useScreenMode } from '@/components/stage/use-screen-mode';
import { useStageLayout } from '@/components/stage/use-stage-layout';
import { useGeneratedPattern } from '@/components/use-generated-pattern';
import type { Simulation } from '@/domain/simulation';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';

import { AutoplayHeader } from './autoplay-header';
import type { AutoplayRun } from './autoplay-run';
import { getPlayingEntry } from './autoplay-state';
import { AutoplayTools } from './autoplay-tools';
import { CyclesSheet } from './cycles-sheet';
import { FadeOverlay } from './fade-overlay';
import { NextPatternPill, PILL_HEIGHT } from './next-pattern-pill';
import { PlaylistRow } from './playlist-row';
import { useCueSettings } from './use-cue-settings';

interface AutoplayPlayerProps {
  run: AutoplayRun;
  simulation: Simulation;
  /** `null` while the results are being counted. */
  resultCount: number | null;
}

export function AutoplayPlayer(props: AutoplayPlayerProps): ReactNode {
  const { run, resultCount } = props;
  const state = useStore(run);
  const { traceOn } = useStore(useStores().generator.autoplayOptions).value;
  const [mode, setMode] = useScreenMode();
  const layout = useStageLayout(mode);
  const [simulation, changeCues] = useCueSettings(props.simulation);
  const playback = usePlayback(simulation);
  const { clock } = playback;
  const { draft, openInAnimation } = useGeneratedPattern(getPlayingEntry(state).siteswap);
  const isFullScreen = mode === 'fullScreen';
  useEffect(() => run.connectClock(clock), [clock, run]);

  const favoriteButton = <FavoriteButton pattern={draft} />;
  const header = (
    <AutoplayHeader state={state} clock={clock} resultCount={resultCount}>
      {favoriteButton}
    </AutoplayHeader>
  );
  const buttons = (
    <>
      {isFullScreen && <View style={styles.fullScreenFavorite}>{favoriteButton}</View>}
      <StageButtons playback={playback} mode={mode} onModeChange={setMode}>
        <NextPatternPill state={state} showsPlayingPattern={isFullScreen} />
      </StageButtons>
    </>
  );
  const tools = (
    <AutoplayTools
      cueSettings={simulation.settings}
      onChangeCues={changeCues}
      onOpenCycles={() => setMode('settings')}
      onOpenPattern={openInAnimation}
    />
  );
  const panel = (
    <TransportPanel
      playback={playback}
      isCompact={layout.isCompact && !layout.hasSidePanel}
      tools={tools}
    >
      <PlaylistRow run={run} simulation={simulation} clock={clock} />
    </TransportPanel>
  );

  return (
    <StageScreen isStatusBarHidden={isFullScreen}>
      <SceneView
        label={`Juggler throwing ${draft.notation}`}
        simulation={simulation}
        clock={clock}
        appearance={{ traceBeats: traceOn ? simulation.settings.traceBeats : 0 }}
        // The pill overlaps the bottom of the scene and must not hide the hands.
        insets={{ ...layout.sceneInsets, bottom: layout.sceneInsets.bottom + PILL_HEIGHT }}
      />
      <FadeOverlay isOpaque={state.isFadingOut} />
      <ControlsOverlay
        mode={mode}
        layout={layout}
        header={header}
        buttons={buttons}
        panel={panel}
      />
      <CyclesSheet
        isOpen={mode === 'settings'}
        layout={layout}
        onClose={() => setMode('controls')}
      />
    </StageScreen>
  );
}

const styles = StyleSheet.create({
  fullScreenFavorite: { alignSelf: 'flex-end', marginBottom: SPACING.xs },
});
