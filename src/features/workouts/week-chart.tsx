import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/domain/text';
import type { DayTotals } from '@/domain/workout';
import { SPACING } from '@/theme/metrics';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 68;
/** Keeps a week of very short workouts from filling the chart. */
const MIN_SCALE_MINUTES = 10;
/** Seven columns fit a 320 pt screen up to this text size. */
const MAX_LABEL_SCALE = 1.3;

/** `days` ends with today. */
export function WeekChart({ days }: { days: readonly DayTotals[] }): ReactNode {
  const styles = useStyles();
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map(({ minutes }) => minutes));
  const description = days
    .map(
      ({ localDate, minutes }) =>
        `${format(parseISO(localDate), 'EEEE')} ${formatCount(minutes, 'minute')}`,
    )
    .join(', ');

  return (
    <View accessible role="img" aria-label={`Last seven days: ${description}`} style={styles.chart}>
      {days.map(({ localDate, minutes }, index) => {
        const isToday = index === days.length - 1;
        const height =
          MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * minutes) / scaleMinutes;
        const labelProps = {
          color: isToday ? 'accentText' : 'textSecondary',
          maxFontSizeMultiplier: MAX_LABEL_SCALE,
        } as const;
        return (
          <View key={localDate} style={styles.column}>
            <Text variant="micro" {...labelProps}>
              {minutes > 0 && minutes}
            </Text>
            <View style={[styles.bar, isToday && styles.todayBar, { height }]} />
            <Text variant="caption" {...labelProps}>
              {format(parseISO(localDate), 'EEEEE')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  column: { width: '11%', alignItems: 'center', gap: SPACING.xs },
  bar: { alignSelf: 'stretch', borderRadius: SPACING.sm, backgroundColor: colors.track },
  todayBar: { backgroundColor: colors.accent },
}));
