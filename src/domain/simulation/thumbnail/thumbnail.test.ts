import { requireSiteswap } from '@/domain/siteswap';

import { createThumbnail } from './thumbnail';
import { computeArcPoint } from './thumbnail-arcs';
import { createDefaultSettings } from '../settings';

it.each(['1', '2', '20', '3', '40', 'f1', '(4,2x)*', '[54][22]2', '[22222]'])(
  'keeps the paths and objects of %s clear of the edges',
  (notation) => {
    const { arcs, objects, objectRadius } = createThumbnail(requireSiteswap(notation));

    const points = [
      ...objects,
      ...arcs.flatMap((arc) => [0, 0.5, 1].map((progress) => computeArcPoint(arc, progress))),
    ];
    const edgeDistances = points.flatMap(({ x, y }) => [x, y, 1 - x, 1 - y]);

    expect(Math.min(...edgeDistances)).toBeGreaterThan(objectRadius);
  },
);

it('draws each object with its type and color', () => {
  const siteswap = requireSiteswap('31');
  const settings = {
    ...createDefaultSettings(siteswap),
    objectType: 'club' as const,
    colors: ['#111111', '#222222'],
  };

  expect(createThumbnail(siteswap, settings)).toMatchObject({
    objectType: 'club',
    objects: [{ color: '#111111' }, { color: '#222222' }],
  });
});

it('lists a repeated path once', () => {
  const expectedCount = createThumbnail(requireSiteswap('3')).arcs.length;

  expect(createThumbnail(requireSiteswap('3333')).arcs).toHaveLength(expectedCount);
});

it('draws the peak of a flight at the top', () => {
  const [flightArc] = createThumbnail(requireSiteswap('5')).arcs;

  expect(computeArcPoint(flightArc, 0.5).y).toBeCloseTo(0.16);
});
