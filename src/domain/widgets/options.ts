import * as v from 'valibot';

export const WIDGET_ACCENTS = ['yellow', 'red', 'teal', 'blue', 'purple'] as const;

export type WidgetAccent = (typeof WIDGET_ACCENTS)[number];

export const WIDGET_ACCENT_COLORS: Readonly<Record<WidgetAccent, `#${string}`>> = {
  yellow: '#FFC53D',
  red: '#FF8585',
  teal: '#2DD4BF',
  blue: '#6FAAFF',
  purple: '#C99AFD',
};

/** The favorite that the widget shows is marked on the favorite itself. */
export const WidgetOptionsSchema = v.object({
  workoutMetric: v.picklist(['minutes', 'count']),
  accent: v.picklist(WIDGET_ACCENTS),
});

export type WidgetOptions = v.InferOutput<typeof WidgetOptionsSchema>;

export const DEFAULT_WIDGET_OPTIONS: WidgetOptions = { workoutMetric: 'minutes', accent: 'yellow' };
