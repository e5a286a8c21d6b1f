import { formatViewedTime } from './format-viewed-time';

test.each([
  ['2027-03-12T15:00', 'just now'],
  ['2027-03-12T11:59:30', 'just now'],
  ['2027-03-12T11:55', '5 min ago'],
  ['2027-03-12T00:10', '11 h ago'],
  ['2027-03-11T23:50', 'yesterday'],
  ['2027-03-08T09:00', 'Monday'],
  ['2027-03-05T09:00', '5 Mar'],
  ['2026-12-31T09:00', '31 Dec 2026'],
])('at noon on Friday 12 March 2027, %s is formatted as "%s"', (viewedAt, expectedText) => {
  expect(formatViewedTime(new Date(viewedAt), new Date('2027-03-12T12:00'))).toBe(expectedText);
});
