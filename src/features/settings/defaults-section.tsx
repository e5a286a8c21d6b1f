import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ObjectTypeControl } from '@/components/object-type-control';
import { useStores } from '@/state/stores-context';
import { Card } from '@/ui/card';
import { IconTile } from '@/ui/icon-tile';
import { SwitchRow } from '@/ui/switch-row';

import { SettingsSection } from './settings-section';

export function DefaultsSection(): ReactNode {
  const { preferences } = useStores();
  const defaults = useStore(preferences, (state) => state.value);
  return (
    <SettingsSection title="New patterns start with">
      <Card>
        <ObjectTypeControl
          value={defaults.objectType}
          onChange={(objectType) => preferences.setPreferences({ objectType })}
        />
        <SwitchRow
          label="Sound"
          description="A tone for each hand"
          leading={<IconTile icon={Volume2} />}
          value={defaults.soundOn}
          onChange={(soundOn) => preferences.setPreferences({ soundOn })}
        />
        <SwitchRow
          label="Haptics"
          description="A tick on every throw"
          leading={<IconTile icon={Vibrate} />}
          value={defaults.hapticOn}
          onChange={(hapticOn) => preferences.setPreferences({ hapticOn })}
        />
      </Card>
    </SettingsSection>
  );
}
