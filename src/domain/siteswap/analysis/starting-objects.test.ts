import { countStartingObjects } from './starting-objects';
import { requireSiteswap } from '../parsing/parse';

test.each([
  ['3', { left: 1, right: 2 }],
  ['531', { left: 1, right: 2 }],
  ['40', { left: 0, right: 2 }],
  ['(4,0)', { left: 2, right: 0 }],
  ['[54][22]2', { left: 2, right: 3 }],
])('%s starts with %j', (text, expectedCounts) => {
  expect(countStartingObjects(requireSiteswap(text))).toEqual(expectedCounts);
});

test.each([
  ['31', { left: 1, right: 1 }],
  ['51', { left: 1, right: 2 }],
  ['15', { left: 2, right: 1 }],
  ['71', { left: 1, right: 3 }],
])('the shower %s starts with one object in the hand that throws the 1', (text, expectedCounts) => {
  expect(countStartingObjects(requireSiteswap(text))).toEqual(expectedCounts);
});
