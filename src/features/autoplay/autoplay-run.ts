import { createStore } from 'zustand/vanilla';

import type { BeatClock } from '@/components/player/use-beat-clock';
import { ANTICIPATION_BEATS, appendPattern, type Simulation } from '@/domain/simulation';
import { findTransition, type Siteswap } from '@/domain/siteswap';
import type { ReadonlyStore } from '@/state/readonly-store';
import type { AutoplayOptions } from '@/storage/generator-formats';

import {
  type AutoplayState,
  countCycleBeats,
  getPlayingEntry,
  INITIAL_STATE,
} from './autoplay-state';
import type { Playlist, PlaylistEntry } from './playlist';

export const FADE_DURATION_MS = 200;
/** The fade starts a render later than this timer, and must end before the pattern changes. */
export const REPLACEMENT_DELAY_MS = FADE_DURATION_MS + 100;
const MAX_HISTORY_LENGTH = 100;
/** A transition is planned during the last beat in which the hands can still adapt to it. */
const PLANNING_BEATS = ANTICIPATION_BEATS + 1;

type RunClock = Pick<BeatClock, 'seekToBeat' | 'subscribe'>;

export interface AutoplayRun extends ReadonlyStore<AutoplayState> {
  /** Returns a function that stops searching and cancels a fade. */
  startRun(): () => void;
  /** Changes patterns as `clock` advances. Returns a function that disconnects it. */
  connectClock(clock: RunClock): () => void;
  playNext(): void;
  playPrevious(): void;
}

interface AutoplayInput {
  playlist: Playlist;
  options: ReadonlyStore<{ value: AutoplayOptions }>;
  /** True when all results are vanilla, so that throws can join them. Others change in a fade. */
  isContinuous: boolean;
  simulatePattern(siteswap: Siteswap): Simulation;
}

export function createAutoplayRun({
  playlist,
  options,
  isContinuous,
  simulatePattern,
}: AutoplayInput): AutoplayRun {
  const store = createStore(() => INITIAL_STATE);
  let connectedClock: RunClock | undefined;
  let latestRequest: Promise<PlaylistEntry | null> | undefined;
  let fadeTimeoutId: ReturnType<typeof setTimeout> | undefined;

  async function requestNextEntry(): Promise<void> {
    const { history } = store.getState();
    store.setState({ nextEntry: null, isSearching: true });
    const request = playlist.findNextEntry(history, options.getState().value.isShuffled);
    latestRequest = request;
    const nextEntry = await request;
    if (request !== latestRequest) return;
    if (history.length === 0 && nextEntry) fadeToLastEntry([nextEntry]);
    else store.setState({ nextEntry, isSearching: false });
  }

  function setHistory(history: readonly PlaylistEntry[], startBeat: number): void {
    store.setState({ history: history.slice(-MAX_HISTORY_LENGTH), startBeat, transition: null });
    void requestNextEntry();
  }

  /** Starts the last entry of `history` from beat 0, after the scene has faded out. */
  function fadeToLastEntry(history: readonly PlaylistEntry[]): void {
    function replaceSimulation(): void {
      connectedClock?.seekToBeat(0);
      const { siteswap } = getPlayingEntry(store.getState());
      store.setState({ simulation: simulatePattern(siteswap), isFadingOut: false });
    }
    setHistory(history, 0);
    if (store.getState().simulation === null) return replaceSimulation();
    store.setState({ isFadingOut: true });
    clearTimeout(fadeTimeoutId);
    fadeTimeoutId = setTimeout(replaceSimulation, REPLACEMENT_DELAY_MS);
  }

  function playNext(): void {
    const { history, nextEntry } = store.getState();
    if (nextEntry) fadeToLastEntry([...history, nextEntry]);
  }

  function playPrevious(): void {
    const { history } = store.getState();
    if (history.length > 1) fadeToLastEntry(history.slice(0, -1));
  }

  function handleBeat(beat: number): void {
    const { history, nextEntry, simulation, startBeat, transition, isFadingOut } = store.getState();
    if (!simulation || !nextEntry || isFadingOut) return;
    if (transition) {
      if (beat >= transition.endBeat) setHistory([...history, nextEntry], transition.endBeat);
      return;
    }
    const { cycleCount } = options.getState().value;
    const endBeat = startBeat + cycleCount * countCycleBeats(simulation.siteswap);
    if (isContinuous && beat > endBeat - PLANNING_BEATS) {
      store.setState(planTransition(simulation, nextEntry.siteswap, beat));
    } else if (beat >= endBeat) {
      playNext();
    }
  }

  function startRun(): () => void {
    const unsubscribe = options.subscribe(({ value }, previous) => {
      const hasOrderChanged = value.isShuffled !== previous.value.isShuffled;
      if (hasOrderChanged && !store.getState().transition) void requestNextEntry();
    });
    void requestNextEntry();
    return () => {
      unsubscribe();
      playlist.cancelSearch();
      clearTimeout(fadeTimeoutId);
    };
  }

  function connectClock(clock: RunClock): () => void {
    connectedClock = clock;
    return clock.subscribe(handleBeat);
  }

  return { ...store, startRun, connectClock, playNext, playPrevious };
}

function planTransition(
  currentSimulation: Simulation,
  siteswap: Siteswap,
  beat: number,
): Pick<AutoplayState, 'simulation' | 'transition'> {
  const { simulation, transitionBeat, startBeat } = appendPattern(
    currentSimulation,
    siteswap,
    beat,
  );
  const throwValues = findTransition(currentSimulation.siteswap, siteswap);
  return { simulation, transition: { throwValues, startBeat: transitionBeat, endBeat: startBeat } };
}
