export { createLibrarySettings, findTrick, LESSON_CHAPTERS, TRICKS } from './catalog';
export { searchTricks } from './search';
export { TRICK_LEVELS } from './types';
export type { Lesson, LessonChapter, LibraryPattern, Trick, TrickLevel } from './types';
export { computeLessonProgress, LESSONS } from './lesson-progress';
