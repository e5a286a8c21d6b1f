import {
  computeClubAxis,
  findLargestStep,
  listPositions,
  samplePoses,
  simulatePattern,
} from '@test/motion/samples';

import { computePose, createPose } from './compute-pose';
import { OBJECT_TYPES } from './settings';
import { sampleObjectPath } from './timeline/sampling';

const NOTATIONS = [
  '1',
  '2',
  '300',
  '531',
  'f1',
  '42T3',
  '(4,2x)*',
  '[54][22]2',
  '27[53]3',
  '([4x4],2)(4x,2)*',
  '[b9753]0020[22]0[222]0[2222]0',
];
const FINE_SAMPLING = { startBeat: -6, endBeat: 16, stepBeats: 0.02 };

describe.each(OBJECT_TYPES)('with objectType %s', (objectType) => {
  it.each(NOTATIONS)('moves every object and hand of %s without a jump', (notation) => {
    const poses = samplePoses(simulatePattern(notation, { objectType }), FINE_SAMPLING);

    expect(findLargestStep(poses)).toBeLessThan(0.05);
  });

  it.each(NOTATIONS)('keeps every object and hand of %s inside the bounds', (notation) => {
    const simulation = simulatePattern(notation, { objectType });
    const { min, max } = simulation.bounds;

    const outsidePositions = samplePoses(simulation)
      .flatMap(listPositions)
      .filter((position) =>
        ['x', 'y', 'z'].some((axis) => position[axis] < min[axis] || position[axis] > max[axis]),
      );

    expect(outsidePositions).toEqual([]);
  });
});

it('turns the clubs of 423 without a jump at a release or a catch', () => {
  const poses = samplePoses(simulatePattern('423', { objectType: 'club' }), FINE_SAMPLING);

  const largestAngle = findLargestStep(poses, ({ objects }) =>
    objects.map(({ rotation }) => computeClubAxis(rotation)),
  );

  expect(largestAngle).toBeLessThan(0.1);
});

it('moves the gaze without a jump', () => {
  const poses = samplePoses(simulatePattern('55500'), FINE_SAMPLING);

  expect(findLargestStep(poses, ({ gazeTarget }) => [gazeTarget])).toBeLessThan(0.05);
});

it('mirrors the pattern for a left-hand start', () => {
  const { objects } = computePose(simulatePattern('(4x,2x)'), 0.6);

  const mirroredPose = computePose(simulatePattern('(4x,2x)', { startHand: 'left' }), 0.6);

  expect(mirroredPose.objects.map(({ position }) => position)).toEqual(
    objects.map(({ position }) => ({ ...position, x: -position.x })),
  );
});

it.each([-30_000_000, 30_000_000])('repeats 531 exactly after %i beats', (beatCount) => {
  const simulation = simulatePattern('531');

  expect(computePose(simulation, 0.5 + beatCount)).toEqual(computePose(simulation, 0.5));
});

it('accepts a negative beat that rounds to 0 when a period is added', () => {
  const simulation = simulatePattern('3');

  const poses = [computePose(simulation, -1e-20), computePose(simulation, 0)];

  expect(findLargestStep(poses)).toBeCloseTo(0, 9);
});

it('labels an object in flight with its throw', () => {
  const { objects } = computePose(simulatePattern('(4,2x)*'), 0.5);

  expect(objects[0]).toMatchObject({ throwValue: 2, hasCrossingMark: true });
});

it('labels a caught object with the throw that it landed from', () => {
  const { objects } = computePose(simulatePattern('51'), 4.5);

  expect(objects[0]).toMatchObject({ isInFlight: false, throwValue: 5, beatsSinceThrow: 4.5 });
});

it('overwrites every field of targetPose', () => {
  const simulation = simulatePattern('531', { objectType: 'club' });
  const targetPose = computePose(simulation, 0.3, createPose(3));

  computePose(simulation, 2.7, targetPose);

  expect(targetPose).toEqual(computePose(simulation, 2.7));
});

it.each([0.3, -0.3])('agrees with sampleObjectPath for stepBeats %f', (stepBeats) => {
  const simulation = simulatePattern('531', { objectType: 'ring' });
  const poses = samplePoses(simulation, { startBeat: 1, endBeat: 1 + 29 * stepBeats, stepBeats });
  const coordinates = new Float32Array(3 * poses.length);

  sampleObjectPath(simulation, 0, 1, stepBeats, poses.length, coordinates);

  const expectedCoordinates = poses.flatMap(({ objects }) => Object.values(objects[0].position));
  expect(coordinates).toEqual(new Float32Array(expectedCoordinates));
});
