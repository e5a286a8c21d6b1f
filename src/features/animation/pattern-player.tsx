import { type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlsOverlay } from '@/components/player/controls-overlay';
import { StageScreen } from '@/components/player/stage-screen';
import { usePlayback } from '@/components/player/use-playback';
import { useScreenMode } from '@/components/player/use-screen-mode';
import { useStageLayout } from '@/components/player/use-stage-layout';
import { SceneView, type SceneViewHandle } from '@/components/scene-view/scene-view';
import { useTakeSnapshot } from '@/components/use-take-snapshot';
import { createSimulation } from '@/domain/simulation';
import type { CurrentPattern } from '@/state/current-pattern-store';
import { useStores } from '@/state/stores-context';

import { AnimationHeader } from './animation-header';
import { ControlPanel } from './control-panel';
import { PatternSettingsSheet } from './pattern-settings-sheet';
import { StageButtons } from './stage-buttons';
import { usePatternIdentity } from './use-pattern-identity';
import { useSceneRecording } from './use-scene-recording';
import { DEFAULT_VIEW_OPTIONS, getViewAppearance, type ViewOptions } from './view-options';
import { ViewOptionsSheet } from './view-options-sheet';

export function PatternPlayer({ pattern }: { pattern: CurrentPattern }): ReactNode {
  const { siteswap, settings } = pattern;
  const { shareSheet } = useStores();
  const sceneRef = useRef<SceneViewHandle>(null);
  const captureRef = useRef<View>(null);
  const [mode, setMode] = useScreenMode();
  const [viewOptions, setViewOptions] = useState(DEFAULT_VIEW_OPTIONS);
  const layout = useStageLayout(mode);
  const identity = usePatternIdentity(pattern);
  const simulation = useMemo(() => createSimulation(siteswap, settings), [siteswap, settings]);
  const appearance = useMemo(() => getViewAppearance(pattern, viewOptions), [pattern, viewOptions]);
  const { isRecording, startRecording } = useSceneRecording(sceneRef);
  const playback = usePlayback(simulation, { isSuspended: isRecording });
  const takeSnapshot = useTakeSnapshot(captureRef, siteswap.notation);
  const { right, bottom } = layout.panelInsets;

  function openShareSheet(): void {
    const scene = { speed: playback.speed, takeSnapshot, startRecording };
    shareSheet.openSheet({ pattern: identity.draft, scene });
  }

  function changeViewOptions(changes: Partial<ViewOptions>): void {
    setViewOptions((options) => ({ ...options, ...changes }));
    // Choosing the current view again undoes a drag or pinch.
    if (changes.cameraView) sceneRef.current?.resetCamera();
  }

  return (
    <StageScreen isStatusBarHidden={mode === 'fullScreen'}>
      {/* A snapshot is cropped to this view; the scene extends under the panel at a constant size. */}
      <View
        ref={captureRef}
        collapsable={false}
        style={[StyleSheet.absoluteFill, { right, bottom }]}
      >
        <SceneView
          ref={sceneRef}
          label={`Juggler throwing ${siteswap.notation}`}
          simulation={simulation}
          clock={playback.clock}
          appearance={appearance}
          cameraView={viewOptions.cameraView}
          insets={layout.sceneInsets}
          style={[StyleSheet.absoluteFill, { right: -right, bottom: -bottom }]}
        />
      </View>
      <ControlsOverlay
        mode={mode}
        layout={layout}
        header={
          <AnimationHeader
            pattern={pattern}
            identity={identity}
            isCompact={layout.isCompact}
            onShare={openShareSheet}
          />
        }
        buttons={
          <StageButtons
            siteswap={siteswap}
            playback={playback}
            mode={mode}
            onModeChange={setMode}
            onSnapshot={takeSnapshot}
          />
        }
        panel={
          <ControlPanel
            siteswap={siteswap}
            simulation={simulation}
            colors={appearance.colors}
            playback={playback}
            isCompact={layout.isCompact}
            onOpenSettings={() => setMode('settings')}
          />
        }
      />
      <PatternSettingsSheet
        isOpen={mode === 'settings'}
        layout={layout}
        pattern={pattern}
        favorite={identity.favorite}
        onColorChange={() => changeViewOptions({ isColoredByOrbit: false })}
        onClose={() => setMode('controls')}
      />
      <ViewOptionsSheet
        isOpen={mode === 'viewOptions'}
        layout={layout}
        settings={settings}
        appearance={appearance}
        options={viewOptions}
        onChange={changeViewOptions}
        onClose={() => setMode('controls')}
      />
    </StageScreen>
  );
}
