export type PhotoSaveResult = 'saved' | 'denied';

/** Add-only access to the device's photo library. */
export interface PhotoLibrary {
  /** Requests permission if needed, then copies the image at `fileUri`. Rejects if that fails. */
  saveImage(fileUri: string): Promise<PhotoSaveResult>;
  /** Opens the system page on which the user can grant a denied permission. */
  openSettings(): Promise<void>;
}
