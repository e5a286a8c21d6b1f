import { createStore } from 'zustand/vanilla';

import type { Files } from '@/services/files';

import type { ReadonlyStore } from './readonly-store';

const MAX_FILE_NAME_NOTATION_LENGTH = 24;

export interface Snapshot {
  readonly fileUri: string;
  readonly format: 'png' | 'jpeg' | 'gif';
}

/**
 * Owns the file that Snapshot Preview shows. The URI is not a route parameter, because a link could
 * then name any file to share or delete.
 */
export interface SnapshotStore extends ReadonlyStore<{ snapshot: Snapshot | null }> {
  /** Takes ownership of the temporary file of `snapshot`, and deletes the previous snapshot's. */
  replaceSnapshot(snapshot: Snapshot | null): void;
  /** Postpones the deletion of `fileUri` until the next launch. */
  retainFile(fileUri: string): void;
}

/** Returns a name that is valid in every file system and URI, such as `juggling-4-2x.gif`. */
export function createSnapshotFileName(notation: string, format: Snapshot['format']): string {
  const parts = notation.slice(0, MAX_FILE_NAME_NOTATION_LENGTH).split(/\W+/).filter(Boolean);
  return `juggling-${parts.join('-')}.${format}`;
}

/** Also deletes the temporary files of earlier launches. */
export function createSnapshotStore(files: Files): SnapshotStore {
  const store = createStore<{ snapshot: Snapshot | null }>(() => ({ snapshot: null }));
  const retainedUris = new Set<string>();
  files.clearTemporaryFiles();
  return {
    ...store,
    replaceSnapshot(snapshot) {
      const previousUri = store.getState().snapshot?.fileUri;
      store.setState({ snapshot });
      if (previousUri && !retainedUris.has(previousUri)) files.deleteTemporaryFile(previousUri);
    },
    retainFile(fileUri) {
      retainedUris.add(fileUri);
    },
  };
}
