export type Hand = 'left' | 'right';

export type Rhythm = 'async' | 'sync';

/** One object leaving a hand. A 0 is represented by the absence of a `Throw`. */
export interface Throw {
  /** Beats until the object is thrown again, 1 to 15. */
  readonly value: number;
  /** True when the object lands in the other hand. */
  readonly isCrossing: boolean;
  /** True for a plain 2, which stays in the hand. False for `2T` and `2x`. */
  readonly isHold: boolean;
}

/** What one hand throws at one time: nothing for a 0, and several objects for a multiplex. */
export type Slot = readonly Throw[];

/** One period of throws, which need not be valid. */
export interface SlotSequence {
  readonly rhythm: Rhythm;
  /**
   * In written order with `*` expanded: one slot per beat when asynchronous, and the left then the
   * right hand of each pair when synchronous. In both rhythms the length is the period in beats.
   */
  readonly slots: readonly Slot[];
}

/** Identifies a throw of a `SlotSequence`. A `slotIndex` past the end is in a later period. */
export interface ThrowPosition {
  readonly slotIndex: number;
  readonly throwIndex: number;
}

/** The throws of both hands on one beat. */
export interface ScheduledBeat {
  /** `null` when the hand has no action on this beat; empty for a 0; several for a multiplex. */
  readonly left: readonly Throw[] | null;
  readonly right: readonly Throw[] | null;
  /** Index into `Siteswap.tokens` of the notation that describes this beat. */
  readonly tokenIndex: number;
}

/** A valid pattern. Only `parseSiteswap` creates one. */
export interface Siteswap extends SlotSequence {
  /** Normalized text, which parses back to an equal `Siteswap`. */
  readonly notation: string;
  readonly objectCount: number;
  /** Beats as written. A synchronous pair lasts two beats, and `*` doubles the period. */
  readonly period: number;
  readonly maxThrow: number;
  readonly isGroundState: boolean;
  readonly hasMultiplex: boolean;
  /** Text of each throw, multiplex or pair with `*` expanded, such as `['(4,2x)', '(2x,4)']`. */
  readonly tokens: readonly string[];
  /**
   * One entry per beat until both hands repeat, so the length is even: `period`, or twice an odd
   * `period`. In an asynchronous pattern the right hand throws on beat 0.
   */
  readonly schedule: readonly ScheduledBeat[];
}
