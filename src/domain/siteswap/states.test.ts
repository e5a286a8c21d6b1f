import { requireSiteswap } from './parsing/parse';
import { isPrime } from './states';

test.each([
  ['531', true],
  ['(4,2x)*', true],
  ['423', false],
  ['531441', false],
])('isPrime of %s is %s', (text, expectedIsPrime) => {
  expect(isPrime(requireSiteswap(text))).toBe(expectedIsPrime);
});
