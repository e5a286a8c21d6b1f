import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/services/services-context';
import { useStores } from '@/state/stores-context';
import { Banner } from '@/ui/banner';

/** Says why workouts do not reach the health store. Renders nothing when they do. */
export function HealthBanner(): ReactNode {
  const { displayName } = useServices().health;
  const { health } = useStores();
  const status = useStore(health, (state) => state.status);

  switch (status) {
    case 'unavailable':
      return (
        <Banner
          icon={HeartOff}
          title="Workouts stay in this app"
          message={`${displayName} is not available on this device.`}
        />
      );
    case 'denied':
      return (
        <Banner
          icon={HeartOff}
          title={`${displayName} is off`}
          message="Workouts stay in this app."
          action={{ label: 'Turn on', onPress: health.managePermission }}
        />
      );
    case 'undetermined':
      return (
        <Banner
          icon={HeartPulse}
          title={displayName}
          message="Count juggling towards your goals."
          action={{ label: 'Connect', onPress: health.managePermission }}
        />
      );
    case 'granted':
    case null:
      return null;
  }
}
