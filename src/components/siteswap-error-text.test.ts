import { findExceededLimit } from '@/domain/entitlement';
import { parseSiteswap, requireSiteswap } from '@/domain/siteswap';

import { describeSiteswapError } from './siteswap-error-text';

test.each([
  ['513', 'The 5 and the 1 would land together.'],
  ['405', 'The 4 would land on the 0, when that hand must be empty.'],
  ['[44]314', '3 objects would land in a hand that throws only 2.'],
  ['[44]13', 'Both 4 throws would land together.'],
  ['334', '10 ÷ 3 beats is between 3 and 4 objects.'],
])('the error of %s is explained as "%s"', (text, expectedDetail) => {
  expect(describeSiteswapError(parseSiteswap(text).error).detail).toBe(expectedDetail);
});

test.each(['(4,4)!', '(3,3)', '4x', '3*', '(4', '4]', '(44)', '[4,3]', '3^', '(0x,4)'])(
  'each example in the error text of %s is valid and within the free limits',
  (text) => {
    const { detail } = describeSiteswapError(parseSiteswap(text).error);
    const examples = detail.match(/\S*[([^]\d\S*/g);

    expect(examples).not.toBeNull();
    for (const example of examples) {
      expect(findExceededLimit(requireSiteswap(example), false)).toBeNull();
    }
  },
);
