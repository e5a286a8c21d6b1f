import { MathUtils } from 'three';

import { MATERIALS } from './materials';
import { createPart, createSymmetricPart, transformParts, type Part } from './part';
import {
  computeSectionPoint,
  createProfile,
  projectOntoProfile,
  sampleProfile,
  type Section,
} from '../geometry/profile';
import { createRing, FULL_TURN, listRatios, type Point, type Shape } from '../geometry/shape';
import { createEllipsoid, createTube } from '../geometry/solids';
import { roundCorners, sampleRows } from '../geometry/table';

// Heights in this file are in metres above the floor.

/** The outer surface of the waistcoat. */
export const TORSO_PROFILE = createProfile(
  [
    [0.9, 0.174, 0.128],
    [0.98, 0.162, 0.12, 0.002],
    [1.08, 0.142, 0.11, 0.004],
    [1.2, 0.155, 0.119, 0.004],
    [1.32, 0.176, 0.122],
    [1.405, 0.186, 0.102, -0.005],
    [1.455, 0.2, 0.072, -0.006],
    [1.478, 0.125, 0.064, -0.007],
    [1.498, 0.056, 0.054, -0.006],
  ],
  2,
);

const NECKLINE_BOTTOM = 1.235;
const NECKLINE_TOP = 1.498;
/** Below this height the rings bend to follow `HEM`. */
const HEM_BLEND_TOP = 1.1;
const BELT_Y = 1.085;
const FOLD_RADIANS = 0.015;
const FABRIC_THICKNESS = 0.012;

/** Rows of [height, half width of the opening, width of the lapel]. */
const NECKLINE = roundCorners(
  [
    [NECKLINE_BOTTOM, 0, 0.004],
    [1.31, 0.04, 0.032],
    [1.41, 0.066, 0.05],
    [1.47, 0.064, 0.03],
    [NECKLINE_TOP, 0.054, 0.004],
  ],
  1,
);

/** Rows of [angle from the front, height]: the notch, the point, the side and the back. */
const HEM = [
  [0, 0.985],
  [0.33, 0.925],
  [0.7, 0.962],
  [1.4, 0.985],
  [Math.PI, 0.975],
];

function computeFrontAngle(section: Section, x: number): number {
  return Math.asin(Math.min(1, x / section.halfWidth));
}

/** Runs from one front edge to the other. Both fold under, which hides the closing chord. */
function createOpenRing(
  edgeAngle: number,
  computePoint: (angle: number, offset: number) => Point,
): Point[] {
  const endAngle = FULL_TURN - edgeAngle;
  const angles = listRatios(41).map((ratio) =>
    MathUtils.lerp(edgeAngle + FOLD_RADIANS, endAngle - FOLD_RADIANS, ratio),
  );
  return [
    computePoint(edgeAngle, -FABRIC_THICKNESS),
    ...[edgeAngle, ...angles, endAngle].map((angle) => computePoint(angle, 0)),
    computePoint(endAngle, -FABRIC_THICKNESS),
  ];
}

function createHemRing(ratio: number, offset: number): Point[] {
  return createOpenRing(0, (angle, foldOffset) => {
    const [, hemY] = sampleRows(HEM, Math.min(angle, FULL_TURN - angle));
    const section = sampleProfile(TORSO_PROFILE, MathUtils.lerp(hemY, HEM_BLEND_TOP, ratio));
    return computeSectionPoint(section, angle, offset + foldOffset);
  });
}

function createChestRing(section: Section): Point[] {
  const edgeAngle = computeFrontAngle(section, sampleRows(NECKLINE, section.y)[1]);
  return createOpenRing(edgeAngle, (angle, offset) => computeSectionPoint(section, angle, offset));
}

function createBody(): Shape {
  const chestSections = [...TORSO_PROFILE, sampleProfile(TORSO_PROFILE, NECKLINE_BOTTOM)]
    .filter(({ y }) => y > HEM_BLEND_TOP)
    .sort((first, second) => first.y - second.y);
  return [
    createHemRing(0, -2 * FABRIC_THICKNESS),
    ...[0, 0.04, 0.25, 0.5, 0.75, 1].map((ratio) => createHemRing(ratio, 0)),
    ...chestSections.map(createChestRing),
  ];
}

function createLapel(): Shape {
  return listRatios(18).map((ratio) => {
    const y = MathUtils.lerp(NECKLINE_BOTTOM, NECKLINE_TOP, Math.sin((ratio * Math.PI) / 2));
    const section = sampleProfile(TORSO_PROFILE, y);
    const [, edgeX, width] = sampleRows(NECKLINE, y);
    return createRing(10, (angle) => {
      const x = edgeX + width * (0.4 + 0.5 * Math.sin(angle));
      const offset = 0.002 + 0.006 * Math.cos(angle);
      return computeSectionPoint(section, computeFrontAngle(section, x), offset);
    });
  });
}

function createBackBelt(): Shape {
  return listRatios(12).map((ratio) => {
    const beltAngle = Math.PI + MathUtils.lerp(-0.9, 0.9, ratio);
    const thickness = ratio === 0 || ratio === 1 ? -0.001 : 0.005;
    return createRing(8, (angle) => {
      const section = sampleProfile(TORSO_PROFILE, BELT_Y - 0.016 * Math.sin(angle));
      return computeSectionPoint(section, beltAngle, thickness * (0.4 + 0.6 * Math.cos(angle)));
    });
  });
}

/** Buttons, pockets and watch chain, with z above the fabric. */
function createTrimParts(): Part[] {
  const buttons = [1.02, 1.083, 1.146, 1.209].map((y) =>
    createEllipsoid([0, y, 0.003], [0.0095, 0.0095, 0.005]),
  );
  const placket = createTube(
    listRatios(6).map((ratio) => [0, MathUtils.lerp(0.987, NECKLINE_BOTTOM, ratio), 0, 0.002]),
    6,
    0,
  );
  const pocket = createTube([
    [0.058, 1.078, 0, 0.005],
    [0.088, 1.082, 0, 0.005],
    [0.112, 1.087, 0, 0.005],
  ]);
  const chain = createTube(
    [
      [0, 1.083, 0.003, 0.002],
      [0.022, 1.03, 0.004, 0.002],
      [0.068, 1.026, 0.004, 0.002],
      [0.086, 1.078, 0.005, 0.002],
    ],
    6,
    2,
  );
  return [
    createPart(MATERIALS.gold, ...buttons, chain),
    createPart(MATERIALS.satin, placket),
    createSymmetricPart(MATERIALS.satin, pocket),
  ];
}

export function createWaistcoatParts(): Part[] {
  const beltButton = createEllipsoid([0.035, BELT_Y, -0.11], [0.008, 0.008, 0.005]);
  return [
    createPart(MATERIALS.satin, createBackBelt()),
    createSymmetricPart(MATERIALS.gold, beltButton),
    createPart(MATERIALS.waistcoat, createBody()),
    createSymmetricPart(MATERIALS.satin, createLapel()),
    ...transformParts(createTrimParts(), (shape) => projectOntoProfile(shape, TORSO_PROFILE)),
  ];
}
