import { createDefaultSettings, OBJECT_TYPES } from '@/domain/simulation';
import { requireSiteswap } from '@/domain/siteswap';

import { drawPatternPicture } from './pattern-picture';

const CASES = [
  '1',
  '2',
  '531',
  'f1',
  '(4,2x)*',
  '[54][22]2',
  'fdb97531',
  '123456789abcdef',
].flatMap((notation) => OBJECT_TYPES.map((objectType) => ({ notation, objectType })));

describe.each(CASES)('$notation with $objectType objects', ({ notation, objectType }) => {
  const siteswap = requireSiteswap(notation);
  const settings = { ...createDefaultSettings(siteswap), objectType };
  const { capsules } = drawPatternPicture(siteswap, settings);

  test('shows every object color', () => {
    expect(capsules.map(({ color }) => color)).toEqual(expect.arrayContaining(settings.colors));
  });

  test('is centered inside the unit square', () => {
    expect(capsules.filter(({ x, y }) => !(x > 0 && x < 1 && y > 0 && y < 1))).toEqual([]);
  });

  test('has at most 160 path segments', () => {
    const segments = capsules.filter(({ color }) => !settings.colors.includes(color));

    expect(segments.length).toBeLessThanOrEqual(160);
  });
});
