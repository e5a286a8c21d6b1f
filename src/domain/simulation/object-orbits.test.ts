import { requireSiteswap } from '@/domain/siteswap';
import { simulatePattern } from '@test/motion/samples';

import { listObjectOrbits } from './object-orbits';
import { listThrows } from './throw-events';

/** Returns the distinct values that each object is thrown with, in sorted order. */
function listValuesByObject(notation) {
  const simulation = simulatePattern(notation);
  const valueSets = Array.from({ length: simulation.objectCount }, () => new Set());
  for (const { objectIndex, value } of listThrows(simulation, 0, 48))
    valueSets[objectIndex].add(value);
  return valueSets.map((values) => [...values].sort().join('')).sort();
}

it.each([
  ['4', [0, 0, 0, 0]],
  ['531', [0, 1, 0]],
  ['(4,2x)*', [1, 0, 2]],
])('assigns the objects of %s to orbits %j', (notation, expectedOrbits) => {
  expect(listObjectOrbits(requireSiteswap(notation))).toEqual(expectedOrbits);
});

it.each(['[32]322', '22[32]3', '[23]322'])(
  'keeps one object of %s in the hand throughout',
  (notation) => {
    expect(listValuesByObject(notation)).toEqual(['2', '23', '23']);
  },
);
