import { Euler, Matrix4, Vector3, type Vector3Like, type Vector3Tuple } from 'three';

/** A plain object, which Hermes allocates several times faster than a `Vector3`. In metres. */
export type Point = Vector3Like;

/**
 * A smooth surface as rows of closed rings, all with the same number of points. It faces outwards
 * when the rings run counter-clockwise about the direction in which the rows advance.
 */
export type Shape = Point[][];

export const FULL_TURN = 2 * Math.PI;

/** Calls `computePoint` for `pointCount` evenly spaced angles in [0, 2π). */
export function createRing(pointCount: number, computePoint: (angle: number) => Point): Point[] {
  const ring: Point[] = [];
  for (let index = 0; index < pointCount; index++) {
    ring.push(computePoint((FULL_TURN * index) / pointCount));
  }
  return ring;
}

/** Lists `count` evenly spaced ratios from 0 to 1 inclusive. */
export function listRatios(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index / (count - 1));
}

export function deformShape(shape: Shape, mapPoint: (point: Point) => Point): Shape {
  return shape.map((ring) => ring.map(mapPoint));
}

export function translateShape(shape: Shape, [offsetX, offsetY, offsetZ]: Vector3Tuple): Shape {
  return deformShape(shape, ({ x, y, z }) => ({ x: x + offsetX, y: y + offsetY, z: z + offsetZ }));
}

/** Rotates `shape` about the origin by XYZ Euler angles in radians. */
export function rotateShape(shape: Shape, angles: Vector3Tuple): Shape {
  const [xAxis, yAxis, zAxis] = [new Vector3(), new Vector3(), new Vector3()];
  new Matrix4().makeRotationFromEuler(new Euler(...angles)).extractBasis(xAxis, yAxis, zAxis);
  return deformShape(shape, ({ x, y, z }) => ({
    x: x * xAxis.x + y * yAxis.x + z * zAxis.x,
    y: x * xAxis.y + y * yAxis.y + z * zAxis.y,
    z: x * xAxis.z + y * yAxis.z + z * zAxis.z,
  }));
}

/** Reflects `shape` in the plane x = 0. */
export function mirrorShape(shape: Shape): Shape {
  return deformShape(shape, mirrorPoint).reverse();
}

export function mirrorPoint({ x, y, z }: Point): Point {
  return { x: -x, y, z };
}
