import { createNotationMatcher, hasOnlyStraightFours, isBoxLike } from './pattern-filters';
import type { HandStyle, StyleStep } from './types';

/** A catch and a release at the same point, so that the object rises straight. */
export function createColumnStep(outward: number, up = 0): StyleStep {
  return { catch: [outward, up], release: [outward, up] };
}

const INNER_COLUMN = createColumnStep(12);
const OUTER_COLUMN = createColumnStep(36);
const SIDE_COLUMN = createColumnStep(28);
const CENTER_COLUMN = createColumnStep(0);
const NARROW_COLUMN = createColumnStep(20);

const FIGURE_EIGHT_THROW: StyleStep = { catch: [44, 4], release: [4, 0, 0, 15] };
const SLAM: StyleStep = { catch: [14, -6], carry: [[38, 16, 0, 30]], release: [14, 44, 0, 140] };
const HIGH_PASS: StyleStep = {
  catch: [30, 52, 0, 90],
  release: [28, 54, 0, 90],
  recovery: [[36, 24, 0, 45]],
};
const LOW_COLUMN: StyleStep = { ...createColumnStep(20, -2), recovery: [[36, 26, 0, 45]] };

/** Styles whose objects rise and fall in vertical lanes, and the box family. */
export const COLUMN_STYLES: readonly HandStyle[] = [
  {
    id: 'columns',
    label: 'Columns',
    acceptsSiteswap: hasOnlyStraightFours,
    steps: [INNER_COLUMN, INNER_COLUMN, OUTER_COLUMN, OUTER_COLUMN],
    rest: [25, -3],
  },
  {
    id: 'one-up-two-up',
    label: 'One up, two up',
    findAlignment: createNotationMatcher('(4,4)(4,0)', '(4x,4x)(4,0)'),
    steps: [SIDE_COLUMN, SIDE_COLUMN, CENTER_COLUMN, SIDE_COLUMN],
  },
  {
    id: 'infinity',
    label: 'Infinity',
    findAlignment: createNotationMatcher('(4,4)(4x,0)*'),
    steps: [NARROW_COLUMN, NARROW_COLUMN, FIGURE_EIGHT_THROW, FIGURE_EIGHT_THROW],
    rest: [24],
  },
  {
    id: 'w',
    label: 'The W',
    findAlignment: createNotationMatcher('423'),
    steps: [SIDE_COLUMN, SIDE_COLUMN, CENTER_COLUMN],
  },
  {
    id: 'box',
    label: 'Box',
    acceptsSiteswap: isBoxLike,
    steps: [SIDE_COLUMN],
    pass: { release: [22, -7, 0, 50], catch: [24, -7, 0, 40] },
  },
  {
    id: 'inverted-box',
    label: 'Inverted box',
    findAlignment: createNotationMatcher('(4,2x)*'),
    steps: [LOW_COLUMN, HIGH_PASS, HIGH_PASS, LOW_COLUMN],
    peakCentimeters: 44,
  },
  {
    id: 'shuffle',
    label: 'Shuffle',
    findAlignment: createNotationMatcher('(4x,2x)'),
    steps: [
      { catch: [14, -4], release: [32, 0, 0, 15] },
      { catch: [34, 38, 0, 20], release: [20, 46, 0, 140] },
    ],
    peakCentimeters: 58,
  },
  {
    id: 'lukes-shuffle',
    label: 'Luke’s shuffle',
    findAlignment: createNotationMatcher('(4,2x)*'),
    steps: [SIDE_COLUMN, SLAM, SLAM, SIDE_COLUMN],
    peakCentimeters: 64,
  },
];
