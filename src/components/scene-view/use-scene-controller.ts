import { useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

import { createSceneController, type SceneContent, type SceneController } from './scene-controller';
import type { BeatClock } from '../player/use-beat-clock';
import { useIsScreenVisible } from '../player/use-is-screen-visible';

interface SceneControllerState {
  controller: SceneController;
  /** True from an exception in a frame until `clearFailure`. */
  hasFailed: boolean;
  clearFailure(): void;
}

/** Returns the previous `value` for as long as the new one has the same fields. */
function useShallowStableValue<Value>(value: Value): Value {
  const [stableValue, setStableValue] = useState(value);
  if (!shallow(value, stableValue)) setStableValue(value);
  return stableValue;
}

/** Creates a controller and connects it to `clock`, `content` and the visibility of the screen. */
export function useSceneController(clock: BeatClock, content: SceneContent): SceneControllerState {
  const { simulation, cameraView } = content;
  const appearance = useShallowStableValue(content.appearance);
  const insets = useShallowStableValue(content.insets);
  const isVisible = useIsScreenVisible();
  const isMotionReduced = useReducedMotion();
  const [hasFailed, setHasFailed] = useState(false);

  const controller = useMemo(() => {
    function reportFailure(error: unknown): void {
      console.error('SceneView failed to draw', error);
      setHasFailed(true);
    }
    return createSceneController({ clock, isMotionReduced, onFailure: reportFailure });
  }, [clock, isMotionReduced]);

  useEffect(() => clock.subscribe(controller.drawFrame), [clock, controller]);
  useEffect(() => controller.setVisible(isVisible), [controller, isVisible]);
  useEffect(() => {
    controller.setContent({ simulation, appearance, insets, cameraView });
  }, [appearance, cameraView, controller, insets, simulation]);

  return { controller, hasFailed, clearFailure: () => setHasFailed(false) };
}
