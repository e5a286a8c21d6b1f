import { paginateTokens } from './token-pages';

test('a short pattern has one page', () => {
  expect(paginateTokens([...'97531'], 200)).toEqual([{ startIndex: 0, endIndex: 5 }]);
});

test('a long pattern continues on the next page', () => {
  expect(paginateTokens([...'123456789'], 200)).toEqual([
    { startIndex: 0, endIndex: 6 },
    { startIndex: 6, endIndex: 9 },
  ]);
});

test('a token wider than the page has a page of its own', () => {
  expect(paginateTokens(['(4,2x)', '(2x,4)'], 0)).toEqual([
    { startIndex: 0, endIndex: 1 },
    { startIndex: 1, endIndex: 2 },
  ]);
});
