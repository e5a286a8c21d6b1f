import {
  alignToHighestThrow,
  createNotationMatcher,
  isThreeObjectCascade,
  isShowerLike,
} from './pattern-filters';
import type { HandStyle, StyleStep } from './types';

const INSIDE_THROW: StyleStep = { catch: [32, 3], release: [11, 0, 0, 12] };
const FOUNTAIN_THROW: StyleStep = { catch: [39, 3], release: [20, 0, 0, 5] };

/**
 * The peak of a 3 under real gravity at the default tempo and dwell. It is above the face, which a
 * lower cascade would cover for most of each beat.
 */
const CASCADE_PEAK_CENTIMETERS = 69;

/** Shared by the styles that adapt to any throw value. */
const ADAPTIVE_OPTIONS = {
  pass: { release: [17, -7, 0, 55], catch: [16, -8, 0, 45] },
  rest: [25, -3],
  spreadsByValue: true,
} as const satisfies Partial<HandStyle>;

export const NORMAL_STYLE: HandStyle = {
  id: 'normal',
  label: 'Normal',
  steps: [INSIDE_THROW],
  sameHandStep: FOUNTAIN_THROW,
  columnStep: { catch: [30, 3], release: [30] },
  minPeakCentimeters: CASCADE_PEAK_CENTIMETERS,
  ...ADAPTIVE_OPTIONS,
  pass: { ...ADAPTIVE_OPTIONS.pass, returnRelease: [26, 6, 0, 15] },
};

/** Styles that move the cascade or fountain without crossing the arms. */
export const BASIC_STYLES: readonly HandStyle[] = [
  NORMAL_STYLE,
  {
    id: 'reverse',
    label: 'Reverse cascade',
    steps: [{ catch: [11], release: [32, 3, 0, 20] }],
    sameHandStep: { catch: [20], release: [39, 3, 0, 15] },
    minPeakCentimeters: CASCADE_PEAK_CENTIMETERS,
    ...ADAPTIVE_OPTIONS,
  },
  {
    id: 'half-shower',
    label: 'Half shower',
    acceptsSiteswap: isShowerLike,
    findAlignment: alignToHighestThrow,
    steps: [
      { catch: [18, -5], release: [35, 15, 0, 25] },
      { catch: [35, 15], release: [16, -5, 0, 12] },
    ],
    ...ADAPTIVE_OPTIONS,
  },
  {
    id: 'tennis',
    label: 'Tennis',
    acceptsSiteswap: isThreeObjectCascade,
    steps: [
      { catch: [38, 18], release: [42, 20, 0, 25] },
      { catch: [25, -2], release: [8, -4, 0, 12] },
      { catch: [25, -2], release: [8, -4, 0, 12] },
    ],
  },
  {
    id: 'fountain-tennis',
    label: 'Tennis',
    findAlignment: createNotationMatcher('53444'),
    steps: [
      { catch: [48, 8], release: [48, 10, 0, 25] },
      { catch: FOUNTAIN_THROW.catch, release: INSIDE_THROW.release },
      FOUNTAIN_THROW,
      FOUNTAIN_THROW,
      FOUNTAIN_THROW,
    ],
    spreadsByValue: true,
  },
  {
    id: 'wide',
    label: 'Wide',
    acceptsSiteswap: ({ maxThrow }) => maxThrow > 2,
    steps: [{ catch: [60, 10, -5], release: [38, 4, -3, 20] }],
    pass: { release: [30, 2, 0, 55], catch: [32, 2, 0, 45] },
    rest: [46, 2, -4],
  },
  {
    id: 'overhead',
    label: 'Overhead',
    acceptsSiteswap: ({ maxThrow }) => maxThrow > 2,
    steps: [{ catch: [34, 80, -5], release: [13, 80, -5] }],
    rest: [26, 74, -5],
    scoopScale: 0.7,
  },
  {
    id: 'claws',
    label: 'Claws',
    acceptsSiteswap: isThreeObjectCascade,
    steps: [
      {
        catch: [29, 15, 8, 170],
        release: [10, 16, 8, 110],
        recovery: [
          [18, 40, -6, 120],
          [24, 48, -6, 140],
        ],
      },
    ],
  },
  {
    id: 'statue-of-liberty',
    label: 'Statue of Liberty',
    acceptsSiteswap: isThreeObjectCascade,
    steps: [
      { catch: [25, 81, -12], release: [22, 78, -5, 50] },
      { catch: [6, 0, 8], release: [30, 2, -3, 15] },
    ],
    peakCentimeters: 42,
    scoopScale: 0.7,
  },
];
