import { createCapsule, type WidgetPicture } from './picture';

const ASPECT_RATIO = 1.8;
const BAR_THICKNESS = 0.17;
const VERTICAL_MARGIN = 0.1;
const PAST_BAR_COLOR = '#7169B8';
const EMPTY_BAR_COLOR = '#403A73';

/** Draws one bar per value, scaled to the greatest. The last is today's, and a zero is a dot. */
export function drawChartPicture(values: readonly number[], accentColor: string): WidgetPicture {
  const lastIndex = values.length - 1;
  const maxValue = Math.max(1, ...values);
  const baselineY = 1 - VERTICAL_MARGIN - BAR_THICKNESS / 2;
  const maxBarLength = 1 - 2 * VERTICAL_MARGIN - BAR_THICKNESS;
  return {
    aspectRatio: ASPECT_RATIO,
    capsules: values.map((value, index) => {
      const x = BAR_THICKNESS / 2 + ((ASPECT_RATIO - BAR_THICKNESS) * index) / lastIndex;
      const pastColor = value === 0 ? EMPTY_BAR_COLOR : PAST_BAR_COLOR;
      return createCapsule(
        { x, y: baselineY },
        { x, y: baselineY - (maxBarLength * value) / maxValue },
        BAR_THICKNESS,
        index === lastIndex ? accentColor : pastColor,
      );
    }),
  };
}
