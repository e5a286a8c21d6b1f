import { LESSON_CHAPTERS } from './catalog';
import type { Lesson } from './types';

/** In teaching order. */
export const LESSONS: readonly Lesson[] = LESSON_CHAPTERS.flatMap((chapter) => chapter.lessons);

interface LessonProgress {
  readonly learnedCount: number;
  /** The first unlearned lesson after the latest learned one, else the first that was skipped. */
  readonly nextLesson: Lesson | undefined;
}

export function computeLessonProgress(learnedIds: readonly string[]): LessonProgress {
  const learnedFlags = LESSONS.map((lesson) => learnedIds.includes(lesson.id));
  return {
    learnedCount: learnedFlags.filter(Boolean).length,
    nextLesson: LESSONS[learnedFlags.lastIndexOf(true) + 1] ?? LESSONS[learnedFlags.indexOf(false)],
  };
}
