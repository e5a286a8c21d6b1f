import { BALL, CLUB, RING, type ObjectType } from '@/domain/simulation';

import { MATERIALS } from './materials';
import { createPart, transformParts, type Part } from './part';
import { createPrimitives, type Primitive } from './primitive';
import { createLoft, createProfile, sampleProfile, type Profile } from '../geometry/profile';
import { rotateShape, translateShape, type Shape } from '../geometry/shape';
import { createEllipsoid } from '../geometry/solids';

const CLUB_COLUMN_COUNT = 20;
const RING_COLUMN_COUNT = 56;
const BALL_COLUMN_COUNT = 32;
const RING_HALF_THICKNESS = 0.005;

/** Heights are in metres from the end of the knob. */
const CLUB_PROFILE = createProfile(
  [
    [0.015, 0.0105],
    [0.19, 0.015],
    [0.25, 0.024],
    [0.345, CLUB.radius + 0.006],
    [0.43, 0.032],
    [CLUB.length - 0.014, 0.019],
  ],
  2,
);

function createClubSegment(bottom: number, top: number): Shape {
  const profile: Profile = [
    sampleProfile(CLUB_PROFILE, bottom),
    ...CLUB_PROFILE.filter(({ y }) => y > bottom && y < top),
    sampleProfile(CLUB_PROFILE, top),
  ];
  return createLoft(profile, CLUB_COLUMN_COUNT);
}

/** A rounded disc on the axis of the club. */
function createClubFitting(bottom: number, top: number, radius: number): Shape {
  const profile = createProfile(
    [
      [bottom, 0],
      [bottom, radius],
      [top, radius],
      [top, 0],
    ],
    2,
  );
  return createLoft(profile, CLUB_COLUMN_COUNT);
}

function createClubParts(): Part[] {
  const parts = [
    createPart(
      MATERIALS.objectShell,
      createClubFitting(0, 0.024, 0.019),
      createClubSegment(0.22, 0.335),
      createClubSegment(0.357, CLUB.length - 0.014),
    ),
    createPart(
      MATERIALS.objectTrim,
      createClubSegment(0.015, 0.22),
      createClubSegment(0.335, 0.357),
      createClubFitting(CLUB.length - 0.022, CLUB.length, 0.022),
    ),
    createPart(MATERIALS.rubber, createClubFitting(0.212, 0.228, 0.0225)),
  ];
  return transformParts(parts, (shape) => translateShape(shape, [0, -CLUB.knobDistance, 0]));
}

function createRingParts(): Part[] {
  const { innerRadius, outerRadius } = RING;
  const bevel = 0.003;
  const lowerFace = [
    [0, innerRadius],
    [-RING_HALF_THICKNESS, innerRadius + bevel],
    [-RING_HALF_THICKNESS, innerRadius + 2 * bevel],
    [-RING_HALF_THICKNESS, outerRadius - 2 * bevel],
    [-RING_HALF_THICKNESS, outerRadius - bevel],
  ];
  const upperFace = lowerFace.map(([y, radius]) => [-y, radius]).reverse();
  const outline = [...lowerFace, [0, outerRadius], ...upperFace];
  const profile = createProfile(
    outline.map(([y, radius]) => [y, radius]),
    0,
  );
  const ring = rotateShape(createLoft(profile, RING_COLUMN_COUNT), [0, 0, Math.PI / 2]);
  return [createPart(MATERIALS.objectShell, ring)];
}

function createBallParts(): Part[] {
  const { radius } = BALL;
  return [
    createPart(
      MATERIALS.objectShell,
      createEllipsoid([0, 0, 0], [radius, radius, radius], BALL_COLUMN_COUNT),
    ),
  ];
}

const PART_FACTORIES = { ball: createBallParts, club: createClubParts, ring: createRingParts };

/** One object with its centre of mass at the origin, oriented as `ObjectPose.rotation` expects. */
export function createObjectModel(objectType: ObjectType): Primitive[] {
  return createPrimitives(PART_FACTORIES[objectType]());
}
