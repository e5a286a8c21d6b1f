import { MathUtils, type Vector3Tuple } from 'three';

import { createFaceParts, createIrisParts } from './face';
import { createHatParts } from './hat';
import { MATERIALS } from './materials';
import { createPart, createSymmetricPart, transformParts, type Part } from './part';
import { HEAD_CENTER } from './proportions';
import {
  computeSectionPoint,
  createLoft,
  createProfile,
  projectOntoProfile,
  sampleProfile,
} from '../geometry/profile';
import { createRing, FULL_TURN, rotateShape, translateShape, type Shape } from '../geometry/shape';
import { createEllipsoid, createTube } from '../geometry/solids';
import { roundCorners, sampleRows } from '../geometry/table';

// Coordinates in this file are in metres from the centre of the skull.

const SKULL_PROFILE = createProfile(
  [
    [-0.131, 0, 0, 0.044],
    [-0.128, 0.04, 0.048, 0.04],
    [-0.096, 0.093, 0.096, 0.016],
    [-0.042, 0.123, 0.121, 0.003],
    [0.015, 0.119, 0.121, -0.003],
    [0.075, 0.113, 0.117, -0.004],
    [0.125, 0.07, 0.075, -0.008],
    [0.132, 0, 0, -0.008],
  ],
  2,
);

/** Rows of [angle from the nose, height]: forehead, temple, sideburn, over the ear, nape. */
const HAIRLINE = roundCorners(
  [
    [0, 0.1],
    [0.75, 0.09],
    [1.08, 0.05],
    [1.16, -0.02],
    [1.36, -0.026],
    [1.45, 0.024],
    [1.8, 0.018],
    [2.05, -0.07],
    [2.7, -0.094],
    [Math.PI, -0.096],
  ],
  1,
);
const HAIR_TOP = 0.122;

/** Rows of [ratio from the hairline to `HAIR_TOP`, thickness]. */
const HAIR_LAYERS = [
  [0, -0.003],
  [0.02, 0.005],
  [0.1, 0.01],
  [0.22, 0.012],
  [0.36, 0.012],
  [0.5, 0.011],
  [0.65, 0.009],
  [0.8, 0.006],
  [0.9, 0.003],
  [1, 0],
];

const FACE_CENTER_Y = -0.006;
const HAT_POSITION: Vector3Tuple = [0.006, 0.092, -0.018];
const HAT_ROTATION: Vector3Tuple = [-0.2, 0, -0.1];

function createHair(): Shape {
  return HAIR_LAYERS.map(([ratio, thickness]) =>
    createRing(72, (angle) => {
      const hairlineY = sampleRows(HAIRLINE, Math.min(angle, FULL_TURN - angle))[1];
      const section = sampleProfile(SKULL_PROFILE, MathUtils.lerp(hairlineY, HAIR_TOP, ratio));
      return computeSectionPoint(section, angle, thickness);
    }),
  );
}

function createForelocks(): Shape[] {
  const longLock = createTube(
    [
      [0.035, 0.1, 0.078, 0.012],
      [-0.002, 0.099, 0.1, 0.021],
      [-0.052, 0.088, 0.096, 0.019],
      [-0.096, 0.066, 0.072, 0.013],
      [-0.128, 0.072, 0.058, 0.002],
    ],
    10,
    2,
  );
  const shortLock = createTube(
    [
      [0.036, 0.098, 0.078, 0.011],
      [0.07, 0.085, 0.078, 0.016],
      [0.102, 0.058, 0.054, 0.007],
    ],
    10,
    2,
  );
  return [longLock, shortLock];
}

function placeAtEar(shape: Shape): Shape {
  return translateShape(rotateShape(shape, [0, 0.75, -0.15]), [0.126, -0.012, -0.004]);
}

function placeOnNeck(shape: Shape): Shape {
  return translateShape(shape, [0, HEAD_CENTER.y, HEAD_CENTER.z]);
}

function placeOnSkull(shape: Shape): Shape {
  return translateShape(rotateShape(shape, HAT_ROTATION), HAT_POSITION);
}

function projectOntoSkull(shape: Shape): Shape {
  return projectOntoProfile(translateShape(shape, [0, FACE_CENTER_Y, 0]), SKULL_PROFILE);
}

export function createHeadParts(): Part[] {
  const ear = createEllipsoid([0, 0, 0], [0.023, 0.03, 0.011], 16);
  const innerEar = createEllipsoid([0.002, 0, 0.008], [0.012, 0.018, 0.004]);
  const parts = [
    createPart(MATERIALS.skin, createLoft(SKULL_PROFILE, 40)),
    createSymmetricPart(MATERIALS.skin, placeAtEar(ear)),
    createSymmetricPart(MATERIALS.flushedSkin, placeAtEar(innerEar)),
    createPart(MATERIALS.hair, createHair(), ...createForelocks()),
    ...transformParts(createFaceParts(), projectOntoSkull),
    ...transformParts(createHatParts(), placeOnSkull),
  ];
  return transformParts(parts, placeOnNeck);
}

export function createEyeParts(): Part[] {
  return transformParts(createIrisParts(), (shape) => placeOnNeck(projectOntoSkull(shape)));
}
