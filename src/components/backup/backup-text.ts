import { formatCount } from '@/domain/text';
import type { BackupError, ImportSummary } from '@/state/backup';
import { MAX_BACKUP_MEGABYTES } from '@/storage/backup-file';

export interface BackupReport {
  isError: boolean;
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
    'Backups have to wait until everything on this device has loaded. Nothing was changed.',
  ],
  'storage-unwritable': [
    'The import is not saved yet',
    'This device may be out of space. Free some up and import the file again.',
  ],
  'share-failed': [
    'The backup was not exported',
    'Check that this device has free space, then try again.',
  ],
};

export function describeBackupError(error: BackupError): BackupReport {
  const [title, message] = ERROR_TEXTS[error];
  return { isError: true, title, message, changes: [] };
}

export function describeImport(summary: ImportSummary): BackupReport {
  const countsByNoun = {
    favourite: summary.favoriteCount,
    workout: summary.workoutCount,
    'learned lesson': summary.lessonCount,
  };
  const changes = Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => `${formatCount(count, noun)} added`)
    .concat(summary.hasChangedSettings ? 'Settings restored' : []);
  const [title, message] =
    changes.length === 0
      ? ['Nothing new to add', 'Everything in that backup is already here.']
      : ['Backup imported', 'The favourites and workouts you already had are unchanged.'];
  return { isError: false, title, message, changes };
}
