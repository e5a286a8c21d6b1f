import fc from 'fast-check';

import { createDefaultSettings, createSimulation, listThrows } from '@/domain/simulation';
import { requireSiteswap } from '@/domain/siteswap';
import { siteswapArbitrary } from '@test/fixtures/siteswap-arbitraries';

import { computeLadderScale, computeTileLayout, NODE_SIZE, TILE_BEAT_COUNT } from './ladder-layout';

function createTile(siteswap, tileIndex = 0, startHand = 'right') {
  const simulation = createSimulation(siteswap, { ...createDefaultSettings(siteswap), startHand });
  const scale = computeLadderScale(siteswap, NODE_SIZE);
  return { simulation, scale, tileIndex, ...computeTileLayout(simulation, scale, tileIndex) };
}

const tiles = fc
  .sample(
    fc.tuple(siteswapArbitrary, fc.integer({ min: -3, max: 9 }), fc.constantFrom('left', 'right')),
    { seed: 1, numRuns: 60 },
  )
  .map((parameters) => createTile(...parameters));

test('a pair has a node for each hand on the same beat', () => {
  expect(createTile(requireSiteswap('(4,2x)*')).nodes.slice(0, 2)).toMatchObject([
    { beat: 0, hand: 'right', label: '2x', position: { slotIndex: 1, throwIndex: 0 } },
    { beat: 0, hand: 'left', label: '4', position: { slotIndex: 0, throwIndex: 0 } },
  ]);
});

test('a 0 is a node without an object', () => {
  expect(createTile(requireSiteswap('40')).nodes[1]).toMatchObject({ label: '0', event: null });
});

test('a flight that passes over a whole tile is drawn in it', () => {
  expect(createTile(requireSiteswap('f')).edges).toHaveLength(15 + TILE_BEAT_COUNT);
});

test('the nodes are exactly the throws of the simulation', () => {
  for (const { simulation, tileIndex, nodes } of tiles) {
    const startBeat = tileIndex * TILE_BEAT_COUNT;
    const expectedEvents = listThrows(simulation, startBeat, startBeat + TILE_BEAT_COUNT);
    expect(new Set(nodes.flatMap(({ event }) => event ?? []))).toEqual(new Set(expectedEvents));
  }
});

test('no node crosses the edge of its tile', () => {
  for (const { scale, nodes } of tiles) {
    const centers = nodes.map(({ x }) => x);
    expect(Math.min(...centers)).toBeGreaterThanOrEqual(NODE_SIZE / 2);
    expect(Math.max(...centers)).toBeLessThanOrEqual(
      TILE_BEAT_COUNT * scale.beatWidth - NODE_SIZE / 2,
    );
  }
});
