import {
  type GeneratorQuery,
  listAllowedThrows,
  listPeriods,
  type ResultCount,
} from '@/domain/generator';
import { formatValue } from '@/domain/siteswap';
import { formatCount, formatInteger } from '@/domain/text';

/** A higher count and its noun do not fit on one line beside the toolbar's buttons. */
const MAX_SINGLE_LINE_COUNT = 999;

function formatThrowList(values: readonly number[]): string {
  return values.map(formatValue).join(', ');
}

/** Returns a phrase for each of the "More options" that is in use. */
export function describeExtraOptions(query: GeneratorQuery): string[] {
  const { requiredThrows, excludedThrows } = query;
  const phrases = [];
  if (query.rhythm === 'sync') phrases.push('Synchronous');
  if (query.maxMultiplexSize > 1) phrases.push(`Multiplex up to ${query.maxMultiplexSize}`);
  if (query.primeOnly) phrases.push('Prime');
  if (requiredThrows.length > 0) phrases.push(`With ${formatThrowList(requiredThrows)}`);
  if (excludedThrows.length > 0) phrases.push(`Without ${formatThrowList(excludedThrows)}`);
  return phrases;
}

export function describeResultCount({ count, isComplete }: ResultCount): {
  title: string;
  caption?: string;
} {
  if (isComplete && count <= MAX_SINGLE_LINE_COUNT) return { title: formatCount(count, 'pattern') };
  if (count === 0) return { title: 'Counting…' };
  return {
    title: formatInteger(count),
    caption: isComplete ? 'patterns' : 'so far',
  };
}

export function formatShowResultsLabel({ count, isComplete }: ResultCount): string {
  if (count === 0) return isComplete ? 'No patterns' : 'Counting…';
  return `Show ${formatInteger(count)}${isComplete ? '' : '+'}`;
}

/** Names the likeliest reason why `query` has no results. */
export function explainNoResults(query: GeneratorQuery): string {
  const highestThrow = Math.max(0, ...listAllowedThrows(query));
  if (listPeriods(query).length === 0) return 'Synchronous patterns have an even period.';
  if (highestThrow * query.maxMultiplexSize < query.objectCount) {
    return 'That many objects need higher throws.';
  }
  return 'Allow higher throws or longer periods, or switch an option off.';
}
