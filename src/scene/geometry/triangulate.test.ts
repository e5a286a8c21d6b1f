import { Triangle, Vector3 } from 'three';

import { createLoft, createProfile } from './profile';
import { mirrorShape } from './shape';
import { createEllipsoid, createTube } from './solids';
import { triangulateShapes } from './triangulate';

const sphere = createEllipsoid([0, 0, 0], [1, 1, 1]);
const capsule = createTube([-1, 1].map((y) => [0, y, 0, 0.5]));
const spindle = createLoft(createProfile([-1, 0, 1].map((y) => [y, 1 - Math.abs(y)])), 8);

test('a figure-eight ring is not mistaken for a pole', () => {
  const outline = [
    [0, 0],
    [1, 1],
    [2, 0],
    [1, -1],
    [0, 0],
    [-1, -1],
    [-2, 0],
    [-1, 1],
  ];
  const shape = [0, 1].map((y) => outline.map(([x, z]) => new Vector3(x, y, z)));

  const { normals } = triangulateShapes([shape]);

  expect(new Vector3().fromArray(normals, 3 * 2).x).toBeCloseTo(1);
});

describe.each([
  ['an ellipsoid', sphere],
  ['a mirrored ellipsoid', mirrorShape(sphere)],
  ['a tube', capsule],
  ['a loft', spindle],
])('%s around the origin', (_, shape) => {
  const { positions, normals, indices } = triangulateShapes([shape]);
  const vertices = shape.flat().map((_, index) => new Vector3().fromArray(positions, 3 * index));

  test('has normals that point outwards', () => {
    const alignments = vertices.map((vertex, index) =>
      new Vector3().fromArray(normals, 3 * index).dot(vertex),
    );

    expect(Math.min(...alignments)).toBeGreaterThan(0.4);
  });

  test('has no triangle that faces inwards', () => {
    const triangles = Array.from({ length: indices.length / 3 }, (_, index) =>
      new Triangle().setFromPointsAndIndices(
        vertices,
        ...indices.subarray(3 * index, 3 * index + 3),
      ),
    );

    const inwardTriangles = triangles.filter(
      (triangle) => triangle.getArea() > 1e-9 && triangle.isFrontFacing(triangle.a),
    );
    expect(inwardTriangles).toEqual([]);
  });
});
