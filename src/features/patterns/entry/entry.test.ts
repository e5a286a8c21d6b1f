import { interpretText } from './entry';

test.each([
  ['box', 'Box'],
  ['Mill’s Mess!', 'Mills Mess'],
  ['441 mills', '441 Mills Mess'],
])('%s finds the trick %s', (text, expectedName) => {
  expect(interpretText(text).trick.name).toBe(expectedName);
});

test.each(['4b', '3 4', '(a,'])('%s is invalid notation and not a name', (text) => {
  expect(interpretText(text).kind).toBe('invalid');
});

test('valid notation that starts a name stays notation and lists the tricks', () => {
  expect(interpretText('b')).toMatchObject({
    siteswap: { notation: 'b' },
    trick: null,
    matchingTricks: expect.arrayContaining([expect.objectContaining({ name: 'Box' })]),
  });
});
