import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useActiveSeconds } from '@/components/workout/use-active-workout';
import { WorkoutStateLabel } from '@/components/workout/workout-state-label';
import {
  formatCatches,
  formatDuration,
  formatKcal,
  formatSpokenDuration,
} from '@/components/workout/workout-text';
import { formatInteger } from '@/domain/text';
import { type ActiveWorkout, computeEnergyKcal } from '@/domain/workout';
import { RADII, SPACING } from '@/theme/metrics';
import { Figure } from '@/ui/figure';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const MAX_TIMER_FONT_SIZE = 120;
/** The timer's font size is at most this fraction of the window's height. */
const TIMER_HEIGHT_RATIO = 0.115;
/** The mean advance of the display typeface's digits and colon, with a margin, in em. */
const TIMER_CHARACTER_WIDTH_EM = 0.66;

interface LiveFiguresProps {
  workout: ActiveWorkout;
  onEditBestRun: () => void;
}

/** The part of the live screen that renders every second. */
export function LiveFigures({ workout, onEditBestRun }: LiveFiguresProps): ReactNode {
  const styles = useStyles();
  const activeSeconds = useActiveSeconds(workout);
  const kcal = computeEnergyKcal(activeSeconds, workout.bodyMassKg);
  return (
    <>
      <View style={styles.timer}>
        <WorkoutStateLabel state={workout.state} />
        <Timer activeSeconds={activeSeconds} isRunning={workout.state === 'running'} />
      </View>
      <View style={styles.tiles}>
        <Figure label="Estimated energy" value={formatKcal(kcal)} unit="kcal" style={styles.tile} />
        <BestRunTile catchCount={workout.bestRunCatches} onPress={onEditBestRun} />
      </View>
    </>
  );
}

interface BestRunTileProps {
  catchCount: number | null;
  onPress: () => void;
}

function BestRunTile({ catchCount, onPress }: BestRunTileProps): ReactNode {
  const styles = useStyles();
  const spokenValue = catchCount === null ? 'Add your catches' : formatCatches(catchCount);
  return (
    <Touchable label={`Best run, ${spokenValue}`} onPress={onPress} style={styles.tile}>
      <View aria-hidden>
        <Figure
          label="Best run"
          value={catchCount === null ? '–' : formatInteger(catchCount)}
          unit={catchCount === 1 ? 'catch' : 'catches'}
        />
      </View>
      <View style={styles.editIcon}>
        <Icon icon={Pencil} color="accentText" size={16} />
      </View>
    </Touchable>
  );
}

interface TimerProps {
  activeSeconds: number;
  isRunning: boolean;
}

/** As large as the window allows, to be read from juggling distance. */
function Timer({ activeSeconds, isRunning }: TimerProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const text = formatDuration(activeSeconds);
  const fontSize = Math.min(
    MAX_TIMER_FONT_SIZE,
    height * TIMER_HEIGHT_RATIO,
    width / (text.length * TIMER_CHARACTER_WIDTH_EM),
  );
  return (
    <Text
      role="timer"
      aria-label={formatSpokenDuration(activeSeconds)}
      variant="display"
      color={isRunning ? 'textPrimary' : 'textSecondary'}
      isTabular
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 1.2 }}
    >
      {text}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  timer: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  editIcon: { position: 'absolute', top: SPACING.md, right: SPACING.md },
}));
