import { BODY, CLUB, RING } from '@/domain/simulation';
import type { ObjectPose, Pose, Vector3 } from '@/domain/simulation';
import { SHOULDER_POSITIONS } from '@/domain/simulation/dimensions';
import { computeDistance } from '@/domain/simulation/math';

import { computeClubAxis } from './samples';

export const ARM_LENGTH = BODY.upperArmLength + BODY.forearmLength + BODY.handLength;

/** Returns the distance from `point` to the head or the torso's box; 0 or less is inside. */
export function computeBodyClearance({ x, y, z }: Vector3): number {
  const headDistance = Math.hypot(x, y - BODY.headCenterHeight, z) - BODY.headRadius;
  const torsoDistance = Math.hypot(
    Math.max(Math.abs(x) - BODY.torsoHalfWidth, 0),
    Math.max(y - BODY.shoulderHeight, 0),
    Math.max(Math.abs(z) - BODY.torsoHalfDepth, 0),
  );
  return Math.min(headDistance, torsoDistance);
}

export function computeClubClearance({ position: { x, y, z }, rotation }: ObjectPose): number {
  const axis = computeClubAxis(rotation);
  const clearances = [-CLUB.knobDistance, 0, CLUB.length - CLUB.knobDistance].map((offset) =>
    computeBodyClearance({
      x: x + axis.x * offset,
      y: y + axis.y * offset,
      z: z + axis.z * offset,
    }),
  );
  return Math.min(...clearances);
}

export function computeRingClearance({ position }: ObjectPose): number {
  return computeBodyClearance(position) - RING.outerRadius;
}

/** Returns the larger of the two distances from a shoulder to its grip point. */
export function computeReach({ hands }: Pose): number {
  return Math.max(
    computeDistance(hands.left.position, SHOULDER_POSITIONS.left),
    computeDistance(hands.right.position, SHOULDER_POSITIONS.right),
  );
}
