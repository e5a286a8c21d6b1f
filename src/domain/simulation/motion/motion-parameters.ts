import type { Siteswap } from '@/domain/siteswap';

import { OBJECT_HANDLING } from './object-handling';
import type { ObjectHandling } from './object-handling';
import { alignStyle, getHandStyle } from '../hand-styles/catalog';
import type { HandStyle } from '../hand-styles/types';
import type { PatternSettings } from '../settings';

export const METERS_PER_CENTIMETER = 0.01;

/** The highest throw peaks `PEAK_METERS_PER_VALUE * (value - PEAK_VALUE_OFFSET)` above the hands. */
const PEAK_METERS_PER_VALUE = 0.35;
const PEAK_VALUE_OFFSET = 1.4;
/** Patterns with only 1s and 2s use the gravity of the three-object cascade. */
const MIN_REFERENCE_VALUE = 3;
/** Compresses `heightFactor` for styles whose hands work near the peak and must stay within reach. */
const FIXED_PEAK_EXPONENT = 0.25;

/** Everything that turns throws into motion. Constant through a sequence of patterns. */
export interface MotionParameters {
  readonly style: HandStyle;
  readonly handling: ObjectHandling;
  readonly dwellRatio: number;
  /** Metres per beat squared, positive. */
  readonly gravity: number;
  /** Multiplies the `up` coordinate of every style point. */
  readonly styleHeightScale: number;
}

/** Derives gravity so that a throw of `maxThrow` peaks at a natural height. */
export function createMotionParameters(
  siteswap: Siteswap,
  settings: PatternSettings,
  maxThrow: number = siteswap.maxThrow,
): MotionParameters {
  const { dwellRatio, heightFactor } = settings;
  const style = alignStyle(getHandStyle(settings.handStyle), siteswap);
  const handling = OBJECT_HANDLING[settings.objectType];
  const referenceValue = Math.max(maxThrow, MIN_REFERENCE_VALUE);
  const styleHeightScale = style.peakCentimeters ? heightFactor ** FIXED_PEAK_EXPONENT : 1;
  const peakMeters = style.peakCentimeters
    ? style.peakCentimeters * METERS_PER_CENTIMETER * styleHeightScale
    : computeDefaultPeakMeters(referenceValue, style, handling) * heightFactor;
  // A parabola that lasts t beats peaks at gravity * t^2 / 8.
  const gravity = (8 * peakMeters) / (referenceValue - dwellRatio) ** 2;
  return { style, handling, dwellRatio, gravity, styleHeightScale };
}

function computeDefaultPeakMeters(
  throwValue: number,
  { minPeakCentimeters = 0 }: HandStyle,
  { heightScale }: ObjectHandling,
): number {
  const peakMeters = PEAK_METERS_PER_VALUE * (throwValue - PEAK_VALUE_OFFSET) * heightScale;
  return Math.max(peakMeters, minPeakCentimeters * METERS_PER_CENTIMETER);
}
