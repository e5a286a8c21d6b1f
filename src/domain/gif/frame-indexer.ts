import type { Palette } from 'gifenc';

import { createColorMapper } from './color-mapper';

/** Converts consecutive opaque frames to palette indices. */
interface FrameIndexer {
  /** An unchanged pixel has the transparent index, `palette.length`, which compresses well. */
  readonly frameIndices: Uint8Array;
  /** Overwrites the rows in `[startRow, endRow)` of `frameIndices`. Call it once per row and frame. */
  indexRows(pixels: Int32Array, startRow: number, endRow: number): void;
}

/** `palette` has at most 255 entries. */
export function createFrameIndexer(palette: Palette, width: number, height: number): FrameIndexer {
  const mapColor = createColorMapper(palette);
  const previousPixels = new Int32Array(width * height);
  const visibleIndices = new Uint8Array(width * height).fill(palette.length);
  const frameIndices = new Uint8Array(width * height);

  function indexRows(pixels: Int32Array, startRow: number, endRow: number): void {
    frameIndices.fill(palette.length, startRow * width, endRow * width);
    for (let row = startRow; row < endRow; row++) {
      const startOffset = row * width;
      const endOffset = startOffset + width;
      for (let offset = startOffset; offset < endOffset; offset++) {
        const pixel = pixels[offset];
        if (pixel === previousPixels[offset]) continue;
        previousPixels[offset] = pixel;
        const index = mapColor(pixel, offset - startOffset, row);
        if (index === visibleIndices[offset]) continue;
        visibleIndices[offset] = index;
        frameIndices[offset] = index;
      }
    }
  }

  return { frameIndices, indexRows };
}
