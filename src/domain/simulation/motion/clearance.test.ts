import {
  computeClubAxis,
  findSmallestGap,
  samplePoses,
  simulatePattern,
} from '@test/motion/samples';

import { BALL, RING } from '../dimensions';
import { computeDistance } from '../math';

/** Spheres that fill a club from knob to top: distance from the centre of mass, and radius. */
const CLUB_SPHERES = [
  [-0.255, 0.018],
  [-0.22, 0.012],
  [-0.18, 0.012],
  [-0.14, 0.014],
  [-0.1, 0.015],
  [-0.06, 0.018],
  [-0.02, 0.024],
  [0.02, 0.034],
  [0.07, 0.043],
  [0.12, 0.039],
  [0.17, 0.03],
  [0.21, 0.022],
];

function listClubSpheres({ position: { x, y, z }, rotation }) {
  const axis = computeClubAxis(rotation);
  return CLUB_SPHERES.map(([offset, radius]) => ({
    x: x + offset * axis.x,
    y: y + offset * axis.y,
    z: z + offset * axis.z,
    radius,
  }));
}

function hasTouchingClubs({ objects }) {
  const clubs = objects.map(listClubSpheres);
  return clubs.some((spheres, index) =>
    clubs
      .slice(index + 1)
      .flat()
      .some((other) =>
        spheres.some((sphere) => computeDistance(sphere, other) < sphere.radius + other.radius),
      ),
  );
}

function measureBallGap(notation) {
  const poses = samplePoses(simulatePattern(notation), { stepBeats: 0.02 });
  return findSmallestGap(poses) - 2 * BALL.radius;
}

describe('balls do not touch', () => {
  it.each(['3', '4', '5', '6', '7'])('in the basic pattern %s', (notation) => {
    expect(measureBallGap(notation)).toBeGreaterThanOrEqual(0);
  });

  it.each(['423', '441', '531', '534', '7463', '97531', '(6x,4)(6,4x)', '(4,4)(4x,0)*'])(
    'with the mixed heights of %s',
    (notation) => {
      expect(measureBallGap(notation)).toBeGreaterThanOrEqual(0);
    },
  );

  it.each(['(2x,2x)', '(4x,4x)', '(6x,6x)'])('in the mirror-image throws of %s', (notation) => {
    expect(measureBallGap(notation)).toBeGreaterThanOrEqual(0);
  });

  it.each(['[54][22]2', '[43]23', '[71]', '25[65]2', '([4x4x],[22])*'])(
    'in the multiplex of %s',
    (notation) => {
      expect(measureBallGap(notation)).toBeGreaterThanOrEqual(0);
    },
  );
});

it.each(['3', '4', '5', '423', '441', '531', '534', '7531', '(4x,4x)', '(6x,6x)'])(
  'keeps the clubs of %s from touching',
  (notation) => {
    const poses = samplePoses(simulatePattern(notation, { objectType: 'club' }), {
      stepBeats: 0.04,
    });

    expect(poses.filter(hasTouchingClubs)).toHaveLength(0);
  },
);

it('keeps two clubs in one hand from touching', () => {
  const poses = samplePoses(simulatePattern('[22]', { objectType: 'club' }));

  expect(poses.filter(hasTouchingClubs)).toHaveLength(0);
});

it('passes one ring of (4x,4x) clear above its mirror image', () => {
  const poses = samplePoses(simulatePattern('(4x,4x)', { objectType: 'ring' }), { endBeat: 3 });

  const firstPairPoses = poses.map((pose) => ({ ...pose, objects: pose.objects.slice(0, 2) }));

  expect(findSmallestGap(firstPairPoses)).toBeGreaterThan(2 * RING.outerRadius);
});
