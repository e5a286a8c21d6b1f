import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import type { SceneController } from './scene-controller';

/** Left to the system's back swipe. */
const BACK_SWIPE_EDGE_WIDTH = 24;

/** Drag orbits, pinch zooms and a double tap resets. The renderer is on the JavaScript thread. */
export function createCameraGesture(controller: SceneController): ComposedGesture {
  const drag = Gesture.Pan()
    .withTestId('orbit')
    .runOnJS(true)
    .averageTouches(true)
    .hitSlop({ left: -BACK_SWIPE_EDGE_WIDTH })
    .onChange(({ changeX, changeY }) => controller.orbitBy(changeX, changeY));
  const pinch = Gesture.Pinch()
    .withTestId('zoom')
    .runOnJS(true)
    .onChange(({ scaleChange }) => controller.zoomBy(scaleChange));
  const doubleTap = Gesture.Tap()
    .withTestId('reset-camera')
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(() => controller.resetCamera());
  return Gesture.Race(doubleTap, Gesture.Simultaneous(drag, pinch));
}
