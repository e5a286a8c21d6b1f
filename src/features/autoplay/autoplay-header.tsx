import { type ReactNode, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { BeatClock } from '@/components/player/use-beat-clock';
import { StageHeader } from '@/components/stage/stage-header';
import { formatInteger } from '@/domain/text';
import { useStores } from '@/state/stores-context';

import {
  type AutoplayState,
  countCycleBeats,
  getActiveTransitionValues,
  getPlayingEntry,
} from './autoplay-state';
import type { PlaylistEntry } from './playlist';

interface AutoplayHeaderProps {
  state: AutoplayState;
  clock: BeatClock;
  /** `null` while the results are being counted. */
  resultCount: number | null;
  /** Buttons after the title. */
  children: ReactNode;
}

function formatPosition(entry: PlaylistEntry, resultCount: number | null): string {
  if (entry.isShuffled) return 'Shuffled';
  const position = formatInteger(entry.nextResultIndex);
  if (resultCount === null) return `No. ${position}`;
  return `No. ${position} of ${formatInteger(resultCount)}`;
}

function formatProgress(state: AutoplayState, beat: number, cycleCount: number): string {
  if (getActiveTransitionValues(state, beat)) return 'transition';
  // During a fade, the clock still counts the beats of the previous pattern.
  const elapsedBeats = state.isFadingOut ? 0 : beat - state.startBeat;
  const cycleNumber =
    Math.floor(elapsedBeats / countCycleBeats(getPlayingEntry(state).siteswap)) + 1;
  return cycleNumber <= cycleCount
    ? `cycle ${cycleNumber} of ${cycleCount}`
    : `cycle ${cycleNumber}`;
}

export function AutoplayHeader({
  state,
  clock,
  resultCount,
  children,
}: AutoplayHeaderProps): ReactNode {
  const entry = getPlayingEntry(state);
  const { cycleCount } = useStore(useStores().generator.autoplayOptions).value;
  const progress = useSyncExternalStore(clock.subscribe, () =>
    formatProgress(state, clock.getBeat(), cycleCount),
  );
  return (
    <StageHeader
      title={entry.siteswap.notation}
      subtitle={`${formatPosition(entry, resultCount)} · ${progress}`}
    >
      {children}
    </StageHeader>
  );
}
