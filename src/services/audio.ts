import type { Hand } from '@/domain/siteswap';

/** Plays one cue tone per hand, mixed with whatever else the phone is playing. */
export interface AudioOutput {
  /** Starts the audio clock. Rejects when the output cannot start, as during a phone call. */
  resume(): Promise<void>;
  /** Stops the audio clock and releases the output. Never rejects. */
  suspend(): Promise<void>;
  /** Returns the audio clock in seconds, or `null` while it is not running. */
  getCurrentSeconds(): number | null;
  /** Queues the tone of `hand` for `startSeconds` on the audio clock. */
  scheduleTone(hand: Hand, startSeconds: number): void;
  /** Cancels the queued tones. A tone that has started plays to its end. */
  cancelTones(): void;
}
