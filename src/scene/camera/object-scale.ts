import { MathUtils } from 'three';

import { BALL, CLUB, RING, type ObjectType } from '@/domain/simulation';

const OBJECT_SIZES: Record<ObjectType, { meters: number; minPoints: number; maxScale: number }> = {
  ball: { meters: 2 * BALL.radius, minPoints: 14, maxScale: 2.2 },
  club: { meters: CLUB.length, minPoints: 52, maxScale: 1.35 },
  ring: { meters: 2 * RING.outerRadius, minPoints: 34, maxScale: 1.35 },
};

/** In a shorter view `minPoints` shrinks in proportion, so that a ball stays smaller than the head. */
const FULL_SIZE_VIEW_HEIGHT_POINTS = 200;

/** Enlarges an object that would be drawn smaller than `minPoints`, by `maxScale` at most. */
export function computeObjectScale(
  objectType: ObjectType,
  pointsPerMeter: number,
  viewHeightPoints: number,
): number {
  const { meters, minPoints, maxScale } = OBJECT_SIZES[objectType];
  const viewRatio = Math.min(viewHeightPoints / FULL_SIZE_VIEW_HEIGHT_POINTS, 1);
  return MathUtils.clamp((viewRatio * minPoints) / (meters * pointsPerMeter), 1, maxScale);
}
