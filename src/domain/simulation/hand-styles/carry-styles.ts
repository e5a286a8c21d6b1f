import { createColumnStep } from './column-styles';
import { createNotationMatcher } from './pattern-filters';
import type { HandStyle, StylePoint, StyleStep } from './types';

/** Low enough for a hand to follow the throw. */
const FOLLOWED_PEAK_CENTIMETERS = 48;
const FOLLOWED_SCOOP_CENTIMETERS = 9;
/** The fraction of its peak that a 4 has reached at each keyframe of the carrying hand. */
const RISE_RATIOS = [0.35, 0.62, 0.82, 0.95, 1];

/**
 * Returns the steps of `(4,2)`: the left hand throws in two columns, and the right hand rises from
 * `base` in time with the object in the first.
 */
function createFollowingSteps(
  followedColumn: StyleStep,
  otherColumn: StyleStep,
  base: Required<StylePoint>,
): StyleStep[] {
  const [outward, up, forward, palmDegrees] = base;
  const scoop: StylePoint = [outward, up - FOLLOWED_SCOOP_CENTIMETERS, forward, palmDegrees];
  const [low, middle, high, nearPeak, peak] = RISE_RATIOS.map((ratio): StylePoint => [
    outward,
    up + ratio * FOLLOWED_PEAK_CENTIMETERS,
    forward,
    palmDegrees,
  ]);
  return [
    followedColumn,
    { catch: base, carry: [scoop], release: base, recovery: [low, middle, high] },
    otherColumn,
    { catch: nearPeak, carry: [peak], release: nearPeak, recovery: [high, middle, low] },
  ];
}

/** Returns the steps of a synchronous pattern with `*` from those of its left hand. */
function createMirroredSteps(leftSteps: readonly StyleStep[]): StyleStep[] {
  const halfLength = leftSteps.length / 2;
  return leftSteps.flatMap((step, index) => [
    step,
    leftSteps[(index + halfLength) % leftSteps.length],
  ]);
}

/** Styles that move a held object during a 2. */
export const CARRY_STYLES: readonly HandStyle[] = [
  {
    id: 'fake-columns',
    label: 'Fake columns',
    findAlignment: createNotationMatcher('(4,2)'),
    steps: createFollowingSteps(createColumnStep(28), createColumnStep(0), [28, 0, 0, 60]),
    peakCentimeters: FOLLOWED_PEAK_CENTIMETERS,
  },
  {
    id: 'yo-yo',
    label: 'Yo-yo',
    findAlignment: createNotationMatcher('(4,2)'),
    steps: createFollowingSteps(createColumnStep(0, -6), createColumnStep(26, -6), [0, 12, 0, 170]),
    peakCentimeters: FOLLOWED_PEAK_CENTIMETERS,
  },
  {
    id: 'oy-oy',
    label: 'Oy-oy',
    findAlignment: createNotationMatcher('(4,2)'),
    steps: createFollowingSteps(
      { ...createColumnStep(2, 14), recovery: [[26, 22]] },
      createColumnStep(28, 14),
      [0, -8, 0, 0],
    ),
    peakCentimeters: FOLLOWED_PEAK_CENTIMETERS,
  },
  {
    id: 'factory',
    label: 'Factory',
    findAlignment: createNotationMatcher('(2,4)(2,4x)(2x,4)'),
    steps: [
      { catch: [16, 3, 17], release: [28, 0, 0, 30], recovery: [[28, 32, 0, 110]] },
      createColumnStep(24),
      { catch: [28, 54, 0, 170], release: [16, 58, 0, 180] },
      { catch: [0], release: [0, 0, 6] },
      { catch: [-20, 58, 0, 180], release: [-24, 55, 0, 180], recovery: [[-2, 40, -6, 110]] },
      { catch: [24], release: [6] },
    ],
    peakCentimeters: FOLLOWED_PEAK_CENTIMETERS,
  },
  {
    id: 'fake-mess',
    label: 'Fake Mess',
    findAlignment: createNotationMatcher('423'),
    steps: [
      { catch: [24], carry: [[4, -9, 4]], release: [-23, -2] },
      { catch: [-25, 20, 5], release: [0, 18, -4], recovery: [[22, 12]] },
      { catch: [8, 0, 6], release: [4, 8, 2] },
    ],
    scoopScale: 0.5,
  },
  {
    id: 'burkes-barrage',
    label: 'Burke’s Barrage',
    findAlignment: createNotationMatcher('423'),
    steps: [
      { catch: [36, 8, 0, 30], carry: [[10, -10, 4]], release: [-25, -1, 2] },
      { catch: [-24, 25, -6], release: [3, 48, -5, 130], recovery: [[28, 42, 0, 90]] },
      { catch: [11, 3, 8], release: [1, 8, 8] },
    ],
    scoopScale: 0.5,
  },
  {
    id: 'takeouts',
    label: 'Takeouts',
    findAlignment: createNotationMatcher('(4,2)(4x,2)*'),
    steps: createMirroredSteps([
      { catch: [32], release: [25, 0, -4, 15] },
      { catch: [2, 0, -5], release: [0], recovery: [[-11, 35, 2, 90]] },
      { catch: [-20, 28, -6, 135], release: [-25, 24, 0, 170], recovery: [[-13, 44, 9, 170]] },
      { catch: [5, 52, 0, 160], release: [30, 40, 0, 100], recovery: [[38, 18, 0, 40]] },
    ]),
    peakCentimeters: 56,
    scoopScale: 0.7,
  },
  {
    id: 'chops',
    label: 'Chops',
    findAlignment: createNotationMatcher('(4x,2)*'),
    steps: createMirroredSteps([
      { catch: [-6, -3, 4, 40], release: [-20, 0, 6], recovery: [[16, -4]] },
      {
        catch: [34, 32],
        carry: [[32, 48, 0, 70]],
        release: [8, 26, -3, 120],
        recovery: [[-2, 12, -3, 100]],
      },
    ]),
    peakCentimeters: 64,
    scoopScale: 0.5,
  },
];
