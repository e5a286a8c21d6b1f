import { MATERIALS } from './materials';
import { createPart, createSymmetricPart, transformParts, type Part } from './part';
import { JOINT_HEIGHTS } from './proportions';
import { createWaistcoatParts, TORSO_PROFILE } from './waistcoat';
import {
  computeSectionPoint,
  createLoft,
  createProfile,
  projectOntoProfile,
} from '../geometry/profile';
import {
  createRing,
  deformShape,
  listRatios,
  rotateShape,
  translateShape,
  type Shape,
} from '../geometry/shape';
import { createEllipsoid, createTube } from '../geometry/solids';

// Heights in this file are in metres above the floor.

const BOW_TIE_Y = 1.474;
const BOW_TIE_Z = 0.076;

/** Only the chest of the shirt shows, through the neckline of the waistcoat. */
function createShirtFront(): Shape {
  return TORSO_PROFILE.filter(({ y }) => y > 1.2).map((section) =>
    createRing(24, (angle) => computeSectionPoint(section, angle, 0.008 * Math.cos(angle) - 0.012)),
  );
}

function createShirtPlacket(): Shape {
  const tube = createTube(
    listRatios(10).map((ratio) => [0, 1.262 + 0.19 * ratio, 0, 0.011]),
    8,
    0,
  );
  const flatTube = deformShape(tube, ({ x, y, z }) => ({ x, y, z: 0.2 * z - 0.004 }));
  return projectOntoProfile(flatTube, TORSO_PROFILE);
}

function createShirtButton(y: number): Shape {
  return projectOntoProfile(
    createEllipsoid([0, y, -0.001], [0.0042, 0.0042, 0.002], 8),
    TORSO_PROFILE,
  );
}

function createCollar(): Shape {
  const profile = createProfile([
    [1.462, 0.067, 0.068, 0.004],
    [1.505, 0.061, 0.062],
    [1.516, 0.058, 0.06],
    [1.514, 0.044],
  ]);
  return createLoft(profile, 24);
}

function createNeck(): Shape {
  const profile = createProfile([
    [1.49, 0.051],
    [1.53, 0.05],
    [1.59, 0.062, 0.07, -0.01],
  ]);
  return createLoft(profile, 20);
}

function createBowTieWing(): Shape {
  const profile = createProfile(
    [
      [0, 0.007, 0.006],
      [0.028, 0.021, 0.013],
      [0.06, 0.034, 0.012],
      [0.063, 0, 0],
    ],
    2,
  );
  const wing = rotateShape(createLoft(profile, 12), [-0.35, 0, -Math.PI / 2]);
  return translateShape(wing, [0, BOW_TIE_Y, BOW_TIE_Z]);
}

export function createTorsoParts(): Part[] {
  const knot = createEllipsoid([0, BOW_TIE_Y, BOW_TIE_Z + 0.005], [0.013, 0.015, 0.013]);
  const parts = [
    createPart(MATERIALS.skin, createNeck()),
    createPart(MATERIALS.shirt, createShirtFront()),
    createPart(MATERIALS.linen, createCollar(), createShirtPlacket()),
    createPart(MATERIALS.satin, ...[1.31, 1.36, 1.41].map(createShirtButton)),
    createPart(MATERIALS.gold, knot),
    createSymmetricPart(MATERIALS.gold, createBowTieWing()),
    ...createWaistcoatParts(),
  ];
  return transformParts(parts, (shape) => translateShape(shape, [0, -JOINT_HEIGHTS.waist, 0]));
}
