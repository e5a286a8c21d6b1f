import * as v from 'valibot';

import { buildFavorite } from '@test/fixtures/favorite';

import { FavoriteSchema, getCustomName } from './favorite';

describe('FavoriteSchema', () => {
  test.each([
    ['Friday\nclass', 'Friday class'],
    ['\u0000Tower\u001b', 'Tower'],
    ['\u202eTower', 'Tower'],
    ['\u0007', '441'],
  ])('reads the name %j as %j', (name, expectedName) => {
    expect(v.parse(FavoriteSchema, buildFavorite('id', { name })).name).toBe(expectedName);
  });

  test.each([
    ['empty', ''],
    ['longer than 100 code points', 'a'.repeat(101)],
    ['a lone surrogate', '\ud800'],
  ])('rejects an ID that is %s', (_, id) => {
    expect(v.is(FavoriteSchema, buildFavorite('Tower', { id }))).toBe(false);
  });
});

describe('getCustomName', () => {
  test('returns a name that differs from the notation', () => {
    expect(getCustomName(buildFavorite('Tower'))).toBe('Tower');
  });

  test.each(['441', '531'.repeat(15)])('returns null for the default name of %s', (notation) => {
    expect(getCustomName(buildFavorite(notation, { notation }))).toBeNull();
  });
});
