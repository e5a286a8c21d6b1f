const DURATION_SECONDS = 0.14;
const ATTACK_SECONDS = 0.002;

/**
 * The modes of a marimba bar. The amplitudes sum to less than 0.5, so the two tones of a
 * synchronous throw do not clip.
 */
const PARTIALS = [
  { frequencyRatio: 1, amplitude: 0.38, decaySeconds: 0.045 },
  { frequencyRatio: 4, amplitude: 0.08, decaySeconds: 0.012 },
  { frequencyRatio: 10, amplitude: 0.02, decaySeconds: 0.004 },
];

/** Returns the mono samples of one struck note, which starts and ends at zero to avoid clicks. */
export function synthesizeTone(frequencyHz: number, sampleRate: number): Float32Array<ArrayBuffer> {
  const samples = new Float32Array(Math.round(DURATION_SECONDS * sampleRate));
  for (let index = 0; index < samples.length; index++) {
    const seconds = index / sampleRate;
    const envelope = Math.min(seconds / ATTACK_SECONDS, 1) * (1 - seconds / DURATION_SECONDS);
    for (const { frequencyRatio, amplitude, decaySeconds } of PARTIALS) {
      const phase = 2 * Math.PI * frequencyHz * frequencyRatio * seconds;
      samples[index] += envelope * amplitude * Math.exp(-seconds / decaySeconds) * Math.sin(phase);
    }
  }
  return samples;
}
