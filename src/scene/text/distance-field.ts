import type { Glyph, GlyphPoint } from './glyphs';

/** For each pixel, top row first, the distance in pixels to the nearest stroke's centre line. */
export interface DistanceField {
  width: number;
  height: number;
  /** Distances are capped at this value. */
  maxDistance: number;
  distances: Float32Array;
}

/** The pixel position of a glyph's origin, and the size of a glyph unit in pixels. */
interface GlyphPlacement {
  left: number;
  baseline: number;
  scale: number;
}

export function createDistanceField(
  width: number,
  height: number,
  maxDistance: number,
): DistanceField {
  const distances = new Float32Array(width * height).fill(maxDistance);
  return { width, height, maxDistance, distances };
}

function drawSegment(
  { width, height, maxDistance, distances }: DistanceField,
  [startX, startY]: GlyphPoint,
  [endX, endY]: GlyphPoint,
): void {
  const minColumn = Math.max(0, Math.floor(Math.min(startX, endX) - maxDistance));
  const maxColumn = Math.min(width - 1, Math.max(startX, endX) + maxDistance);
  const minRow = Math.max(0, Math.floor(Math.min(startY, endY) - maxDistance));
  const maxRow = Math.min(height - 1, Math.max(startY, endY) + maxDistance);
  const spanX = endX - startX;
  const spanY = endY - startY;
  const lengthSquared = spanX * spanX + spanY * spanY;

  for (let row = minRow; row <= maxRow; row++) {
    for (let column = minColumn; column <= maxColumn; column++) {
      const x = column + 0.5 - startX;
      const y = row + 0.5 - startY;
      const ratio = Math.max(0, Math.min(1, (x * spanX + y * spanY) / lengthSquared));
      const distance = Math.hypot(x - ratio * spanX, y - ratio * spanY);
      const index = row * width + column;
      if (distance < distances[index]) distances[index] = distance;
    }
  }
}

export function drawGlyph(field: DistanceField, glyph: Glyph, placement: GlyphPlacement): void {
  const { left, baseline, scale } = placement;
  for (const polyline of glyph.polylines) {
    const points = polyline.map(([x, y]): GlyphPoint => [left + scale * x, baseline - scale * y]);
    for (let index = 1; index < points.length; index++) {
      drawSegment(field, points[index - 1], points[index]);
    }
  }
}
