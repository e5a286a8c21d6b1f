import { type RefObject, useState } from 'react';

import type { SceneViewHandle } from '@/components/scene-view/scene-view';
import type { SceneRecording, SharedScene } from '@/state/share-request';

interface SceneRecorder extends Pick<SharedScene, 'startRecording'> {
  isRecording: boolean;
}

/** Wraps `startRecording` of the scene with state, so that playback can stop during an export. */
export function useSceneRecording(sceneRef: RefObject<SceneViewHandle | null>): SceneRecorder {
  const [isRecording, setIsRecording] = useState(false);

  function startRecording(colors: readonly string[]): SceneRecording {
    if (!sceneRef.current) throw new Error('startRecording requires a mounted SceneView');
    const recording = sceneRef.current.startRecording(colors);
    setIsRecording(true);
    return {
      ...recording,
      stopRecording() {
        recording.stopRecording();
        setIsRecording(false);
      },
    };
  }

  return { isRecording, startRecording };
}
