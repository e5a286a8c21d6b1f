import * as v from 'valibot';

import { DEFAULT_QUERY, GeneratorQuerySchema } from '@/domain/generator';

import { defineFieldsFormat } from './stored-format';

export const GENERATOR_FORMAT = defineFieldsFormat({
  key: 'generator',
  schema: v.object({ query: GeneratorQuerySchema }),
  defaultValue: { query: DEFAULT_QUERY },
});

export const CYCLE_COUNT_RANGE = { min: 1, max: 20 };

const AutoplayOptionsSchema = v.object({
  cycleCount: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(CYCLE_COUNT_RANGE.min),
    v.maxValue(CYCLE_COUNT_RANGE.max),
  ),
  isShuffled: v.boolean(),
  traceOn: v.boolean(),
});

export type AutoplayOptions = v.InferOutput<typeof AutoplayOptionsSchema>;

export const AUTOPLAY_FORMAT = defineFieldsFormat({
  key: 'autoplay',
  schema: AutoplayOptionsSchema,
  defaultValue: { cycleCount: 8, isShuffled: false, traceOn: false },
});
