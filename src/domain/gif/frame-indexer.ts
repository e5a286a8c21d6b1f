import type { Palette } from 'gifenc';

/** A 4 × 4 Bayer matrix. The pattern is fixed, so a still pixel has the same index in each frame. */
const DITHER_MATRIX = [0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5];

/** In channel values; about the distance between palette entries along a gradient. */
const DITHER_RANGE = 8;

const DITHER_OFFSETS = DITHER_MATRIX.map((rank) =>
  Math.round(((rank + 0.5) / DITHER_MATRIX.length - 0.5) * DITHER_RANGE),
);

const UNKNOWN_INDEX = 255;

/** Returns the 6-bit level of an 8-bit channel value that dithering may have put out of range. */
function reduceChannel(value: number): number {
  if (value < 0) return 0;
  return value > 255 ? 63 : value >> 2;
}

function findNearestIndex(palette: Palette, red: number, green: number, blue: number): number {
  let nearestIndex = 0;
  let nearestDistance = Infinity;
  for (let index = 0; index < palette.length; index++) {
    const color = palette[index];
    const greenDistance = (color[1] - green) * (color[1] - green);
    if (greenDistance >= nearestDistance) continue;
    const redDelta = color[0] - red;
    const blueDelta = color[2] - blue;
    const distance = greenDistance + redDelta * redDelta + blueDelta * blueDelta;
    if (distance < nearestDistance) {
      nearestDistance = distance;
      nearestIndex = index;
    }
  }
  return nearestIndex;
}

/** Returns a function from a little-endian RGBA pixel and its position to a dithered index. */
function createColorMapper(palette: Palette): (pixel: number, x: number, y: number) => number {
  const indicesByColor = new Uint8Array(1 << 18).fill(UNKNOWN_INDEX);
  return (pixel, x, y) => {
    const offset = DITHER_OFFSETS[((y & 3) << 2) | (x & 3)];
    const red = reduceChannel((pixel & 0xff) + offset);
    const green = reduceChannel(((pixel >> 8) & 0xff) + offset);
    const blue = reduceChannel(((pixel >> 16) & 0xff) + offset);
    const key = (red << 12) | (green << 6) | blue;
    if (indicesByColor[key] === UNKNOWN_INDEX) {
      // The center of a level's four channel values.
      indicesByColor[key] = findNearestIndex(
        palette,
        red * 4 + 1.5,
        green * 4 + 1.5,
        blue * 4 + 1.5,
      );
    }
    return indicesByColor[key];
  };
}

/**
 * Returns a function that converts consecutive opaque frames to palette indices. A pixel whose
 * index has not changed becomes `palette.length`, the transparent index, which compresses well.
 * `palette` has at most 255 entries. The result is overwritten by the next call.
 */
export function createFrameIndexer(
  palette: Palette,
  width: number,
  height: number,
): (pixels: Int32Array) => Uint8Array {
  const mapColor = createColorMapper(palette);
  const previousPixels = new Int32Array(width * height);
  const visibleIndices = new Uint8Array(width * height).fill(palette.length);
  const frameIndices = new Uint8Array(width * height);

  return (pixels) => {
    frameIndices.fill(palette.length);
    for (let offset = 0, pixelCount = pixels.length; offset < pixelCount; offset++) {
      if (pixels[offset] === previousPixels[offset]) continue;
      const index = mapColor(pixels[offset], offset % width, (offset / width) | 0);
      if (index !== visibleIndices[offset]) {
        visibleIndices[offset] = index;
        frameIndices[offset] = index;
      }
    }
    previousPixels.set(pixels);
    return frameIndices;
  };
}
