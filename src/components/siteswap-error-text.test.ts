import { parseSiteswap } from '@/domain/siteswap';

import { describeSiteswapError } from './siteswap-error-text';

test.each([
  ['513', 'The 5 and the 1 would land together.'],
  ['405', 'The 4 would land on the 0, when that hand must be empty.'],
  ['[44]314', '3 objects would land in a hand that throws only 2.'],
  ['[44]13', 'Both 4 throws would land together.'],
  ['334', '10 over 3 beats is between 3 and 4 objects.'],
])('the error of %s is explained as "%s"', (text, expectedDetail) => {
  expect(describeSiteswapError(parseSiteswap(text).error).detail).toBe(expectedDetail);
});
