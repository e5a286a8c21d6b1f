import { buildFavorite } from '@test/build-favorite';

import { searchFavorites } from './search';

const FAVORITES = [
  buildFavorite('Tower'),
  buildFavorite('Café finale', { notation: '531', settings: { objectType: 'club' } }),
  buildFavorite('Burke’s box', { notation: '(4,2x)*' }),
];

test.each([
  ['part of a name in another case', 'TOW', ['Tower']],
  ['a name without its accent', 'cafe', ['Café finale']],
  ['a name with a straight apostrophe', "burke's", ['Burke’s box']],
  ['words in any order', 'finale  café ', ['Café finale']],
  ['a notation', '531', ['Café finale']],
  ['a notation in full-width digits', '４４１', ['Tower']],
  ['a notation with regular expression syntax', '(4,2x)*', ['Burke’s box']],
  ['an object type', 'clubs', ['Café finale']],
  ['nothing when one word is missing', 'tower clubs', []],
])('finds %s', (_, query, expectedNames) => {
  expect(searchFavorites(FAVORITES, query).map(({ name }) => name)).toEqual(expectedNames);
});

test('returns the same list for a blank query', () => {
  expect(searchFavorites(FAVORITES, ' ')).toBe(FAVORITES);
});
