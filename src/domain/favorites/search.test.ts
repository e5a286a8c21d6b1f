import { buildFavorite } from '@test/fixtures/favorite';

import { searchFavorites } from './search';

const FAVORITES = [
  buildFavorite('Tower'),
  buildFavorite('Café finale', { notation: '531', settings: { objectType: 'club' } }),
  buildFavorite('Burke’s box', { notation: '(4,2x)*' }),
  buildFavorite('5 ball drill', { notation: '552' }),
];

test.each([
  ['part of a name in another case', 'TOW', ['Tower']],
  ['a name without its accent', 'cafe', ['Café finale']],
  ['a name with a straight apostrophe', "burke's", ['Burke’s box']],
  ['words in any order', 'finale  café ', ['Café finale']],
  ['a notation', '531', ['Café finale']],
  ['a notation in full-width digits', '４４１', ['Tower']],
  ['a notation with dashes', '5-3-1', ['Café finale']],
  ['a notation with commas', '5,3,1', ['Café finale']],
  ['a notation with a multiplication sign', '(4,2×)*', ['Burke’s box']],
  ['part of a notation with regular expression syntax', '(4,2', ['Burke’s box']],
  ['an object type', 'clubs', ['Café finale']],
  ['a notation and an object type', '531 clubs', ['Café finale']],
  ['an object count, not its digit in a notation', '4 balls', ['5 ball drill']],
  ['an object count of one type', '3 balls', ['Tower', 'Burke’s box']],
  ['an object count and a word', '3-ball box', ['Burke’s box']],
  ['an object count that is part of a name', '5 ball', ['5 ball drill']],
  ['nothing when one word is missing', 'tower clubs', []],
])('finds %s', (_, query, expectedNames) => {
  expect(searchFavorites(FAVORITES, query).map(({ name }) => name)).toEqual(expectedNames);
});

test('returns the same list for a blank query', () => {
  expect(searchFavorites(FAVORITES, ' ')).toBe(FAVORITES);
});
