import { Euler, Matrix4, Vector3, type Vector3Tuple } from 'three';

/**
 * A smooth surface as rows of closed rings, all with the same number of points. It faces outwards
 * when the rings run counter-clockwise about the direction in which the rows advance.
 */
export type Shape = Vector3[][];

export const FULL_TURN = 2 * Math.PI;

/** Calls `computePoint` for `pointCount` evenly spaced angles in [0, 2π). */
export function createRing(
  pointCount: number,
  computePoint: (angle: number) => Vector3,
): Vector3[] {
  const ring: Vector3[] = [];
  for (let index = 0; index < pointCount; index++) {
    ring.push(computePoint((FULL_TURN * index) / pointCount));
  }
  return ring;
}

/** Lists `count` evenly spaced ratios from 0 to 1 inclusive. */
export function listRatios(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index / (count - 1));
}

/** Returns a copy of `shape` with `movePoint` applied in place to each copied point. */
export function deformShape(shape: Shape, movePoint: (point: Vector3) => Vector3): Shape {
  return shape.map((ring) => ring.map((point) => movePoint(point.clone())));
}

/** Rotates `shape` about the origin by XYZ Euler angles in radians, then translates it. */
export function placeShape(
  shape: Shape,
  translation: Vector3Tuple,
  rotation: Vector3Tuple = [0, 0, 0],
): Shape {
  const matrix = new Matrix4()
    .makeRotationFromEuler(new Euler(...rotation))
    .setPosition(...translation);
  return deformShape(shape, (point) => point.applyMatrix4(matrix));
}

/** Reflects `shape` in the plane x = 0. */
export function mirrorShape(shape: Shape): Shape {
  return deformShape(shape, (point) => point.setX(-point.x)).reverse();
}
