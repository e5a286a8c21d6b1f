import { LEARNED_LESSONS_FORMAT } from '@/storage/learned-lessons-format';

import type { PersistedStore } from './persisted-store';
import type { Persistence } from './persistence';

/** The IDs of the lessons that the user has marked as learned. */
export interface LearnedLessonsStore extends PersistedStore<readonly string[]> {
  setLearned(lessonId: string, isLearned: boolean): void;
}

export function createLearnedLessonsStore(persistence: Persistence): LearnedLessonsStore {
  const store = persistence.openStore(LEARNED_LESSONS_FORMAT);
  return {
    ...store,
    setLearned(lessonId, isLearned) {
      void store.updateValue((lessonIds) => {
        const otherIds = lessonIds.filter((id) => id !== lessonId);
        return isLearned ? [...otherIds, lessonId] : otherIds;
      });
    },
  };
}
