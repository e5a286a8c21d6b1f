import { type GeneratorQuery, listAllowedThrows, listPeriods } from '@/domain/generator';
import { formatValue } from '@/domain/siteswap';

/** Returns a phrase for each of the "More options" that is in use. */
export function describeExtraOptions(query: GeneratorQuery): string[] {
  const { requiredThrows, excludedThrows } = query;
  const phrases = [];
  if (query.rhythm === 'sync') phrases.push('Synchronous');
  if (query.maxMultiplexSize > 1) phrases.push(`Multiplex up to ${query.maxMultiplexSize}`);
  if (query.primeOnly) phrases.push('Prime');
  if (requiredThrows.length > 0) phrases.push(`With ${requiredThrows.map(formatValue).join(', ')}`);
  if (excludedThrows.length > 0)
    phrases.push(`Without ${excludedThrows.map(formatValue).join(', ')}`);
  return phrases;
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
