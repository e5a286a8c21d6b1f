import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/services/services-context';
import { useStores } from '@/state/stores-context';
import { Banner } from '@/ui/banner';
import { createThemedStyles } from '@/ui/theme';

/** Says why workouts do not reach the health store, unless its permission is granted. */
export function HealthBanner(): ReactNode {
  const styles = useStyles();
  const { displayName } = useServices().health;
  const { health } = useStores();
  const status = useStore(health, (state) => state.status);
  if (status === null || status === 'granted') return null;

  const propsByStatus = {
    undetermined: {
      icon: HeartPulse,
      title: displayName,
      message: 'Count juggling towards your goals.',
      action: { label: 'Connect', onPress: health.managePermission },
    },
    denied: {
      icon: HeartOff,
      title: `${displayName} is off`,
      message: 'Workouts stay in this app.',
      action: { label: 'Turn on', onPress: health.managePermission },
    },
    unavailable: {
      icon: HeartOff,
      title: 'Workouts stay in this app',
      message: `${displayName} is not available on this device.`,
    },
  };
  return <Banner style={styles.banner} {...propsByStatus[status]} />;
}

// This banner can stay indefinitely, so it has the background of a card.
const useStyles = createThemedStyles((colors) => ({ banner: { backgroundColor: colors.surface } }));
