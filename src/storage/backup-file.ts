import * as v from 'valibot';

import { FavoriteSchema } from '@/domain/favorites';
import { WidgetOptionsSchema } from '@/domain/widgets';
import { PortableWorkoutSchema } from '@/domain/workout';

import { LessonIdSchema } from './learned-lessons-format';
import { PreferencesSchema } from './preferences-format';

export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const FORMAT_NAME = 'juggling-patterns-backup';
const FORMAT_VERSION = 1;
const MAX_LESSON_COUNT = 1000;

const HeaderSchema = v.object({ format: v.literal(FORMAT_NAME), version: v.number() });

/** Unknown fields are dropped at every level, so a file cannot carry Pro or a health sample ID. */
const BackupSchema = v.object({
  favorites: v.pipe(v.array(FavoriteSchema), v.readonly()),
  workouts: v.pipe(v.array(PortableWorkoutSchema), v.readonly()),
  learnedLessons: v.pipe(v.array(LessonIdSchema), v.maxLength(MAX_LESSON_COUNT), v.readonly()),
  preferences: PreferencesSchema,
  widgetOptions: WidgetOptionsSchema,
});

// `trim` also removes the byte order mark that some editors add.
const JsonSchema = v.pipe(v.string(), v.trim(), v.parseJson());

export type Backup = v.InferOutput<typeof BackupSchema>;

export type BackupFileError = 'not-a-backup' | 'damaged' | 'newer-version';

type ParseResult = { ok: true; backup: Backup } | { ok: false; error: BackupFileError };

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, ...backup });
}

/** One invalid record rejects the whole file, so that an import is never silently partial. */
export function parseBackup(text: string): ParseResult {
  const json = v.safeParse(JsonSchema, text);
  if (!json.success || !v.is(HeaderSchema, json.output)) {
    return { ok: false, error: text.includes(FORMAT_NAME) ? 'damaged' : 'not-a-backup' };
  }
  const { version } = json.output;
  if (version !== FORMAT_VERSION) {
    return { ok: false, error: version > FORMAT_VERSION ? 'newer-version' : 'damaged' };
  }
  const result = v.safeParse(BackupSchema, json.output, { abortEarly: true });
  return result.success ? { ok: true, backup: result.output } : { ok: false, error: 'damaged' };
}
