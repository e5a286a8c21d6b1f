import { type FavoriteDraft, getCustomName } from '@/domain/favorites';
import type { Clock } from '@/services/clock';
import { type RecentPattern, RECENTS_FORMAT } from '@/storage/recents-format';

import type { PersistedStore } from '../persisted-store';
import type { Persistence } from '../persistence';

const MAX_RECENT_COUNT = 30;

export interface RecentsStore extends PersistedStore<readonly RecentPattern[]> {
  /** Puts `pattern` first. The entries with its key and with that of `replacedPattern` are removed. */
  recordPattern(pattern: FavoriteDraft, replacedPattern?: FavoriteDraft): void;
  /** Returns the function that undoes the removal, unless the pattern is recorded again first. */
  removePattern(recent: RecentPattern): () => void;
}

/** Tricks share notations and differ in hand style. The name is excluded because it can change. */
export function getRecentKey({ notation, settings }: FavoriteDraft): string {
  return `${notation} ${settings.handStyle}`;
}

export function createRecentsStore(persistence: Persistence, clock: Clock): RecentsStore {
  const store = persistence.openStore(RECENTS_FORMAT);
  return {
    ...store,
    recordPattern(pattern, replacedPattern = pattern) {
      const recent: RecentPattern = {
        notation: pattern.notation,
        name: getCustomName(pattern) ?? undefined,
        settings: pattern.settings,
        viewedAt: clock.getCurrentDate().toISOString(),
      };
      void store.updateValue((recents) => {
        const otherRecents = removeRecent(removeRecent(recents, replacedPattern), pattern);
        return insertRecent(otherRecents, recent, 0);
      });
    },
    removePattern(recent) {
      const index = findRecentIndex(store.getState().value, recent);
      void store.updateValue((recents) => removeRecent(recents, recent));
      return () => {
        void store.updateValue((recents) =>
          findRecentIndex(recents, recent) < 0 ? insertRecent(recents, recent, index) : recents,
        );
      };
    },
  };
}

function insertRecent(
  recents: readonly RecentPattern[],
  recent: RecentPattern,
  index: number,
): RecentPattern[] {
  return [...recents.slice(0, index), recent, ...recents.slice(index)].slice(0, MAX_RECENT_COUNT);
}

function removeRecent(recents: readonly RecentPattern[], pattern: FavoriteDraft): RecentPattern[] {
  return recents.filter((recent) => getRecentKey(recent) !== getRecentKey(pattern));
}

function findRecentIndex(recents: readonly RecentPattern[], recent: RecentPattern): number {
  return recents.map(getRecentKey).indexOf(getRecentKey(recent));
}
