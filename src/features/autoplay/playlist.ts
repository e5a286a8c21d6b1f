import { requireSiteswap, type Siteswap } from '@/domain/siteswap';
import type { ResultCountStore } from '@/state/generator/result-count-store';
import type { ResultListStore } from '@/state/generator/result-list-store';

export interface PlaylistEntry {
  readonly siteswap: Siteswap;
  /** True for a random draw, whose position in the list of results is unknown. */
  readonly isShuffled: boolean;
  /** The index in the list of results at which playing in order continues. */
  readonly nextResultIndex: number;
}

export interface Playlist {
  /**
   * Resolves with the entry that follows `history`, or with `null` when there is no other result.
   * It first cancels the search of an earlier call, whose promise then never settles.
   */
  findNextEntry(
    history: readonly PlaylistEntry[],
    isShuffled: boolean,
  ): Promise<PlaylistEntry | null>;
  cancelSearch(): void;
}

/** Plays the results of one query endlessly: in order with a wrap-around, or shuffled. */
export function createPlaylist(listStore: ResultListStore, countStore: ResultCountStore): Playlist {
  let cancelLoading: (() => void) | undefined;

  /** Excludes the last `count - 1` entries of `history`, so that one result always remains. */
  function drawUnplayedNotation(history: readonly PlaylistEntry[]): string | null {
    const { count } = countStore.getState();
    if (count < 2) return null;
    const recentNotations = new Set(
      history.slice(1 - count).map(({ siteswap }) => siteswap.notation),
    );
    let notation = countStore.drawNotation();
    while (notation && recentNotations.has(notation)) notation = countStore.drawNotation();
    return notation;
  }

  function getListedEntry(requestedIndex: number): PlaylistEntry | null {
    const { notations } = listStore.getState();
    if (requestedIndex >= notations.length && notations.length < 2) return null;
    const index = requestedIndex % notations.length;
    return {
      siteswap: requireSiteswap(notations[index]),
      isShuffled: false,
      nextResultIndex: index + 1,
    };
  }

  return {
    async findNextEntry(history, isShuffled) {
      cancelLoading?.();
      const nextResultIndex = history.at(-1)?.nextResultIndex ?? 0;
      const notation = isShuffled ? drawUnplayedNotation(history) : null;
      if (notation) return { siteswap: requireSiteswap(notation), isShuffled, nextResultIndex };
      await new Promise<void>((resolve) => {
        cancelLoading = listStore.loadResults(nextResultIndex + 1, resolve);
      });
      return getListedEntry(nextResultIndex);
    },
    cancelSearch: () => cancelLoading?.(),
  };
}
