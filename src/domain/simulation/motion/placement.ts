import type { Vector3 } from '../pose';

/**
 * The position and angles, in radians, of a hand or an object. Also used for their rates of change
 * per beat.
 */
export interface Placement extends Vector3 {
  /** Elevation of the held object's long axis above the forward direction. */
  pitch: number;
  /** Rotation of that axis about y, positive toward +x. */
  yaw: number;
  /** Rotation of the palm about that axis: 0 faces up, positive turns toward +x. */
  roll: number;
}

export function createPlacement(): Placement {
  return { x: 0, y: 0, z: 0, pitch: 0, yaw: 0, roll: 0 };
}

export function clonePlacement({ x, y, z, pitch, yaw, roll }: Placement): Placement {
  return { x, y, z, pitch, yaw, roll };
}
