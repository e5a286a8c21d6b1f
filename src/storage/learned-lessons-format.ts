import * as v from 'valibot';

import { defineListFormat } from './stored-format';

const MAX_LESSON_ID_LENGTH = 64;

export const LessonIdSchema = v.pipe(v.string(), v.maxLength(MAX_LESSON_ID_LENGTH), v.slug());

export const LEARNED_LESSONS_FORMAT = defineListFormat({
  key: 'learned-lessons',
  schema: LessonIdSchema,
});
