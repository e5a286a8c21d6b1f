import fc from 'fast-check';
import * as v from 'valibot';

import { countCharacters, FavoriteNameSchema, normalizeFavoriteName } from './name';

const CLUSTERS = [
  ['a surrogate pair', '🤹'],
  ['a joined emoji', '🤹🏽‍♀️'],
  ['a flag', '🇬🇧'],
  ['a combining accent', 'e\u0301'],
];

test.each(CLUSTERS)('counts %s as one character', (_, cluster) => {
  expect(countCharacters(cluster.repeat(3))).toBe(3);
});

describe('normalizeFavoriteName', () => {
  test.each(CLUSTERS)('truncates to 40 characters without splitting %s', (_, cluster) => {
    expect(normalizeFavoriteName(cluster.repeat(41), '441')).toBe(cluster.repeat(40));
  });

  test('joins lines and trims the ends', () => {
    expect(normalizeFavoriteName(' Friday\r\n\tclass ', '441')).toBe('Friday class');
  });

  test.each(['', '  ', '\u200b'])('defaults the blank name %j to the notation', (text) => {
    expect(normalizeFavoriteName(text, '441')).toBe('441');
  });

  test('truncates a long notation that becomes the name', () => {
    expect(normalizeFavoriteName('', '3'.repeat(60))).toBe('3'.repeat(40));
  });

  test('drops a cluster of unbounded length', () => {
    expect(normalizeFavoriteName(`Tower e${'\u0301'.repeat(5000)}`, '441')).toBe('Tower');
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
