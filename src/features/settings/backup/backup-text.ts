import { formatCount } from '@/domain/text';
import type { BackupError, ImportSummary } from '@/state/backup';
import { MAX_BACKUP_MEGABYTES } from '@/storage/backup-file';

export interface BackupReport {
  title: string;
  message: string;
  /** One line for each kind of data that an import changed. */
  changes: string[];
}

const ERROR_TEXTS: Record<BackupError, [title: string, message: string]> = {
  'not-a-backup': [
    'That file is not a backup',
    'Choose a file exported from this app. Its name starts with “juggling-backup”. Nothing was changed.',
  ],
  damaged: [
    'That backup is damaged',
    'It is incomplete or has been edited. Try exporting it again. Nothing was changed.',
  ],
  'newer-version': [
    'Update the app first',
    'That backup comes from a newer version of the app. Nothing was changed.',
  ],
  'file-too-large': [
    'That file is too large',
    `A backup can be up to ${MAX_BACKUP_MEGABYTES} MB. Nothing was changed.`,
  ],
  'file-unreadable': [
    'The file could not be opened',
    'If it is stored online, download it and try again. Nothing was changed.',
  ],
  'too-many-records': [
    'That backup does not fit',
    'It has more favourites or workouts than the app can hold. Nothing was changed.',
  ],
  'storage-unreadable': [
    'Your data could not be read',
    'Backups have to wait until all your saved data has loaded. Nothing was changed.',
  ],
  'storage-unwritable': [
    'The import is not saved yet',
    'Your phone may be out of space. Free some up and import the file again.',
  ],
  'share-failed': [
    'The backup was not exported',
    'Check that your phone has free space, then try again.',
  ],
};

export function describeBackupError(error: BackupError): BackupReport {
  const [title, message] = ERROR_TEXTS[error];
  return { title, message, changes: [] };
}

function listChanges(summary: ImportSummary): string[] {
  const { favoriteCount, workoutCount, lessonCount, hasChangedSettings } = summary;
  const changes: string[] = [];
  if (favoriteCount > 0) changes.push(`${formatCount(favoriteCount, 'favourite')} added`);
  if (workoutCount > 0) changes.push(`${formatCount(workoutCount, 'workout')} added`);
  if (lessonCount > 0) changes.push(`${formatCount(lessonCount, 'lesson')} marked as learned`);
  if (hasChangedSettings) changes.push('Settings restored');
  return changes;
}

export function describeImport(summary: ImportSummary): BackupReport {
  const changes = listChanges(summary);
  return {
    title: changes.length === 0 ? 'Nothing new to add' : 'Backup imported',
    message: 'The favourites and workouts you already had are unchanged.',
    changes,
  };
}
