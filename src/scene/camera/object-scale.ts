import { MathUtils } from 'three';

import { BALL, CLUB, RING, type ObjectType } from '@/domain/simulation';

const OBJECT_SIZES: Record<ObjectType, { meters: number; minPoints: number; maxScale: number }> = {
  ball: { meters: 2 * BALL.radius, minPoints: 14, maxScale: 2.2 },
  club: { meters: CLUB.length, minPoints: 52, maxScale: 1.35 },
  ring: { meters: 2 * RING.outerRadius, minPoints: 34, maxScale: 1.35 },
};

/** Enlarges an object that would be drawn smaller than `minPoints`, by `maxScale` at most. */
export function computeObjectScale(objectType: ObjectType, pointsPerMeter: number): number {
  const { meters, minPoints, maxScale } = OBJECT_SIZES[objectType];
  return MathUtils.clamp(minPoints / (meters * pointsPerMeter), 1, maxScale);
}
