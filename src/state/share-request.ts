import type { FavoriteDraft } from '@/domain/favorites';
import type { StageRenderer } from '@/scene';

/** Exclusive use of a live view's renderer. The view does not draw until `stopRecording`. */
export interface SceneRecording extends Pick<StageRenderer, 'readFramePixels'> {
  stopRecording(): void;
}

/** The 3D view behind the share sheet. */
export interface SharedScene {
  /** Playback speed, which a GIF keeps. */
  readonly speed: number;
  /** The displayed object colors, which differ from the settings when coloring by orbit. */
  readonly colors: readonly string[];
  takeSnapshot(): void;
  /** `colors` replaces the object colors until the recording stops. */
  startRecording(colors: readonly string[]): SceneRecording;
}

/** The content of the share sheet. Without `scene` it offers no snapshot or GIF. */
export interface ShareRequest {
  readonly pattern: FavoriteDraft;
  readonly scene?: SharedScene;
}
