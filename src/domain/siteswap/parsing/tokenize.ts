import { joinRanges, type TextRange } from './errors';
import { normalizeText } from './normalize';

/** A value with its modifiers. The value is not yet limited: `h` is 17. */
export interface ThrowToken {
  readonly kind: 'throw';
  readonly value: number;
  /** The `x` and `t` that follow the value, each at most once. */
  readonly modifiers: string;
  readonly range: TextRange;
}

export interface RepeatToken {
  readonly kind: 'repeat';
  readonly count: number;
  readonly range: TextRange;
}

export interface SymbolToken {
  readonly kind: 'symbol';
  readonly symbol: string;
  readonly range: TextRange;
}

export type Token =
  ThrowToken | RepeatToken | SymbolToken | { readonly kind: 'word'; readonly range: TextRange };

/** Captures a run of letters and digits, a decimal in braces or a repeat count; else one symbol. */
const LEXEME = /([a-z\d]+)|\{ *(\d[\d ]*)\}|\^ *(\d+)|[^ ]/g;
const MODIFIERS = 'xt';
const QUOTES = '"\'`‘’‚“”„«»‹›「」';
const MIN_WORD_LENGTH = 3;

/** Splits typed text into tokens, without the characters that the notation ignores. */
export function tokenizeNotation(typedText: string): Token[] {
  return attachModifiers(trimPunctuation(removeSeparatingCommas(scanTokens(typedText))));
}

/** True when `token` is any one of the characters of `symbols`. */
export function isSymbol(token: Token | undefined, symbols: string): boolean {
  return token?.kind === 'symbol' && symbols.includes(token.symbol);
}

function scanTokens(typedText: string): Token[] {
  const { text, sourceRanges } = normalizeText(typedText);
  // Beside digits, one or two letters past `f` are more likely high throws than a word.
  const minWordLength = /\d/.test(text) ? MIN_WORD_LENGTH : 1;
  const tokens: Token[] = [];
  for (const match of text.matchAll(LEXEME)) {
    const [lexeme, alphanumerics, bracedDigits, repeatDigits] = match;
    const range = joinRanges(
      sourceRanges[match.index],
      sourceRanges[match.index + lexeme.length - 1],
    );
    if (bracedDigits) {
      const value = Number(bracedDigits.replace(/ /g, ''));
      tokens.push({ kind: 'throw', value, modifiers: '', range });
    } else if (repeatDigits) {
      tokens.push({ kind: 'repeat', count: Number(repeatDigits), range });
    } else if (alphanumerics && lexeme.length >= minWordLength && isWord(lexeme)) {
      tokens.push({ kind: 'word', range });
    } else {
      for (let offset = 0; offset < lexeme.length; offset++) {
        tokens.push(createCharacterToken(lexeme[offset], sourceRanges[match.index + offset]));
      }
    }
  }
  return tokens;
}

function isWord(alphanumerics: string): boolean {
  return !/\d/.test(alphanumerics) && /[^a-fx]/.test(alphanumerics);
}

function createCharacterToken(character: string, range: TextRange): Token {
  const value = parseInt(character, 36);
  return Number.isNaN(value) || MODIFIERS.includes(character)
    ? { kind: 'symbol', symbol: character, range }
    : { kind: 'throw', value, modifiers: '', range };
}

function removeSeparatingCommas(tokens: readonly Token[]): Token[] {
  let depth = 0;
  return tokens.filter((token) => {
    if (token.kind !== 'symbol') return true;
    if (isSymbol(token, '([')) depth++;
    if (isSymbol(token, ')]')) depth--;
    return depth > 0 || token.symbol !== ',';
  });
}

/** Removes surrounding quotes and one final full stop, which may be inside or outside them. */
function trimPunctuation(tokens: readonly Token[]): Token[] {
  let start = 0;
  let end = tokens.length;
  while (isSymbol(tokens[start], QUOTES)) start++;
  while (isSymbol(tokens[end - 1], QUOTES)) end--;
  if (isSymbol(tokens[end - 1], '.。')) end--;
  while (isSymbol(tokens[end - 1], QUOTES)) end--;
  return tokens.slice(start, end);
}

function attachModifiers(tokens: readonly Token[]): Token[] {
  const result: Token[] = [];
  for (const token of tokens) {
    const previous: Token | undefined = result[result.length - 1];
    if (
      token.kind === 'symbol' &&
      MODIFIERS.includes(token.symbol) &&
      previous?.kind === 'throw' &&
      !previous.modifiers.includes(token.symbol)
    ) {
      result[result.length - 1] = {
        ...previous,
        modifiers: previous.modifiers + token.symbol,
        range: joinRanges(previous.range, token.range),
      };
    } else {
      result.push(token);
    }
  }
  return result;
}
