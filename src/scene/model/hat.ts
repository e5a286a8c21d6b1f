import type { Vector3Tuple } from 'three';

import { MATERIALS } from './materials';
import { createPart, type Part } from './part';
import { createLoft, createProfile } from '../geometry/profile';
import { deformShape, rotateShape, translateShape, type Shape } from '../geometry/shape';
import { createEllipsoid, createTube } from '../geometry/solids';

// Lengths in this file are in metres.

const CROWN_RADIUS = 0.112;
const COLUMN_COUNT = 36;
/** Scales the rise of the brim, which grows with the squares of the overhang and of x. */
const BRIM_CURL = 340;
const PIN_POSITION: Vector3Tuple = [0.092, 0.02, 0.079];

function createCrown(): Shape {
  const profile = createProfile(
    [
      [0, CROWN_RADIUS],
      [0.066, CROWN_RADIUS + 0.004],
      [0.122, 0.08],
      [0.126, 0],
    ],
    3,
  );
  return createLoft(profile, COLUMN_COUNT);
}

/** A brim with a rolled edge, curled up at the sides. */
function createBrim(): Shape {
  const profile = createProfile([
    [-0.004, 0.09],
    [-0.006, 0.145],
    [0, 0.165],
    [0.012, 0.162],
    [0.004, 0.145],
    [0.004, 0.1],
  ]);
  return deformShape(createLoft(profile, COLUMN_COUNT), ({ x, y, z }) => {
    const overhang = Math.max(0, Math.hypot(x, z) - CROWN_RADIUS);
    return { x, y: y + BRIM_CURL * (overhang * x) ** 2, z };
  });
}

function createBand(): Shape {
  const profile = createProfile([
    [0.002, CROWN_RADIUS + 0.004],
    [0.03, CROWN_RADIUS + 0.005],
    [0.035, CROWN_RADIUS + 0.004],
    [0.036, CROWN_RADIUS - 0.002],
  ]);
  return createLoft(profile, COLUMN_COUNT);
}

function createFeather(): Shape {
  const vane = createTube(
    [
      [0, 0, 0, 0.003],
      [0.002, 0.04, 0, 0.019],
      [0.014, 0.08, 0, 0.017],
      [0.04, 0.112, 0, 0.001],
    ],
    8,
    2,
  );
  const flatVane = deformShape(vane, ({ x, y, z }) => ({ x, y, z: 0.25 * z }));
  return translateShape(rotateShape(flatVane, [0, 0.75, -0.12]), PIN_POSITION);
}

/** A bowler hat. The origin is at the centre of its opening. */
export function createHatParts(): Part[] {
  const pin = createEllipsoid(PIN_POSITION, [0.009, 0.009, 0.009], 8);
  return [
    createPart(MATERIALS.felt, createCrown(), createBrim()),
    createPart(MATERIALS.waistcoat, createBand()),
    createPart(MATERIALS.gold, createFeather(), pin),
  ];
}
