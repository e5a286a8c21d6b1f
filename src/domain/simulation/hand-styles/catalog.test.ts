import { requireSiteswap } from '@/domain/siteswap';
import { samplePoses, simulatePattern } from '@test/motion/samples';

import { getHandStyle, listHandStyles } from './catalog';
import { computePose } from '../compute-pose';

function listStyleIds(notation) {
  return listHandStyles(requireSiteswap(notation)).map(({ id }) => id);
}

/** Returns the coordinates of both hands in whole millimetres. */
function computeHands(notation, settingOverrides, beat) {
  const { left, right } = computePose(simulatePattern(notation, settingOverrides), beat).hands;
  return [left, right].flatMap(({ position }) =>
    Object.values(position).map((meters) => Math.round(1000 * meters)),
  );
}

function computeSpread(values) {
  return Math.max(...values) - Math.min(...values);
}

describe('listHandStyles', () => {
  it.each(['2', '3', '(4,2x)*', '[54][22]2'])(
    'offers normal and reverse first for %s',
    (notation) => {
      expect(listStyleIds(notation).slice(0, 2)).toEqual(['normal', 'reverse']);
    },
  );

  it.each([
    ['mills-mess', '534'],
    ['columns', '42'],
    ['half-shower', '73'],
    ['box', '(2x,4)*'],
    ['yo-yo', '(4,2)'],
    ['yo-yo', '(2,4)'],
    ['inverted-box', '(4,2x)(2x,4)'],
    ['burkes-barrage', '342'],
    ['one-up-two-up', '(4,0)(4,4)'],
    ['half-shower', '35'],
  ])('offers %s for %s', (id, notation) => {
    expect(listStyleIds(notation)).toContain(id);
  });

  it.each([
    ['mills-mess', '(4,4)'],
    ['mills-mess', '(441^43)'],
    ['columns', '3'],
    ['half-shower', '4'],
    ['box', '51'],
    ['yo-yo', '423'],
  ])('does not offer %s for %s', (id, notation) => {
    expect(listStyleIds(notation)).not.toContain(id);
  });
});

it('names an unknown ID in the error of getHandStyle', () => {
  expect(() => getHandStyle('penguin')).toThrow('received penguin');
});

describe('alignStyle', () => {
  it.each([
    ['burkes-barrage', '342', '423', 2],
    ['burkes-barrage', '423423', '423', 0],
    ['inverted-box', '(2x,4)(4,2x)', '(4,2x)*', 2],
    ['factory', '(2x,4)(2,4)(2,4x)', '(2,4)(2,4x)(2x,4)', 4],
  ])(
    'in %s, gives %s the hands of %s from beat %i',
    (handStyle, notation, referenceNotation, beatOffset) => {
      const expectedHands = computeHands(referenceNotation, { handStyle }, beatOffset + 0.5);

      expect(computeHands(notation, { handStyle }, 0.5)).toEqual(expectedHands);
    },
  );

  it.each([
    ['yo-yo', '(2,4)', '(4,2)', 0],
    ['one-up-two-up', '(0,4)(4,4)', '(4,4)(4,0)', 2],
    ['half-shower', '35', '53', 1],
  ])(
    'in %s, gives %s the mirrored hands of %s from beat %i',
    (handStyle, notation, referenceNotation, beatOffset) => {
      const expectedHands = computeHands(
        referenceNotation,
        { handStyle, startHand: 'left' },
        beatOffset + 0.5,
      );

      expect(computeHands(notation, { handStyle }, 0.5)).toEqual(expectedHands);
    },
  );
});

describe('mills-mess', () => {
  const heightGaps = samplePoses(simulatePattern('3', { handStyle: 'mills-mess' }))
    .filter(({ hands }) => hands.right.position.x > hands.left.position.x)
    .map(({ hands }) => hands.right.position.y - hands.left.position.y);

  it('keeps crossed hands at least 12 cm apart in height', () => {
    expect(Math.min(...heightGaps.map(Math.abs))).toBeGreaterThan(0.12);
  });

  it('puts each arm on top in turn', () => {
    expect(new Set(heightGaps.map(Math.sign))).toEqual(new Set([1, -1]));
  });
});

it('keeps the held ball of the yo-yo at a steady distance above a thrown one', () => {
  const poses = samplePoses(simulatePattern('(4,2)', { handStyle: 'yo-yo' }));

  const heightGaps = poses.map(({ objects }) => objects[0].position.y - objects[1].position.y);

  expect(computeSpread(heightGaps)).toBeLessThan(0.05);
});

it.each([
  ['4', 'columns'],
  ['3', 'boston-mess'],
  ['423', 'w'],
])('keeps each ball of %s in one lane in the %s style', (notation, handStyle) => {
  const poses = samplePoses(simulatePattern(notation, { handStyle }));

  const laneWidths = poses[0].objects.map((_, index) =>
    computeSpread(poses.map(({ objects }) => objects[index].position.x)),
  );

  expect(Math.max(...laneWidths)).toBeLessThan(0.05);
});
