import { useCallback, useMemo, useState } from 'react';
import {
  type FrameCallback,
  type FrameInfo,
  type SharedValue,
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PlaybackClock } from '@/state/playback/playback-machine';

/** Shorter frames are merged, so a 120 Hz display draws the scene 60 times a second. */
const MIN_FRAME_MS = 10;
/** Longer frames are clamped, so a stall delays the pattern instead of skipping a throw. */
const MAX_FRAME_MS = 90;
const STEP_DURATION_MS = 260;

export interface BeatClock extends PlaybackClock {
  /** For worklets. Reading it on the JavaScript thread blocks on the UI thread; use `getBeat`. */
  readonly beat: SharedValue<number>;
  isRunning(): boolean;
  setRate(beatsPerSecond: number): void;
  seekToBeat(beat: number): void;
  /** Calls `listener` when the beat changes and when the clock starts or stops. */
  subscribe(listener: (beat: number) => void): () => void;
}

/** The JavaScript thread's copy of the clock. */
interface ClockState {
  beat: number;
  isRunning: boolean;
  seekCount: number;
}

function useBeatAdvance(beat: SharedValue<number>, rate: SharedValue<number>): FrameCallback {
  const carriedMs = useSharedValue(0);
  const advanceBeat = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const elapsedMs = carriedMs.get() + (timeSincePreviousFrame ?? 0);
      carriedMs.set(elapsedMs < MIN_FRAME_MS ? elapsedMs : 0);
      if (elapsedMs < MIN_FRAME_MS) return;
      beat.set(beat.get() + (Math.min(elapsedMs, MAX_FRAME_MS) / 1000) * rate.get());
    },
    [beat, carriedMs, rate],
  );
  return useFrameCallback(advanceBeat, false);
}

/** Copies `beat` into `store` with at most one message in flight, so frames never queue up. */
function useBeatDelivery(
  beat: SharedValue<number>,
  seekCount: SharedValue<number>,
  store: StoreApi<ClockState>,
): void {
  const isPending = useSharedValue(false);
  const sentBeat = useSharedValue(store.getInitialState().beat);
  const receiveBeat = useCallback(
    (receivedBeat: number, receivedSeekCount: number) => {
      isPending.set(false);
      // A beat that was sent before the latest seek is obsolete.
      if (receivedSeekCount === store.getState().seekCount) store.setState({ beat: receivedBeat });
    },
    [isPending, store],
  );
  useAnimatedReaction(
    () => (isPending.get() ? null : beat.get()),
    (nextBeat) => {
      if (nextBeat === null || nextBeat === sentBeat.get()) return;
      sentBeat.set(nextBeat);
      isPending.set(true);
      scheduleOnRN(receiveBeat, nextBeat, seekCount.get());
    },
  );
}

/** Returns a stable, initially stopped clock that advances on the UI thread without rendering. */
export function useBeatClock(initialBeat = 0): BeatClock {
  const beat = useSharedValue(initialBeat);
  const rate = useSharedValue(0);
  const seekCount = useSharedValue(0);
  const [store] = useState(() =>
    createStore<ClockState>(() => ({ beat: initialBeat, isRunning: false, seekCount: 0 })),
  );
  const frameCallback = useBeatAdvance(beat, rate);
  useBeatDelivery(beat, seekCount, store);

  return useMemo(() => {
    function setRunning(isRunning: boolean): void {
      frameCallback.setActive(isRunning);
      store.setState({ isRunning });
    }
    return {
      beat,
      startClock: () => setRunning(true),
      stopClock: () => setRunning(false),
      isRunning: () => store.getState().isRunning,
      getBeat: () => store.getState().beat,
      setRate: (beatsPerSecond) => rate.set(beatsPerSecond),
      animateToBeat: (targetBeat) =>
        beat.set(withTiming(targetBeat, { duration: STEP_DURATION_MS })),
      seekToBeat(targetBeat) {
        const nextSeekCount = store.getState().seekCount + 1;
        beat.set(targetBeat);
        seekCount.set(nextSeekCount);
        store.setState({ beat: targetBeat, seekCount: nextSeekCount });
      },
      subscribe: (listener) => store.subscribe((state) => listener(state.beat)),
    };
  }, [beat, frameCallback, rate, seekCount, store]);
}
