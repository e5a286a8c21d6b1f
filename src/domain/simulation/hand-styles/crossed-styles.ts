import { canCrossArms, isThreeObjectCascade } from './pattern-filters';
import type { HandStyle, StyleStep } from './types';

/** A shallow scoop keeps the upper arm clear of the lower. */
const CROSSED_SCOOP_SCALE = 0.6;

/** The three throws of Mills Mess, which all leave from one side of the body. */
const UPPER_ARM_THROW: StyleStep = { catch: [0, 22, -5], release: [-20, 23, -2] };
const OPEN_THROW: StyleStep = { catch: [10, -3, 13], release: [30, 6, 5, 20] };
const LOWER_ARM_THROW: StyleStep = { catch: [3, 0, 10], release: [-22, -3] };

function reverseStep(step: StyleStep): StyleStep {
  return { catch: step.release, release: step.catch };
}

/** Styles in which one arm passes over the other. */
export const CROSSED_STYLES: readonly HandStyle[] = [
  {
    id: 'crossed-arms',
    label: 'Crossed arms',
    acceptsSiteswap: isThreeObjectCascade,
    steps: [
      { catch: [-25, 26, -1], release: [-6, 26, -4] },
      { catch: [-21, 2, 12], release: [-9, 0, 13] },
    ],
    scoopScale: CROSSED_SCOOP_SCALE,
  },
  {
    id: 'under-arm',
    label: 'Under the arm',
    acceptsSiteswap: isThreeObjectCascade,
    steps: [
      { catch: [32], release: [-19, -3, 7], recovery: [[4, -6]] },
      { catch: [0, 18, 3], release: [10, 14, 8] },
      { catch: [28, 4, -6], release: [15, 6, -6] },
    ],
    scoopScale: CROSSED_SCOOP_SCALE,
  },
  {
    id: 'over-arm',
    label: 'Over the arm',
    acceptsSiteswap: isThreeObjectCascade,
    steps: [
      { catch: [34, 12], release: [-19, 15, -5] },
      { catch: [0, -4, 9], release: [10, -4, 7] },
      { catch: [28, 2], release: [14, -2] },
    ],
    scoopScale: CROSSED_SCOOP_SCALE,
  },
  {
    id: 'windmill',
    label: 'Windmill',
    acceptsSiteswap: canCrossArms,
    steps: [
      { catch: [22, -2, 4], release: [-17, 3, 15], recovery: [[2, -4, 4]] },
      { catch: [-18, 17, -4], release: [28, 18, -2, 20] },
    ],
    scoopScale: CROSSED_SCOOP_SCALE,
  },
  {
    id: 'mills-mess',
    label: 'Mills Mess',
    acceptsSiteswap: canCrossArms,
    steps: [UPPER_ARM_THROW, OPEN_THROW, LOWER_ARM_THROW],
    pass: { release: [-16, -3, 4], catch: [-5, 21, 0, 170] },
    scoopScale: CROSSED_SCOOP_SCALE,
  },
  {
    id: 'reverse-mills-mess',
    label: 'Reverse Mills Mess',
    acceptsSiteswap: isThreeObjectCascade,
    steps: [UPPER_ARM_THROW, LOWER_ARM_THROW, OPEN_THROW].map(reverseStep),
    scoopScale: CROSSED_SCOOP_SCALE,
  },
  {
    id: 'boston-mess',
    label: 'Boston Mess',
    acceptsSiteswap: isThreeObjectCascade,
    // Each object keeps its lane, and the hands take the three lanes in turn.
    steps: [
      { catch: [20, 2, 3], release: [20, 0, 3] },
      { catch: [0, 18, -2], release: [0, 20, -3] },
      { catch: [-20, 0, 5], release: [-16, 7, 11] },
      { catch: [-20, 26, -2], release: [-20, 25, -1] },
      { catch: [0, -1, 12], release: [0, 0, 7] },
      { catch: [20, 12, 2], release: [20, 12, 2] },
    ],
    scoopScale: CROSSED_SCOOP_SCALE,
  },
];
