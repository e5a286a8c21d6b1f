import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { describeObjects } from '@/domain/favorites';
import type { SharedPattern } from '@/domain/sharing';
import { getHandStyle } from '@/domain/simulation';
import { formatCount } from '@/domain/text';
import { SPACING } from '@/theme/metrics';
import { Text } from '@/ui/text';

const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

function describeSettings(pattern: SharedPattern): Record<string, string> {
  const { bpm, heightFactor, dwellRatio, handStyle, traceOn, traceBeats } = pattern.settings;
  return {
    Props: describeObjects(pattern),
    Tempo: `${bpm} bpm`,
    Hands: getHandStyle(handStyle).label,
    Height: `${heightFactor.toFixed(2).replace(/0$/, '')}×`,
    Dwell: dwellRatio.toFixed(2),
    Trace: traceOn && traceBeats > 0 ? formatCount(traceBeats, 'beat') : 'Off',
  };
}

export function SettingsSummary({ pattern }: { pattern: SharedPattern }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const width = fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '50%' : '33.3%';
  return (
    <View style={styles.grid}>
      {Object.entries(describeSettings(pattern)).map(([label, value]) => (
        <View key={label} accessible style={[styles.cell, { width }]}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="figure">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { paddingRight: SPACING.xs },
});
