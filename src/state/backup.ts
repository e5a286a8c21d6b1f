import { shallow } from 'zustand/vanilla/shallow';

import { formatLocalDate, fromPortableWorkout, toPortableWorkout } from '@/domain/workout';
import type { PickedDocument } from '@/services/files';
import type { Services } from '@/services/services';
import {
  type Backup,
  type BackupFileError,
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
} from '@/storage/backup-file';
import { canStoreLists, selectNewFavorites, selectNewRecords } from '@/storage/backup-merge';

import type { Stores } from './stores';

type BackupStores = Pick<
  Stores,
  'favorites' | 'learnedLessons' | 'persistence' | 'preferences' | 'widgets' | 'workouts'
>;

export type BackupError =
  | BackupFileError
  | 'file-too-large'
  | 'file-unreadable'
  | 'too-many-records'
  | 'storage-unreadable'
  | 'storage-unwritable'
  | 'share-failed';

/** What an import added or changed. */
export interface ImportSummary {
  favoriteCount: number;
  workoutCount: number;
  lessonCount: number;
  hasChangedSettings: boolean;
}

type Failure = { ok: false; error: BackupError };
type ImportResult = { ok: true; summary: ImportSummary } | Failure;

/** Resolves `false` when an export would be incomplete or an import could create duplicates. */
async function loadAllData(stores: BackupStores): Promise<boolean> {
  const { favorites, learnedLessons, persistence, preferences, widgets, workouts } = stores;
  await persistence.retryFailures();
  const singleKeyStores = [favorites, learnedLessons, preferences, widgets];
  return (
    singleKeyStores.every((store) => store.getState().loadStatus === 'ready') &&
    workouts.loadAllMonths()
  );
}

/** Writes the backup to a temporary file and offers it in the system share sheet. */
export async function exportBackup(
  stores: BackupStores,
  { clock, files, systemShare }: Pick<Services, 'clock' | 'files' | 'systemShare'>,
): Promise<{ ok: true } | Failure> {
  if (!(await loadAllData(stores))) return { ok: false, error: 'storage-unreadable' };
  const text = serializeBackup({
    favorites: stores.favorites.getState().value,
    workouts: stores.workouts.getState().workouts.map(toPortableWorkout),
    learnedLessons: stores.learnedLessons.getState().value,
    preferences: stores.preferences.getState().value,
    widgetOptions: stores.widgets.getState().value,
  });
  const fileName = `juggling-backup-${formatLocalDate(clock.getCurrentDate())}.json`;
  try {
    // The file remains until the next launch: on Android the receiving app may read it later.
    await systemShare.shareFile(await files.writeTemporaryFile(fileName, text), 'application/json');
    return { ok: true };
  } catch {
    return { ok: false, error: 'share-failed' };
  }
}

/** Merges a backup file into `stores`. Only `storage-unwritable` fails after changing anything. */
export async function importBackup(
  stores: BackupStores,
  file: PickedDocument,
): Promise<ImportResult> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) return { ok: false, error: 'file-too-large' };
  const text = await file.readText().catch(() => null);
  if (text === null) return { ok: false, error: 'file-unreadable' };
  // An Android document provider that does not know the size reports 0.
  if (text.length > MAX_BACKUP_BYTES) return { ok: false, error: 'file-too-large' };
  const result = parseBackup(text);
  if (!result.ok) return result;
  if (!(await loadAllData(stores))) return { ok: false, error: 'storage-unreadable' };
  return mergeBackup(stores, result.backup);
}

async function mergeBackup(stores: BackupStores, backup: Backup): Promise<ImportResult> {
  const favorites = stores.favorites.getState().value;
  const { workouts } = stores.workouts.getState();
  const lessonIds = stores.learnedLessons.getState().value;
  const newFavorites = selectNewFavorites(favorites, backup.favorites);
  const newWorkouts = selectNewRecords(workouts, backup.workouts.map(fromPortableWorkout));
  const newLessonIds = [...new Set(backup.learnedLessons)].filter((id) => !lessonIds.includes(id));
  if (!canStoreLists(favorites.concat(newFavorites), workouts.concat(newWorkouts))) {
    return { ok: false, error: 'too-many-records' };
  }

  const summary = {
    favoriteCount: newFavorites.length,
    workoutCount: newWorkouts.length,
    lessonCount: newLessonIds.length,
    hasChangedSettings:
      !shallow(stores.preferences.getState().value, backup.preferences) ||
      !shallow(stores.widgets.getState().value, backup.widgetOptions),
  };
  await Promise.all([
    stores.favorites.updateValue((value) => value.concat(newFavorites)),
    stores.workouts.addWorkouts(newWorkouts),
    stores.learnedLessons.updateValue((value) => value.concat(newLessonIds)),
    stores.preferences.updateValue(() => backup.preferences),
    stores.widgets.updateValue(() => backup.widgetOptions),
  ]);
  // Also covers the records of an earlier import that are still only in memory.
  const hasWriteFailure = stores.persistence.getState().failure === 'write-failed';
  return hasWriteFailure ? { ok: false, error: 'storage-unwritable' } : { ok: true, summary };
}
