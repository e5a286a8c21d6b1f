import {
  type Arc,
  computeArcPoint,
  createThumbnail,
  type ObjectType,
  type PatternSettings,
  type Point,
  type ThumbnailObject,
} from '@/domain/simulation';
import type { Siteswap } from '@/domain/siteswap';

import { type CapsuleShape, createCapsule, createPolyline, type WidgetPicture } from './picture';

const PATH_COLOR = '#7169B8';
const PATH_THICKNESS = 0.015;
/** The greatest distance between an arc and its segments. */
const PATH_TOLERANCE = 0.003;
/** Each capsule is one view in an iOS widget, whose process has little memory. */
const MAX_PATH_SEGMENT_COUNT = 160;
const RING_SEGMENT_COUNT = 12;

/** A quadratic curve of n equal steps deviates by |start - 2 control + end| / (4 n^2). */
function drawArc(arc: Arc): CapsuleShape[] {
  const { start, control, end } = arc;
  const curvature = Math.hypot(start.x - 2 * control.x + end.x, start.y - 2 * control.y + end.y);
  const segmentCount = Math.max(1, Math.ceil(Math.sqrt(curvature / (4 * PATH_TOLERANCE))));
  return createPolyline(
    (progress) => computeArcPoint(arc, progress),
    segmentCount,
    PATH_THICKNESS,
    PATH_COLOR,
  );
}

/** Draws each distinct arc once, and omits those that exceed the segment limit. */
function drawPaths(arcs: readonly Arc[]): CapsuleShape[] {
  const drawnKeys = new Set<string>();
  const segments: CapsuleShape[] = [];
  for (const arc of arcs) {
    const key = [arc.start, arc.control, arc.end]
      .map(({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`)
      .join();
    if (drawnKeys.has(key)) continue;
    drawnKeys.add(key);
    const arcSegments = drawArc(arc);
    if (segments.length + arcSegments.length > MAX_PATH_SEGMENT_COUNT) break;
    segments.push(...arcSegments);
  }
  return segments;
}

/** Lengths are in multiples of `ballRadius`. */
function drawObject(
  object: ThumbnailObject,
  objectType: ObjectType,
  ballRadius: number,
): CapsuleShape[] {
  const { color } = object;
  function getPoint(distance: number, angle = object.angle): Point {
    return {
      x: object.x + distance * ballRadius * Math.cos(angle),
      y: object.y - distance * ballRadius * Math.sin(angle),
    };
  }
  switch (objectType) {
    case 'ball':
      return [createCapsule(object, object, 2 * ballRadius, color)];
    case 'club':
      return [
        createCapsule(getPoint(-1.9), object, 0.45 * ballRadius, color),
        createCapsule(getPoint(0.3), getPoint(1.5), 1.15 * ballRadius, color),
      ];
    case 'ring':
      return createPolyline(
        (progress) => getPoint(1.35, 2 * Math.PI * progress),
        RING_SEGMENT_COUNT,
        0.55 * ballRadius,
        color,
      );
  }
}

export function drawPatternPicture(siteswap: Siteswap, settings?: PatternSettings): WidgetPicture {
  const { arcs, objects, objectType, objectRadius } = createThumbnail(siteswap, settings);
  return {
    aspectRatio: 1,
    capsules: [
      ...drawPaths(arcs),
      ...objects.flatMap((object) => drawObject(object, objectType, objectRadius)),
    ],
  };
}
