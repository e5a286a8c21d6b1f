import { samplePoses, simulatePattern } from '@test/motion/samples';

import { computePose } from '../compute-pose';
import { BALL } from '../dimensions';
import { computeDistance } from '../math';

function getGripRatio(notation, beat) {
  return computePose(simulatePattern(notation), beat).hands.right.gripRatio;
}

it('closes the fingers during the dwell', () => {
  expect(getGripRatio('3', -0.4)).toBe(1);
});

it('opens the fingers while empty', () => {
  expect(getGripRatio('3', 0.6)).toBeLessThan(0.2);
});

it('half closes the fingers around two balls', () => {
  expect(getGripRatio('[54][22]2', -0.4)).toBeCloseTo(0.45);
});

it('moves the fingers without a jump as the number of held balls changes', () => {
  const poses = samplePoses(simulatePattern('24[54]'), { stepBeats: 0.01 });
  const ratios = poses.map(({ hands }) => hands.right.gripRatio);

  const steps = ratios.slice(1).map((ratio, index) => Math.abs(ratio - ratios[index]));

  expect(Math.max(...steps)).toBeLessThan(0.1);
});

it('puts the hand under both of two held balls', () => {
  const { objects, hands } = computePose(simulatePattern('[22]0'), 0);

  const distances = objects.map(({ position }) => computeDistance(position, hands.right.position));

  expect(Math.max(...distances)).toBeLessThan(1.5 * BALL.radius);
});
