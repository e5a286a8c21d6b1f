import { countSiteswaps } from './count';
import { generateBatches } from './generate';
import type { GeneratorQuery } from './query';
import { createPathSampler, drawIndex, type RandomSource } from './random';

const RESERVOIR_SIZE = 2000;

export interface ResultCount {
  /** The results found so far. */
  readonly count: number;
  /** An estimate from 0 to 1. */
  readonly progress: number;
  readonly isComplete: boolean;
}

/** Counts the results of a query in constant memory, and draws from those it has counted. */
interface ResultCounter {
  getResultCount(): ResultCount;
  /** Counts the results of one search batch. */
  countNextBatch(): void;
  /** Each counted result is equally likely. Returns `null` while there is none. */
  drawNotation(): string | null;
}

export function createResultCounter(query: GeneratorQuery, random: RandomSource): ResultCounter {
  const count = countSiteswaps(query);
  if (count === null) return createEnumeratingCounter(query, random);
  let drawPath: (() => string) | undefined;
  return {
    getResultCount: () => ({ count, progress: 1, isComplete: true }),
    countNextBatch() {},
    drawNotation() {
      if (count === 0) return null;
      drawPath ??= createPathSampler(query, random);
      return drawPath();
    },
  };
}

/** Keeps a uniform sample of the results by reservoir sampling. */
function createEnumeratingCounter(query: GeneratorQuery, random: RandomSource): ResultCounter {
  const batches = generateBatches(query);
  const reservoir: string[] = [];
  let resultCount: ResultCount = { count: 0, progress: 0, isComplete: false };
  return {
    getResultCount: () => resultCount,
    countNextBatch() {
      const { done = false, value: batch } = batches.next();
      let { count } = resultCount;
      for (const notation of batch?.notations ?? []) {
        const index = count < RESERVOIR_SIZE ? count : drawIndex(count + 1, random);
        if (index < RESERVOIR_SIZE) reservoir[index] = notation;
        count++;
      }
      resultCount = { count, progress: batch?.progress ?? 1, isComplete: done };
    },
    drawNotation: () => reservoir[drawIndex(reservoir.length, random)] ?? null,
  };
}
