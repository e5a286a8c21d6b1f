import type { Palette } from 'gifenc';

import { clampValue } from '@/domain/simulation';

/** A 4 × 4 Bayer matrix. The pattern is fixed, so a still pixel has the same index in each frame. */
const DITHER_MATRIX = [0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5];
/** In channel values; about the distance between palette entries along a gradient. */
const DITHER_RANGE = 8;
/** For each cell of `DITHER_MATRIX`, the dithered 6-bit level of every 8-bit channel value. */
const LEVEL_TABLES = DITHER_MATRIX.map((rank) => {
  const offset = Math.round(((rank + 0.5) / DITHER_MATRIX.length - 0.5) * DITHER_RANGE);
  return Uint8Array.from({ length: 256 }, (_, value) => clampValue(value + offset, 0, 255) >> 2);
});
const UNKNOWN_INDEX = 255;

/** Returns the mean of the four channel values that have `level`. */
function getLevelCenter(level: number): number {
  return level * 4 + 1.5;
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
export function createColorMapper(
  palette: Palette,
): (pixel: number, x: number, y: number) => number {
  const indicesByColor = new Uint8Array(1 << 18).fill(UNKNOWN_INDEX);

  return (pixel, x, y) => {
    const levels = LEVEL_TABLES[((y & 3) << 2) | (x & 3)];
    const red = levels[pixel & 0xff];
    const green = levels[(pixel >> 8) & 0xff];
    const blue = levels[(pixel >> 16) & 0xff];
    const key = (red << 12) | (green << 6) | blue;
    const cachedIndex = indicesByColor[key];
    if (cachedIndex !== UNKNOWN_INDEX) return cachedIndex;

    indicesByColor[key] = findNearestIndex(
      palette,
      getLevelCenter(red),
      getLevelCenter(green),
      getLevelCenter(blue),
    );
    return indicesByColor[key];
  };
}
