import type { NotationLimitName } from '../limits';

/** UTF-16 offsets into the text as it was typed; `end` is exclusive. */
export interface TextRange {
  readonly start: number;
  readonly end: number;
}

export type UnsupportedFeature =
  | 'passing'
  | 'short-beat'
  | 'mixed-rhythm'
  | 'odd-value-in-pair'
  | 'crossing-without-pair'
  | 'mirror-without-pair';

export type SyntaxCause =
  | 'word'
  | 'unexpected-character'
  | 'unclosed-bracket'
  | 'unopened-bracket'
  | 'empty-brackets'
  | 'malformed-pair'
  | 'malformed-multiplex'
  | 'malformed-repeat'
  | 'malformed-braces'
  | 'misplaced-crossing'
  | 'misplaced-thrown-two'
  | 'misplaced-mirror';

type ErrorDetails =
  | { readonly code: 'empty' }
  | { readonly code: 'too-large'; readonly limitName: NotationLimitName }
  | { readonly code: 'unsupported-notation'; readonly feature: UnsupportedFeature }
  | { readonly code: 'throw-too-high' }
  | { readonly code: 'syntax'; readonly cause: SyntaxCause }
  | { readonly code: 'non-integer-average'; readonly throwSum: number; readonly period: number }
  | { readonly code: 'no-objects' }
  | {
      readonly code: 'collision';
      /** Beat, counted from 1, of the first throw that lands where an earlier one does. */
      readonly beatNumber: number;
      /** Notation of the throws that land together, in written order. A 0 lands on its own beat. */
      readonly throwNotations: readonly string[];
      /** Number of objects that the receiving hand throws on the landing beat. */
      readonly capacity: number;
    };

/** `ranges` are the characters at fault, in any order; none when the fault is the whole text. */
export type SiteswapError = ErrorDetails & { readonly ranges: readonly TextRange[] };

export function createSyntaxError(cause: SyntaxCause, range: TextRange): SiteswapError {
  return { code: 'syntax', cause, ranges: [range] };
}

export function createLimitError(limitName: NotationLimitName, range?: TextRange): SiteswapError {
  return { code: 'too-large', limitName, ranges: range ? [range] : [] };
}

export function joinRanges(first: TextRange, last: TextRange): TextRange {
  return { start: first.start, end: last.end };
}
