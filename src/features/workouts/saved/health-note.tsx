import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Workout } from '@/domain/workout';
import { useServices } from '@/services/services-context';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

function describeHealthState(workout: Workout, isGranted: boolean, storeName: string): string {
  if (workout.healthSampleId !== null) return `Saved to ${storeName}`;
  if (workout.isImported) return `Restored from a backup, so not added to ${storeName}`;
  return isGranted ? `Not in ${storeName} yet. The app will try again.` : 'Kept in this app only';
}

/** Shows whether a saved workout has reached the health store. */
export function HealthNote({ workout }: { workout: Workout }): ReactNode {
  const { displayName } = useServices().health;
  const isGranted = useStore(useStores().health, (state) => state.status === 'granted');
  return (
    <View style={styles.note}>
      <Icon
        icon={HeartPulse}
        color={workout.healthSampleId === null ? 'textSecondary' : 'success'}
        size={16}
      />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {describeHealthState(workout, isGranted, displayName)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  text: { flex: 1 },
});
