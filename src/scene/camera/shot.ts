import type { ObjectType } from '@/domain/simulation';

export interface Size {
  width: number;
  height: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type CameraView = 'front' | 'three-quarter' | 'side' | 'juggler';

/**
 * Everything that decides the picture, as numbers that ease independently: the orbit in radians,
 * the blend to the juggler's own view, the bounds of the pattern and the lowest height of the
 * figure to show in metres, and the insets as fractions of the view.
 */
export const SHOT_KEYS = [
  'azimuth',
  'elevation',
  'zoom',
  'firstPersonRatio',
  'minX',
  'maxX',
  'minY',
  'maxY',
  'minZ',
  'maxZ',
  'cropHeight',
  'top',
  'right',
  'bottom',
  'left',
] as const;

export type Shot = Record<(typeof SHOT_KEYS)[number], number>;

export const VIEW_ORBITS: Record<
  CameraView,
  Pick<Shot, 'azimuth' | 'elevation' | 'firstPersonRatio'>
> = {
  front: { azimuth: 0, elevation: 0.04, firstPersonRatio: 0 },
  'three-quarter': { azimuth: 0.98, elevation: 0.06, firstPersonRatio: 0 },
  side: { azimuth: Math.PI / 2, elevation: 0.04, firstPersonRatio: 0 },
  juggler: { azimuth: Math.PI, elevation: 0.75, firstPersonRatio: 1 },
};

const CROP_HEIGHTS = { floor: -0.14, thighs: 0.72, hips: 0.9 };
const COMPACT_HEIGHT_POINTS = 340;
const HIGH_PATTERN_METERS = 2.7;

export const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

/** From the front, clubs are foreshortened and rings are edge-on. */
export function getDefaultCameraView(objectType: ObjectType): CameraView {
  return objectType === 'ball' ? 'front' : 'three-quarter';
}

export function createShot(): Shot {
  const bounds = { minX: 0, maxX: 0, minY: 0, maxY: 0, minZ: 0, maxZ: 0 };
  return { ...VIEW_ORBITS.front, ...bounds, ...NO_INSETS, zoom: 1, cropHeight: 0 };
}

/** Only a high pattern in a tall free area has room for the whole figure. */
export function chooseCropHeight({ maxY, top, bottom }: Shot, viewSize: Size): number {
  if (viewSize.height * (1 - top - bottom) < COMPACT_HEIGHT_POINTS) return CROP_HEIGHTS.hips;
  return maxY > HIGH_PATTERN_METERS ? CROP_HEIGHTS.floor : CROP_HEIGHTS.thighs;
}

/** Returns `shot` for another free area. `viewSize` and `insets` are in points. */
export function fitShot(shot: Shot, viewSize: Size, insets: Insets): Shot {
  const insetShot = {
    ...shot,
    top: insets.top / viewSize.height,
    right: insets.right / viewSize.width,
    bottom: insets.bottom / viewSize.height,
    left: insets.left / viewSize.width,
  };
  return { ...insetShot, cropHeight: chooseCropHeight(insetShot, viewSize) };
}
