import { findExceededLimit } from '@/domain/entitlement';
import { requireSiteswap } from '@/domain/siteswap';

import { computeLessonProgress, LESSONS } from './lesson-progress';

const LESSON_IDS = LESSONS.map((lesson) => lesson.id);

it('starts with the one-ball lesson', () => {
  expect(computeLessonProgress([]).nextLesson.id).toBe('one-ball');
});

it('continues after the latest learned lesson', () => {
  expect(computeLessonProgress([LESSON_IDS[3]]).nextLesson).toBe(LESSONS[4]);
});

it('returns to a skipped lesson when the last one is learned', () => {
  const learnedIds = LESSON_IDS.filter((_, index) => index !== 2);

  expect(computeLessonProgress(learnedIds).nextLesson).toBe(LESSONS[2]);
});

it('has no next lesson when all are learned', () => {
  expect(computeLessonProgress(LESSON_IDS).nextLesson).toBeUndefined();
});

it('does not count an unknown ID', () => {
  expect(computeLessonProgress(['one-ball', 'unknown']).learnedCount).toBe(1);
});

it('keeps every lesson within the free limits', () => {
  const limitedLessons = LESSONS.filter(({ notation }) =>
    findExceededLimit(requireSiteswap(notation), false),
  );

  expect(limitedLessons).toEqual([]);
});
