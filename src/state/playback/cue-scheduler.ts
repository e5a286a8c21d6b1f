import type { Hand } from '@/domain/siteswap';
import type { AudioOutput } from '@/services/audio';
import type { Haptics } from '@/services/haptics';

/** Tones are queued this far ahead, so a slow frame does not delay them. */
const LOOKAHEAD_SECONDS = 0.1;
/** A cue later than this would mislead about the rhythm, so it is dropped. */
const MAX_LATENESS_SECONDS = 0.05;
/** The audio and beat clocks may differ by this much before they are aligned again. */
const MAX_DRIFT_SECONDS = 0.04;

interface CueSchedulerOptions {
  /** `null` switches that kind of cue off. */
  audio: AudioOutput | null;
  haptics: Haptics | null;
  beatsPerSecond: number;
  /** Returns the hands that release an object on `beatIndex`, each once. */
  listReleasingHands(beatIndex: number): readonly Hand[];
}

interface CueScheduler {
  /** Call on every frame. A `beat` that does not follow the previous one is treated as a seek. */
  advanceToBeat(beat: number): void;
  cancelTones(): void;
}

/** Creates a scheduler for one constant tempo; a tempo change needs a new scheduler. */
export function createCueScheduler(options: CueSchedulerOptions): CueScheduler {
  const { audio, haptics, beatsPerSecond, listReleasingHands } = options;
  const lookaheadBeats = LOOKAHEAD_SECONDS * beatsPerSecond;
  const maxLatenessBeats = MAX_LATENESS_SECONDS * beatsPerSecond;
  let previousBeat = Infinity;
  let nextToneBeat = 0;
  let nextTickBeat = 0;
  /** Audio time of beat 0. Tones are timed from it, so frame jitter does not reach them. */
  let originSeconds = Infinity;

  function scheduleTones(output: AudioOutput, beat: number): void {
    const currentSeconds = output.getCurrentSeconds();
    if (currentSeconds === null) return;
    const measuredOriginSeconds = currentSeconds - beat / beatsPerSecond;
    if (Math.abs(measuredOriginSeconds - originSeconds) > MAX_DRIFT_SECONDS) {
      originSeconds = measuredOriginSeconds;
    }
    nextToneBeat = Math.max(nextToneBeat, Math.ceil(beat - maxLatenessBeats));
    for (; nextToneBeat <= beat + lookaheadBeats; nextToneBeat++) {
      const startSeconds = Math.max(originSeconds + nextToneBeat / beatsPerSecond, currentSeconds);
      for (const hand of listReleasingHands(nextToneBeat)) output.scheduleTone(hand, startSeconds);
    }
  }

  /** Haptics cannot be queued, so a tick plays on the frame that shows its release. */
  function playDueTick(output: Haptics, beat: number): void {
    const beatIndex = Math.floor(beat);
    if (beatIndex < nextTickBeat) return;
    nextTickBeat = beatIndex + 1;
    const hands = listReleasingHands(beatIndex);
    if (hands.length > 0 && beat - beatIndex <= maxLatenessBeats) output.playTick(hands[0]);
  }

  function cancelTones(): void {
    audio?.cancelTones();
  }

  function advanceToBeat(beat: number): void {
    if (beat < previousBeat || beat > previousBeat + lookaheadBeats) {
      cancelTones();
      nextToneBeat = Math.ceil(beat);
      nextTickBeat = Math.ceil(beat);
    }
    previousBeat = beat;
    if (audio) scheduleTones(audio, beat);
    if (haptics) playDueTick(haptics, beat);
  }

  return { advanceToBeat, cancelTones };
}
