import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Horizontal only, so that a scroll view around the control still scrolls. */
const ACTIVATION_DISTANCE = 4;

/**
 * Returns a drag that moves `beat` on the UI thread, for a timeline drawn at `beatWidth` points a
 * beat. `onStart` must stop the clock.
 */
export function useScrubGesture(
  beat: SharedValue<number>,
  beatWidth: number,
  onStart: () => void,
): PanGesture {
  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId('scrub')
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(onStart))
        .onChange(({ changeX }) => beat.set(beat.get() - changeX / beatWidth)),
    [beat, beatWidth, onStart],
  );
}
