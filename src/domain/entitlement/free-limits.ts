/** In the order in which they are tested and shown. */
export const LIMIT_NAMES = [
  'objectCount',
  'maxThrow',
  'favoriteCount',
  'arHeightMeters',
  'visibleWorkoutCount',
] as const;

export type LimitName = (typeof LIMIT_NAMES)[number];

/** The highest value of each quantity that the free tier allows, inclusive. */
export const FREE_LIMITS: Readonly<Record<LimitName, number>> = {
  objectCount: 5,
  maxThrow: 9,
  favoriteCount: 5,
  arHeightMeters: 0.15,
  visibleWorkoutCount: 3,
};

/**
 * The quantities as they would be after an action: saving a sixth favorite is
 * `{ favoriteCount: 6 }`. A siteswap and a generator query are each a `Usage`.
 */
export type Usage = Readonly<Partial<Record<LimitName, number>>>;

export interface ExceededLimit {
  readonly name: LimitName;
  readonly requestedValue: number;
}

/** Returns the first free limit that `usage` exceeds, or `null` when the action is allowed. */
export function findExceededLimit(usage: Usage, isPro: boolean): ExceededLimit | null {
  if (isPro) return null;
  for (const name of LIMIT_NAMES) {
    const requestedValue = usage[name] ?? 0;
    if (requestedValue > FREE_LIMITS[name]) return { name, requestedValue };
  }
  return null;
}
