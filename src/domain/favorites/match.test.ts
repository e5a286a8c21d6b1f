import { buildFavorite } from '@test/fixtures/favorite';

import { findEqualFavorite, findMatchingFavorite } from './match';

const TOWER = buildFavorite('Tower');
const DRAFT = { notation: TOWER.notation, settings: TOWER.settings };

describe('findMatchingFavorite', () => {
  test('returns a renamed favorite', () => {
    expect(findMatchingFavorite([TOWER], DRAFT)).toBe(TOWER);
  });

  test('prefers the favorite with the same name', () => {
    const copy = buildFavorite('Tower copy');

    expect(findMatchingFavorite([TOWER, copy], { ...DRAFT, name: 'Tower copy' })).toBe(copy);
  });

  test('ignores the key order of the settings', () => {
    const { bpm, ...otherSettings } = DRAFT.settings;
    const settings = { ...otherSettings, bpm };

    expect(findMatchingFavorite([TOWER], { ...DRAFT, settings })).toBe(TOWER);
  });

  test('skips a favorite with the same notation and other settings', () => {
    const favorite = buildFavorite('441', { settings: { handStyle: 'mills-mess' } });

    expect(findMatchingFavorite([favorite], DRAFT)).toBeUndefined();
  });

  test('skips a favorite with another notation', () => {
    expect(findMatchingFavorite([TOWER], { ...DRAFT, notation: '423' })).toBeUndefined();
  });
});

test('findEqualFavorite skips a favorite with another name', () => {
  expect(findEqualFavorite([TOWER], DRAFT)).toBeUndefined();
});
