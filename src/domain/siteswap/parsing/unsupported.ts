import type { SiteswapError, TextRange, UnsupportedFeature } from './errors';
import { isPair, type Term } from './grammar';
import { isSymbol, type Token } from './tokenize';

const PASS_LETTER_VALUE = parseInt('p', 36);

/** Finds notation that is recognizable from its tokens alone, even if the text does not parse. */
export function findUnsupportedTokens(tokens: readonly Token[]): SiteswapError | null {
  const passingTokens = tokens.filter(
    (token, index) => isSymbol(token, '<|>') || isPassSuffix(token, tokens[index - 1]),
  );
  const hasPair = tokens.some((token) => isSymbol(token, ','));
  const unpairedTokens = hasPair ? [] : tokens;
  return (
    createFeatureError('passing', passingTokens) ??
    createFeatureError('short-beat', filterSymbol(tokens, '!')) ??
    createFeatureError('crossing-without-pair', unpairedTokens.filter(hasCrossingMark)) ??
    createFeatureError('mirror-without-pair', filterSymbol(unpairedTokens, '*'))
  );
}

export function findUnsupportedTerms(terms: readonly Term[]): SiteswapError | null {
  const pairs = terms.filter(isPair);
  if (pairs.length === 0) return null;
  const unpairedTerms = terms.filter((term) => !isPair(term));
  const oddThrows = pairs
    .flatMap((pair) => pair.slots.flat())
    .filter(({ value }) => value % 2 === 1);
  return (
    createFeatureError('mixed-rhythm', unpairedTerms) ??
    createFeatureError('odd-value-in-pair', oddThrows)
  );
}

/** Returns `null` when `occurrences` is empty. */
function createFeatureError(
  feature: UnsupportedFeature,
  occurrences: readonly { range: TextRange }[],
): SiteswapError | null {
  if (occurrences.length === 0) return null;
  return { code: 'unsupported-notation', feature, ranges: occurrences.map(({ range }) => range) };
}

function filterSymbol(tokens: readonly Token[], symbol: string): Token[] {
  return tokens.filter((token) => isSymbol(token, symbol));
}

function isPassSuffix(token: Token, previousToken?: Token): boolean {
  return (
    token.kind === 'throw' && token.value === PASS_LETTER_VALUE && previousToken?.kind === 'throw'
  );
}

function hasCrossingMark(token: Token): boolean {
  return token.kind === 'throw' ? token.modifiers.includes('x') : isSymbol(token, 'x');
}
