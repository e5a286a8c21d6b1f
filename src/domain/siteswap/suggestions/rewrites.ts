import { MAX_THROW_VALUE } from '../limits';
import type { SiteswapError } from '../parsing/errors';
import { normalizeText } from '../parsing/normalize';
import { isSymbol, tokenizeNotation } from '../parsing/tokenize';

/** Captures a group of digits unless it is a repeat count or already in braces. */
const DIGIT_GROUP = /[{^] *\d+|(\d+)/g;

/** Reads each group of digits as one throw, so that `10 8 6` is `a86`. Returns at most one text. */
export function rewriteAsNumbers(text: string, options: { minGroupCount: number }): string[] {
  const values: number[] = [];
  const rewrittenText = normalizeText(text).text.replace(DIGIT_GROUP, (match, digits?: string) => {
    if (!digits) return match;
    values.push(Number(digits));
    return `{${digits}}`;
  });
  const maxValue = Math.max(...values);
  const isPlausible =
    values.length >= options.minGroupCount && maxValue >= 10 && maxValue <= MAX_THROW_VALUE;
  return isPlausible ? [rewrittenText] : [];
}

/** Returns `text` with the brackets or commas that `error` shows to be missing or surplus. */
export function listSyntaxRepairs(text: string, error: SiteswapError): string[] {
  if (error.code === 'unsupported-notation') {
    const lacksPairs =
      error.feature === 'crossing-without-pair' || error.feature === 'mirror-without-pair';
    return lacksPairs ? rewriteAsPairs(text) : [];
  }
  if (error.code !== 'syntax') return [];
  const isSquareBracket = '[]'.includes(text[error.ranges[0].start].normalize('NFKC'));
  switch (error.cause) {
    case 'unclosed-bracket':
      return isSquareBracket ? [`${text}]`] : [`${text})`, `${text})*`];
    case 'unopened-bracket':
      return isSquareBracket ? [`[${text}`] : [`(${text}`];
    case 'malformed-multiplex':
      return [text.replace(/\[[^[\]]*\]/g, (multiplex) => multiplex.replace(/,/g, ''))];
    case 'malformed-pair':
      return rewriteAsPairs(text);
    default:
      return [];
  }
}

/** Reads the throws two at a time, so that `4 2x*` is `(4,2x)*`. Returns at most one text. */
function rewriteAsPairs(text: string): string[] {
  const tokens = tokenizeNotation(text);
  if (tokens.some((token) => isSymbol(token, '[') || token.kind === 'word')) return [];
  const pairs = tokens
    .filter((token) => token.kind === 'throw')
    .map(({ value, modifiers }, index) =>
      index % 2 === 0 ? `({${value}}${modifiers},` : `{${value}}${modifiers})`,
    );
  return [pairs.join('') + (isSymbol(tokens[tokens.length - 1], '*') ? '*' : '')];
}
