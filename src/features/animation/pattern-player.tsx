import { type ReactNode, useMemo, useRef, useState } from 'react';
import type { View } from 'react-native';

import { ControlsOverlay } from '@/components/player/controls-overlay';
import { StageScreen } from '@/components/player/stage-screen';
import { usePlayback } from '@/components/player/use-playback';
import { useScreenMode } from '@/components/player/use-screen-mode';
import { useStageLayout } from '@/components/player/use-stage-layout';
import type { SceneViewHandle } from '@/components/scene-view/scene-view';
import { useTakeSnapshot } from '@/components/use-take-snapshot';
import { createSimulation } from '@/domain/simulation';
import type { CurrentPattern } from '@/state/current-pattern-store';

import { AnimationHeader } from './animation-header';
import { AnimationScene } from './animation-scene';
import { ControlPanel } from './control-panel';
import { PatternSettingsSheet } from './pattern-settings-sheet';
import { StageButtons } from './stage-buttons';
import { usePatternIdentity } from './use-pattern-identity';
import { useSceneRecording } from './use-scene-recording';
import { useViewOptions } from './use-view-options';
import { ViewOptionsSheet } from './view-options-sheet';

export function PatternPlayer({ pattern }: { pattern: CurrentPattern }): ReactNode {
  const { siteswap, settings } = pattern;
  const sceneRef = useRef<SceneViewHandle>(null);
  const captureRef = useRef<View>(null);
  const [mode, setMode] = useScreenMode();
  const [isDiagramOpen, setIsDiagramOpen] = useState(false);
  const layout = useStageLayout(mode);
  const identity = usePatternIdentity(pattern);
  const view = useViewOptions(pattern, sceneRef);
  const simulation = useMemo(() => createSimulation(siteswap, settings), [siteswap, settings]);
  const { isRecording, startRecording } = useSceneRecording(sceneRef);
  const playback = usePlayback(simulation, { isSuspended: isRecording });
  const takeSnapshot = useTakeSnapshot(captureRef, siteswap.notation);
  // A visible ladder diagram takes the scrubber's role.
  const hasScrubber =
    !playback.isPlaying && (mode === 'fullScreen' || (mode === 'controls' && !isDiagramOpen));
  const sheetProps = { layout, pattern, view, onClose: () => setMode('controls') };

  return (
    <StageScreen isStatusBarHidden={mode === 'fullScreen'}>
      <AnimationScene
        sceneRef={sceneRef}
        captureRef={captureRef}
        simulation={simulation}
        clock={playback.clock}
        view={view}
        layout={layout}
        hasScrubber={hasScrubber}
      />
      <ControlsOverlay
        mode={mode}
        layout={layout}
        header={
          <AnimationHeader
            pattern={pattern}
            identity={identity}
            sharedScene={{ speed: playback.speed, takeSnapshot, startRecording }}
            isCompact={layout.isCompact}
          />
        }
        buttons={
          <StageButtons
            siteswap={siteswap}
            playback={playback}
            hasScrubber={hasScrubber}
            mode={mode}
            onModeChange={setMode}
            onSnapshot={takeSnapshot}
          />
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
      <PatternSettingsSheet
        {...sheetProps}
        isOpen={mode === 'settings'}
        favorite={identity.favorite}
      />
      <ViewOptionsSheet {...sheetProps} isOpen={mode === 'viewOptions'} />
    </StageScreen>
  );
}
