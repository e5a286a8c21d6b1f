import { parseCount } from './parse-count';

it.each([
  ['86', 86],
  [' 086 ', 86],
  ['８６', 86],
  ['٨٦', 86],
  ['۱۰۹', 109],
  ['८६', 86],
  ['১০৯', 109],
  ['1,200', 1200],
  ['1\u00a0200', 1200],
  ['', null],
])('parses %j as %s', (text, count) => {
  expect(parseCount(text, 5000)).toEqual({ ok: true, count });
});

it.each(['0', '5001', '-3', '12.5', '12,5', '1.200', '1e3', 'many'])('rejects %j', (text) => {
  expect(parseCount(text, 5000)).toEqual({ ok: false });
});
