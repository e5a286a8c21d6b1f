import fc from 'fast-check';
import * as v from 'valibot';

import { FavoriteNameSchema, normalizeFavoriteName } from './name';

describe('normalizeFavoriteName', () => {
  test('truncates to 40 grapheme clusters', () => {
    expect(normalizeFavoriteName('🤹🏽‍♀️'.repeat(41), '441')).toBe('🤹🏽‍♀️'.repeat(40));
  });

  test('joins lines and trims the ends', () => {
    expect(normalizeFavoriteName(' Friday\r\n\tclass ', '441')).toBe('Friday class');
  });

  test('removes a bidirectional override', () => {
    expect(normalizeFavoriteName('Tow\u202eer', '441')).toBe('Tower');
  });

  test.each(['', '  ', '\u200b'])('defaults the blank name %j to the notation', (text) => {
    expect(normalizeFavoriteName(text, '441')).toBe('441');
  });

  test('truncates a long notation that becomes the name', () => {
    expect(normalizeFavoriteName('', '3'.repeat(60))).toBe('3'.repeat(40));
  });

  test('returns a valid name for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 80, size: 'max' }), (text) =>
        v.is(FavoriteNameSchema, normalizeFavoriteName(text, '441')),
      ),
      { seed: 1 },
    );
  });
});

test.each([0, 41])('FavoriteNameSchema rejects %i characters', (length) => {
  expect(v.is(FavoriteNameSchema, 'a'.repeat(length))).toBe(false);
});
