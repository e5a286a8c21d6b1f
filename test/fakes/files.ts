import type { Files, PickedDocument } from '@/services/files';

interface FakeFiles extends Files {
  isFailing: boolean;
  /** The result of `pickDocument`; `null` is a cancellation. */
  pickedDocument: PickedDocument | null;
  /** The content of each existing temporary file by URI. */
  readonly temporaryFiles: Map<string, string | Uint8Array>;
}

export function createFakeFiles(): FakeFiles {
  let writeCount = 0;

  const fake: FakeFiles = {
    isFailing: false,
    pickedDocument: null,
    temporaryFiles: new Map(),
    async writeTemporaryFile(fileName, content) {
      throwIfFailing();
      writeCount += 1;
      const fileUri = `file:///temporary/${writeCount}/${fileName}`;
      fake.temporaryFiles.set(fileUri, content);
      return fileUri;
    },
    moveToTemporaryFile(fileName, sourceUri) {
      return fake.writeTemporaryFile(fileName, `content of ${sourceUri}`);
    },
    deleteTemporaryFile(fileUri) {
      fake.temporaryFiles.delete(fileUri);
    },
    clearTemporaryFiles() {
      fake.temporaryFiles.clear();
    },
    async pickDocument() {
      throwIfFailing();
      return fake.pickedDocument;
    },
  };

  function throwIfFailing(): void {
    if (fake.isFailing) {
      throw new Error('The file operation failed because isFailing is true');
    }
  }

  return fake;
}
