import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Hand } from '@/domain/siteswap';
import type { Haptics } from '@/services/haptics';

const IMPACT_STYLES: Record<Hand, ImpactFeedbackStyle> = {
  left: ImpactFeedbackStyle.Light,
  right: ImpactFeedbackStyle.Medium,
};

/**
 * Uses `impactAsync` on Android too: `performAndroidHapticsAsync` is silent when the system's touch
 * feedback is off, although the user has switched these ticks on.
 */
export function createHaptics(): Haptics {
  return {
    playTick(hand) {
      // The call rejects on a device without a haptic engine.
      impactAsync(IMPACT_STYLES[hand]).catch(() => undefined);
    },
  };
}
