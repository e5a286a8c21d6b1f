import { GLView } from 'expo-gl';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useIsScreenVisible } from '@/components/player/use-is-screen-visible';
import type { ArSceneProps, ArTracking } from '@/services/ar';

import { type JugglerModel, parseJugglerModel } from './juggler-model';
import { createRoomRenderer } from './room-renderer';

const SCAN_DURATION_MS = 1500;

/** Read on every frame, so a change applies at once. */
export interface RoomConditions {
  tracking: ArTracking;
  hasSurface: boolean;
}

interface RoomViewProps extends ArSceneProps {
  conditions: RoomConditions;
  readModelFile: (fileUri: string) => Promise<ArrayBuffer>;
}

function useJugglerModel({
  modelUri,
  readModelFile,
  ...props
}: RoomViewProps): JugglerModel | null {
  const [model, setModel] = useState<JugglerModel | null>(null);
  const finishLoading = useEffectEvent((fileUri: string, loadedModel: JugglerModel | null) => {
    if (fileUri !== modelUri) return;
    setModel(loadedModel);
    if (loadedModel) props.onModelLoad();
    else props.onModelError();
  });

  useEffect(() => {
    if (modelUri === null) return;
    void readModelFile(modelUri)
      .then(parseJugglerModel)
      .catch(() => null)
      .then((loadedModel) => finishLoading(modelUri, loadedModel));
  }, [modelUri, readModelFile]);

  return modelUri === null ? null : model;
}

function useFrameLoop(onFrame: (elapsedSeconds: number) => void): void {
  const isVisible = useIsScreenVisible();
  const handleFrame = useEffectEvent(onFrame);
  useEffect(() => {
    if (!isVisible) return undefined;
    let previousMs = performance.now();
    let requestId = requestAnimationFrame(function runFrame() {
      const currentMs = performance.now();
      handleFrame((currentMs - previousMs) / 1000);
      previousMs = currentMs;
      requestId = requestAnimationFrame(runFrame);
    });
    return () => cancelAnimationFrame(requestId);
  }, [isVisible]);
}

/** Plays the exported GLB file in a drawn room. It must fill the window. */
export function RoomView(props: RoomViewProps): ReactNode {
  const { conditions, modelScale, isPlaced, isPlaying } = props;
  const { width, height } = useWindowDimensions();
  const [renderer] = useState(createRoomRenderer);
  const [scanEndMs] = useState(() => performance.now() + SCAN_DURATION_MS);
  const model = useJugglerModel(props);

  useEffect(() => renderer.showModel(model?.root ?? null), [model, renderer]);

  useFrameLoop((elapsedSeconds) => {
    const hasSurface = conditions.hasSurface && performance.now() > scanEndMs;
    props.onTrackingChange(conditions.tracking);
    props.onSurfaceChange(hasSurface);
    if (isPlaying && model?.advanceClip(elapsedSeconds)) props.onClipStart();
    renderer.drawFrame({ elapsedSeconds, modelScale, isPlaced, hasSurface });
  });

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => {
      if (renderer.placeModel((2 * x) / width - 1, 1 - (2 * y) / height)) props.onPlace();
    });

  return (
    <>
      <GLView
        key={`${width}x${height}`}
        onContextCreate={renderer.attachContext}
        style={{ width, height }}
      />
      <GestureDetector gesture={tap}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </>
  );
}
