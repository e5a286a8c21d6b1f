import { Color, MathUtils, SRGBColorSpace } from 'three';

import { createDistanceField, drawGlyph, type DistanceField } from './distance-field';
import { createGlyph, DIGIT_HEIGHT, ELLIPSIS, PEN_RADIUS, type Glyph } from './glyphs';

/** RGBA, top row first. */
interface RgbaImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

interface TextOptions {
  centerX: number;
  centerY: number;
  /** The height of a digit. */
  heightPixels: number;
  maxWidthPixels: number;
  /** sRGB hex. */
  color: string;
}

/** Between the centre lines of neighbouring glyphs, in glyph units. */
const GLYPH_SPACING = 2 * PEN_RADIUS + 1.5;
const LINE_HEIGHT = 1.7 * DIGIT_HEIGHT;
const MIN_SHRINK_RATIO = 0.5;

function measureGlyphs(glyphs: Glyph[]): number {
  return glyphs.reduce((width, glyph) => width + glyph.width + GLYPH_SPACING, 0);
}

function truncateGlyphs(glyphs: Glyph[], maxWidth: number): Glyph[] {
  if (measureGlyphs(glyphs) <= maxWidth) return glyphs;
  const ellipsis = createGlyph(ELLIPSIS);
  const overflowIndex = glyphs.findIndex(
    (_, index) => measureGlyphs([...glyphs.slice(0, index + 1), ellipsis]) > maxWidth,
  );
  return [...glyphs.slice(0, overflowIndex), ellipsis];
}

/** A field of even size can be centred on a whole pixel. */
function roundUpToEven(value: number): number {
  return 2 * Math.ceil(value / 2);
}

function rasterizeLine(glyphs: Glyph[], scale: number): DistanceField {
  const field = createDistanceField(
    roundUpToEven(scale * measureGlyphs(glyphs)),
    roundUpToEven(scale * LINE_HEIGHT),
    scale * PEN_RADIUS + 1,
  );
  const baseline = (field.height + scale * DIGIT_HEIGHT) / 2;
  let left = (field.width - scale * (measureGlyphs(glyphs) - GLYPH_SPACING)) / 2;
  for (const glyph of glyphs) {
    drawGlyph(field, glyph, { left, baseline, scale });
    left += scale * (glyph.width + GLYPH_SPACING);
  }
  return field;
}

/**
 * Draws one antialiased line of notation into `image`. Text wider than `maxWidthPixels` shrinks to
 * half its height at most, and then ends in an ellipsis.
 */
export function drawText(image: RgbaImage, text: string, options: TextOptions): void {
  const fullScale = options.heightPixels / (DIGIT_HEIGHT + 2 * PEN_RADIUS);
  const maxWidth = options.maxWidthPixels / (MIN_SHRINK_RATIO * fullScale);
  const glyphs = truncateGlyphs(Array.from(text, createGlyph), maxWidth);
  const scale = Math.min(fullScale, options.maxWidthPixels / measureGlyphs(glyphs));
  const { width, height, distances } = rasterizeLine(glyphs, scale);
  const left = Math.round(options.centerX - width / 2);
  const top = Math.round(options.centerY - height / 2);
  const { r, g, b } = new Color(options.color).getRGB(new Color(), SRGBColorSpace);

  for (let y = Math.max(top, 0); y < Math.min(top + height, image.height); y++) {
    for (let x = Math.max(left, 0); x < Math.min(left + width, image.width); x++) {
      const distance = distances[(y - top) * width + x - left];
      const coverage = Math.min(1, scale * PEN_RADIUS + 0.5 - distance);
      if (coverage <= 0) continue;
      const offset = 4 * (y * image.width + x);
      image.pixels[offset] = blendChannel(image.pixels[offset], r, coverage);
      image.pixels[offset + 1] = blendChannel(image.pixels[offset + 1], g, coverage);
      image.pixels[offset + 2] = blendChannel(image.pixels[offset + 2], b, coverage);
    }
  }
}

function blendChannel(backgroundByte: number, intensity: number, coverage: number): number {
  return Math.round(MathUtils.lerp(backgroundByte, 255 * intensity, coverage));
}
