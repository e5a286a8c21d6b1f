import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatDuration,
  formatKcal,
  formatSpokenDuration,
} from '@/components/workout/workout-text';
import type { Workout } from '@/domain/workout';
import { SPACING } from '@/theme/metrics';
import { Card } from '@/ui/card';
import { Figure } from '@/ui/figure';

interface ResultCardProps {
  workout: Workout;
  /** A control beside the duration. */
  accessory?: ReactNode;
}

/** The measured values of a finished workout. */
export function ResultCard({ workout, accessory }: ResultCardProps): ReactNode {
  const { activeSeconds, pausedSeconds, kcal } = workout;
  return (
    <Card>
      <View style={styles.duration}>
        <Figure
          variant="display"
          label="Time juggled"
          value={formatDuration(activeSeconds)}
          spokenValue={formatSpokenDuration(activeSeconds)}
        />
        {accessory}
      </View>
      <View style={styles.figures}>
        <Figure label="Estimated energy" value={formatKcal(kcal)} unit="kcal" />
        {pausedSeconds > 0 && (
          <Figure
            label="Paused"
            value={formatDuration(pausedSeconds)}
            spokenValue={formatSpokenDuration(pausedSeconds)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  duration: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xxl, rowGap: SPACING.md },
});
