import fc from 'fast-check';

import { suggestSiteswaps } from './suggest';
import { parseSiteswap } from '../parsing/parse';

test('a reordering comes before the smallest edits', () => {
  expect(suggestSiteswaps('432')).toEqual(['423', '441', '531']);
});

test.each([
  ['groups read as numbers', '10 8 6 4 2', 'a8642'],
  ['numbers in a pair', '(10,2)', '(a,2)'],
  ['two exchanged throws', '97513', '97531'],
  ['a distant reordering', '98765', '97586'],
  ['exchanged multiplexes', '[54]2[22]', '[54][22]2'],
  ['a missing mirror', '(6x,4)', '(6x,4)*'],
  ['a missing closing bracket', '(4,4', '(4,4)'],
  ['a missing bracket and mirror', '(4,2x', '(4,2x)*'],
  ['a missing comma', '(44)', '(4,4)'],
  ['a pair without brackets', '4,2x*', '(4,2x)*'],
  ['a comma in a multiplex', '[6,6]', '[66]'],
])('the first suggestion repairs %s', (_, text, expectedNotation) => {
  expect(suggestSiteswaps(text)[0]).toBe(expectedNotation);
});

test.each([
  ['a missing throw', 'b9751', 'b97531'],
  ['a doubled throw', '5311', '531'],
  ['a missing x', '(6,4x)(2,4)', '(6,4x)(2x,4)'],
  ['one wrong value beside multiplexes', '[54][22]3', '[54][22]2'],
  ['one wrong value in a long pattern', '97532 5^200', `97531${'5'.repeat(200)}`],
])('a suggestion repairs %s', (_, text, expectedNotation) => {
  expect(suggestSiteswaps(text)).toContain(expectedNotation);
});

test("suggestions use the generator's rotation", () => {
  expect(suggestSiteswaps('135')[0]).toBe('531');
});

test('valid text with a second reading offers that reading', () => {
  expect(suggestSiteswaps('11 1')).toEqual(['b1']);
});

test.each(['531', '13', '', 'cascade', '<3p|3p>', '3^999'])('"%s" has no suggestions', (text) => {
  expect(suggestSiteswaps(text)).toEqual([]);
});

test('any text has at most three suggestions, all valid', () => {
  const unit = fc.constantFrom(...'0123456789abf x*^([', '(4,', '2x)', '(6x,4)', '[43]', '[22]');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 8 }), (text) => {
      const suggestions = suggestSiteswaps(text);
      return suggestions.length <= 3 && suggestions.every((notation) => parseSiteswap(notation).ok);
    }),
    { seed: 4, numRuns: 1000 },
  );
});
