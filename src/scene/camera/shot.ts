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

/** Every input of the camera, as numbers that ease independently. */
export const SHOT_KEYS = [
  // The orbit in radians: around the juggler from the front, and above the horizontal.
  'azimuth',
  'elevation',
  'zoom',
  // 0 for an audience view and 1 for the juggler's own.
  'firstPersonRatio',
  // The bounds of the pattern in metres. They are symmetric in x, which centres the juggler.
  'halfWidth',
  'minY',
  'maxY',
  'minZ',
  'maxZ',
  // The picture ends at this height, or up to `cropSlack` lower when there is room, in metres.
  'cropHeight',
  'cropSlack',
  // The insets, as fractions of the view.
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

export const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

/** From the front, clubs are foreshortened and rings are edge-on. */
export function getDefaultCameraView(objectType: ObjectType): CameraView {
  return objectType === 'ball' ? 'front' : 'three-quarter';
}

export function createShot(): Shot {
  const bounds = { halfWidth: 0, minY: 0, maxY: 0, minZ: 0, maxZ: 0 };
  return { ...VIEW_ORBITS.front, ...bounds, ...NO_INSETS, zoom: 1, cropHeight: 0, cropSlack: 0 };
}
