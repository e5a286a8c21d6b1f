import { type ReactNode, type Ref, useImperativeHandle, useMemo, useState } from 'react';
import {
  type LayoutChangeEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { PatternSettings, Simulation } from '@/domain/simulation';
import {
  type Appearance,
  type CameraView,
  getDefaultCameraView,
  type Insets,
  NO_INSETS,
  type Size,
} from '@/scene';
import { STAGE_COLORS } from '@/theme/colors';

import { createCameraGesture } from './camera-gesture';
import { GlSurface } from './gl-surface';
import type { SceneController } from './scene-controller';
import { SceneFailure } from './scene-failure';
import { useSceneController } from './use-scene-controller';
import type { BeatClock } from '../player/use-beat-clock';

export type SceneViewHandle = Pick<SceneController, 'resetCamera' | 'startRecording'>;

interface SceneViewProps {
  /** Describes the picture for screen readers. */
  label: string;
  simulation: Simulation;
  clock: BeatClock;
  /** Overrides what the settings of `simulation` specify. */
  appearance?: Partial<Appearance>;
  /** Defaults to the view that suits the object type. */
  cameraView?: CameraView;
  /** Points that controls cover. Change these rather than the view's size, which restarts GL. */
  insets?: Insets;
  /** Enables the camera gestures. */
  isInteractive?: boolean;
  /** Defaults to filling the parent. */
  style?: StyleProp<ViewStyle>;
  ref?: Ref<SceneViewHandle>;
}

function createAppearance(settings: PatternSettings): Appearance {
  const { objectType, colors, lighting, traceOn } = settings;
  const traceBeats = traceOn ? settings.traceBeats : 0;
  return {
    objectType,
    colors,
    lighting,
    traceBeats,
    showsThrowNumbers: false,
    followedObjectIndex: null,
  };
}

/** Draws `simulation` at the beat of `clock`, without a React render per frame. */
export function SceneView({
  label,
  simulation,
  clock,
  appearance,
  cameraView = getDefaultCameraView(simulation.settings.objectType),
  insets = NO_INSETS,
  isInteractive = true,
  style = StyleSheet.absoluteFill,
  ref,
}: SceneViewProps): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  const { controller, hasFailed, clearFailure } = useSceneController(clock, {
    simulation,
    appearance: { ...createAppearance(simulation.settings), ...appearance },
    insets,
    cameraView,
  });
  const gesture = useMemo(() => createCameraGesture(controller), [controller]);
  useImperativeHandle(ref, () => controller, [controller]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // Rounding hides subpixel changes, and a collapsed view keeps its surface.
    const [width, height] = [Math.round(layout.width), Math.round(layout.height)];
    if (width > 0 && height > 0) setSize({ width, height });
  }

  const picture = (
    <View
      accessible
      role="img"
      aria-label={label}
      collapsable={false}
      style={StyleSheet.absoluteFill}
    />
  );
  return (
    <View testID="scene-view" onLayout={handleLayout} style={[styles.container, style]}>
      {hasFailed ? (
        <SceneFailure insets={insets} onRetry={clearFailure} />
      ) : (
        <>
          {size && (
            <GlSurface key={`${size.width}x${size.height}`} controller={controller} size={size} />
          )}
          {isInteractive ? <GestureDetector gesture={gesture}>{picture}</GestureDetector> : picture}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: STAGE_COLORS.edge },
});
