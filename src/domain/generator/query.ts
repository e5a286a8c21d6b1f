import * as v from 'valibot';

import { getSlotsPerToken, MAX_THROW_VALUE } from '@/domain/siteswap';

interface IntegerRange {
  readonly min: number;
  readonly max: number;
}

export const QUERY_RANGES = {
  objectCount: { min: 1, max: 9 },
  maxThrow: { min: 1, max: MAX_THROW_VALUE },
  period: { min: 1, max: 8 },
  maxMultiplexSize: { min: 1, max: 3 },
  throwValue: { min: 0, max: MAX_THROW_VALUE },
} as const;

function createIntegerSchema({ min, max }: IntegerRange): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export const GeneratorQuerySchema = v.object({
  objectCount: createIntegerSchema(QUERY_RANGES.objectCount),
  maxThrow: createIntegerSchema(QUERY_RANGES.maxThrow),
  periodMin: createIntegerSchema(QUERY_RANGES.period),
  periodMax: createIntegerSchema(QUERY_RANGES.period),
  excludeZeroTwo: v.boolean(),
  groundOnly: v.boolean(),
  rhythm: v.picklist(['async', 'sync']),
  maxMultiplexSize: createIntegerSchema(QUERY_RANGES.maxMultiplexSize),
  primeOnly: v.boolean(),
  requiredThrows: v.array(createIntegerSchema(QUERY_RANGES.throwValue)),
  excludedThrows: v.array(createIntegerSchema(QUERY_RANGES.throwValue)),
});

export type GeneratorQuery = v.InferOutput<typeof GeneratorQuerySchema>;

/** With these options a query finds every vanilla pattern within its limits. */
export const DEFAULT_EXTRA_OPTIONS = {
  rhythm: 'async',
  maxMultiplexSize: 1,
  primeOnly: false,
  requiredThrows: [],
  excludedThrows: [],
} satisfies Partial<GeneratorQuery>;

export const DEFAULT_QUERY: GeneratorQuery = {
  objectCount: 3,
  maxThrow: 7,
  periodMin: 1,
  periodMax: 5,
  excludeZeroTwo: false,
  groundOnly: false,
  ...DEFAULT_EXTRA_OPTIONS,
};

/** Returns the periods to search in ascending order. Synchronous periods are even. */
export function listPeriods(query: GeneratorQuery): number[] {
  return Array.from({ length: query.periodMax }, (_, index) => index + 1).filter(
    (period) => period >= query.periodMin && period % getSlotsPerToken(query.rhythm) === 0,
  );
}

/** Returns the throw values that a result may contain in ascending order, 0 included. */
export function listAllowedThrows(query: GeneratorQuery): number[] {
  const excludedThrows = [...query.excludedThrows, ...(query.excludeZeroTwo ? [0, 2] : [])];
  return Array.from({ length: query.maxThrow + 1 }, (_, value) => value).filter(
    (value) => !excludedThrows.includes(value) && value % getSlotsPerToken(query.rhythm) === 0,
  );
}
