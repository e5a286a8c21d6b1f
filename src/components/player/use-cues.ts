import { useEffect } from 'react';

import { listThrows, type Simulation } from '@/domain/simulation';
import type { Hand } from '@/domain/siteswap';
import { useServices } from '@/services/services-context';
import { createCueScheduler } from '@/state/playback/cue-scheduler';
import { useStores } from '@/state/stores-context';

import type { BeatClock } from './use-beat-clock';

/** iOS can end an interruption, such as an alarm, without restarting the output or notifying the app. */
const RESUME_INTERVAL_MS = 2000;

function listReleasingHands(simulation: Simulation, beatIndex: number): Hand[] {
  const releases = listThrows(simulation, beatIndex, beatIndex + 1).filter(({ isHold }) => !isHold);
  return [...new Set(releases.map(({ hand }) => hand))];
}

function useAudioSession(isActive: boolean): void {
  const { audio } = useServices();
  const { toasts } = useStores();
  useEffect(() => {
    if (!isActive) return undefined;
    audio.resume().catch(() => {
      toasts.showToast({ message: 'Sound is not available right now', tone: 'error' });
    });
    const intervalId = setInterval(() => {
      // The call rejects for as long as the interruption lasts.
      if (audio.getCurrentSeconds() === null) audio.resume().catch(() => undefined);
    }, RESUME_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      void audio.suspend();
    };
  }, [audio, isActive, toasts]);
}

/** Plays the cues that the settings of `simulation` switch on. `beatsPerSecond` is 0 when stopped. */
export function useCues(clock: BeatClock, simulation: Simulation, beatsPerSecond: number): void {
  const { audio, haptics } = useServices();
  const hasSound = simulation.settings.soundOn && beatsPerSecond > 0;
  const hasHaptics = simulation.settings.hapticOn && beatsPerSecond > 0;

  useEffect(() => {
    if (!hasSound && !hasHaptics) return undefined;
    const scheduler = createCueScheduler({
      audio: hasSound ? audio : null,
      haptics: hasHaptics ? haptics : null,
      beatsPerSecond,
      listReleasingHands: (beatIndex) => listReleasingHands(simulation, beatIndex),
    });
    const unsubscribe = clock.subscribe(scheduler.advanceToBeat);
    return () => {
      unsubscribe();
      scheduler.cancelTones();
    };
  }, [audio, beatsPerSecond, clock, haptics, hasHaptics, hasSound, simulation]);

  useAudioSession(hasSound);
}
