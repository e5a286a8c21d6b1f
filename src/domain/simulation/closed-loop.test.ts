import { simulatePattern } from '@test/motion/samples';

import { findClosedLoop } from './closed-loop';
import { computePose } from './compute-pose';

function findLoop({ siteswap, settings }, maxBeatCount) {
  return findClosedLoop(siteswap, settings, maxBeatCount);
}

/** Returns what is visible at `beat`, independent of which object is which. */
function describePicture(simulation, colors, beat) {
  return computePose(simulation, beat)
    .objects.map((object, index) => JSON.stringify([colors[index], object]))
    .sort();
}

it.each([
  ['3', 6],
  ['4', 4],
  ['441', 18],
  ['(4,2x)*', 4],
])('closes %s after %i beats', (notation, expectedBeatCount) => {
  expect(findLoop(simulatePattern(notation), 48).beatCount).toBe(expectedBeatCount);
});

it('closes sooner when objects share a color', () => {
  const colors = Array(3).fill('#F1F5F9');

  expect(findLoop(simulatePattern('441', { colors }), 12)).toEqual({ beatCount: 6, colors });
});

it('colors by orbit when the full cycle exceeds maxBeatCount', () => {
  expect(findLoop(simulatePattern('534'), 12)).toEqual({
    beatCount: 6,
    colors: ['#FF5D5D', '#FFC53D', '#FF5D5D', '#FF5D5D'],
  });
});

describe.each([4, 1000])('with maxBeatCount %i', (maxBeatCount) => {
  it.each([
    ['97531', 'normal'],
    ['4', 'mills-mess'],
    ['[54][22]2', 'normal'],
    ['27[53]3', 'reverse'],
    ['(6x,4)*', 'normal'],
  ])(
    'ends %s in the %s style with the colors and club angles of the start',
    (notation, handStyle) => {
      const simulation = simulatePattern(notation, {
        handStyle,
        objectType: 'club',
        startHand: 'left',
      });

      const { beatCount, colors } = findLoop(simulation, maxBeatCount);

      expect(describePicture(simulation, colors, beatCount)).toEqual(
        describePicture(simulation, colors, 0),
      );
    },
  );
});
