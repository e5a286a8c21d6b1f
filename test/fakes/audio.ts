import type { Hand } from '@/domain/siteswap';
import type { AudioOutput } from '@/services/audio';

interface FakeAudioOutput extends AudioOutput {
  /** When false, `resume` rejects. */
  isAvailable: boolean;
  isRunning: boolean;
  /** Played and queued tones, without the cancelled ones. */
  tones: { hand: Hand; startSeconds: number }[];
}

/** A silent output whose audio clock is `performance.now`, so fake timers advance it. */
export function createFakeAudioOutput(): FakeAudioOutput {
  const audio: FakeAudioOutput = {
    isAvailable: true,
    isRunning: false,
    tones: [],
    async resume() {
      if (!audio.isAvailable) throw new Error('Failed to resume audio context.');
      audio.isRunning = true;
    },
    async suspend() {
      audio.isRunning = false;
    },
    getCurrentSeconds() {
      return audio.isRunning ? performance.now() / 1000 : null;
    },
    scheduleTone(hand, startSeconds) {
      audio.tones.push({ hand, startSeconds });
    },
    cancelTones() {
      const currentSeconds = performance.now() / 1000;
      audio.tones = audio.tones.filter(({ startSeconds }) => startSeconds <= currentSeconds);
    },
  };
  return audio;
}
