const TIME_CONSTANT_SECONDS = 0.1;

/** A value this close to its target snaps to it. */
const TOLERANCE = 5e-4;

/** The fraction of the remaining distance to cover in `deltaSeconds`; 1 for `Infinity`. */
export function computeEasingRatio(deltaSeconds: number): number {
  return 1 - Math.exp(-deltaSeconds / TIME_CONSTANT_SECONDS);
}

export function easeValue(current: number, target: number, ratio: number): number {
  const remainder = (1 - ratio) * (current - target);
  return Math.abs(remainder) < TOLERANCE ? target : target + remainder;
}
