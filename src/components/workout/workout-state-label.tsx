import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ActiveWorkout } from '@/domain/workout';
import { RADII, SPACING } from '@/theme/metrics';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

import { WORKOUT_STATE_LABELS } from './workout-text';

export function WorkoutStateLabel({ state }: Pick<ActiveWorkout, 'state'>): ReactNode {
  const colors = useColors();
  const color = state === 'running' ? 'success' : 'accentText';
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {WORKOUT_STATE_LABELS[state]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
