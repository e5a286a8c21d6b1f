import type { Point } from '@/domain/simulation';

const COORDINATE_PRECISION = 1000;

/** A rectangle with semicircular ends, centred on `x`, `y` and rotated clockwise. */
export interface CapsuleShape extends Point {
  readonly length: number;
  readonly thickness: number;
  readonly angleDegrees: number;
  readonly color: string;
}

/**
 * A drawing 1 high and `aspectRatio` wide, with y down. It consists of capsules because the iOS
 * widget runtime cannot draw paths.
 */
export interface WidgetPicture {
  readonly aspectRatio: number;
  readonly capsules: readonly CapsuleShape[];
}

function roundCoordinate(value: number): number {
  return Math.round(value * COORDINATE_PRECISION) / COORDINATE_PRECISION;
}

/** Returns a round-capped line. Equal `start` and `end` give a circle. */
export function createCapsule(
  start: Point,
  end: Point,
  thickness: number,
  color: string,
): CapsuleShape {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  return {
    x: roundCoordinate(start.x + deltaX / 2),
    y: roundCoordinate(start.y + deltaY / 2),
    length: roundCoordinate(Math.hypot(deltaX, deltaY) + thickness),
    thickness: roundCoordinate(thickness),
    angleDegrees: roundCoordinate((Math.atan2(deltaY, deltaX) * 180) / Math.PI),
    color,
  };
}

/** Approximates the curve that `getPoint` traces from 0 to 1. */
export function createPolyline(
  getPoint: (progress: number) => Point,
  segmentCount: number,
  thickness: number,
  color: string,
): CapsuleShape[] {
  return Array.from({ length: segmentCount }, (_, index) =>
    createCapsule(
      getPoint(index / segmentCount),
      getPoint((index + 1) / segmentCount),
      thickness,
      color,
    ),
  );
}
