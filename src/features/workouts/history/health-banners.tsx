import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/services/services-context';
import { useStores } from '@/state/stores-context';
import { Banner } from '@/ui/banner';
import { createThemedStyles } from '@/ui/theme';

/** Offers to connect the health store while its permission is undetermined or denied. */
export function HealthPermissionBanner(): ReactNode {
  const styles = useStyles();
  const { displayName } = useServices().health;
  const { health } = useStores();
  const status = useStore(health, (state) => state.status);

  if (status === 'undetermined') {
    return (
      <Banner
        icon={HeartPulse}
        title={displayName}
        message="Count juggling towards your goals."
        action={{ label: 'Connect', onPress: health.managePermission }}
        style={styles.banner}
      />
    );
  }
  if (status === 'denied') {
    return (
      <Banner
        icon={HeartOff}
        title={`${displayName} is off`}
        message="Workouts stay in this app."
        action={{ label: 'Turn on', onPress: health.managePermission }}
        style={styles.banner}
      />
    );
  }
  return null;
}

export function HealthUnavailableBanner(): ReactNode {
  const styles = useStyles();
  const { displayName } = useServices().health;
  const status = useStore(useStores().health, (state) => state.status);
  if (status !== 'unavailable') return null;
  return (
    <Banner
      icon={HeartOff}
      title="Workouts stay in this app"
      message={`${displayName} is not available on this device.`}
      style={styles.banner}
    />
  );
}

// These banners can stay indefinitely, so they have the background of a card.
const useStyles = createThemedStyles((colors) => ({ banner: { backgroundColor: colors.surface } }));
