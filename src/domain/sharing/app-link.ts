import * as v from 'valibot';

import {
  type FavoriteDraft,
  FavoriteNameSchema,
  getCustomName,
  normalizeFavoriteName,
} from '@/domain/favorites';
import {
  createDefaultSettings,
  fitSettings,
  type PatternSettings,
  PatternSettingsSchema,
} from '@/domain/simulation';
import { parseSiteswap, requireSiteswap, type Siteswap } from '@/domain/siteswap';

import { decodeText, encodeText, parseDecimal, splitParameter } from './query';
import type { LinkResult } from './types';

type SettingValue = PatternSettings[keyof PatternSettings];

const LINK_VERSION = '1';
const COLOR_SEPARATOR = '-';
const BOOLEAN_VALUES = new Map([
  ['true', true],
  ['false', false],
]);

/** Captures the query of what follows the scheme. Some systems add a slash around the route. */
const LINK_BODY = /^\/?pattern\/?\?([^#]*)/i;

/** Leaves out a name or setting that equals its default, which keeps the QR code easy to scan. */
export function encodePatternLink(pattern: FavoriteDraft): string {
  const siteswap = requireSiteswap(pattern.notation);
  const parameters = [`v=${LINK_VERSION}`, `notation=${encodeText(siteswap.notation)}`];
  const name = getCustomName(pattern);
  if (name !== null) parameters.push(`name=${encodeText(name)}`);

  const defaultParameters = encodeSettings(createDefaultSettings(siteswap));
  for (const parameter of encodeSettings(fitSettings(pattern.settings, siteswap))) {
    if (!defaultParameters.includes(parameter)) parameters.push(parameter);
  }
  return `jugglingpatterns://pattern?${parameters.join('&')}`;
}

/** `body` is what follows `jugglingpatterns://`. */
export function decodeAppLink(body: string): LinkResult {
  const parameters = decodeParameters(body);
  if (!parameters) return { ok: false, error: { code: 'malformed' } };
  if ((parameters.get('v') ?? LINK_VERSION) !== LINK_VERSION) {
    return { ok: false, error: { code: 'unknown-version' } };
  }

  const result = parseSiteswap(parameters.get('notation') ?? '');
  if (!result.ok) {
    return { ok: false, error: { code: 'invalid-notation', siteswapError: result.error } };
  }

  const name = parameters.get('name') ?? '';
  const settings = decodeSettings(parameters, result.siteswap);
  if (!settings || (name !== '' && !v.is(FavoriteNameSchema, name))) {
    return { ok: false, error: { code: 'invalid-parameter' } };
  }
  const { notation } = result.siteswap;
  return {
    ok: true,
    pattern: { notation, name: normalizeFavoriteName(name, notation), settings },
    omittedKeys: [],
  };
}

function decodeParameters(body: string): Map<string, string> | null {
  const query = LINK_BODY.exec(body)?.[1];
  if (query === undefined) return null;
  const parameters = new Map<string, string>();
  for (const [key, encodedValue] of query.split('&').filter(Boolean).map(splitParameter)) {
    const value = decodeText(encodedValue.replace(/\+/g, ' '));
    if (value === null) return null;
    parameters.set(key, value);
  }
  return parameters;
}

function encodeSettings(settings: PatternSettings): string[] {
  return Object.entries(settings).map(([key, value]) =>
    Array.isArray(value)
      ? `${key}=${value.map((color) => color.slice(1)).join(COLOR_SEPARATOR)}`
      : `${key}=${value}`,
  );
}

function decodeSettings(
  parameters: Map<string, string>,
  siteswap: Siteswap,
): PatternSettings | null {
  const entries = Object.entries(createDefaultSettings(siteswap)).map(([key, defaultValue]) => {
    const text = parameters.get(key);
    return [key, text === undefined ? defaultValue : decodeSetting(text, defaultValue)];
  });
  const result = v.safeParse(PatternSettingsSchema, Object.fromEntries(entries), {
    abortEarly: true,
  });
  if (!result.success || result.output.colors.length !== siteswap.objectCount) return null;
  return fitSettings(result.output, siteswap);
}

/** Reads `text` as the type of `defaultValue`. The schema rejects what does not convert. */
function decodeSetting(text: string, defaultValue: SettingValue): unknown {
  switch (typeof defaultValue) {
    case 'string':
      return text;
    case 'number':
      return parseDecimal(text);
    case 'boolean':
      return BOOLEAN_VALUES.get(text);
    default:
      return text.split(COLOR_SEPARATOR).map((digits) => `#${digits}`);
  }
}
