import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/domain/text';
import type { DayTotals } from '@/domain/workout';
import { SPACING } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/typography';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';

const TRACK_HEIGHT = 68;
const MIN_BAR_HEIGHT = 8;
/** Keeps a week of very short workouts from filling the chart. */
const MIN_SCALE_MINUTES = 10;
/** Seven columns fit a 320 pt screen up to this text size. */
const MAX_LABEL_FONT_SCALE = 1.3;

function describeDay({ localDate, minutes }: DayTotals): string {
  return `${format(parseISO(localDate), 'EEEE')} ${formatCount(minutes, 'minute')}`;
}

/** `days` ends with today. */
export function WeekChart({ days }: { days: readonly DayTotals[] }): ReactNode {
  const styles = useStyles();
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map(({ minutes }) => minutes));
  const description = days.map(describeDay).join(', ');
  return (
    <View accessible role="img" aria-label={`Last seven days: ${description}`} style={styles.chart}>
      {days.map((day, index) => (
        <DayColumn
          key={day.localDate}
          day={day}
          scaleMinutes={scaleMinutes}
          isToday={index === days.length - 1}
        />
      ))}
    </View>
  );
}

interface DayColumnProps {
  day: DayTotals;
  /** The minutes at which the bar fills its track. */
  scaleMinutes: number;
  isToday: boolean;
}

function DayColumn({ day, scaleMinutes, isToday }: DayColumnProps): ReactNode {
  const styles = useStyles();
  const hasMinutes = day.minutes > 0;
  const height = Math.max(MIN_BAR_HEIGHT, (TRACK_HEIGHT * day.minutes) / scaleMinutes);
  return (
    <View style={styles.column}>
      <Text
        variant="micro"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.minutes}
      >
        {hasMinutes && !isToday ? day.minutes : ''}
      </Text>
      <View style={styles.track}>
        {hasMinutes && (
          <View style={[styles.bar, isToday ? styles.todayBar : styles.pastBar, { height }]} />
        )}
      </View>
      <Text
        variant="caption"
        color={isToday ? 'accentText' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {format(parseISO(day.localDate), 'EEEEE')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  column: { width: '11%', alignItems: 'center', gap: SPACING.xs },
  minutes: { minHeight: TEXT_STYLES.micro.lineHeight },
  track: {
    alignSelf: 'stretch',
    height: TRACK_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: SPACING.sm,
    backgroundColor: colors.surfaceRaised,
  },
  bar: { borderRadius: SPACING.sm },
  pastBar: { backgroundColor: colors.textSecondary, opacity: 0.7 },
  todayBar: { backgroundColor: colors.accent },
}));
