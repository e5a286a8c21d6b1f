import fc from 'fast-check';

import { parseSiteswap } from './parse';

function listMarkedTexts(text) {
  return parseSiteswap(text).error.ranges.map(({ start, end }) => text.slice(start, end));
}

test.each(['', '  ', '""', ' '.repeat(3000)])('blank text %# is empty', (text) => {
  expect(parseSiteswap(text).error.code).toBe('empty');
});

test.each([
  ['characterCount', '3 '.repeat(1001)],
  ['characterCount', '[2T2T2T2T2T]^200'],
  ['characterCount', '\ufdfa'.repeat(200)],
  ['nestingDepth', `${'('.repeat(9)}3${')'.repeat(9)}`],
  ['period', '3'.repeat(257)],
  ['period', '((3^200)^99999999999999999999)'],
  ['period', '(4,4)^65*'],
  ['objectCount', '[88]'],
  ['multiplexSize', '[111111]'],
])('the %s limit rejects case %#', (limitName, text) => {
  expect(parseSiteswap(text).error).toMatchObject({ code: 'too-large', limitName });
});

test.each([
  ['<3p|3p>', 'passing'],
  ['3p33', 'passing'],
  ['(4,4)!', 'short-beat'],
  ['(4,4)3', 'mixed-rhythm'],
  ['(3,3)', 'odd-value-in-pair'],
  ['4x', 'crossing-without-pair'],
  ['531*', 'mirror-without-pair'],
])('%s is unsupported as %s', (text, feature) => {
  expect(parseSiteswap(text).error).toMatchObject({ code: 'unsupported-notation', feature });
});

test.each(['h1', '{16}', 'jhfdb97531', '(g,2)'])('%s has a throw that is too high', (text) => {
  expect(parseSiteswap(text).error.code).toBe('throw-too-high');
});

test.each([
  ['cascade', 'word'],
  ['box', 'word'],
  ['3 balls', 'word'],
  ['h', 'word'],
  ['5?1', 'unexpected-character'],
  ['5.3.1', 'unexpected-character'],
  ['h1(', 'unclosed-bracket'],
  ['[43)', 'unclosed-bracket'],
  ['43]', 'unopened-bracket'],
  ['3[]', 'empty-brackets'],
  ['(44)', 'malformed-pair'],
  ['(4,)', 'malformed-pair'],
  ['(4,4,4)', 'malformed-pair'],
  ['[6,6]', 'malformed-multiplex'],
  ['3^', 'malformed-repeat'],
  ['3^0', 'malformed-repeat'],
  ['{}3', 'malformed-braces'],
  ['(0x,4)', 'misplaced-crossing'],
  ['3T', 'misplaced-thrown-two'],
  ['(4,4)*(4,4)', 'misplaced-mirror'],
])('%s is a syntax error with cause %s', (text, cause) => {
  expect(parseSiteswap(text).error).toMatchObject({ code: 'syntax', cause });
});

test('the average is tested before collisions', () => {
  expect(parseSiteswap('33 4').error).toMatchObject({
    code: 'non-integer-average',
    throwSum: 10,
    period: 3,
  });
});

test.each(['0', '000', '(0,0)'])('%s has no objects', (text) => {
  expect(parseSiteswap(text).error.code).toBe('no-objects');
});

test.each([
  ['432', { beatNumber: 2, throwNotations: ['4', '3'], capacity: 1 }],
  ['513', { beatNumber: 2, throwNotations: ['5', '1'], capacity: 1 }],
  ['333432', { beatNumber: 5, throwNotations: ['4', '3'] }],
  ['405', { beatNumber: 2, throwNotations: ['4', '0'], capacity: 0 }],
  ['(4,4)(4x,4)', { beatNumber: 3, throwNotations: ['4x', '4'] }],
  ['[44]31 4', { beatNumber: 2, throwNotations: ['4', '4', '3'], capacity: 2 }],
])('%s reports its first collision', (text, expected) => {
  expect(parseSiteswap(text).error).toMatchObject({ code: 'collision', ...expected });
});

describe('ranges', () => {
  test.each([
    ['4 - 3 - 2', ['4', '3']],
    ['"{10}{9}2"', ['{10}', '{9}']],
    ['𝟒𝟑𝟐', ['𝟒', '𝟑']],
    ['(4, 2X)', ['4', '2X']],
    ['5🤹1', ['🤹']],
    ['(4,4)(4,2x', ['(']],
    ['5 clubs', ['clubs']],
    ['(4,3)(5,4)', ['3', '5']],
  ])('mark the typed characters of %s', (text, expectedTexts) => {
    expect(listMarkedTexts(text)).toEqual(expectedTexts);
  });

  test('lie inside any text', () => {
    const unit = fc.constantFrom(...'012345689abfhxtp()[]{},*^ !<"×５\u200b\ufdfa🤹');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 16 }), (text) => {
        const ranges = parseSiteswap(text).error?.ranges ?? [];
        return ranges.every(({ start, end }) => start >= 0 && start < end && end <= text.length);
      }),
      { seed: 3, numRuns: 3000 },
    );
  });
});
