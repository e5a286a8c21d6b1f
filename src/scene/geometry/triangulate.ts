import { Vector3 } from 'three';

import type { Shape } from './shape';

export interface TriangleMesh {
  positions: Float32Array;
  /** Unit vectors. */
  normals: Float32Array;
  indices: Uint16Array;
}

/** A ring whose points are all closer than this is a pole. */
const POLE_DIAMETER = 1e-6;

function isPole(ring: Vector3[]): boolean {
  return ring.every((point) => point.distanceTo(ring[0]) < POLE_DIAMETER);
}

/** The unit vector about which `ring` runs counter-clockwise (Newell's method). */
function computeRingAxis(ring: Vector3[]): Vector3 {
  const axis = new Vector3();
  ring.forEach((point, index) => axis.add(point.clone().cross(ring[(index + 1) % ring.length])));
  return axis.normalize();
}

function writeRing(shape: Shape, rowIndex: number, mesh: TriangleMesh, firstVertex: number): void {
  const ring = shape[rowIndex];
  const previousRing = shape[Math.max(rowIndex - 1, 0)];
  const nextRing = shape[Math.min(rowIndex + 1, shape.length - 1)];
  const columnCount = ring.length;
  const hasOwnNormals = !isPole(ring);
  const rowTangent = new Vector3();
  const normal = hasOwnNormals
    ? new Vector3()
    : computeRingAxis(rowIndex === 0 ? [...nextRing].reverse() : previousRing);

  for (let column = 0; column < columnCount; column++) {
    if (hasOwnNormals) {
      normal
        .subVectors(ring[(column + 1) % columnCount], ring[(column || columnCount) - 1])
        .cross(rowTangent.subVectors(nextRing[column], previousRing[column]))
        .normalize();
    }
    ring[column].toArray(mesh.positions, 3 * (firstVertex + column));
    normal.toArray(mesh.normals, 3 * (firstVertex + column));
  }
}

/** Appends the triangles between the ring that starts at `firstVertex` and the next ring. */
function appendStrip(indices: number[], firstVertex: number, columnCount: number): void {
  for (let column = 0; column < columnCount; column++) {
    const current = firstVertex + column;
    const next = firstVertex + ((column + 1) % columnCount);
    indices.push(current, next, next + columnCount);
    indices.push(current, next + columnCount, current + columnCount);
  }
}

/** Joins `shapes` into one indexed mesh with smooth normals. */
export function triangulateShapes(shapes: Shape[]): TriangleMesh {
  const vertexCount = shapes.reduce((sum, shape) => sum + shape.length * shape[0].length, 0);
  const mesh = {
    positions: new Float32Array(3 * vertexCount),
    normals: new Float32Array(3 * vertexCount),
    indices: new Uint16Array(),
  };
  const indices: number[] = [];
  let firstVertex = 0;
  for (const shape of shapes) {
    shape.forEach((ring, rowIndex) => {
      writeRing(shape, rowIndex, mesh, firstVertex);
      if (rowIndex < shape.length - 1) appendStrip(indices, firstVertex, ring.length);
      firstVertex += ring.length;
    });
  }
  return { ...mesh, indices: new Uint16Array(indices) };
}
