import { createLimitError, type SiteswapError } from './errors';
import { formatTokens, joinTokens } from '../format';
import { isPair, parseExpression, type Expression } from './grammar';
import { NOTATION_LIMITS } from '../limits';
import { visitsGroundState } from '../states';
import { tokenizeNotation } from './tokenize';
import type { ScheduledBeat, Siteswap, SlotSequence } from '../types';
import { findUnsupportedTerms, findUnsupportedTokens } from './unsupported';
import { convertToken, validateSequence, type TypedSequence } from './validate';

interface Failure {
  readonly ok: false;
  readonly error: SiteswapError;
}

type ParseResult = { readonly ok: true; readonly siteswap: Siteswap } | Failure;

type ReadResult =
  { readonly ok: true; readonly sequence: TypedSequence; readonly isMirrored: boolean } | Failure;

const EMPTY_ERROR: SiteswapError = { code: 'empty', ranges: [] };

/** Parses and validates notation as people type or paste it. Never throws. */
export function parseSiteswap(text: string): ParseResult {
  const result = readSequence(text);
  if (!result.ok) return result;
  const error = validateSequence(result.sequence);
  if (error) return { ok: false, error };
  const siteswap = createSiteswap(convertSequence(result.sequence), result.isMirrored);
  // With its repeats expanded, the notation must still be short enough to parse back.
  return siteswap.notation.length > NOTATION_LIMITS.characterCount
    ? { ok: false, error: createLimitError('characterCount') }
    : { ok: true, siteswap };
}

/** Parses notation that is known to be valid, such as a constant or a validated record. */
export function requireSiteswap(notation: string): Siteswap {
  const result = parseSiteswap(notation);
  if (result.ok) return result.siteswap;
  throw new Error(
    `notation must be a valid siteswap, received "${notation}" (${result.error.code})`,
  );
}

/** Reads the throws of `text` without validating them. */
export function readSequence(text: string): ReadResult {
  if (exceedsCharacterLimit(text)) {
    const isBlank = text.trim() === '';
    return { ok: false, error: isBlank ? EMPTY_ERROR : createLimitError('characterCount') };
  }
  const tokens = tokenizeNotation(text);
  if (tokens.length === 0) return { ok: false, error: EMPTY_ERROR };

  const result = parseExpression(tokens);
  if (!result.ok && result.error.code === 'too-large') return result;
  const tokenError = findUnsupportedTokens(tokens);
  if (!result.ok) return { ok: false, error: tokenError ?? result.error };

  const { expression } = result;
  const error = tokenError ?? findUnsupportedTerms(expression.terms);
  if (error) return { ok: false, error };
  return { ok: true, sequence: expandExpression(expression), isMirrored: expression.isMirrored };
}

/** NFKC turns one ligature into as many as 18 characters, so its result is limited too. */
function exceedsCharacterLimit(text: string): boolean {
  const limit = NOTATION_LIMITS.characterCount;
  return text.length > limit || text.normalize('NFKC').length > limit;
}

function convertSequence({ rhythm, slots }: TypedSequence): SlotSequence {
  return {
    rhythm,
    slots: slots.map((slot) =>
      slot.filter(({ value }) => value > 0).map((token) => convertToken(rhythm, token)),
    ),
  };
}

function expandExpression({ terms, isMirrored }: Expression): TypedSequence {
  const slots = terms.flatMap((term) => term.slots);
  const mirroredSlots = isMirrored ? terms.flatMap((term) => [term.slots[1], term.slots[0]]) : [];
  return { rhythm: terms.some(isPair) ? 'sync' : 'async', slots: slots.concat(mirroredSlots) };
}

function createSiteswap(sequence: SlotSequence, isMirrored: boolean): Siteswap {
  const { rhythm, slots } = sequence;
  const values = slots.flat().map(({ value }) => value);
  const objectCount = values.reduce((sum, value) => sum + value, 0) / slots.length;
  const tokens = formatTokens(sequence);
  return {
    notation: joinTokens(tokens, isMirrored),
    objectCount,
    period: slots.length,
    maxThrow: Math.max(...values),
    isGroundState: visitsGroundState(sequence, objectCount),
    rhythm,
    hasMultiplex: slots.some((slot) => slot.length > 1),
    tokens,
    slots,
    schedule: createSchedule(sequence),
  };
}

function createSchedule({ rhythm, slots }: SlotSequence): ScheduledBeat[] {
  if (rhythm === 'sync') {
    return slots.map((slot, beat) =>
      beat % 2 === 0
        ? { left: slot, right: slots[beat + 1], tokenIndex: beat / 2 }
        : { left: null, right: null, tokenIndex: (beat - 1) / 2 },
    );
  }
  const beatSlots = slots.length % 2 === 0 ? slots : slots.concat(slots);
  return beatSlots.map((slot, beat) => ({
    left: beat % 2 === 0 ? null : slot,
    right: beat % 2 === 0 ? slot : null,
    tokenIndex: beat % slots.length,
  }));
}
