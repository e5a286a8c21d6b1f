import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from '@/services/files';

const TEMPORARY_DIRECTORY_NAME = 'temporary';

export function createFiles(): Files {
  return {
    async writeTemporaryFile(fileName, content) {
      const file = allocateTemporaryFile(fileName);
      file.write(content);
      return file.uri;
    },
    async moveToTemporaryFile(fileName, sourceUri) {
      const file = allocateTemporaryFile(fileName);
      await new File(sourceUri).move(file);
      return file.uri;
    },
    deleteTemporaryFile(fileUri) {
      deleteIgnoringErrors(new File(fileUri));
    },
    clearTemporaryFiles() {
      deleteIgnoringErrors(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME));
    },
    async pickDocument() {
      // Android would copy the whole file before the caller can check its size. iOS always copies
      // it, to a directory that the system purges.
      const result = await getDocumentAsync({ copyToCacheDirectory: false });
      if (result.canceled) return null;
      const file = new File(result.assets[0].uri);
      return { sizeBytes: file.size, readText: () => file.text() };
    },
  };
}

/** Creates a directory for the file alone, so that equal file names never collide. */
function allocateTemporaryFile(fileName: string): File {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

function deleteIgnoringErrors(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {
    // The entry does not exist, or it stays in the cache until the next launch.
  }
}
