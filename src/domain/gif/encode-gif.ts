import { GIFEncoder, type Palette, quantize } from 'gifenc';

import { createFrameIndexer } from './frame-indexer';
import type { GifTiming } from './timing';

/** One of GIF's 256 indices is reserved for transparency. */
const MAX_COLOR_COUNT = 255;
const PALETTE_FRAME_COUNT = 4;
/** A prime, so that the sampled pixels do not form columns. */
const PALETTE_PIXEL_STRIDE = 23;
/** The first frame maps every pixel with an empty color cache, so it takes several steps. */
const FIRST_FRAME_ROWS_PER_STEP = 100;
/** The GIF disposal method that draws the next frame over this one. */
const KEEP_FRAME = 1;

interface GifSource extends GifTiming {
  readonly width: number;
  readonly height: number;
  /** Returns opaque RGBA with the top row first. The buffer may be reused. */
  readFrame(frameIndex: number): Uint8Array;
}

function readPackedFrame(source: GifSource, frameIndex: number): Int32Array {
  const { buffer, byteOffset } = source.readFrame(frameIndex);
  return new Int32Array(buffer, byteOffset, source.width * source.height);
}

/** One palette serves every frame, so that still areas do not flicker. */
function* buildPalette(source: GifSource): Generator<number, Palette> {
  const samples: number[] = [];
  for (let sampleIndex = 0; sampleIndex < PALETTE_FRAME_COUNT; sampleIndex++) {
    const frameIndex = Math.floor((sampleIndex * source.frameCount) / PALETTE_FRAME_COUNT);
    const pixels = readPackedFrame(source, frameIndex);
    for (let offset = sampleIndex; offset < pixels.length; offset += PALETTE_PIXEL_STRIDE) {
      samples.push(pixels[offset]);
    }
    yield 0;
  }
  return quantize(new Uint8Array(new Int32Array(samples).buffer), MAX_COLOR_COUNT);
}

/**
 * Encodes a GIF that loops indefinitely. It yields the progress, from 0 to 1, between steps, so that
 * the caller can stay responsive or cancel.
 */
export function* encodeGif(source: GifSource): Generator<number, Uint8Array> {
  const { width, height, frameCount, frameDelayMs } = source;
  const palette = yield* buildPalette(source);
  const { frameIndices, indexRows } = createFrameIndexer(palette, width, height);
  const encoder = GIFEncoder();

  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const pixels = readPackedFrame(source, frameIndex);
    const rowsPerStep = frameIndex === 0 ? FIRST_FRAME_ROWS_PER_STEP : height;
    for (let row = 0; row < height; row += rowsPerStep) {
      yield frameIndex / frameCount;
      indexRows(pixels, row, Math.min(row + rowsPerStep, height));
    }
    encoder.writeFrame(frameIndices, width, height, {
      // The added entry puts the transparent index inside the color table.
      palette: frameIndex === 0 ? [...palette, [0, 0, 0]] : undefined,
      delay: frameDelayMs,
      transparent: frameIndex > 0,
      transparentIndex: palette.length,
      dispose: KEEP_FRAME,
    });
  }
  encoder.finish();
  return encoder.bytesView();
}
