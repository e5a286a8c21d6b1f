import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ActiveWorkout } from '@/domain/workout';
import { SPACING } from '@/theme/metrics';
import { IconButton } from '@/ui/icon-button';
import { IconTile } from '@/ui/icon-tile';
import { RowChevron } from '@/ui/row-chevron';
import { CONTENT_COLUMN_STYLE } from '@/ui/screen';
import { LimitedFontScale, Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { openActiveWorkout } from './open-active-workout';
import { useActiveSeconds, useActiveWorkout } from './use-active-workout';
import { usePauseControl } from './use-pause-control';
import { WorkoutStateLabel } from './workout-state-label';
import { formatDuration, getPatternTitle, WORKOUT_STATE_LABELS } from './workout-text';

/** Shows an unsaved workout above the tab bar. Renders nothing without one. */
export function ActiveWorkoutBar(): ReactNode {
  const workout = useActiveWorkout();
  return <LimitedFontScale>{workout && <BarContent workout={workout} />}</LimitedFontScale>;
}

function BarContent({ workout }: { workout: ActiveWorkout }): ReactNode {
  const styles = useStyles();
  const activeSeconds = useActiveSeconds(workout);
  const pauseControl = usePauseControl(workout);
  const isEnded = workout.state === 'ended';
  return (
    <View style={styles.bar}>
      <View style={styles.content}>
        <Touchable
          label={`Open workout, ${WORKOUT_STATE_LABELS[workout.state].toLowerCase()}`}
          pressEffect="opacity"
          onPress={openActiveWorkout}
          style={styles.summary}
        >
          <IconTile icon={Timer} isHighlighted={workout.state === 'running'} />
          <View style={styles.labels}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {getPatternTitle(workout)}
            </Text>
            <WorkoutStateLabel state={workout.state} />
          </View>
          <Text variant="heading" isTabular>
            {formatDuration(activeSeconds)}
          </Text>
          {isEnded && <RowChevron />}
        </Touchable>
        {!isEnded && (
          <IconButton {...pauseControl} label={`${pauseControl.label} workout`} isFilled />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  content: { ...CONTENT_COLUMN_STYLE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  labels: { flex: 1 },
}));
