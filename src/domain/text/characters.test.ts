import { countCharacters, truncateText } from './characters';

const CLUSTERS = [
  ['a surrogate pair', '🤹'],
  ['a joined emoji', '🤹🏽‍♀️'],
  ['a flag', '🇬🇧'],
  ['a combining accent', 'e\u0301'],
];

test.each(CLUSTERS)('counts %s as one character', (_, cluster) => {
  expect(countCharacters(cluster.repeat(3))).toBe(3);
});

test.each(CLUSTERS)('truncates without splitting %s', (_, cluster) => {
  expect(truncateText(cluster.repeat(41), 40)).toBe(cluster.repeat(40));
});

test('truncates before a cluster of unbounded length', () => {
  expect(truncateText(`Tower e${'\u0301'.repeat(5000)}`, 40)).toBe('Tower ');
});
