import type { Hand } from '@/domain/siteswap';

import { getShoulderPosition, SIDE_SIGNS } from './dimensions';
import { findLeadThrow } from './hand-actions';
import type { HandAction, LinkedThrow } from './hand-actions';
import { isPass } from './hand-styles/pattern-filters';
import type { HandStyle, StylePoint, StyleStep } from './hand-styles/types';
import { computeDistance, computeModulo, convertToRadians } from './math';
import { METERS_PER_CENTIMETER } from './motion-parameters';
import type { MotionParameters } from './motion-parameters';
import type { Stance } from './object-handling';
import type { Placement } from './placement';

/** The origin of style points, in metres. */
const NEUTRAL_HEIGHT = 1.1;
const NEUTRAL_DEPTH = 0.31;
/** From the shoulder, in metres. Shorter than the arm, which leaves room for the scoop. */
const MAX_POINT_DISTANCE = 0.6;
/** Relative width gained per throw value above 3, and its limit. */
const WIDTH_GAIN_PER_VALUE = 0.11;
const MAX_WIDTH_SCALE = 1.5;
/** Clubs and rings point away from the centre line by this many radians per metre of x. */
const YAW_PER_METER = 0.7;

export function getStyleStep({ steps }: HandStyle, { stepIndex }: HandAction): StyleStep {
  return steps[computeModulo(stepIndex, steps.length)];
}

/** Depends only on what lands, so a later change of pattern never moves a flight's end. */
export function computeCatchPlacement(parameters: MotionParameters, action: HandAction): Placement {
  const { style, handling } = parameters;
  const stepPoint = getStyleStep(style, action).catch;
  const arrival = findLeadThrow(action.arrivals);
  if (!arrival) return computeCarryPlacement(parameters, action.hand, style.rest ?? stepPoint);

  const point =
    isPass(arrival.scheduled) && style.pass
      ? style.pass.catch
      : widenPoint(style, stepPoint, arrival);
  const stance = isPass(arrival.scheduled) ? handling.stances.carry : handling.stances.catch;
  const placement = convertPoint(parameters, action.hand, point, stance);
  applyLaneOffset(placement, parameters, action.arrivals);
  return clampToReach(placement, action.hand);
}

export function computeReleasePlacement(
  parameters: MotionParameters,
  action: HandAction,
): Placement {
  const { style, handling } = parameters;
  const stepPoint = getStyleStep(style, action).release;
  const leadThrow = findLeadThrow(action.throws);
  if (!leadThrow) return computeCarryPlacement(parameters, action.hand, style.rest ?? stepPoint);

  const point = findPassReleasePoint(style, leadThrow) ?? widenPoint(style, stepPoint, leadThrow);
  const stance = countTurns(leadThrow) > 0 ? handling.stances.release : handling.stances.carry;
  const placement = convertPoint(parameters, action.hand, point, stance);
  applyLaneOffset(placement, parameters, action.throws);
  return clampToReach(placement, action.hand);
}

export function computeCarryPlacement(
  parameters: MotionParameters,
  hand: Hand,
  point: StylePoint,
): Placement {
  return clampToReach(
    convertPoint(parameters, hand, point, parameters.handling.stances.carry),
    hand,
  );
}

/** Returns how many times a club or ring rotates in flight: none for a 1 or a 2. */
export function countTurns({ scheduled: { value } }: LinkedThrow): number {
  return value < 3 ? 0 : Math.floor(value / 2);
}

function findPassReleasePoint({ pass }: HandStyle, leadThrow: LinkedThrow): StylePoint | undefined {
  if (isPass(leadThrow.scheduled)) return pass?.release;
  const arrival = findLeadThrow(leadThrow.source.arrivals);
  const isReturn = arrival && isPass(arrival.scheduled) && leadThrow.scheduled.isCrossing;
  return isReturn ? pass?.returnRelease : undefined;
}

function widenPoint(style: HandStyle, point: StylePoint, { scheduled }: LinkedThrow): StylePoint {
  if (!style.widensWithHeight) return point;
  const widthScale = Math.min(1 + WIDTH_GAIN_PER_VALUE * (scheduled.value - 3), MAX_WIDTH_SCALE);
  return [point[0] * widthScale, point[1], point[2], point[3]];
}

function convertPoint(
  { styleHeightScale }: MotionParameters,
  hand: Hand,
  point: StylePoint,
  stance: Stance,
): Placement {
  const [outward, up = 0, forward = 0, palmDegrees = 0] = point;
  const x = SIDE_SIGNS[hand] * outward * METERS_PER_CENTIMETER;
  return {
    x,
    y: NEUTRAL_HEIGHT + stance.up + up * styleHeightScale * METERS_PER_CENTIMETER,
    z: NEUTRAL_DEPTH + stance.forward + forward * METERS_PER_CENTIMETER,
    pitch: stance.pitch,
    yaw: x * YAW_PER_METER,
    roll: -SIDE_SIGNS[hand] * convertToRadians(palmDegrees),
  };
}

/** Mirror-image throws would meet on the centre line, so one flies above and ahead of the other. */
function applyLaneOffset(
  placement: Placement,
  { handling }: MotionParameters,
  throws: readonly LinkedThrow[],
): void {
  const mirroredThrow = throws.find(({ hasMirrorThrow }) => hasMirrorThrow);
  if (!mirroredThrow) return;
  const isUpperLane = computeModulo(mirroredThrow.source.stepIndex, 2) === 1;
  placement.y += isUpperLane ? handling.laneOffset : -handling.laneOffset;
  if (isUpperLane) placement.z += 2 * handling.laneOffset;
}

function clampToReach(placement: Placement, hand: Hand): Placement {
  const shoulder = getShoulderPosition(hand);
  const scale = MAX_POINT_DISTANCE / computeDistance(placement, shoulder);
  if (scale >= 1) return placement;
  return {
    ...placement,
    x: shoulder.x + (placement.x - shoulder.x) * scale,
    y: shoulder.y + (placement.y - shoulder.y) * scale,
    z: shoulder.z + (placement.z - shoulder.z) * scale,
  };
}
