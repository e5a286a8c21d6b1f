import fc from 'fast-check';

import { siteswapArbitrary } from '@test/fixtures/siteswap-arbitraries';

import { parseSiteswap, requireSiteswap } from './parse';

describe('valid notation', () => {
  test.each([
    ['3', { objectCount: 3, period: 1, maxThrow: 3, rhythm: 'async' }],
    ['db97531', { objectCount: 7, period: 7, maxThrow: 13 }],
    ['(4,4)', { objectCount: 4, period: 2, rhythm: 'sync' }],
    ['(4,2x)*', { objectCount: 3, period: 4, tokens: ['(4,2x)', '(2x,4)'] }],
    ['[54][22]2', { objectCount: 5, period: 3, hasMultiplex: true }],
    ['([4x4],2)*', { objectCount: 5, rhythm: 'sync', hasMultiplex: true }],
    ['3^256', { period: 256 }],
    ['[33333]', { objectCount: 15 }],
  ])('derives the properties of %s', (text, expected) => {
    expect(requireSiteswap(text)).toMatchObject(expected);
  });

  test.each([
    ['spaces', ' 7 4\t4\n', '744'],
    ['commas', '7,4,4', '744'],
    ['dashes', '7-4–4', '744'],
    ['full-width characters', '（６ｘ，４）＊', '(6x,4)*'],
    ['capitals', 'DB97531', 'db97531'],
    ['invisible characters', '\u20667\u200d4\ufeff4\u2069', '744'],
    ['a full stop outside quotes', '“744”.', '744'],
    ['a full stop inside quotes', "'744.'", '744'],
    ['a multiplication sign', '(6×,6×)', '(6x,6x)'],
    ['braces', '{11}1', 'b1'],
    ['a thrown 2', '52t2', '52T2'],
    ['a redundant T', '(2xT,2Tx)', '(2x,2x)'],
    ['a repeated group', '(51^3)', '515151'],
    ['a count after a group', '(42)^2', '4242'],
    ['a count that ends at a separator', '5^3 1', '5551'],
    ['nested repeats', '(5^3 1^2)', '55515551'],
    ['a repeated pair', '(4,4)^2', '(4,4)(4,4)'],
    ['a repeated multiplex', '[33]^2', '[33][33]'],
    ['commas between pairs', '(4,2x), (2x,4)', '(4,2x)(2x,4)'],
    ['a 0 in a multiplex', '[40]', '4'],
  ])('normalizes %s', (_, text, expectedNotation) => {
    expect(requireSiteswap(text).notation).toBe(expectedNotation);
  });

  test('the normalized notation parses back to an equal pattern', () => {
    fc.assert(
      fc.property(siteswapArbitrary, (siteswap) => {
        expect(requireSiteswap(siteswap.notation)).toEqual(siteswap);
      }),
      { seed: 1 },
    );
  });

  test('vanilla notation is valid exactly when its landings are distinct', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 1, max: 15 }), { minLength: 1, maxLength: 4 }),
        (values) => {
          const landings = new Set(values.map((value, index) => (index + value) % values.length));
          const text = values.map((value) => value.toString(16)).join('');
          expect(parseSiteswap(text).ok).toBe(landings.size === values.length);
        },
      ),
      { seed: 2, numRuns: 500 },
    );
  });
});

describe('ground state', () => {
  test.each(['3', '144', 'f', '(4,4)', '(4,2x)*', '(2,4)', '(4,2)', '[43]23'])(
    '%s is ground state',
    (text) => {
      expect(requireSiteswap(text).isGroundState).toBe(true);
    },
  );

  test.each(['51', '771', '(6,2)', '(4,0)', '[33]'])('%s is excited', (text) => {
    expect(requireSiteswap(text).isGroundState).toBe(false);
  });
});

describe('schedule', () => {
  test('an odd period is scheduled twice, starting with the right hand', () => {
    const three = { value: 3, isCrossing: true, isHold: false };
    expect(requireSiteswap('3').schedule).toEqual([
      { left: null, right: [three], tokenIndex: 0 },
      { left: [three], right: null, tokenIndex: 0 },
    ]);
  });

  test('a pair throws left then right, and rests for a beat', () => {
    expect(requireSiteswap('(4,0)').schedule).toEqual([
      { left: [{ value: 4, isCrossing: false, isHold: false }], right: [], tokenIndex: 0 },
      { left: null, right: null, tokenIndex: 0 },
    ]);
  });

  test.each([
    ['2', true],
    ['2T', false],
    ['(2x,2x)', false],
  ])('isHold of the first throw of %s is %s', (text, expectedIsHold) => {
    expect(requireSiteswap(text).slots[0][0].isHold).toBe(expectedIsHold);
  });
});

test('requireSiteswap names the invalid notation', () => {
  expect(() => requireSiteswap('432')).toThrow('received "432" (collision)');
});
