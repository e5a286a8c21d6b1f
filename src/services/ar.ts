import type { ComponentType, Ref } from 'react';

/** `'unavailable'` is also the state while a session starts. */
export type ArTracking = 'normal' | 'excessive-motion' | 'insufficient-features' | 'unavailable';

export interface ArImage {
  /** A `file://` URI. The caller owns the file. */
  readonly fileUri: string;
  readonly format: 'png' | 'jpeg';
}

export interface ArViewHandle {
  /** Writes the camera image with the model in it. */
  captureImage(): Promise<ArImage>;
}

export interface ArSceneProps {
  /** A file from `exportGlb`. A new URI replaces the model and keeps its position. */
  modelUri: string | null;
  modelScale: number;
  /** False shows the detected surfaces. True shows the model where the user last tapped one. */
  isPlaced: boolean;
  /** Must be false until `onModelLoad` has reported the current `modelUri`. */
  isPlaying: boolean;
  onTrackingChange(tracking: ArTracking): void;
  onSurfaceChange(hasSurface: boolean): void;
  onPlace(): void;
  /** May be followed by `onModelError` for the same file. */
  onModelLoad(): void;
  onModelError(): void;
  /** Called each time the looping clip starts from its first frame. */
  onClipStart(): void;
}

export interface ArViewProps extends ArSceneProps {
  ref: Ref<ArViewHandle>;
}

/** The platform's augmented reality framework. */
export interface ArService {
  /** Never rejects. */
  checkSupport(): Promise<boolean>;
  /** Returns the last result of `checkSupport`, or false before the first. */
  getCachedSupport(): boolean;
  /** Shows the system prompt if it may still be shown. Resolves with whether access is granted. */
  requestCameraPermission(): Promise<boolean>;
  /** Never shows the prompt. */
  checkCameraPermission(): Promise<boolean>;
  /** Opens the system page on which the user can grant a denied permission. */
  openSettings(): Promise<void>;
  /** Fills its parent and runs the camera while mounted. Requires support and the permission. */
  ArView: ComponentType<ArViewProps>;
}
