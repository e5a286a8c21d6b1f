import { Vector3 } from 'three';

import type { Point, Shape } from './shape';

export interface TriangleMesh {
  positions: Float32Array;
  /** Unit vectors. */
  normals: Float32Array;
  indices: Uint16Array;
}

/** A ring whose points are all closer than this is a pole. */
const POLE_DIAMETER_METERS = 1e-6;

function isPole(ring: Point[]): boolean {
  const firstPoint = new Vector3().copy(ring[0]);
  return ring.every((point) => firstPoint.distanceTo(point) < POLE_DIAMETER_METERS);
}

/** Returns the unit vector about which `ring` runs counter-clockwise (Newell's method). */
function computeRingAxis(ring: Point[]): Vector3 {
  const axis = new Vector3();
  const product = new Vector3();
  ring.forEach((point, index) =>
    axis.add(product.crossVectors(point, ring[(index + 1) % ring.length])),
  );
  return axis.normalize();
}

/** Returns the normalized cross product of `next - previous` and `upper - lower`. */
function computeNormal(previous: Point, next: Point, lower: Point, upper: Point): Point {
  const across = { x: next.x - previous.x, y: next.y - previous.y, z: next.z - previous.z };
  const along = { x: upper.x - lower.x, y: upper.y - lower.y, z: upper.z - lower.z };
  const x = across.y * along.z - across.z * along.y;
  const y = across.z * along.x - across.x * along.z;
  const z = across.x * along.y - across.y * along.x;
  const length = Math.sqrt(x * x + y * y + z * z) || 1;
  return { x: x / length, y: y / length, z: z / length };
}

function listRingNormals(shape: Shape, rowIndex: number): Point[] {
  const ring = shape[rowIndex];
  const lowerRing = shape[Math.max(rowIndex - 1, 0)];
  const upperRing = shape[Math.min(rowIndex + 1, shape.length - 1)];
  if (isPole(ring)) {
    const axis = computeRingAxis(rowIndex === 0 ? [...upperRing].reverse() : lowerRing);
    return ring.map(() => axis);
  }
  const columnCount = ring.length;
  return ring.map((_, column) => {
    const previous = ring[(column + columnCount - 1) % columnCount];
    const next = ring[(column + 1) % columnCount];
    return computeNormal(previous, next, lowerRing[column], upperRing[column]);
  });
}

function writePoints(points: Point[], target: Float32Array, firstVertex: number): void {
  let offset = 3 * firstVertex;
  for (const { x, y, z } of points) {
    target[offset++] = x;
    target[offset++] = y;
    target[offset++] = z;
  }
}

/** Returns two triangles for each quadrilateral between adjacent rings. */
function listTriangleIndices(shapes: Shape[]): Uint16Array {
  const quadCount = shapes.reduce((sum, shape) => sum + (shape.length - 1) * shape[0].length, 0);
  const indices = new Uint16Array(6 * quadCount);
  let offset = 0;
  let firstVertex = 0;
  for (const shape of shapes) {
    const columnCount = shape[0].length;
    const shapeQuadCount = (shape.length - 1) * columnCount;
    for (let quadIndex = 0; quadIndex < shapeQuadCount; quadIndex++) {
      const current = firstVertex + quadIndex;
      const isLastColumn = (quadIndex + 1) % columnCount === 0;
      const next = isLastColumn ? current + 1 - columnCount : current + 1;
      indices[offset++] = current;
      indices[offset++] = next;
      indices[offset++] = next + columnCount;
      indices[offset++] = current;
      indices[offset++] = next + columnCount;
      indices[offset++] = current + columnCount;
    }
    firstVertex += shape.length * columnCount;
  }
  return indices;
}

/** Joins `shapes` into one indexed mesh with smooth normals. */
export function triangulateShapes(shapes: Shape[]): TriangleMesh {
  const vertexCount = shapes.reduce((sum, shape) => sum + shape.length * shape[0].length, 0);
  const positions = new Float32Array(3 * vertexCount);
  const normals = new Float32Array(3 * vertexCount);
  let firstVertex = 0;
  for (const shape of shapes) {
    shape.forEach((ring, rowIndex) => {
      writePoints(ring, positions, firstVertex);
      writePoints(listRingNormals(shape, rowIndex), normals, firstVertex);
      firstVertex += ring.length;
    });
  }
  return { positions, normals, indices: listTriangleIndices(shapes) };
}
