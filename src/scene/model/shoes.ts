import { MATERIALS } from './materials';
import { createSymmetricPart, type Part } from './part';
import { ANKLE_X } from './proportions';
import { createLoft, createProfile } from '../geometry/profile';
import { deformShape, rotateShape, translateShape, type Shape } from '../geometry/shape';
import { createTube } from '../geometry/solids';

// Lengths in this file are in metres.

const COLUMN_COUNT = 24;
const SOLE_HEIGHT = 0.016;
const SOLE_CENTER_Z = 0.068;
const TOE_OUT_RADIANS = 0.3;

/** The body of a shoe, from heel to toe along +z, before its underside is flattened. */
function createShoeBody(): Shape {
  const profile = createProfile(
    [
      [-0.062, 0, 0, -0.03],
      [-0.058, 0.04, 0.06, -0.03],
      [0.025, 0.046, 0.072, -0.03],
      [0.09, 0.059, 0.042, -0.026],
      [0.185, 0.054, 0.052, -0.026],
      [0.198, 0, 0, -0.026],
    ],
    2,
  );
  return rotateShape(createLoft(profile, 18), [Math.PI / 2, 0, 0]);
}

function createSole(): Shape {
  const profile = createProfile([
    [0, 0.058, 0.135, SOLE_CENTER_Z],
    [SOLE_HEIGHT, 0.06, 0.137, SOLE_CENTER_Z],
    [SOLE_HEIGHT + 0.002, 0.052, 0.129, SOLE_CENTER_Z],
    [SOLE_HEIGHT + 0.002, 0, 0, SOLE_CENTER_Z],
  ]);
  // Widens the ellipse towards both ends, and most at the toe.
  return deformShape(createLoft(profile, COLUMN_COUNT), ({ x, y, z }) => ({
    x: x * (0.92 + 0.9 * z + 22 * (z - SOLE_CENTER_Z) ** 2),
    y,
    z,
  }));
}

function createLace([y, z]: number[]): Shape {
  return createTube(
    [
      [-0.018, y - 0.005, z, 0.0028],
      [0, y + 0.003, z, 0.0028],
      [0.018, y - 0.005, z, 0.0028],
    ],
    6,
  );
}

export function createFootParts(): Part[] {
  const upper = deformShape(createShoeBody(), ({ x, y, z }) => ({
    x,
    y: Math.max(y, SOLE_HEIGHT + 0.2 * (y - SOLE_HEIGHT)),
    z,
  }));
  const laces = [
    [0.089, 0.046],
    [0.083, 0.06],
    [0.078, 0.074],
  ].map(createLace);

  function placeFoot(shape: Shape): Shape {
    return translateShape(rotateShape(shape, [0, TOE_OUT_RADIANS, 0]), [ANKLE_X, 0, 0]);
  }

  return [
    createSymmetricPart(MATERIALS.leather, placeFoot(upper)),
    createSymmetricPart(MATERIALS.rubber, placeFoot(createSole())),
    createSymmetricPart(MATERIALS.linen, ...laces.map(placeFoot)),
  ];
}
