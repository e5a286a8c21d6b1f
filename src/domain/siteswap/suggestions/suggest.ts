import { formatTokens } from '../format';
import { listEdits } from './edits';
import { generateReorderings } from './reorderings';
import { listSyntaxRepairs, rewriteAsNumbers } from './rewrites';
import { parseSiteswap, readSequence } from '../parsing/parse';
import { convertToken, validateSequence } from '../parsing/validate';
import { formatCanonicalNotation } from '../rotation';
import type { SlotSequence } from '../types';

const MAX_SUGGESTION_COUNT = 3;
/** Longer notations are hard to tell apart and slow to check, so only the likeliest is offered. */
const MAX_COMPARABLE_LENGTH = 24;

/**
 * Returns up to three valid notations that `text` may have meant, the likeliest first. Valid text
 * gets one only when it has a second reading, as `11 1` does.
 */
export function suggestSiteswaps(text: string): string[] {
  const suggestions = new Set<string>();
  const testedCandidates = new Set<string>();
  for (const candidate of generateCandidates(text)) {
    if (testedCandidates.has(candidate)) continue;
    testedCandidates.add(candidate);
    const result = parseSiteswap(candidate);
    if (!result.ok) continue;
    const { notation } = result.siteswap;
    suggestions.add(notation);
    if (suggestions.size === MAX_SUGGESTION_COUNT || notation.length > MAX_COMPARABLE_LENGTH) break;
  }
  return Array.from(suggestions);
}

/** Yields texts in order of likelihood. They may be invalid or equal to each other. */
function* generateCandidates(text: string): Generator<string> {
  const result = readSequence(text);
  const error = result.ok ? validateSequence(result.sequence) : result.error;
  if (error?.code === 'too-large' && error.limitName === 'characterCount') return;

  // A single valid group such as `13` is unambiguous, so valid text needs two groups.
  yield* rewriteAsNumbers(text, { minGroupCount: error ? 1 : 2 });
  if (!error) return;
  yield* listSyntaxRepairs(text, error);
  if (!result.ok || (error.code !== 'collision' && error.code !== 'non-integer-average')) return;

  const { rhythm, slots } = result.sequence;
  // Here a 0 is a throw of value 0, so that it can be moved and changed like the others.
  const sequence: SlotSequence = {
    rhythm,
    slots: slots.map((slot) => slot.map((token) => convertToken(rhythm, token))),
  };
  const hasIntegerAverage = error.code === 'collision';
  if (hasIntegerAverage) {
    if (rhythm === 'sync' && !result.isMirrored) yield `${formatTokens(sequence).join('')}*`;
    for (const reordering of generateReorderings(sequence)) {
      yield formatCanonicalNotation(reordering);
    }
  }
  yield* listEdits(sequence, { hasIntegerAverage });
}
