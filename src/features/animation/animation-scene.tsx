import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';

import type { BeatClock } from '@/components/player/use-beat-clock';
import { SceneView, type SceneViewHandle } from '@/components/scene-view/scene-view';
import type { StageLayout } from '@/components/stage/use-stage-layout';
import type { Simulation } from '@/domain/simulation';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { SnapshotFrame, type SnapshotFrameHandle } from './snapshot-frame';
import type { ViewState } from './use-view-options';

interface AnimationSceneProps {
  sceneRef: Ref<SceneViewHandle>;
  snapshotFrameRef: Ref<SnapshotFrameHandle>;
  simulation: Simulation;
  clock: BeatClock;
  view: ViewState;
  layout: StageLayout;
  /** Frames the juggler above the stage buttons instead of between them. */
  avoidsButtonRow: boolean;
}

export function AnimationScene({
  sceneRef,
  snapshotFrameRef,
  simulation,
  clock,
  view,
  layout,
  avoidsButtonRow,
}: AnimationSceneProps): ReactNode {
  const { panelInsets, sceneInsets } = layout;
  const { left, right } = sceneInsets;
  const { bottom } = panelInsets;
  const clearance = avoidsButtonRow ? MIN_TOUCH_SIZE : 0;
  return (
    <SnapshotFrame
      ref={snapshotFrameRef}
      notation={simulation.siteswap.notation}
      cropInsets={{ left, right, bottom }}
    >
      <SceneView
        ref={sceneRef}
        label={`Juggler throwing ${simulation.siteswap.notation}`}
        simulation={simulation}
        clock={clock}
        appearance={view.appearance}
        cameraView={view.options.cameraView}
        insets={{ ...sceneInsets, bottom: sceneInsets.bottom + clearance }}
        // The scene extends past the crop, so that its size is the window's in every mode.
        style={[StyleSheet.absoluteFill, { left: -left, right: -right, bottom: -bottom }]}
      />
    </SnapshotFrame>
  );
}
