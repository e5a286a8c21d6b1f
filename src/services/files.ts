/** A file that the user chose. Nothing is read until `readText`, so check `sizeBytes` first. */
export interface PickedDocument {
  readonly sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

/**
 * Temporary files and the document picker. Each temporary file has a unique `file://` URI that
 * ends in its `fileName`, which is the name that other apps show.
 */
export interface Files {
  writeTemporaryFile(fileName: string, content: string | Uint8Array): Promise<string>;
  /** Moves a file that a native library wrote to a new temporary file. */
  moveToTemporaryFile(fileName: string, sourceUri: string): Promise<string>;
  /** Never throws: `clearTemporaryFiles` removes a file that could not be deleted. */
  deleteTemporaryFile(fileUri: string): void;
  /** Removes what earlier launches left. Call it before the first write. Never throws. */
  clearTemporaryFiles(): void;
  /** Resolves `null` when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
