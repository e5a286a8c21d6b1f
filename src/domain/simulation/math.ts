import type { Vector3 } from './pose';

/** Returns the remainder in `[0, divisor)`, also for a negative `dividend`. */
export function computeModulo(dividend: number, divisor: number): number {
  return ((dividend % divisor) + divisor) % divisor;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function computeGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : computeGreatestCommonDivisor(second, first % second);
}

export function computeLeastCommonMultiple(first: number, second: number): number {
  return (first * second) / computeGreatestCommonDivisor(first, second);
}

/** Eases from 0 to 1 with zero slope at both ends. `progress` is clamped to `[0, 1]`. */
export function computeSmoothstep(progress: number): number {
  if (progress <= 0) return 0;
  return progress >= 1 ? 1 : progress * progress * (3 - 2 * progress);
}

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function computeDistance(first: Vector3, second: Vector3): number {
  return Math.hypot(first.x - second.x, first.y - second.y, first.z - second.z);
}
