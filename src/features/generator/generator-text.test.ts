import { createQuery } from '@test/fixtures/generator';

import { describeResultCount, explainNoResults, formatShowResultsLabel } from './generator-text';

test.each([
  [{ count: 1, isComplete: true }, { title: '1 pattern' }],
  [{ count: 0, isComplete: true }, { title: '0 patterns' }],
  [{ count: 0, isComplete: false }, { title: 'Counting…' }],
  [
    { count: 12, isComplete: false },
    { title: '12', caption: 'so far' },
  ],
  [
    { count: 4133, isComplete: true },
    { title: '4,133', caption: 'patterns' },
  ],
])('describeResultCount(%j) returns %j', (resultCount, expectedText) => {
  expect(describeResultCount(resultCount)).toEqual(expectedText);
});

test.each([
  [{ rhythm: 'sync', periodMin: 3, periodMax: 3 }, 'Synchronous patterns have an even period.'],
  [{ maxThrow: 2 }, 'That many objects need higher throws.'],
  [
    { periodMax: 1, requiredThrows: [5] },
    'Allow higher throws or longer periods, or switch an option off.',
  ],
])('explainNoResults for %j returns "%s"', (fields, expectedText) => {
  expect(explainNoResults(createQuery(fields))).toBe(expectedText);
});

test.each([
  [{ count: 19, isComplete: true }, 'Show 19'],
  [{ count: 4133, isComplete: false }, 'Show 4,133+'],
  [{ count: 0, isComplete: false }, 'Counting…'],
  [{ count: 0, isComplete: true }, 'No patterns'],
])('formatShowResultsLabel(%j) returns "%s"', (resultCount, expectedLabel) => {
  expect(formatShowResultsLabel(resultCount)).toBe(expectedLabel);
});
