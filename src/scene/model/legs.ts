import { MATERIALS } from './materials';
import { createSymmetricPart, transformParts, type Part } from './part';
import { JOINT_HEIGHTS } from './proportions';
import { createTube } from '../geometry/primitives';
import { createLoft, createProfile } from '../geometry/profile';
import { deformShape, placeShape, type Shape } from '../geometry/shape';

// Heights in this file are above the floor. The feet stay planted, so both legs bend together and
// each node holds a pair: the two thighs merge into the seat of the trousers without a hip joint.

const KNEE_X = 0.108;
const ANKLE_X = 0.13;
const COLUMN_COUNT = 24;
const SOLE_HEIGHT = 0.016;
const TOE_OUT_ANGLE = 0.3;
const SOCK_STRIPE_HEIGHT = 0.02;

export function createThighParts(): Part[] {
  const profile = createProfile(
    [
      [0.455, 0.04, 0.04, 0, KNEE_X],
      [0.485, 0.064, 0.067, 0, KNEE_X],
      [0.53, 0.067, 0.071, 0, KNEE_X - 0.002],
      [0.76, 0.087, 0.097, 0, 0.088],
      [0.88, 0.122, 0.114, -0.005, 0.048],
      [0.97, 0.146, 0.108, 0, 0.006],
      [1.04, 0.125, 0.09],
    ],
    2,
  );
  const thigh = placeShape(createLoft(profile, 32), [0, -JOINT_HEIGHTS.knee, 0]);
  return [createSymmetricPart(MATERIALS.wool, thigh)];
}

function createSockStripe(stripeIndex: number): Shape {
  const bottom = 0.06 + SOCK_STRIPE_HEIGHT * stripeIndex;
  const profile = createProfile(
    [bottom, bottom + SOCK_STRIPE_HEIGHT].map((y) => [y, 0.034, 0.036, 0, ANKLE_X]),
  );
  return createLoft(profile, 14);
}

export function createShinParts(): Part[] {
  const trouserLeg = createProfile([
    [0.19, 0.047, 0.05, 0, ANKLE_X],
    [0.36, 0.06, 0.065, -0.004, 0.118],
    [0.47, 0.063, 0.066, 0, KNEE_X + 0.002],
    [0.515, 0.065, 0.068, 0, KNEE_X],
    [0.545, 0.04, 0.04, 0, KNEE_X],
  ]);
  const turnUp = createProfile([
    [0.168, 0.03, 0.03, 0, ANKLE_X],
    [0.165, 0.052, 0.055, 0, ANKLE_X],
    [0.175, 0.053, 0.056, 0, ANKLE_X],
    [0.205, 0.055, 0.058, 0, ANKLE_X],
    [0.207, 0.044, 0.047, 0, ANKLE_X],
  ]);
  const parts = [
    createSymmetricPart(
      MATERIALS.wool,
      createLoft(trouserLeg, COLUMN_COUNT),
      createLoft(turnUp, COLUMN_COUNT),
    ),
    createSymmetricPart(MATERIALS.gold, ...[0, 2, 4].map(createSockStripe)),
    createSymmetricPart(MATERIALS.waistcoat, ...[1, 3, 5].map(createSockStripe)),
  ];
  return transformParts(parts, (shape) => placeShape(shape, [0, -JOINT_HEIGHTS.ankle, 0]));
}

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
  return placeShape(createLoft(profile, 18), [0, 0, 0], [Math.PI / 2, 0, 0]);
}

function createSole(): Shape {
  const profile = createProfile([
    [0, 0.058, 0.135, 0.068],
    [SOLE_HEIGHT, 0.06, 0.137, 0.068],
    [SOLE_HEIGHT + 0.002, 0.052, 0.129, 0.068],
    [SOLE_HEIGHT + 0.002, 0, 0, 0.068],
  ]);
  // Widens the ellipse towards both ends, and most at the toe.
  return deformShape(createLoft(profile, COLUMN_COUNT), (point) =>
    point.setX(point.x * (0.92 + 0.9 * point.z + 22 * (point.z - 0.068) ** 2)),
  );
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
  const upper = deformShape(createShoeBody(), (point) =>
    point.setY(Math.max(point.y, SOLE_HEIGHT + 0.2 * (point.y - SOLE_HEIGHT))),
  );
  const laces = [
    [0.089, 0.046],
    [0.083, 0.06],
    [0.078, 0.074],
  ].map(createLace);

  function placeFoot(shape: Shape): Shape {
    return placeShape(shape, [ANKLE_X, 0, 0], [0, TOE_OUT_ANGLE, 0]);
  }

  return [
    createSymmetricPart(MATERIALS.leather, placeFoot(upper)),
    createSymmetricPart(MATERIALS.rubber, placeFoot(createSole())),
    createSymmetricPart(MATERIALS.linen, ...laces.map(placeFoot)),
  ];
}
