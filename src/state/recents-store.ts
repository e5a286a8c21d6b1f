import type { FavoriteDraft } from '@/domain/favorites';
import { getCustomName } from '@/domain/sharing';
import type { Clock } from '@/services/clock';
import { type RecentPattern, RECENTS_FORMAT } from '@/storage/recents-format';

import type { PersistedStore } from './persisted-store';
import type { Persistence } from './persistence';

const MAX_RECENT_COUNT = 30;

export interface RecentsStore extends PersistedStore<readonly RecentPattern[]> {
  /** Puts `pattern` first, in place of the entry with the same notation and name. */
  recordPattern(pattern: FavoriteDraft): void;
  /** Returns the function that undoes the removal, unless the pattern is recorded again first. */
  removePattern(recent: RecentPattern): () => void;
}

/** Named tricks share notations, so the name is part of an entry's identity. */
export function getRecentKey({ notation, name = '' }: RecentPattern): string {
  return `${notation} ${name}`;
}

export function createRecentsStore(persistence: Persistence, clock: Clock): RecentsStore {
  const store = persistence.openStore(RECENTS_FORMAT);
  return {
    ...store,
    recordPattern(pattern) {
      const recent: RecentPattern = {
        notation: pattern.notation,
        name: getCustomName(pattern) ?? undefined,
        settings: pattern.settings,
        viewedAt: clock.getCurrentDate().toISOString(),
      };
      void store.updateValue((recents) => insertRecent(removeRecent(recents, recent), recent, 0));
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

function removeRecent(recents: readonly RecentPattern[], recent: RecentPattern): RecentPattern[] {
  return recents.filter((other) => getRecentKey(other) !== getRecentKey(recent));
}

function findRecentIndex(recents: readonly RecentPattern[], recent: RecentPattern): number {
  return recents.map(getRecentKey).indexOf(getRecentKey(recent));
}
