import { listOrbitColors } from '@/domain/simulation';
import type { Appearance, CameraView } from '@/scene';
import type { CurrentPattern } from '@/state/current-pattern-store';

/** Study aids. They last while the screen is open and are not part of a saved pattern. */
export interface ViewOptions {
  /** Until the user chooses one, the view suits the object type. */
  cameraView?: CameraView;
  showsThrowNumbers: boolean;
  isColoredByOrbit: boolean;
  followedObjectIndex: number | null;
}

export type ViewAppearance = Pick<
  Appearance,
  'colors' | 'showsThrowNumbers' | 'followedObjectIndex'
>;

export const DEFAULT_VIEW_OPTIONS: ViewOptions = {
  showsThrowNumbers: false,
  isColoredByOrbit: false,
  followedObjectIndex: null,
};

export function getViewAppearance(
  { siteswap, settings }: CurrentPattern,
  options: ViewOptions,
): ViewAppearance {
  const { showsThrowNumbers, isColoredByOrbit, followedObjectIndex } = options;
  // A practice step can have fewer objects than the pattern in which one was chosen.
  const hasFollowedObject =
    followedObjectIndex !== null && followedObjectIndex < siteswap.objectCount;
  return {
    colors: isColoredByOrbit ? listOrbitColors(siteswap) : settings.colors,
    showsThrowNumbers,
    followedObjectIndex: hasFollowedObject ? followedObjectIndex : null,
  };
}
