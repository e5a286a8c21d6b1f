import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { HealthStatus } from '@/services/health';
import { useServices } from '@/services/services-context';
import { useStores } from '@/state/stores-context';
import { Card, Divider } from '@/ui/card';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';

import { BackupSection } from './backup/backup-section';
import { SettingsSection } from './settings-section';

const HEALTH_STATUS_TEXT: Record<HealthStatus, string> = {
  granted: 'Connected',
  undetermined: 'Not connected',
  denied: 'Access is off',
  unavailable: 'Not available on this device',
};

export function DataSection(): ReactNode {
  const { displayName } = useServices().health;
  const { health } = useStores();
  const status = useStore(health, (state) => state.status);
  const canManageHealth = status !== null && status !== 'unavailable';
  return (
    <SettingsSection title="Your data">
      <Card isPadded={false}>
        <ListRow
          title={displayName}
          subtitle={status ? HEALTH_STATUS_TEXT[status] : 'Checking…'}
          leading={<IconTile icon={HeartPulse} isHighlighted={status === 'granted'} />}
          onPress={canManageHealth ? () => health.managePermission() : undefined}
        />
        <Divider />
        <ListRow
          title="Privacy"
          subtitle="No account, no analytics"
          leading={<IconTile icon={ShieldCheck} />}
          onPress={() => router.navigate('/privacy')}
        />
      </Card>
      <BackupSection />
    </SettingsSection>
  );
}
