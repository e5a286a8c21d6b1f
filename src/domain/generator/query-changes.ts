import { getSlotsPerToken } from '@/domain/siteswap';

import { type GeneratorQuery, listAllowedThrows, listPeriods, QUERY_RANGES } from './query';

/**
 * Applies `changes` and makes the smallest adjustment to the other fields that keeps them
 * consistent. Required and excluded throws outside the new limits are removed.
 */
export function applyQueryChanges(
  previousQuery: GeneratorQuery,
  changes: Partial<GeneratorQuery>,
): GeneratorQuery {
  const query = { ...previousQuery, ...changes };
  const { objectCount, periodMin, periodMax, requiredThrows = [] } = changes;
  if (objectCount) query.maxThrow = Math.max(query.maxThrow, objectCount);
  if (periodMin) query.periodMax = Math.max(query.periodMax, periodMin);
  if (periodMax) query.periodMin = Math.min(query.periodMin, periodMax);
  if (changes.rhythm && listPeriods(query).length === 0) query.periodMax++;
  query.excludedThrows = listAllowedThrows({ ...query, excludedThrows: requiredThrows }).filter(
    (value) => query.excludedThrows.includes(value),
  );
  query.requiredThrows = listAllowedThrows(query).filter((value) =>
    query.requiredThrows.includes(value),
  );
  return query;
}

/** Returns `query` with the next higher throw and longer period, or `null` at both maximums. */
export function widenQuery(query: GeneratorQuery): GeneratorQuery | null {
  const step = getSlotsPerToken(query.rhythm);
  function increaseValue(value: number, maxValue: number): number {
    const nextValue = value + step - (value % step);
    return nextValue <= maxValue ? nextValue : value;
  }
  const maxThrow = increaseValue(
    Math.max(query.maxThrow, query.objectCount),
    QUERY_RANGES.maxThrow.max,
  );
  const periodMax = increaseValue(query.periodMax, QUERY_RANGES.period.max);
  if (maxThrow === query.maxThrow && periodMax === query.periodMax) return null;
  return { ...query, maxThrow, periodMax };
}
