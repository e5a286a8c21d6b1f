import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getPatternTitle } from '@/components/workout/workout-text';
import type { WorkoutPattern } from '@/domain/workout';
import { Text } from '@/ui/text';

/** One line with the notation and then the name. Fills the free width of a row. */
export function PatternTitle({ pattern }: { pattern: WorkoutPattern }): ReactNode {
  const { patternNotation, patternName } = pattern;
  return (
    <Text
      variant={patternNotation === null ? 'bodyStrong' : 'notation'}
      numberOfLines={1}
      style={styles.title}
    >
      {patternNotation ?? getPatternTitle(pattern)}
      {patternName !== null && (
        <Text variant="figure" color="textSecondary" style={styles.name}>{`  ${patternName}`}</Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 }, name: { letterSpacing: 0 } });
