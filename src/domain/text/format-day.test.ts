import { formatDay } from './format-day';

it.each([
  ['2027-01-08T00:00', 'Today'],
  ['2027-01-07T23:59', 'Yesterday'],
  ['2027-01-02T09:00', 'Saturday'],
  ['2027-01-01T09:00', '1 Jan'],
  ['2026-12-31T09:00', '31 Dec 2026'],
  ['2027-01-09T09:00', '9 Jan'],
])('on 8 January 2027 formats %s as %s', (dateTime, expected) => {
  expect(formatDay(new Date(dateTime), new Date('2027-01-08T00:10'))).toBe(expected);
});
