import type { ReactNode } from 'react';

import { ObjectTypeControl } from '@/components/object-type-control';
import { StageSheet, type StageSheetProps } from '@/components/stage/stage-sheet';
import type { PatternSettings } from '@/domain/simulation';
import type { CurrentPattern } from '@/state/pattern/current-pattern';
import { createInitialSettings } from '@/state/pattern/initial-settings';
import { useStores } from '@/state/stores-context';
import { Button } from '@/ui/button';
import { SegmentedControl } from '@/ui/segmented-control';
import { SwitchRow } from '@/ui/switch-row';

import { ColorField } from './color-field';
import { FieldRow } from './field-row';
import { HandStyleField } from './hand-style-field';
import { SettingSliders } from './setting-sliders';
import { useSettingsUndo } from './use-settings-undo';
import type { ViewState } from '../use-view-options';

const LIGHTING_CONTROL_WIDTH = 176;
const LIGHTING_OPTIONS = [
  { value: 'stage', label: 'Stage' },
  { value: 'glow', label: 'Glow' },
] as const;

interface PatternSettingsSheetProps extends StageSheetProps {
  pattern: CurrentPattern;
  view: ViewState;
}

export function PatternSettingsSheet(props: PatternSettingsSheetProps): ReactNode {
  const { pattern, view, ...sheetProps } = props;
  const { siteswap, settings } = pattern;
  const { currentPattern, preferences } = useStores();
  const { changeSettings } = currentPattern;
  useSettingsUndo(sheetProps.isOpen, pattern.favoriteId);

  function changeColors(colors: PatternSettings['colors']): void {
    changeSettings({ colors });
    // Orbit colors would hide the change.
    view.changeOptions({ isColoredByOrbit: false });
  }

  /** Keeps the toolbar's switches, the starting hand and the hand style, which defines a trick. */
  function resetSettings(): void {
    const { objectType, colors, heightFactor, dwellRatio, bpm, traceBeats, lighting } =
      createInitialSettings(siteswap, preferences.getState().value);
    changeSettings({ objectType, colors, heightFactor, dwellRatio, bpm, traceBeats, lighting });
  }

  return (
    <StageSheet
      {...sheetProps}
      title="Pattern settings"
      accessory={<Button label="Reset" variant="text" size="small" onPress={resetSettings} />}
    >
      <ObjectTypeControl
        value={settings.objectType}
        onChange={(objectType) => changeSettings({ objectType })}
      />
      <ColorField colors={settings.colors} onChange={changeColors} />
      <SettingSliders settings={settings} onChange={changeSettings} />
      <FieldRow label="Lighting" minControlWidth={LIGHTING_CONTROL_WIDTH}>
        <SegmentedControl
          label="Lighting"
          options={LIGHTING_OPTIONS}
          value={settings.lighting}
          onChange={(lighting) => changeSettings({ lighting })}
        />
      </FieldRow>
      <HandStyleField
        siteswap={siteswap}
        handStyle={settings.handStyle}
        onChange={(handStyle) => changeSettings({ handStyle })}
      />
      <SwitchRow
        label="Start with the left hand"
        value={settings.startHand === 'left'}
        onChange={(isLeft) => changeSettings({ startHand: isLeft ? 'left' : 'right' })}
      />
    </StageSheet>
  );
}
