import * as v from 'valibot';

import type { Siteswap } from '@/domain/siteswap';

import {
  canApplyStyle,
  DEFAULT_HAND_STYLE_ID,
  getHandStyle,
  isHandStyleId,
} from './hand-styles/catalog';

interface SettingRange {
  readonly min: number;
  readonly max: number;
  /** Slider increment. */
  readonly step: number;
}

export const SETTING_RANGES = {
  heightFactor: { min: 0.5, max: 2, step: 0.05 },
  dwellRatio: { min: 0.2, max: 0.8, step: 0.05 },
  traceBeats: { min: 0, max: 16, step: 1 },
  bpm: { min: 60, max: 240, step: 1 },
} as const satisfies Record<string, SettingRange>;

export const OBJECT_TYPES = ['ball', 'club', 'ring'] as const;

export const OBJECT_PALETTE: readonly string[] = [
  '#FF5D5D',
  '#FFC53D',
  '#2DD4BF',
  '#5B9DFF',
  '#C084FC',
  '#FF8A3D',
  '#A3E635',
  '#F472B6',
  '#F1F5F9',
];

function createRangeSchema({ min, max }: SettingRange): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

/** Validates each field alone. `fitSettings` reconciles `colors` and `handStyle` with a pattern. */
export const PatternSettingsSchema = v.object({
  objectType: v.picklist(OBJECT_TYPES),
  colors: v.pipe(v.array(v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i))), v.minLength(1)),
  heightFactor: createRangeSchema(SETTING_RANGES.heightFactor),
  dwellRatio: createRangeSchema(SETTING_RANGES.dwellRatio),
  traceBeats: v.pipe(createRangeSchema(SETTING_RANGES.traceBeats), v.integer()),
  bpm: v.pipe(createRangeSchema(SETTING_RANGES.bpm), v.integer()),
  handStyle: v.pipe(v.string(), v.check(isHandStyleId, 'handStyle must be a known hand style ID')),
  startHand: v.picklist(['right', 'left']),
  lighting: v.picklist(['stage', 'glow']),
  traceOn: v.boolean(),
  soundOn: v.boolean(),
  hapticOn: v.boolean(),
});

export type PatternSettings = v.InferOutput<typeof PatternSettingsSchema>;
export type ObjectType = PatternSettings['objectType'];

/** Returns the palette entry for `index`, wrapping past the end. */
export function getPaletteColor(index: number): string {
  return OBJECT_PALETTE[index % OBJECT_PALETTE.length];
}

export function getDefaultBpm(maxThrow: number): number {
  if (maxThrow <= 3) return 180;
  return maxThrow === 4 ? 210 : 240;
}

/** Truncates or extends `colors` to `objectCount`, preferring palette entries not yet in use. */
function resizeColors(colors: readonly string[], objectCount: number): string[] {
  const resizedColors = colors.slice(0, objectCount);
  if (resizedColors.length === objectCount) return resizedColors;

  const usedColors = resizedColors.map((color) => color.toUpperCase());
  const unusedColors = OBJECT_PALETTE.filter((color) => !usedColors.includes(color));
  while (resizedColors.length < objectCount) {
    resizedColors.push(unusedColors.shift() ?? getPaletteColor(resizedColors.length));
  }
  return resizedColors;
}

export function createDefaultSettings(siteswap: Siteswap): PatternSettings {
  return {
    objectType: 'ball',
    colors: resizeColors([], siteswap.objectCount),
    heightFactor: 1,
    dwellRatio: 0.75,
    traceBeats: 4,
    bpm: getDefaultBpm(siteswap.maxThrow),
    handStyle: DEFAULT_HAND_STYLE_ID,
    startHand: 'right',
    lighting: 'stage',
    traceOn: false,
    soundOn: false,
    hapticOn: false,
  };
}

/** Returns `settings` with one color per object of `siteswap` and a hand style that fits it. */
export function fitSettings(settings: PatternSettings, siteswap: Siteswap): PatternSettings {
  const isStyleCompatible = canApplyStyle(getHandStyle(settings.handStyle), siteswap);
  return {
    ...settings,
    colors: resizeColors(settings.colors, siteswap.objectCount),
    handStyle: isStyleCompatible ? settings.handStyle : DEFAULT_HAND_STYLE_ID,
  };
}
