import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { describeObjects } from '@/domain/favorites';
import type { SharedPattern } from '@/domain/sharing';
import { getHandStyle } from '@/domain/simulation';
import { formatCount, formatDwellRatio, formatHeightFactor, formatTempo } from '@/domain/text';
import { SPACING } from '@/theme/metrics';
import { Figure } from '@/ui/figure';

/** The window width, in points at 100% text size. */
const MIN_THREE_COLUMN_WIDTH = 350;

function describeSettings(pattern: SharedPattern): Record<string, string> {
  const { bpm, heightFactor, dwellRatio, handStyle, traceOn, traceBeats } = pattern.settings;
  return {
    Objects: describeObjects(pattern),
    Tempo: formatTempo(bpm),
    'Hand style': getHandStyle(handStyle).label,
    'Throw height': formatHeightFactor(heightFactor),
    Dwell: formatDwellRatio(dwellRatio),
    Trace: traceOn && traceBeats > 0 ? formatCount(traceBeats, 'beat') : 'Off',
  };
}

export function SettingsSummary({ pattern }: { pattern: SharedPattern }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale < MIN_THREE_COLUMN_WIDTH ? '50%' : '33.3%';
  return (
    <View style={styles.grid}>
      {Object.entries(describeSettings(pattern)).map(([label, value]) => (
        <Figure
          key={label}
          variant="figure"
          label={label}
          value={value}
          style={[styles.cell, { width: cellWidth }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { paddingRight: SPACING.xs },
});
