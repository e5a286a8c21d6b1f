import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { formatCount } from '@/domain/text';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { Banner } from '@/ui/banner';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { IconTile } from '@/ui/icon-tile';
import { ListRow, ROW_THUMBNAIL_SIZE } from '@/ui/list-row';
import { useColors } from '@/ui/theme';

interface HistoryStatusProps {
  workoutCount: number;
  visibleCount: number;
}

/** Explains what the list does not show: loading, failed, locked or not yet recorded workouts. */
export function HistoryStatus({ workoutCount, visibleCount }: HistoryStatusProps): ReactNode {
  const colors = useColors();
  const { unlock, workouts } = useStores();
  const status = useStore(workouts, (state) => state.olderMonthsStatus);

  if (status === 'unloaded') {
    return (
      <ActivityIndicator
        aria-label="Loading workouts"
        color={colors.textSecondary}
        style={styles.spinner}
      />
    );
  }
  if (status === 'loaded' && workoutCount === 0) {
    return (
      <EmptyState
        illustration={<IconTile icon={Timer} size={64} />}
        title="No workouts yet"
        message="Time your practice, note your best run and save it here."
      />
    );
  }
  return (
    <>
      {workoutCount > visibleCount && (
        <Card isPadded={false}>
          <ListRow
            leading={<IconTile icon={Lock} size={ROW_THUMBNAIL_SIZE} />}
            title={formatCount(workoutCount - visibleCount, 'earlier workout')}
            subtitle="Unlock your whole history"
            onPress={() => unlock.requestAccess({ visibleWorkoutCount: workoutCount })}
          />
        </Card>
      )}
      {status === 'failed' && (
        <Banner
          icon={CircleAlert}
          tone="error"
          title="History is incomplete"
          message="Some workouts did not load."
          action={{ label: 'Try again', onPress: workouts.loadAllMonths }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ spinner: { marginVertical: SPACING.xl } });
