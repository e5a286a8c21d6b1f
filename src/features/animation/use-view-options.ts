import { type RefObject, useMemo, useState } from 'react';

import type { SceneViewHandle } from '@/components/scene-view/scene-view';
import { listOrbitColors } from '@/domain/simulation';
import type { Appearance, CameraView } from '@/scene';
import type { CurrentPattern } from '@/state/pattern/current-pattern';

/** These last while the screen is open and are not part of a saved pattern. */
interface ViewOptions {
  /** Until the user chooses one, the view suits the object type. */
  cameraView?: CameraView;
  showsThrowNumbers: boolean;
  isColoredByOrbit: boolean;
  followedObjectIndex: number | null;
}

export interface ViewState {
  options: ViewOptions;
  /** `options` applied to the current pattern. */
  appearance: Pick<Appearance, 'colors' | 'showsThrowNumbers' | 'followedObjectIndex'>;
  changeOptions(changes: Partial<ViewOptions>): void;
}

const DEFAULT_OPTIONS: ViewOptions = {
  showsThrowNumbers: false,
  isColoredByOrbit: false,
  followedObjectIndex: null,
};

export function useViewOptions(
  { siteswap, settings }: CurrentPattern,
  sceneRef: RefObject<SceneViewHandle | null>,
): ViewState {
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const { showsThrowNumbers, isColoredByOrbit, followedObjectIndex } = options;
  const colors = useMemo(
    () => (isColoredByOrbit ? listOrbitColors(siteswap) : settings.colors),
    [isColoredByOrbit, settings.colors, siteswap],
  );
  // A practice step can have fewer objects than the pattern in which one was chosen.
  const hasFollowedObject = followedObjectIndex !== null && followedObjectIndex < colors.length;

  function changeOptions(changes: Partial<ViewOptions>): void {
    setOptions((previousOptions) => ({ ...previousOptions, ...changes }));
    // Choosing the current view again undoes a drag or pinch.
    if (changes.cameraView) sceneRef.current?.resetCamera();
  }

  return {
    options,
    appearance: {
      colors,
      showsThrowNumbers,
      followedObjectIndex: hasFollowedObject ? followedObjectIndex : null,
    },
    changeOptions,
  };
}
