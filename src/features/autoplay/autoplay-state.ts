import type { Simulation } from '@/domain/simulation';
import type { Siteswap } from '@/domain/siteswap';

import type { PlaylistEntry } from './playlist';

/** The throws that lead to `nextEntry`, once they are part of the simulation. */
interface Transition {
  readonly throwValues: readonly number[];
  readonly startBeat: number;
  readonly endBeat: number;
}

export interface AutoplayState {
  /** The last entry is playing. */
  readonly history: readonly PlaylistEntry[];
  readonly nextEntry: PlaylistEntry | null;
  /** True until `nextEntry` is found or known not to exist. */
  readonly isSearching: boolean;
  /** `null` until the first result is found. */
  readonly simulation: Simulation | null;
  /** The beat of the playing pattern's first throw. */
  readonly startBeat: number;
  readonly transition: Transition | null;
  readonly isFadingOut: boolean;
}

export const INITIAL_STATE: AutoplayState = {
  history: [],
  nextEntry: null,
  isSearching: true,
  simulation: null,
  startBeat: 0,
  transition: null,
  isFadingOut: false,
};

export function getPlayingEntry({ history }: AutoplayState): PlaylistEntry {
  return history[history.length - 1];
}

/** Returns the transition throws once `beat` has reached them, and otherwise `null`. */
export function getActiveTransitionValues(
  { transition }: AutoplayState,
  beat: number,
): readonly number[] | null {
  const isActive = transition && transition.throwValues.length > 0 && beat >= transition.startBeat;
  return isActive ? transition.throwValues : null;
}

/** A cycle lasts until both hands repeat, which takes two periods when the period is odd. */
export function countCycleBeats(siteswap: Siteswap): number {
  return siteswap.schedule.length;
}
