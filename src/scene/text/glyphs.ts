export type GlyphPoint = [x: number, y: number];

/** An elliptical arc from `startDegrees` to `endDegrees`, counter-clockwise from +x. */
type Arc = [
  centerX: number,
  centerY: number,
  radiusX: number,
  radiusY: number,
  startDegrees: number,
  endDegrees: number,
];

/** One movement of a round pen through points and arcs. */
type Stroke = (GlyphPoint | Arc)[];

/** Glyph units: the baseline is at y = 0 and the top of a digit at y = 10. */
export const DIGIT_HEIGHT = 10;
export const PEN_RADIUS = 0.95;
export const ELLIPSIS = '…';

const ARC_STEP_DEGREES = 20;

// prettier-ignore
const GLYPH_STROKES: Record<string, Stroke[]> = {
  '0': [[[3, 6.6, 3, 3.4, 0, 180], [3, 3.4, 3, 3.4, 180, 360], [6, 6.6]]],
  '1': [[[0, 7.6], [3, 10], [3, 0]]],
  '2': [[[3, 7.2, 2.8, 2.8, 170, -40], [0.2, 0], [6, 0]]],
  '3': [[[0.5, 10], [5.5, 10], [2.9, 3.1, 3.1, 3.1, 100, -160]]],
  '4': [[[4.8, 0], [4.8, 10], [0, 2.8], [6.6, 2.8]]],
  '5': [[[5.4, 10], [1, 10], [2.8, 3.2, 3.2, 3.2, 135, -150]]],
  '6': [[[3.9, 10], [3.1, 3.1, 3.1, 3.1, 148, 508]]],
  '7': [[[0, 10], [6, 10], [2, 0]]],
  '8': [[[3, 7.7, 2.5, 2.3, 0, 360]], [[3, 2.7, 3, 2.7, 0, 360]]],
  '9': [[[2.3, 0], [3.1, 6.9, 3.1, 3.1, -32, 328]]],
  a: [[[3, 3.6, 3, 3.6, 0, 360]], [[6, 7.2], [6, 0]]],
  b: [[[3, 3.6, 3, 3.6, 0, 360]], [[0, 10.4], [0, 0]]],
  c: [[[3.2, 3.6, 3.2, 3.6, 45, 315]]],
  d: [[[3, 3.6, 3, 3.6, 0, 360]], [[6, 10.4], [6, 0]]],
  e: [[[0.2, 3.7], [3.1, 3.6, 3.1, 3.6, 2, 318]]],
  f: [[[1.6, 0], [3.9, 8.2, 2.3, 2.2, 180, 70]], [[0, 6.4], [4.4, 6.4]]],
  x: [[[0, 0], [5.4, 7]], [[0, 7], [5.4, 0]]],
  T: [[[0, 10], [6.8, 10]], [[3.4, 10], [3.4, 0]]],
  '(': [[[6, 4.7, 6, 8, 128, 232]]],
  ')': [[[-3.7, 4.7, 6, 8, -52, 52]]],
  '[': [[[2.4, 11], [0, 11], [0, -1.6], [2.4, -1.6]]],
  ']': [[[0, 11], [2.4, 11], [2.4, -1.6], [0, -1.6]]],
  ',': [[[0.8, 0.6], [0, -1.8]]],
  '*': [[[2.4, 10.4], [2.4, 5]], [[0, 9], [4.8, 6.4]], [[0, 6.4], [4.8, 9]]],
  [ELLIPSIS]: [[[0, 0], [0.1, 0]], [[3.2, 0], [3.3, 0]], [[6.4, 0], [6.5, 0]]],
};

export interface Glyph {
  polylines: GlyphPoint[][];
  /** Of the centre line of the pen, which starts at x = 0. */
  width: number;
}

function flattenArc(arc: Arc): GlyphPoint[] {
  const [centerX, centerY, radiusX, radiusY, startDegrees, endDegrees] = arc;
  const stepCount = Math.ceil(Math.abs(endDegrees - startDegrees) / ARC_STEP_DEGREES);
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const degrees = startDegrees + ((endDegrees - startDegrees) * step) / stepCount;
    const angle = (degrees * Math.PI) / 180;
    return [centerX + radiusX * Math.cos(angle), centerY + radiusY * Math.sin(angle)];
  });
}

/** Throws unless `character` occurs in normalized notation or is `ELLIPSIS`. */
export function createGlyph(character: string): Glyph {
  const strokes = GLYPH_STROKES[character];
  if (!strokes) throw new Error(`character has no glyph, received "${character}"`);
  const polylines = strokes.map((stroke) =>
    stroke.flatMap((step) => (step.length === 2 ? [step] : flattenArc(step))),
  );
  return { polylines, width: Math.max(...polylines.flat().map(([x]) => x)) };
}
