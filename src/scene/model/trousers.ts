import { MathUtils } from 'three';

import { MATERIALS } from './materials';
import { createPart, createSymmetricPart, transformParts, type Part } from './part';
import { ANKLE_X, JOINT_HEIGHTS } from './proportions';
import {
  computeSectionPoint,
  createLoft,
  createProfile,
  sampleProfile,
  type Section,
} from '../geometry/profile';
import { listRatios, mirrorPoint, translateShape, type Point, type Shape } from '../geometry/shape';

// Heights in this file are in metres above the floor. The feet never move, so both legs bend
// together and each node holds a pair.

const KNEE_X = 0.108;
const COLUMN_COUNT = 32;
const CROTCH_Y = 0.79;
const SOCK_STRIPE_HEIGHT = 0.02;

/** The left leg from the knee to the waist. */
const THIGH_PROFILE = createProfile(
  [
    [0.455, 0.045, 0.045, 0, KNEE_X],
    [0.475, 0.063, 0.066, 0, KNEE_X + 0.001],
    [0.55, 0.067, 0.072, 0, KNEE_X - 0.003],
    [0.71, 0.077, 0.092, 0.002, 0.099],
    [0.8, 0.081, 0.102, -0.002, 0.094],
    [0.87, 0.112, 0.113, -0.013, 0.06],
    [0.97, 0.133, 0.105, 0, 0.02],
    [1.04, 0.108, 0.085, 0, 0.02],
  ],
  2,
);

const CROTCH_SECTION = sampleProfile(THIGH_PROFILE, CROTCH_Y);

/** The x of the profile's inner edge at `CROTCH_Y`, where the two legs meet. */
const CROTCH_X = computeSectionPoint(CROTCH_SECTION, -Math.PI / 2).x;

/**
 * Returns the part of `section` beyond `seamX`, from the front to the back, with each x mapped to
 * `sqrt(x² - seamX²)`. It then meets its mirror image at x = 0 without a crease.
 */
function createThighArc(section: Section): Point[] {
  const { y, halfWidth, centerX } = section;
  const seamX = CROTCH_X * MathUtils.smoothstep(y, JOINT_HEIGHTS.knee, CROTCH_Y);
  const startAngle = Math.asin(Math.max((seamX - centerX) / halfWidth, -1));
  return listRatios(COLUMN_COUNT + 1).map((ratio) => {
    const { x, z } = computeSectionPoint(
      section,
      MathUtils.lerp(startAngle, Math.PI - startAngle, ratio),
    );
    return { x: Math.sqrt(Math.max(x ** 2 - seamX ** 2, 0)), y, z };
  });
}

function createSeatRing(section: Section): Point[] {
  const leftArc = createThighArc(section);
  const rightArc = leftArc.slice(1, -1).map(mirrorPoint);
  return [...leftArc, ...rightArc.reverse()];
}

export function createThighParts(): Part[] {
  const thighSections = [...THIGH_PROFILE.filter(({ y }) => y < CROTCH_Y), CROTCH_SECTION];
  const seatSections = [CROTCH_SECTION, ...THIGH_PROFILE.filter(({ y }) => y > CROTCH_Y)];
  const thigh = thighSections.map((section) => createThighArc(section).slice(0, -1));
  const parts = [
    createSymmetricPart(MATERIALS.wool, thigh),
    createPart(MATERIALS.wool, seatSections.map(createSeatRing)),
  ];
  return transformParts(parts, (shape) => translateShape(shape, [0, -JOINT_HEIGHTS.knee, 0]));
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
  return transformParts(parts, (shape) => translateShape(shape, [0, -JOINT_HEIGHTS.ankle, 0]));
}
