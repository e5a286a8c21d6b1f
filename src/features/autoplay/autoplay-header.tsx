import { type ReactNode, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { StageHeader } from '@/components/player/stage-header';
import type { BeatClock } from '@/components/player/use-beat-clock';
import type { ResultCount } from '@/domain/generator';
import { useStores } from '@/state/stores-context';

import type { AutoplayState } from './autoplay-run';
import type { PlaylistEntry } from './playlist';

interface AutoplayHeaderProps {
  state: AutoplayState;
  clock: BeatClock;
  resultCount: ResultCount;
}

function formatPosition(entry: PlaylistEntry, { count, isComplete }: ResultCount): string {
  if (entry.isShuffled) return 'Shuffled';
  const position = `Pattern ${entry.nextResultIndex.toLocaleString('en-GB')}`;
  return isComplete ? `${position} of ${count.toLocaleString('en-GB')}` : position;
}

export function AutoplayHeader({ state, clock, resultCount }: AutoplayHeaderProps): ReactNode {
  const { history, startBeat, transition, isFadingOut } = state;
  const entry = history[history.length - 1];
  const { cycleCount } = useStore(useStores().generator.autoplayOptions).value;

  function formatProgress(): string {
    const beat = isFadingOut ? startBeat : clock.getBeat();
    if (transition && beat >= transition.startBeat) return 'transition';
    const cycleNumber = Math.floor((beat - startBeat) / entry.siteswap.period) + 1;
    return cycleNumber <= cycleCount
      ? `cycle ${cycleNumber} of ${cycleCount}`
      : `cycle ${cycleNumber}`;
  }

  const progress = useSyncExternalStore(clock.subscribe, formatProgress);
  return (
    <StageHeader
      title={entry.siteswap.notation}
      subtitle={`${formatPosition(entry, resultCount)} · ${progress}`}
    />
  );
}
