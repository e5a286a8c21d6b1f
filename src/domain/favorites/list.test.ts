import { buildFavorite } from '@test/fixtures/favorite';

import { insertFavorite, markWidgetFavorite, moveFavorite } from './list';

const FAVORITES = [
  buildFavorite('a', { isWidgetFavorite: true }),
  buildFavorite('b'),
  buildFavorite('c'),
];

test.each([
  ['a', 2, 'bca'],
  ['c', 0, 'cab'],
  ['a', 1, 'bac'],
  ['b', -1, 'bac'],
  ['b', 9, 'acb'],
  ['missing', 0, 'abc'],
])('moving %s to index %i gives %s', (id, targetIndex, expectedOrder) => {
  const movedFavorites = moveFavorite(FAVORITES, id, targetIndex);

  expect(movedFavorites.map((favorite) => favorite.id).join('')).toBe(expectedOrder);
});

test('moving keeps the widget mark', () => {
  expect(moveFavorite(FAVORITES, 'a', 2)[2].isWidgetFavorite).toBe(true);
});

test('inserting ignores an ID that is already present', () => {
  expect(insertFavorite(FAVORITES, buildFavorite('b'), 0)).toBe(FAVORITES);
});

test('inserting does not add a second widget mark', () => {
  const markedFavorite = buildFavorite('d', { isWidgetFavorite: true });

  expect(insertFavorite(FAVORITES, markedFavorite, 0)[0].isWidgetFavorite).toBe(false);
});

test.each([
  ['b', [false, true, false]],
  [null, [false, false, false]],
])('marking %s for the widget unmarks the others', (id, expectedMarks) => {
  const marks = markWidgetFavorite(FAVORITES, id).map((favorite) => favorite.isWidgetFavorite);

  expect(marks).toEqual(expectedMarks);
});
