import type { AudioOutput } from '@/services/audio';

/** Loads the real adapter on first use, because its import throws in Expo Go. */
export function createLazyAudioOutput(): AudioOutput {
  let output: AudioOutput | null = null;
  return {
    async resume() {
      const { createAudioOutput } = await import('@/adapters/audio');
      output ??= createAudioOutput();
      await output.resume();
    },
    suspend: async () => output?.suspend(),
    getCurrentSeconds: () => output?.getCurrentSeconds() ?? null,
    scheduleTone: (hand, startSeconds) => output?.scheduleTone(hand, startSeconds),
    cancelTones: () => output?.cancelTones(),
  };
}
