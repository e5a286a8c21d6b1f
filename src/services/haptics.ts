import type { Hand } from '@/domain/siteswap';

export interface Haptics {
  /** Plays the tick of `hand` now. Does nothing on a device without a haptic engine. */
  playTick(hand: Hand): void;
}
