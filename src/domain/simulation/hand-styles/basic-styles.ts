import type { HandStyle, StyleStep } from './types';

const INSIDE_THROW: StyleStep = { catch: [32, 3], release: [10, 0, 0, 12] };
const OUTSIDE_THROW: StyleStep = { catch: [10, 0], release: [32, 3, 0, 20] };

/** Shared by the styles that adapt to any throw value. */
const ADAPTIVE_OPTIONS = {
  pass: { release: [18, 0, 0, 55], catch: [18, 0, 0, 45], nextRelease: [22, 0, 0, 10] },
  rest: [25, -3],
  widensWithHeight: true,
} as const satisfies Partial<HandStyle>;

export const NORMAL_STYLE: HandStyle = {
  id: 'normal',
  label: 'Normal',
  fits: () => true,
  steps: [INSIDE_THROW],
  ...ADAPTIVE_OPTIONS,
};

/** Styles that keep the arms uncrossed and suit a family of patterns. */
export const BASIC_STYLES: readonly HandStyle[] = [
  NORMAL_STYLE,
  {
    id: 'reverse',
    label: 'Reverse cascade',
    fits: () => true,
    steps: [OUTSIDE_THROW],
    ...ADAPTIVE_OPTIONS,
    pass: { release: [16, 0, 0, 55], catch: [20, 0, 0, 45] },
  },
];
