import { isPass } from '../hand-styles/pattern-filters';
import type { HandStyle, StylePoint, StyleStep } from '../hand-styles/types';
import { computeModulo } from '../math';
import { findLeadThrow } from '../schedule/hand-actions';
import type { HandAction, LinkedThrow } from '../schedule/hand-actions';

/** Centimetres that an outer point gains per throw value above 3, and the limit of that gain. */
const WIDTH_GAIN_CENTIMETERS_PER_VALUE = 3.5;
const MAX_WIDTH_GAIN_CENTIMETERS = 16;

export function getStyleStep({ steps }: HandStyle, { stepIndex }: HandAction): StyleStep {
  return steps[computeModulo(stepIndex, steps.length)];
}

/** Does not depend on the next throw, so a later change of pattern never moves a flight's end. */
export function selectCatchPoint(style: HandStyle, arrival: LinkedThrow): StylePoint {
  if (style.pass && isPass(arrival.scheduled)) return style.pass.catch;
  const step = selectStep(style, arrival.target, arrival);
  return step.catch[0] > step.release[0] ? widenPoint(style, step.catch, arrival) : step.catch;
}

export function selectReleasePoint(style: HandStyle, leadThrow: LinkedThrow): StylePoint {
  const { pass } = style;
  if (pass && isPass(leadThrow.scheduled)) return pass.release;
  if (pass?.returnRelease && isReturnOfPass(leadThrow)) return pass.returnRelease;
  const step = selectStep(style, leadThrow.source, leadThrow);
  return step.release[0] > step.catch[0]
    ? widenPoint(style, step.release, leadThrow)
    : step.release;
}

function selectStep(style: HandStyle, action: HandAction, { scheduled }: LinkedThrow): StyleStep {
  if (style.columnStep && scheduled.isColumn) return style.columnStep;
  if (style.sameHandStep && !scheduled.isCrossing) return style.sameHandStep;
  return getStyleStep(style, action);
}

function isReturnOfPass({ scheduled, source }: LinkedThrow): boolean {
  const arrival = findLeadThrow(source.arrivals);
  return scheduled.isCrossing && arrival !== null && isPass(arrival.scheduled);
}

function widenPoint(style: HandStyle, point: StylePoint, { scheduled }: LinkedThrow): StylePoint {
  if (!style.spreadsByValue) return point;
  const widthGain = Math.min(
    WIDTH_GAIN_CENTIMETERS_PER_VALUE * (scheduled.value - 3),
    MAX_WIDTH_GAIN_CENTIMETERS,
  );
  return [point[0] + widthGain, point[1], point[2], point[3]];
}
