import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { type ReactNode, useMemo, useRef, useState } from 'react';

import { usePlayback } from '@/components/player/use-playback';
import type { SceneViewHandle } from '@/components/scene-view/scene-view';
import { ControlsOverlay } from '@/components/stage/controls-overlay';
import { StageButtons } from '@/components/stage/stage-buttons';
import { StageScreen } from '@/components/stage/stage-screen';
import { useScreenMode } from '@/components/stage/use-screen-mode';
import { useStageLayout } from '@/components/stage/use-stage-layout';
import { createSimulation } from '@/domain/simulation';
import type { CurrentPattern } from '@/state/pattern/current-pattern';
import { IconButton } from '@/ui/icon-button';

import { AnimationHeader } from './animation-header';
import { AnimationScene } from './animation-scene';
import { ControlPanel } from './control-panel';
import { Scrubber } from './scrubber';
import { PatternSettingsSheet } from './sheets/pattern-settings-sheet';
import { ViewOptionsSheet } from './sheets/view-options-sheet';
import type { SnapshotFrameHandle } from './snapshot-frame';
import { useSceneRecording } from './use-scene-recording';
import { useViewOptions } from './use-view-options';

export function PatternPlayer({ pattern }: { pattern: CurrentPattern }): ReactNode {
  const { siteswap, settings } = pattern;
  const sceneRef = useRef<SceneViewHandle>(null);
  const snapshotFrameRef = useRef<SnapshotFrameHandle>(null);
  const [mode, setMode] = useScreenMode();
  const [isDiagramOpen, setIsDiagramOpen] = useState(false);
  const layout = useStageLayout(mode);
  const view = useViewOptions(pattern, sceneRef);
  const simulation = useMemo(() => createSimulation(siteswap, settings), [siteswap, settings]);
  const { isRecording, startRecording } = useSceneRecording(sceneRef);
  const playback = usePlayback(simulation, { isSuspended: isRecording });
  // The ladder diagram has its own scrub gesture.
  const hasScrubber =
    !playback.isPlaying && (mode === 'fullScreen' || (mode === 'controls' && !isDiagramOpen));
  const sheetProps = { layout, pattern, view, onClose: () => setMode('controls') };

  function takeSnapshot(): void {
    snapshotFrameRef.current?.takeSnapshot();
  }

  return (
    <StageScreen isStatusBarHidden={mode === 'fullScreen'}>
      <AnimationScene
        sceneRef={sceneRef}
        snapshotFrameRef={snapshotFrameRef}
        simulation={simulation}
        clock={playback.clock}
        view={view}
        layout={layout}
        // In a low window the scrubber would cover the hands, and in full screen the feet.
        avoidsButtonRow={layout.isCompact ? hasScrubber : mode === 'fullScreen'}
      />
      <ControlsOverlay
        mode={mode}
        layout={layout}
        header={
          <AnimationHeader
            pattern={pattern}
            sharedScene={{
              speed: playback.speed,
              colors: view.appearance.colors,
              takeSnapshot,
              startRecording,
            }}
          />
        }
        buttons={
          <StageButtons
            playback={playback}
            mode={mode}
            onModeChange={setMode}
            onSnapshot={takeSnapshot}
            leadingButton={
              <IconButton
                variant="stage"
                icon={Rotate3d}
                label="View options"
                onPress={() => setMode('viewOptions')}
              />
            }
          >
            {hasScrubber && <Scrubber playback={playback} />}
          </StageButtons>
        }
        panel={
          <ControlPanel
            simulation={simulation}
            colors={view.appearance.colors}
            playback={playback}
            isCompact={layout.isCompact && !layout.hasSidePanel}
            isDiagramOpen={isDiagramOpen}
            onToggleDiagram={() => setIsDiagramOpen(!isDiagramOpen)}
            onOpenSettings={() => setMode('settings')}
          />
        }
      />
      <PatternSettingsSheet {...sheetProps} isOpen={mode === 'settings'} />
      <ViewOptionsSheet {...sheetProps} isOpen={mode === 'viewOptions'} />
    </StageScreen>
  );
}
