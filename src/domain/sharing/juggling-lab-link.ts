import { normalizeFavoriteName } from '@/domain/favorites';
import {
  clampValue,
  createDefaultSettings,
  OBJECT_TYPES,
  type PatternSettings,
  SETTING_RANGES,
} from '@/domain/simulation';
import { parseSiteswap, type Siteswap } from '@/domain/siteswap';

import { decodeText, parseDecimal, splitParameter } from './query';
import type { DeclinedFeature, LinkResult, OmittedKey } from './types';

const OMITTED_KEYS: readonly OmittedKey[] = ['hands', 'body'];
const SECONDS_PER_MINUTE = 60;
/** Sites and newsletters append tracking parameters such as `&fbclid=`. */
const APPENDED_PARAMETER_SEPARATOR = /&(?=\w+=)/g;

/** `query` is what follows the `?`: bare notation, or `key=value` parameters between semicolons. */
export function decodeJugglingLabLink(query: string): LinkResult {
  const decodedQuery = decodeText(query.replace(APPENDED_PARAMETER_SEPARATOR, ';'));
  if (decodedQuery === null) return { ok: false, error: { code: 'malformed' } };
  const parameters = splitParameters(decodedQuery);

  const feature = findDeclinedFeature(parameters);
  if (feature) return { ok: false, error: { code: 'declined', feature } };

  const result = parseSiteswap(parameters.get('pattern') ?? '');
  if (!result.ok) {
    return { ok: false, error: { code: 'invalid-notation', siteswapError: result.error } };
  }

  const settings = convertSettings(parameters, result.siteswap);
  if (!settings) return { ok: false, error: { code: 'invalid-parameter' } };

  const { notation } = result.siteswap;
  const name = normalizeFavoriteName(parameters.get('title') ?? '', notation);
  const omittedKeys = OMITTED_KEYS.filter((key) => parameters.has(key));
  return { ok: true, pattern: { notation, name, settings }, omittedKeys };
}

/** Keys are lower-cased, the last duplicate wins, and a parameter without a value is dropped. */
function splitParameters(query: string): Map<string, string> {
  const parameters = query.split(';');
  if (!parameters[0].includes('=')) parameters[0] = `pattern=${parameters[0]}`;
  const values = new Map<string, string>();
  for (const [key, value] of parameters.filter(Boolean).map(splitParameter)) {
    if (value.trim() !== '') values.set(key.trim().toLowerCase(), value.trim());
  }
  return values;
}

/** Runs before `parseSiteswap`, which ignores case and would read the bounce `5B` as `5b`. */
function findDeclinedFeature(parameters: Map<string, string>): DeclinedFeature | null {
  const pattern = parameters.get('pattern') ?? '';
  if (parameters.has('jml')) return 'jml';
  if (parameters.has('hss')) return 'hss';
  if (/[<|>]|[\dx]p/i.test(pattern)) return 'passing';
  if (pattern.includes('B')) return 'bounce';
  return /[A-Z]/.test(pattern.replace(/[TX]/g, '')) ? 'modifier' : null;
}

/** Returns `null` when a number is unreadable. */
function convertSettings(
  parameters: Map<string, string>,
  siteswap: Siteswap,
): PatternSettings | null {
  const defaults = createDefaultSettings(siteswap);
  const beatsPerSecond = parameters.get('bps');
  const dwellBeats = parameters.get('dwell');
  const bpm = beatsPerSecond ? parseDecimal(beatsPerSecond) * SECONDS_PER_MINUTE : defaults.bpm;
  const dwellRatio = dwellBeats ? parseDecimal(dwellBeats) : defaults.dwellRatio;
  if (Number.isNaN(bpm) || Number.isNaN(dwellRatio)) return null;

  const propName = parameters.get('prop')?.toLowerCase();
  return {
    ...defaults,
    objectType: OBJECT_TYPES.find((objectType) => objectType === propName) ?? defaults.objectType,
    bpm: clampValue(Math.round(bpm), SETTING_RANGES.bpm.min, SETTING_RANGES.bpm.max),
    dwellRatio: clampValue(
      dwellRatio,
      SETTING_RANGES.dwellRatio.min,
      SETTING_RANGES.dwellRatio.max,
    ),
  };
}
