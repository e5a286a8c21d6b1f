import { millisecondsInMinute } from 'date-fns/constants';

import type { FavoriteDraft } from '@/domain/favorites';
import { computeGifTiming, encodeGif, MAX_GIF_BEAT_COUNT } from '@/domain/gif';
import { findClosedLoop } from '@/domain/simulation';
import { requireSiteswap } from '@/domain/siteswap';
import { drawText } from '@/scene';
import type { SharedScene } from '@/state/share-request';
import { COLORS } from '@/theme/colors';

export const GIF_SIZE = { width: 400, height: 500 };
const SCENE_INSETS = { top: 60, right: 0, bottom: 0, left: 0 };
const CAPTION_STYLE = {
  centerX: GIF_SIZE.width / 2,
  centerY: 36,
  heightPixels: 26,
  maxWidthPixels: GIF_SIZE.width - 40,
  color: COLORS.dark.textPrimary,
};

/**
 * Records one closed loop of `scene`, yielding the progress from 0 to 1 between steps. Returns
 * `null` when the shortest loop exceeds `MAX_GIF_BEAT_COUNT`.
 */
export function* renderGif(
  { notation, settings }: FavoriteDraft,
  scene: Omit<SharedScene, 'takeSnapshot'>,
): Generator<number, Uint8Array | null> {
  const displayedSettings = { ...settings, colors: [...scene.colors] };
  const loop = findClosedLoop(requireSiteswap(notation), displayedSettings, MAX_GIF_BEAT_COUNT);
  if (loop.beatCount > MAX_GIF_BEAT_COUNT) return null;
  const beatDurationMs = millisecondsInMinute / (settings.bpm * scene.speed);
  const timing = computeGifTiming(loop.beatCount * beatDurationMs);
  const recording = scene.startRecording(loop.colors);

  function readFrame(frameIndex: number): Uint8Array {
    const beat = (frameIndex * loop.beatCount) / timing.frameCount;
    const pixels = recording.readFramePixels(beat, GIF_SIZE, SCENE_INSETS);
    drawText({ pixels, ...GIF_SIZE }, notation, CAPTION_STYLE);
    return pixels;
  }

  try {
    return yield* encodeGif({ ...GIF_SIZE, ...timing, readFrame });
  } finally {
    recording.stopRecording();
  }
}
