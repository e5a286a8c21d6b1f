import { findLargestStep, samplePoses, simulatePattern } from '@test/motion/samples';

import { computePose } from '../compute-pose';
import { computeDistance } from '../math';

const STEP_BEATS = 1e-5;

/** Returns the velocity over the `STEP_BEATS` that follow `beat`. */
function measureVelocity(simulation, beat, selectItem) {
  const [start, end] = [beat, beat + STEP_BEATS].map(
    (sampleBeat) => selectItem(computePose(simulation, sampleBeat)).position,
  );
  return { x: (end.x - start.x) / STEP_BEATS, y: (end.y - start.y) / STEP_BEATS };
}

function getRightHand(simulation, beat) {
  return computePose(simulation, beat).hands.right;
}

function listHandPositions({ hands }) {
  return [hands.left.position, hands.right.position];
}

/** Returns the radius of the circle through three points of the front view. */
function computeTurnRadius([first, second, third]) {
  const area =
    Math.abs(
      (second.x - first.x) * (third.y - first.y) - (third.x - first.x) * (second.y - first.y),
    ) / 2;
  return (
    (computeDistance(first, second) *
      computeDistance(second, third) *
      computeDistance(third, first)) /
    (4 * area)
  );
}

describe('in the cascade', () => {
  const simulation = simulatePattern('3');

  it('releases nearer the centre line than it catches', () => {
    const [catchX, releaseX] = [-0.75, 0].map((beat) => getRightHand(simulation, beat).position.x);

    expect([catchX, releaseX]).toEqual([expect.closeTo(-0.32), expect.closeTo(-0.11)]);
  });

  it('scoops below the release during the dwell', () => {
    const scoopDepth =
      getRightHand(simulation, 0).position.y - getRightHand(simulation, -0.3).position.y;

    expect(scoopDepth).toBeGreaterThan(0.08);
  });

  it('has the velocity of the ball at the release', () => {
    const { x, y } = measureVelocity(simulation, 0, ({ objects }) => objects[0]);

    const handVelocity = measureVelocity(simulation, -STEP_BEATS, ({ hands }) => hands.right);

    expect(handVelocity).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
  });

  it('moves in the direction of the ball at the catch', () => {
    const ball = measureVelocity(simulation, 2.25 - STEP_BEATS, ({ objects }) => objects[0]);

    const hand = measureVelocity(simulation, 2.25, ({ hands }) => hands.left);

    expect(Math.atan2(hand.y, hand.x)).toBeCloseTo(Math.atan2(ball.y, ball.x));
  });
});

it.each([1, 2])('scoops a 5 without a corner at heightFactor %i', (heightFactor) => {
  const positions = samplePoses(simulatePattern('5', { heightFactor }), {
    startBeat: -0.75,
    endBeat: 0,
    stepBeats: 0.01,
  }).map(({ hands }) => hands.right.position);

  const turnRadii = positions.slice(2).map((_, index) => computeTurnRadius(positions.slice(index)));

  expect(Math.min(...turnRadii)).toBeGreaterThan(0.08);
});

it('catches nearer the centre line than it releases in the reverse cascade', () => {
  const simulation = simulatePattern('3', { handStyle: 'reverse' });

  const [catchX, releaseX] = [-0.75, 0].map((beat) => getRightHand(simulation, beat).position.x);

  expect([catchX, releaseX]).toEqual([expect.closeTo(-0.11), expect.closeTo(-0.32)]);
});

it.each([
  ['40', 'left'],
  ['60', 'left'],
  ['(4,0)', 'right'],
])('rests the hand that never catches in %s', (notation, hand) => {
  const poses = samplePoses(simulatePattern(notation));

  expect(findLargestStep(poses, ({ hands }) => [hands[hand].position])).toBeCloseTo(0, 9);
});

describe.each([0.2, 0.8])('with dwellRatio %f and the highest throws', (dwellRatio) => {
  const poses = samplePoses(simulatePattern('97531', { dwellRatio, heightFactor: 2 }), {
    stepBeats: 0.01,
  });

  it('moves a hand less than 3 cm in a hundredth of a beat', () => {
    expect(findLargestStep(poses, listHandPositions)).toBeLessThan(0.03);
  });

  it('keeps the hands within a vertical range of 30 cm', () => {
    const heights = poses.flatMap(listHandPositions).map(({ y }) => y);

    expect(Math.max(...heights) - Math.min(...heights)).toBeLessThan(0.3);
  });
});
