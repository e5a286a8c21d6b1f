import { computeWeekTotals, type DayTotals } from '@/domain/workout';

import type { WidgetCard, WidgetSource } from './card';
import { drawChartPicture } from './chart-picture';
import { WIDGET_ACCENT_COLORS, type WidgetOptions } from './options';

type Metric = WidgetOptions['workoutMetric'];

function getAmount(totals: DayTotals, metric: Metric): number {
  return metric === 'minutes' ? totals.minutes : totals.workoutCount;
}

function getUnit(amount: number, metric: Metric): string {
  if (metric === 'minutes') return 'min';
  return amount === 1 ? 'workout' : 'workouts';
}

function formatAmount(amount: number, metric: Metric): string {
  return `${amount} ${getUnit(amount, metric)}`;
}

export function createWorkoutsCard({ workouts, options }: WidgetSource, date: Date): WidgetCard {
  const metric = options.workoutMetric;
  const otherMetric = metric === 'minutes' ? 'count' : 'minutes';
  const accentColor = WIDGET_ACCENT_COLORS[options.accent];
  const week = computeWeekTotals(workouts, date);
  const today = week[week.length - 1];
  const todayAmount = getAmount(today, metric);
  const dayAmounts = week.map((totals) => getAmount(totals, metric));
  const weekAmount = dayAmounts.reduce((sum, amount) => sum + amount);
  return {
    heading: 'Today’s Workouts',
    value: String(todayAmount),
    unit: getUnit(todayAmount, metric),
    caption:
      today.workoutCount === 0
        ? 'Time to practise?'
        : formatAmount(getAmount(today, otherMetric), otherMetric),
    detail: `${formatAmount(weekAmount, metric)} in ${week.length} days`,
    summary: `Juggling: ${formatAmount(todayAmount, metric)}`,
    accentColor,
    picture: drawChartPicture(dayAmounts, accentColor),
    url: 'jugglingpatterns://workouts',
  };
}
