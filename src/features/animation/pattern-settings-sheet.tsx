import type { ReactNode } from 'react';

import { ObjectTypeControl } from '@/components/object-type-control';
import { StageSheet, type StageSheetProps } from '@/components/player/stage-sheet';
import type { Favorite } from '@/domain/favorites';
import type { PatternSettings } from '@/domain/simulation';
import type { CurrentPattern } from '@/state/current-pattern-store';
import { createInitialSettings } from '@/state/initial-settings';
import { useStores } from '@/state/stores-context';
import { Button } from '@/ui/button';
import { SegmentedControl } from '@/ui/segmented-control';

import { ColorField } from './color-field';
import { FieldRow } from './field-row';
import { HandStyleField } from './hand-style-field';
import { SettingSliders } from './setting-sliders';
import { useSettingsUndo } from './use-settings-undo';
import type { ViewState } from './use-view-options';

const LIGHTING_OPTIONS = [
  { value: 'stage', label: 'Stage' },
  { value: 'glow', label: 'Glow' },
] as const;

interface PatternSettingsSheetProps extends StageSheetProps {
  pattern: CurrentPattern;
  /** The open favorite, to which the changes are saved. */
  favorite: Favorite | undefined;
  view: ViewState;
}

export function PatternSettingsSheet(props: PatternSettingsSheetProps): ReactNode {
  const { pattern, favorite, view, ...sheetProps } = props;
  const { siteswap, settings } = pattern;
  const { currentPattern, preferences } = useStores();
  const { changeSettings } = currentPattern;
  useSettingsUndo(sheetProps.isOpen, settings, favorite);

  function changeColors(colors: PatternSettings['colors']): void {
    changeSettings({ colors });
    // Orbit colors would hide the change.
    view.changeOptions({ isColoredByOrbit: false });
  }

  /** Keeps the settings that have their controls outside this sheet. */
  function resetSettings(): void {
    const { traceOn, soundOn, hapticOn, startHand } = settings;
    const initialSettings = createInitialSettings(siteswap, preferences.getState().value);
    changeSettings({ ...initialSettings, traceOn, soundOn, hapticOn, startHand });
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
      <FieldRow label="Lighting">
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
    </StageSheet>
  );
}
