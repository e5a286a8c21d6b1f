export const MAX_THROW_VALUE = 15;

/** Input past any of these limits is rejected as `too-large`. */
export const NOTATION_LIMITS = {
  characterCount: 2000,
  nestingDepth: 8,
  period: 256,
  objectCount: 15,
  multiplexSize: 5,
} as const;

export type NotationLimitName = keyof typeof NOTATION_LIMITS;
