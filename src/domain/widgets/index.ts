export type { WidgetCard, WidgetSource } from './card';
export {
  DEFAULT_WIDGET_OPTIONS,
  WIDGET_ACCENT_COLORS,
  WIDGET_ACCENTS,
  WidgetOptionsSchema,
} from './options';
export type { WidgetAccent, WidgetOptions } from './options';
export { formatPictureSvg } from './picture-svg';
export { createTimeline, createWidgetCard, WIDGET_NAMES } from './timeline';
export type { TimelineEntry, WidgetName } from './timeline';
