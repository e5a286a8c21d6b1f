import { useMachine } from '@xstate/react';
import { useEffect, useMemo } from 'react';

import type { Simulation } from '@/domain/simulation';
import { getSlotsPerToken } from '@/domain/siteswap';
import { playbackMachine } from '@/state/playback/playback-machine';

import { type BeatClock, useBeatClock } from './use-beat-clock';
import { useCues } from './use-cues';
import { useIsScreenVisible } from './use-is-screen-visible';
import { useKeepAwakeWhile } from './use-keep-awake-while';

/** `clock` is stable between renders, and so are the functions while the rhythm stays the same. */
export interface Playback {
  clock: BeatClock;
  /** The user's choice. The clock also stops while the screen is hidden. */
  isPlaying: boolean;
  speed: number;
  togglePlayback(): void;
  setSpeed(speed: number): void;
  /** Pauses on the next (1) or previous (-1) throw. A synchronous pair counts as one throw. */
  stepThrow(direction: 1 | -1): void;
  /** Pauses so that a gesture can write to `clock.beat`. */
  startScrub(): void;
}

interface PlaybackOptions {
  initialSpeed?: number;
  isInitiallyPaused?: boolean;
  /** Stops the clock without pausing, as a hidden screen does. */
  isSuspended?: boolean;
}

/**
 * Plays `simulation` at the tempo and with the cues of its settings, and keeps the screen awake.
 * Replacing `simulation` keeps the beat.
 */
export function usePlayback(simulation: Simulation, options: PlaybackOptions = {}): Playback {
  const { initialSpeed = 1, isInitiallyPaused = false, isSuspended = false } = options;
  const clock = useBeatClock();
  const [snapshot, send] = useMachine(playbackMachine, {
    input: { clock, speed: initialSpeed, isInitiallyPaused },
  });
  const isVisible = useIsScreenVisible() && !isSuspended;
  const isRunning = snapshot.matches({ playing: 'running' });
  const { speed } = snapshot.context;
  const beatsPerSecond = (simulation.settings.bpm / 60) * speed;
  const beatsPerThrow = getSlotsPerToken(simulation.siteswap.rhythm);

  useEffect(() => clock.setRate(beatsPerSecond), [beatsPerSecond, clock]);
  useEffect(() => send({ type: 'SET_VISIBLE', isVisible }), [isVisible, send]);
  useCues(clock, simulation, isRunning ? beatsPerSecond : 0);
  useKeepAwakeWhile(isRunning);

  const commands = useMemo(
    () => ({
      togglePlayback: () => send({ type: 'TOGGLE' }),
      setSpeed: (nextSpeed: number) => send({ type: 'SET_SPEED', speed: nextSpeed }),
      stepThrow: (direction: number) =>
        send({ type: 'STEP', beatCount: direction * beatsPerThrow }),
      startScrub: () => send({ type: 'START_SCRUB' }),
    }),
    [beatsPerThrow, send],
  );
  return { clock, isPlaying: snapshot.matches('playing'), speed, ...commands };
}
