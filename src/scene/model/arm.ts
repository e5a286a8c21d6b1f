import { BODY } from '@/domain/simulation';

import { MATERIALS } from './materials';
import { createPart, type Part } from './part';
import { HAND } from './proportions';
import { createLoft, createProfile } from '../geometry/profile';
import { createTube } from '../geometry/solids';

// Parts of the right arm. Each node has its joint at the origin and extends along +y.

const COLUMN_COUNT = 20;
const ELBOW_RADIUS = 0.047;

/** From the little finger to the index finger. */
const FINGERS = [
  { x: -0.0315, radius: 0.0098, tipLength: 0.026 },
  { x: -0.011, radius: 0.011, tipLength: 0.039 },
  { x: 0.0105, radius: 0.0114, tipLength: 0.044 },
  { x: 0.0315, radius: 0.0112, tipLength: 0.038 },
];

/** Finger spacing at the middle joint and at the tip, relative to that at the knuckles. */
const FINGER_SPREAD = { joint: 1.12, tip: 1.14 };

export function createUpperArmParts(): Part[] {
  const sleeve = createTube(
    [
      [0, 0, 0, 0.059],
      [0, 0.1, 0, 0.059],
      [0, 0.15, 0, 0.046],
      [0, 0.2, 0, 0.055],
      [0, BODY.upperArmLength, 0, ELBOW_RADIUS],
    ],
    COLUMN_COUNT,
    2,
  );
  const garter = createProfile([
    [0.138, 0.048],
    [0.138, 0.054],
    [0.162, 0.053],
    [0.162, 0.047],
  ]);
  return [
    createPart(MATERIALS.shirt, sleeve),
    createPart(MATERIALS.waistcoat, createLoft(garter, COLUMN_COUNT)),
  ];
}

export function createForearmParts(): Part[] {
  const sleeve = createTube(
    [
      [0, 0, 0, ELBOW_RADIUS],
      [0, 0.04, 0, ELBOW_RADIUS],
      [0, 0.07, 0, 0.042],
    ],
    COLUMN_COUNT,
  );
  const rolledCuff = createProfile([
    [0.058, 0.04],
    [0.06, 0.053],
    [0.085, 0.054],
    [0.108, 0.051],
    [0.108, 0.034],
  ]);
  const forearm = createTube(
    [
      [0, 0.09, 0, 0.039],
      [0, 0.14, 0, 0.04],
      [0, 0.24, 0, 0.026],
      [0, BODY.forearmLength, 0, 0.0245],
    ],
    COLUMN_COUNT,
  );
  return [
    createPart(MATERIALS.shirt, sleeve),
    createPart(MATERIALS.linen, createLoft(rolledCuff, COLUMN_COUNT)),
    createPart(MATERIALS.skin, forearm),
  ];
}

export function createPalmParts(): Part[] {
  const profile = createProfile(
    [
      [-0.02, 0.012],
      [-0.004, 0.026, 0.025],
      [0.034, 0.042, 0.02],
      [0.07, 0.046, HAND.palmHalfThickness],
      [HAND.palmLength + 0.01, 0.044, 0.013],
      [HAND.palmLength + 0.012, 0, 0],
    ],
    2,
  );
  return [createPart(MATERIALS.skin, createLoft(profile, 16))];
}

/** The first phalanges of all four fingers, which share one hinge. */
export function createFingerParts(): Part[] {
  const phalanges = FINGERS.map(({ x, radius }) =>
    createTube([
      [x, -0.002, 0, 1.1 * radius],
      [x * FINGER_SPREAD.joint, HAND.proximalLength, 0, radius],
    ]),
  );
  return [createPart(MATERIALS.skin, ...phalanges)];
}

export function createFingertipParts(): Part[] {
  const fingertips = FINGERS.map(({ x, radius, tipLength }) =>
    createTube([
      [x * FINGER_SPREAD.joint, 0, 0, radius],
      [x * FINGER_SPREAD.tip, 0.55 * tipLength, -0.001, 0.96 * radius],
      [x * FINGER_SPREAD.tip, tipLength, 0.16 * tipLength, 0.86 * radius],
    ]),
  );
  return [createPart(MATERIALS.skin, ...fingertips)];
}

export function createThumbParts(): Part[] {
  const thumb = createTube(
    [
      [0, 0, 0, 0.02],
      [0.006, 0.04, 0, 0.0135],
      [-0.004, 0.068, 0.004, 0.0112],
    ],
    12,
  );
  return [createPart(MATERIALS.skin, thumb)];
}
