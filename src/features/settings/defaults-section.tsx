import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ObjectTypeControl } from '@/components/object-type-control';
import { useStores } from '@/state/stores-context';
import { Card, Divider } from '@/ui/card';
import { IconTile } from '@/ui/icon-tile';
import { CARD_ROW_STYLE } from '@/ui/row-style';
import { SwitchRow } from '@/ui/switch-row';

import { SettingsField } from './settings-field';
import { SettingsSection } from './settings-section';

export function DefaultsSection(): ReactNode {
  const { preferences } = useStores();
  const defaults = useStore(preferences, (state) => state.value);
  return (
    <SettingsSection title="Pattern defaults">
      <Card isPadded={false}>
        <SettingsField label="Object type">
          <ObjectTypeControl
            value={defaults.objectType}
            onChange={(objectType) => preferences.setPreferences({ objectType })}
          />
        </SettingsField>
        <Divider />
        <SwitchRow
          label="Sound"
          description="A tone for each hand"
          leading={<IconTile icon={Volume2} />}
          value={defaults.soundOn}
          onChange={(soundOn) => preferences.setPreferences({ soundOn })}
          style={CARD_ROW_STYLE}
        />
        <Divider />
        <SwitchRow
          label="Haptics"
          description="A tick on every throw"
          leading={<IconTile icon={Vibrate} />}
          value={defaults.hapticOn}
          onChange={(hapticOn) => preferences.setPreferences({ hapticOn })}
          style={CARD_ROW_STYLE}
        />
      </Card>
    </SettingsSection>
  );
}
