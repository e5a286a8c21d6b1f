import type { PickedDocument } from '@/services/files';
import { exportBackup, importBackup } from '@/state/backup';
import type { Stores } from '@/state/stores';

import type { FakeServices } from '../fakes/services';

export function createTextDocument(text: string): PickedDocument {
  return { sizeBytes: text.length, readText: async () => text };
}

/** Exports a backup and returns the content of the shared file. */
export async function exportBackupText(stores: Stores, services: FakeServices): Promise<string> {
  services.files.clearTemporaryFiles();
  await exportBackup(stores, services);
  const [{ fileUri }] = services.systemShare.sharedFiles.slice(-1);
  return String(services.files.temporaryFiles.get(fileUri));
}

export function importBackupText(stores: Stores, text: string): ReturnType<typeof importBackup> {
  return importBackup(stores, createTextDocument(text));
}
