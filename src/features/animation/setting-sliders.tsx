import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type PatternSettings, SETTING_RANGES } from '@/domain/simulation';
import { formatCount } from '@/domain/text';
import { SPACING } from '@/theme/metrics';
import { Slider } from '@/ui/slider';

const MIN_COLUMN_WIDTH = 160;

interface SettingSlidersProps {
  settings: PatternSettings;
  onChange: (changes: Partial<PatternSettings>) => void;
}

export function SettingSliders({ settings, onChange }: SettingSlidersProps): ReactNode {
  return (
    <View>
      <View style={styles.columns}>
        <Slider
          label="Throw height"
          valueText={`${settings.heightFactor.toFixed(2)}×`}
          value={settings.heightFactor}
          range={SETTING_RANGES.heightFactor}
          onChange={(heightFactor) => onChange({ heightFactor })}
          style={styles.column}
        />
        <Slider
          label="Dwell"
          valueText={settings.dwellRatio.toFixed(2)}
          value={settings.dwellRatio}
          range={SETTING_RANGES.dwellRatio}
          onChange={(dwellRatio) => onChange({ dwellRatio })}
          style={styles.column}
        />
      </View>
      <Slider
        label="Tempo"
        valueText={`${settings.bpm} bpm`}
        value={settings.bpm}
        range={SETTING_RANGES.bpm}
        onChange={(bpm) => onChange({ bpm })}
      />
      <Slider
        label="Trace length"
        valueText={formatCount(settings.traceBeats, 'beat')}
        value={settings.traceBeats}
        range={SETTING_RANGES.traceBeats}
        // The trace is switched on so that the change is visible.
        onChange={(traceBeats) => onChange({ traceBeats, traceOn: traceBeats > 0 })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.xl,
  },
  column: { flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH },
});
