import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { type ReactNode, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { NotationStrip } from '@/components/player/notation-strip';
import type { BeatClock } from '@/components/player/use-beat-clock';
import { NotationRow } from '@/components/stage/transport-panel';
import type { Simulation } from '@/domain/simulation';
import { formatValue } from '@/domain/siteswap';
import { IconButton } from '@/ui/icon-button';

import type { AutoplayRun } from './autoplay-run';
import { getActiveTransitionValues, getPlayingEntry } from './autoplay-state';

interface PlaylistRowProps {
  run: AutoplayRun;
  simulation: Simulation;
  clock: BeatClock;
}

/** The throws of the playing pattern or transition, between Previous and Next. */
export function PlaylistRow({ run, simulation, clock }: PlaylistRowProps): ReactNode {
  const state = useStore(run);
  const transitionValues = useSyncExternalStore(clock.subscribe, () =>
    getActiveTransitionValues(state, clock.getBeat()),
  );
  const tokens = transitionValues?.map(formatValue) ?? getPlayingEntry(state).siteswap.tokens;
  return (
    <NotationRow>
      <IconButton
        variant="plain"
        icon={SkipBack}
        isFilled
        label="Previous pattern"
        disabled={state.history.length < 2}
        onPress={run.playPrevious}
      />
      <NotationStrip tokens={tokens} simulation={simulation} clock={clock} />
      <IconButton
        variant="plain"
        icon={SkipForward}
        isFilled
        label="Next pattern"
        disabled={!state.nextEntry}
        onPress={run.playNext}
      />
    </NotationRow>
  );
}
