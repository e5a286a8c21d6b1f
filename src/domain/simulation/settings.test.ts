import * as v from 'valibot';

import { requireSiteswap } from '@/domain/siteswap';

import { createDefaultSettings, fitSettings, PatternSettingsSchema } from './settings';

const CASCADE_SETTINGS = createDefaultSettings(requireSiteswap('3'));

describe('createDefaultSettings', () => {
  it.each([
    ['1', 180],
    ['3', 180],
    ['441', 210],
    ['531', 240],
  ])('plays %s at %i bpm', (notation, expectedBpm) => {
    expect(createDefaultSettings(requireSiteswap(notation)).bpm).toBe(expectedBpm);
  });

  it('gives a color to each of more objects than the palette has entries', () => {
    const settings = createDefaultSettings(requireSiteswap('f'));

    expect(v.parse(PatternSettingsSchema, settings).colors).toHaveLength(15);
  });
});

describe('PatternSettingsSchema', () => {
  it.each([
    { dwellRatio: 0.81 },
    { heightFactor: 0.49 },
    { heightFactor: NaN },
    { bpm: 180.5 },
    { traceBeats: 17 },
    { colors: ['red'] },
    { colors: [] },
    { handStyle: 'constructor' },
    { objectType: 'knife' },
  ])('rejects %j', (overrides) => {
    expect(v.is(PatternSettingsSchema, { ...CASCADE_SETTINGS, ...overrides })).toBe(false);
  });
});

describe('fitSettings', () => {
  it('keeps existing colors and adds an unused one for a new object', () => {
    const colors = ['#123456', '#ff5d5d', '#FFC53D'];

    const settings = fitSettings({ ...CASCADE_SETTINGS, colors }, requireSiteswap('4'));

    expect(settings.colors).toEqual([...colors, '#2DD4BF']);
  });

  it('drops the colors of removed objects', () => {
    expect(fitSettings(CASCADE_SETTINGS, requireSiteswap('300')).colors).toEqual(['#FF5D5D']);
  });

  it('keeps a hand style that fits the pattern', () => {
    const settings = { ...CASCADE_SETTINGS, handStyle: 'mills-mess' };

    expect(fitSettings(settings, requireSiteswap('441')).handStyle).toBe('mills-mess');
  });

  it('replaces a hand style that does not fit the pattern', () => {
    const settings = { ...CASCADE_SETTINGS, handStyle: 'mills-mess' };

    expect(fitSettings(settings, requireSiteswap('(4,4)')).handStyle).toBe('normal');
  });
});
