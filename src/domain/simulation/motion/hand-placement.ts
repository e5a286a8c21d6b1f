import type { Hand } from '@/domain/siteswap';

import { METERS_PER_CENTIMETER } from './motion-parameters';
import type { MotionParameters } from './motion-parameters';
import { countTurns } from './object-handling';
import type { Stance } from './object-handling';
import type { Placement } from './placement';
import { getStyleStep, selectCatchPoint, selectReleasePoint } from './style-points';
import { SHOULDER_POSITIONS, SIDE_SIGNS } from '../dimensions';
import type { StylePoint } from '../hand-styles/types';
import { computeDistance, computeModulo, convertToRadians } from '../math';
import { findLeadThrow } from '../schedule/hand-actions';
import type { HandAction, LinkedThrow } from '../schedule/hand-actions';

/** The origin of style points. */
const NEUTRAL_HEIGHT_METERS = 1.13;
const NEUTRAL_DEPTH_METERS = 0.32;
/** From the shoulder. Shorter than the arm, which leaves room for the scoop. */
const MAX_REACH_METERS = 0.59;
/** Clubs and rings point away from the centre line by this many radians per metre of x. */
const YAW_RADIANS_PER_METER = 0.7;

export function computeCatchPlacement(parameters: MotionParameters, action: HandAction): Placement {
  return computeContactPlacement(parameters, action, 'catch', findLeadThrow(action.arrivals));
}

export function computeReleasePlacement(
  parameters: MotionParameters,
  action: HandAction,
): Placement {
  return computeContactPlacement(parameters, action, 'release', findLeadThrow(action.throws));
}

/** `leadThrow` is `null` when nothing lands or nothing is thrown. */
function computeContactPlacement(
  parameters: MotionParameters,
  action: HandAction,
  contactType: 'catch' | 'release',
  leadThrow: LinkedThrow | null,
): Placement {
  const { style, handling } = parameters;
  if (!leadThrow) {
    const restPoint = style.rest ?? getStyleStep(style, action)[contactType];
    return computeCarryPlacement(parameters, action.hand, restPoint);
  }
  const selectPoint = contactType === 'catch' ? selectCatchPoint : selectReleasePoint;
  const stance =
    handling.stances[countTurns(leadThrow.scheduled.value) > 0 ? contactType : 'carry'];
  const placement = convertPoint(parameters, action.hand, selectPoint(style, leadThrow), stance);
  applyLaneOffset(placement, parameters, leadThrow);
  return clampToReach(placement, action.hand);
}

export function computeCarryPlacement(
  parameters: MotionParameters,
  hand: Hand,
  point: StylePoint,
): Placement {
  const { carry } = parameters.handling.stances;
  return clampToReach(convertPoint(parameters, hand, point, carry), hand);
}

function convertPoint(
  { styleHeightScale }: MotionParameters,
  hand: Hand,
  point: StylePoint,
  stance: Stance,
): Placement {
  // Read by index: array destructuring is several times slower on Hermes.
  const outward = point[0];
  const up = point[1] ?? 0;
  const forward = point[2] ?? 0;
  const palmDegrees = point[3] ?? 0;
  const x = SIDE_SIGNS[hand] * outward * METERS_PER_CENTIMETER;
  return {
    x,
    y: NEUTRAL_HEIGHT_METERS + stance.up + up * styleHeightScale * METERS_PER_CENTIMETER,
    z: NEUTRAL_DEPTH_METERS + stance.forward + forward * METERS_PER_CENTIMETER,
    pitch: stance.pitch,
    yaw: x * YAW_RADIANS_PER_METER,
    roll: -SIDE_SIGNS[hand] * convertToRadians(palmDegrees),
  };
}

/**
 * Separates flights whose paths cross in the front view: each throw value flies at its own depth,
 * and one of two mirror-image throws flies above or ahead of the other.
 */
function applyLaneOffset(
  placement: Placement,
  { style, handling }: MotionParameters,
  { scheduled, source, hasMirrorThrow }: LinkedThrow,
): void {
  if (style.spreadsByValue) placement.z += scheduled.depthLane * handling.depthLaneSpacing;
  if (!hasMirrorThrow) return;
  const offsets = handling.mirrorThrowOffsets;
  const { up, forward } = offsets[countTurns(scheduled.value) % offsets.length];
  const isUpperLane = computeModulo(source.stepIndex, 2) === 1;
  placement.y += isUpperLane ? up / 2 : -up / 2;
  if (isUpperLane) placement.z += forward;
}

function clampToReach(placement: Placement, hand: Hand): Placement {
  const shoulder = SHOULDER_POSITIONS[hand];
  const scale = MAX_REACH_METERS / computeDistance(placement, shoulder);
  if (scale >= 1) return placement;
  return {
    ...placement,
    x: shoulder.x + (placement.x - shoulder.x) * scale,
    y: shoulder.y + (placement.y - shoulder.y) * scale,
    z: shoulder.z + (placement.z - shoulder.z) * scale,
  };
}
