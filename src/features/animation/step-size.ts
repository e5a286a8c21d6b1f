import type { Siteswap } from '@/domain/siteswap';

/** Returns the beats from one throw, or one synchronous pair, to the next. */
export function getBeatsPerThrow({ period, tokens }: Siteswap): number {
  return period / tokens.length;
}
