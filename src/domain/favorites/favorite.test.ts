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

  test('normalizes the notation', () => {
    const record = { ...buildFavorite('Tower'), notation: '4 4 1' };

    expect(v.parse(FavoriteSchema, record).notation).toBe('441');
  });

  test.each([1, 20])('reads %i colors as one for each object', (colorCount) => {
    const settings = { colors: Array(colorCount).fill('#F1F5F9') };
    const record = buildFavorite('Tower', { notation: '441', settings });

    expect(v.parse(FavoriteSchema, record).settings.colors).toHaveLength(3);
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
