import { useEffect, useMemo } from 'react';

import { useIsScreenVisible } from '@/components/player/use-is-screen-visible';
import { type Playback, usePlayback } from '@/components/player/use-playback';
import { createSimulation } from '@/domain/simulation';
import { findGlbLoop } from '@/scene';
import type { CurrentPattern } from '@/state/pattern/current-pattern';

/** The cue of the clip's first beat has already played, so the clock seeks just past that beat. */
const CLIP_START_OFFSET_BEATS = 0.001;

interface ModelPlaybackOptions {
  speed: number;
  /** Whether the model is loaded and placed. */
  isModelShown: boolean;
}

interface ModelPlayback extends Pick<Playback, 'isPlaying' | 'togglePlayback'> {
  /** Whether the clip must run now. */
  isRunning: boolean;
  /** Call when the clip starts from its first frame. */
  alignCues(): void;
}

/** The AR view plays the clip on its own clock. This hook runs a second clock for the cues. */
export function useModelPlayback(
  { siteswap, settings }: CurrentPattern,
  { speed, isModelShown }: ModelPlaybackOptions,
): ModelPlayback {
  const simulation = useMemo(() => createSimulation(siteswap, settings), [siteswap, settings]);
  const { beatCount } = useMemo(() => findGlbLoop(siteswap, settings), [siteswap, settings]);
  const { clock, isPlaying, togglePlayback, setSpeed } = usePlayback(simulation, {
    isSuspended: !isModelShown,
  });
  const isVisible = useIsScreenVisible();

  useEffect(() => setSpeed(speed), [setSpeed, speed]);

  return {
    isPlaying,
    isRunning: isPlaying && isModelShown && isVisible,
    togglePlayback,
    alignCues() {
      const loopIndex = Math.round(clock.getBeat() / beatCount);
      clock.seekToBeat(loopIndex * beatCount + CLIP_START_OFFSET_BEATS);
    },
  };
}
