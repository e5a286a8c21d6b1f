import type { Siteswap } from '@/domain/siteswap';

import type { Alignment } from './alignment';

/**
 * A grip point in centimetres from the neutral point, which is on the centre line at elbow height.
 * `outward` is toward the hand's own side, so a negative value crosses the body. `palmDegrees` is
 * 0 for palm up, 90 for palm inward and 180 for a claw.
 */
export type StylePoint = readonly [
  outward: number,
  up?: number,
  forward?: number,
  palmDegrees?: number,
];

/** The path of one hand around one throw. It is also followed during a hold or a 0. */
export interface StyleStep {
  readonly catch: StylePoint;
  /** Passed at equal intervals between `catch` and `release`. */
  readonly carry?: readonly StylePoint[];
  readonly release: StylePoint;
  /** Passed at equal intervals between `release` and the same hand's next catch. */
  readonly recovery?: readonly StylePoint[];
}

/** Points that replace those of a step around a hand-across, which is a 1 or a 2x. */
interface PassPoints {
  readonly release: StylePoint;
  readonly catch: StylePoint;
  /** Release of a crossing throw that follows the catch, as in a shower. */
  readonly returnRelease?: StylePoint;
}

export interface HandStyle {
  /** Stored in favourites and links, so it never changes. */
  readonly id: string;
  readonly label: string;
  /** Limits the style to patterns of one kind. */
  readonly acceptsSiteswap?: (siteswap: Siteswap) => boolean;
  /** Matches `steps` to specific throws. The style does not fit a pattern without an alignment. */
  readonly findAlignment?: (siteswap: Siteswap) => Alignment | undefined;
  /** One step per written throw, repeated: right, left, ... or, in pairs, left, right, ... */
  readonly steps: readonly StyleStep[];
  /** Replaces the catch and release of a throw that returns to the same hand. */
  readonly sameHandStep?: StyleStep;
  /** Replaces `sameHandStep` for an object that has no other to avoid, as in the box. */
  readonly columnStep?: StyleStep;
  readonly pass?: PassPoints;
  /** Replaces `catch` when nothing lands and `release` when nothing is thrown. */
  readonly rest?: StylePoint;
  /** Whether higher throws are wider and each throw value has its own depth. */
  readonly spreadsByValue?: boolean;
  /** Scales the scoop and the follow-through. Below 1 where the arms pass close together. */
  readonly scoopScale?: number;
  /**
   * Peak of the highest throw above the hands, for a style whose hands work near the peak.
   * `heightFactor` then scales the peak and every `up` together, by less than usual.
   */
  readonly peakCentimeters?: number;
  /** Raises the peak of a low pattern to this height, before `heightFactor` applies. */
  readonly minPeakCentimeters?: number;
}
