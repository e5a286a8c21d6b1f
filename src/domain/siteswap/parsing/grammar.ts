import {
  createLimitError,
  createSyntaxError,
  joinRanges,
  type SiteswapError,
  type SyntaxCause,
  type TextRange,
} from './errors';
import { NOTATION_LIMITS } from '../limits';
import {
  isSymbol,
  type RepeatToken,
  type SymbolToken,
  type ThrowToken,
  type Token,
} from './tokenize';

/** A throw or a multiplex, which fills one slot, or a synchronous pair, which fills two. */
export interface Term {
  readonly slots: readonly (readonly ThrowToken[])[];
  readonly range: TextRange;
}

/** The terms in written order, with repeats expanded. */
export interface Expression {
  readonly terms: readonly Term[];
  /** True when the text ends in `*`. */
  readonly isMirrored: boolean;
}

type ExpressionResult =
  | { readonly ok: true; readonly expression: Expression }
  | { readonly ok: false; readonly error: SiteswapError };

/** The contents of one open bracket, or of the top level when `opener` is `null`. */
interface Scope {
  readonly opener: SymbolToken | null;
  readonly terms: Term[];
  /** Index into `terms` of the latest throw, multiplex, pair or group, which `^` repeats. */
  operandIndex: number;
  hasComma: boolean;
  hasRepeat: boolean;
}

const STRAY_SYMBOL_CAUSES: Partial<Record<string, SyntaxCause>> = {
  x: 'misplaced-crossing',
  t: 'misplaced-thrown-two',
  '*': 'misplaced-mirror',
  '^': 'malformed-repeat',
  '{': 'malformed-braces',
  '}': 'malformed-braces',
};

/** Reads the structure of `tokens`. Fails only with `syntax` or `too-large`. */
export function parseExpression(tokens: readonly Token[]): ExpressionResult {
  const isMirrored = isSymbol(tokens[tokens.length - 1], '*');
  const bodyTokens = isMirrored ? tokens.slice(0, -1) : tokens;
  const scopes = [createScope(null)];
  for (let index = 0; index < bodyTokens.length; index++) {
    const error = readToken(scopes, bodyTokens[index], bodyTokens[index + 1]);
    if (error) return { ok: false, error };
  }
  const { opener, terms } = getInnermostScope(scopes);
  if (opener) return { ok: false, error: createSyntaxError('unclosed-bracket', opener.range) };
  const slotCount = terms.reduce((sum, term) => sum + term.slots.length, 0);
  if (slotCount * (isMirrored ? 2 : 1) > NOTATION_LIMITS.period) {
    return { ok: false, error: createLimitError('period') };
  }
  return { ok: true, expression: { terms, isMirrored } };
}

export function isPair(term: Term): boolean {
  return term.slots.length === 2;
}

function readToken(scopes: Scope[], token: Token, nextToken?: Token): SiteswapError | null {
  const scope = getInnermostScope(scopes);
  if (token.kind === 'word') return createSyntaxError('word', token.range);
  if (token.kind === 'throw') return readThrow(scope, token);
  if (token.kind === 'repeat') return readRepeat(scope, token, nextToken);
  if (isSymbol(token, '([')) return openScope(scopes, token);
  if (isSymbol(token, ')]')) return closeScope(scopes, token, nextToken);
  if (token.symbol === ',') return readComma(scope, token);
  return createSyntaxError(
    STRAY_SYMBOL_CAUSES[token.symbol] ?? 'unexpected-character',
    token.range,
  );
}

function readThrow(scope: Scope, token: ThrowToken): SiteswapError | null {
  const { value, modifiers, range } = token;
  if (value !== 2 && modifiers.includes('t')) {
    return createSyntaxError('misplaced-thrown-two', range);
  }
  if (value === 0 && modifiers.includes('x')) return createSyntaxError('misplaced-crossing', range);
  appendOperand(scope, [{ slots: [[token]], range }]);
  return null;
}

