import { requireSiteswap } from './parsing/parse';
import { computeRotationKey, formatCanonicalNotation } from './rotation';

test.each([
  ['15', '51'],
  ['144', '441'],
  ['504', '450'],
  ['342', '423'],
  ['153153', '531'],
  ['24[54]', '[54]24'],
  ['(4,2x)(2x,4)', '(4,2x)*'],
  ['(4,4)*', '(4,4)'],
])('%s is written canonically as %s', (text, expectedNotation) => {
  expect(formatCanonicalNotation(requireSiteswap(text))).toBe(expectedNotation);
});

test.each([
  ['531', '153153', true],
  ['(4,2x)*', '(2x,4)(4,2x)', true],
  ['[54]24', '24[45]', true],
  ['423', '42T3', false],
  ['42', '(4,2)', false],
  ['(4,2)', '(2,4)', false],
])('equality of the rotation keys of %s and %s is %s', (first, second, expectedIsEqual) => {
  const [firstKey, secondKey] = [first, second].map(requireSiteswap).map(computeRotationKey);
  expect(firstKey === secondKey).toBe(expectedIsEqual);
});
