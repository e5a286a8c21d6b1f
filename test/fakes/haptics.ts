import type { Hand } from '@/domain/siteswap';
import type { Haptics } from '@/services/haptics';

interface FakeHaptics extends Haptics {
  ticks: Hand[];
}

export function createFakeHaptics(): FakeHaptics {
  const haptics: FakeHaptics = {
    ticks: [],
    playTick(hand) {
      haptics.ticks.push(hand);
    },
  };
  return haptics;
}