/** A count that ends a group repeats the whole group; any other repeats the latest operand. */
function readRepeat(scope: Scope, token: RepeatToken, nextToken?: Token): SiteswapError | null {
  if (token.count === 0 || scope.terms.length === 0 || scope.hasComma || isMultiplexScope(scope)) {
    return createSyntaxError('malformed-repeat', token.range);
  }
  const operand = scope.terms.slice(isSymbol(nextToken, ')') ? 0 : scope.operandIndex);
  if (scope.terms.length + operand.length * (token.count - 1) > NOTATION_LIMITS.period) {
    return createLimitError('period', token.range);
  }
  for (let copyCount = 1; copyCount < token.count; copyCount++) scope.terms.push(...operand);
  scope.hasRepeat = true;
  return null;
}

function readComma(scope: Scope, token: SymbolToken): SiteswapError | null {
  if (isMultiplexScope(scope)) return createSyntaxError('malformed-multiplex', token.range);
  if (scope.hasComma || scope.terms.length !== 1) {
    return createSyntaxError('malformed-pair', token.range);
  }
  scope.hasComma = true;
  return null;
}

function openScope(scopes: Scope[], opener: SymbolToken): SiteswapError | null {
  if (scopes.length > NOTATION_LIMITS.nestingDepth) {
    return createLimitError('nestingDepth', opener.range);
  }
  if (isMultiplexScope(getInnermostScope(scopes))) {
    return createSyntaxError('malformed-multiplex', opener.range);
  }
  scopes.push(createScope(opener));
  return null;
}

function closeScope(scopes: Scope[], closer: SymbolToken, nextToken?: Token): SiteswapError | null {
  const scope = getInnermostScope(scopes);
  const { opener, terms } = scope;
  if (!opener) return createSyntaxError('unopened-bracket', closer.range);
  if (closer.symbol !== (isMultiplexScope(scope) ? ']' : ')')) {
    return createSyntaxError('unclosed-bracket', opener.range);
  }
  const range = joinRanges(opener.range, closer.range);
  if (terms.length === 0) return createSyntaxError('empty-brackets', range);

  scopes.pop();
  const parent = getInnermostScope(scopes);
  if (isMultiplexScope(scope)) return appendMultiplex(parent, terms, range);
  if (scope.hasComma) return appendPair(parent, terms, range);
  const isRepeated = scope.hasRepeat || nextToken?.kind === 'repeat';
  if (!isRepeated && resemblesPair(terms)) return createSyntaxError('malformed-pair', range);
  appendOperand(parent, terms);
  return null;
}

function appendMultiplex(scope: Scope, members: Term[], range: TextRange): SiteswapError | null {
  if (members.length > NOTATION_LIMITS.multiplexSize) {
    return createLimitError('multiplexSize', range);
  }
  appendOperand(scope, [{ slots: [members.flatMap((member) => member.slots[0])], range }]);
  return null;
}

function appendPair(scope: Scope, members: Term[], range: TextRange): SiteswapError | null {
  if (members.length !== 2 || members.some(isPair)) {
    return createSyntaxError('malformed-pair', range);
  }
  appendOperand(scope, [{ slots: members.map((member) => member.slots[0]), range }]);
  return null;
}

function appendOperand(scope: Scope, terms: readonly Term[]): void {
  scope.operandIndex = scope.terms.length;
  scope.terms.push(...terms);
}

/** `(44)` is more likely `(4,4)` without its comma than `44` in brackets. */
function resemblesPair(terms: readonly Term[]): boolean {
  return (
    terms.length === 2 &&
    terms.every((term) => !isPair(term) && term.slots[0].every(({ value }) => value % 2 === 0))
  );
}

function createScope(opener: SymbolToken | null): Scope {
  return { opener, terms: [], operandIndex: 0, hasComma: false, hasRepeat: false };
}

function getInnermostScope(scopes: readonly Scope[]): Scope {
  return scopes[scopes.length - 1];
}

function isMultiplexScope(scope: Scope): boolean {
  return scope.opener?.symbol === '[';
}
