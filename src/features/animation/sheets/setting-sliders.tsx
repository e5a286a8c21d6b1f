import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type PatternSettings, SETTING_RANGES } from '@/domain/simulation';
import { formatCount, formatDwellRatio, formatHeightFactor, formatTempo } from '@/domain/text';
import { Slider } from '@/ui/slider';

interface SettingSlidersProps {
  settings: PatternSettings;
  onChange: (changes: Partial<PatternSettings>) => void;
}

export function SettingSliders({ settings, onChange }: SettingSlidersProps): ReactNode {
  return (
    <View>
      <Slider
        label="Throw height"
        valueText={formatHeightFactor(settings.heightFactor)}
        value={settings.heightFactor}
        range={SETTING_RANGES.heightFactor}
        onChange={(heightFactor) => onChange({ heightFactor })}
      />
      <Slider
        label="Dwell"
        valueText={formatDwellRatio(settings.dwellRatio)}
        value={settings.dwellRatio}
        range={SETTING_RANGES.dwellRatio}
        onChange={(dwellRatio) => onChange({ dwellRatio })}
      />
      <Slider
        label="Tempo"
        valueText={formatTempo(settings.bpm)}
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
