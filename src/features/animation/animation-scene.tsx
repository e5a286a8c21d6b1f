import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BeatClock } from '@/components/player/use-beat-clock';
import type { StageLayout } from '@/components/player/use-stage-layout';
import { SceneView, type SceneViewHandle } from '@/components/scene-view/scene-view';
import type { Simulation } from '@/domain/simulation';

import type { ViewState } from './use-view-options';

/** In a low window the scrubber would cover the hands unless the camera leaves this much room. */
const SCRUBBER_CLEARANCE = 40;

interface AnimationSceneProps {
  sceneRef: Ref<SceneViewHandle>;
  /** Receives the view to snapshot: the part of the scene that no panel covers, without controls. */
  captureRef: Ref<View>;
  simulation: Simulation;
  clock: BeatClock;
  view: ViewState;
  layout: StageLayout;
  hasScrubber: boolean;
}

export function AnimationScene({
  sceneRef,
  captureRef,
  simulation,
  clock,
  view,
  layout,
  hasScrubber,
}: AnimationSceneProps): ReactNode {
  const { sceneInsets, isCompact } = layout;
  const { right, bottom } = layout.panelInsets;
  const clearance = hasScrubber && isCompact ? SCRUBBER_CLEARANCE : 0;
  return (
    <View ref={captureRef} collapsable={false} style={[StyleSheet.absoluteFill, { right, bottom }]}>
      <SceneView
        ref={sceneRef}
        label={`Juggler throwing ${simulation.siteswap.notation}`}
        simulation={simulation}
        clock={clock}
        appearance={view.appearance}
        cameraView={view.options.cameraView}
        insets={{ ...sceneInsets, bottom: sceneInsets.bottom + clearance }}
        // The scene extends under the panel, so that its size is the window's in every mode.
        style={[StyleSheet.absoluteFill, { right: -right, bottom: -bottom }]}
      />
    </View>
  );
}
