import { requireSiteswap } from './parse';
import { findCanonicalRotation, formatCanonicalNotation } from './rotation';

test.each([
  [
    [1, 5],
    [5, 1],
  ],
  [
    [1, 4, 4],
    [4, 4, 1],
  ],
  [
    [5, 0, 4],
    [4, 5, 0],
  ],
  [
    [3, 4, 2],
    [4, 2, 3],
  ],
])('the canonical rotation of %j is %j', (values, expectedValues) => {
  expect(findCanonicalRotation(values)).toEqual(expectedValues);
});

test.each([
  ['153153', '531'],
  ['24[54]', '[54]24'],
  ['(4,2x)(2x,4)', '(4,2x)*'],
  ['(4,4)*', '(4,4)'],
])('%s is written canonically as %s', (text, expectedNotation) => {
  expect(formatCanonicalNotation(requireSiteswap(text))).toBe(expectedNotation);
});
