export { countSiteswaps } from './count';
export { generateSiteswaps } from './generate';
export {
  DEFAULT_EXTRA_OPTIONS,
  DEFAULT_QUERY,
  type GeneratorQuery,
  GeneratorQuerySchema,
  listAllowedThrows,
  listPeriods,
  QUERY_RANGES,
} from './query';
export { applyQueryChanges, widenQuery } from './query-changes';
export type { RandomSource } from './random';
export { createResultCounter, type ResultCount } from './result-counter';
