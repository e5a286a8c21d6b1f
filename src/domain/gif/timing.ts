/** A longer loop would have fewer than about five frames a beat. */
export const MAX_GIF_BEAT_COUNT = 64;

/** Bounds the export time and the file size. */
const MAX_FRAME_COUNT = 300;

/** GIF stores delays in hundredths of a second. */
const DELAY_UNIT_MS = 10;
const MIN_FRAME_DELAY_MS = 30;

export interface GifTiming {
  readonly frameCount: number;
  readonly frameDelayMs: number;
}

/** Divides a loop into equal frames whose total is within half a frame of `durationMs`. */
export function computeGifTiming(durationMs: number): GifTiming {
  const frameDelayMs = Math.max(
    MIN_FRAME_DELAY_MS,
    Math.ceil(durationMs / MAX_FRAME_COUNT / DELAY_UNIT_MS) * DELAY_UNIT_MS,
  );
  return { frameCount: Math.round(durationMs / frameDelayMs), frameDelayMs };
}
