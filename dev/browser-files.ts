import type { Files, PickedDocument } from '@/services/files';

const MIME_TYPES_BY_EXTENSION: Record<string, string> = {
  gif: 'image/gif',
  jpeg: 'image/jpeg',
  png: 'image/png',
};

/** Returns a blob URL whose fragment is `fileName`, which browsers ignore when they load it. */
function createFileUrl(fileName: string, content: BlobPart): string {
  const type = MIME_TYPES_BY_EXTENSION[fileName.slice(fileName.lastIndexOf('.') + 1)];
  return `${URL.createObjectURL(new Blob([content], { type }))}#${fileName}`;
}

function pickDocument(): Promise<PickedDocument | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.item(0);
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

/** Stands in for expo-file-system in the browser preview, with blobs as temporary files. */
export function createBrowserFiles(): Files {
  return {
    writeTemporaryFile: async (fileName, content) => createFileUrl(fileName, content.slice()),
    async moveToTemporaryFile(fileName, sourceUri) {
      const response = await fetch(sourceUri);
      return createFileUrl(fileName, await response.blob());
    },
    deleteTemporaryFile: (fileUri) => URL.revokeObjectURL(fileUri.split('#')[0]),
    // Blob URLs do not outlive the page.
    clearTemporaryFiles() {},
    pickDocument,
  };
}
