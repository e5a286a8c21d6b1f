import { useMachine } from '@xstate/react';
import { useEffect, useMemo } from 'react';

import type { Simulation } from '@/domain/simulation';
import { playbackMachine } from '@/state/playback-machine';

import { type BeatClock, useBeatClock } from './use-beat-clock';
import { useCues } from './use-cues';
import { useIsScreenVisible } from './use-is-screen-visible';
import { useKeepAwakeWhile } from './use-keep-awake-while';

/** `clock` and the functions keep their identity between renders. */
export interface Playback {
  clock: BeatClock;
  /** The user's choice. The clock also stops while the screen is hidden. */
  isPlaying: boolean;
  speed: number;
  togglePlayback(): void;
  setSpeed(speed: number): void;
  /** Pauses on the next multiple of `beatCount`, or on the previous one when it is negative. */
  stepBy(beatCount: number): void;
  /** Pauses so that a gesture can write to `clock.beat`. */
  startScrub(): void;
}

/**
 * Plays `simulation` at the tempo and with the cues of its settings, and keeps the screen awake.
 * Replacing `simulation` keeps the beat. `isSuspended` stops the clock as a hidden screen does.
 */
export function usePlayback(simulation: Simulation, { isSuspended = false } = {}): Playback {
  const clock = useBeatClock();
  const [snapshot, send] = useMachine(playbackMachine, { input: { clock } });
  const isVisible = useIsScreenVisible() && !isSuspended;
  const isPlaying = snapshot.matches('playing');
  const isRunning = snapshot.matches({ playing: 'running' });
  const { speed } = snapshot.context;
  const beatsPerSecond = (simulation.settings.bpm / 60) * speed;

  useEffect(() => clock.setRate(beatsPerSecond), [beatsPerSecond, clock]);
  useEffect(() => send({ type: 'setVisible', isVisible }), [isVisible, send]);
  useCues(clock, simulation, isRunning ? beatsPerSecond : 0);
  useKeepAwakeWhile(isRunning);

  const commands = useMemo(
    () => ({
      togglePlayback: () => send({ type: 'toggle' }),
      setSpeed: (nextSpeed: number) => send({ type: 'setSpeed', speed: nextSpeed }),
      stepBy: (beatCount: number) => send({ type: 'step', beatCount }),
      startScrub: () => send({ type: 'startScrub' }),
    }),
    [send],
  );
  return useMemo(
    () => ({ clock, isPlaying, speed, ...commands }),
    [clock, commands, isPlaying, speed],
  );
}
