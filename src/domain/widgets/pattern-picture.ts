import {
  type Arc,
  computeArcPoint,
  createThumbnail,
  type ObjectType,
  type PatternSettings,
  type Point,
  THUMBNAIL_RING,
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
/** In ball radii, along the club's axis from its centre. */
const CLUB_HANDLE = { start: -1.9, end: 0, thickness: 0.45 };
const CLUB_BODY = { start: 0.3, end: 1.5, thickness: 1.15 };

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

/** Omits the arcs that would exceed `MAX_PATH_SEGMENT_COUNT`. */
function drawPaths(arcs: readonly Arc[]): CapsuleShape[] {
  const segments: CapsuleShape[] = [];
  for (const arc of arcs) {
    const arcSegments = drawArc(arc);
    if (segments.length + arcSegments.length > MAX_PATH_SEGMENT_COUNT) break;
    segments.push(...arcSegments);
  }
  return segments;
}

function drawObject(
  object: ThumbnailObject,
  objectType: ObjectType,
  ballRadius: number,
): CapsuleShape[] {
  const { color } = object;
  /** `distance` is in ball radii from the object's centre. */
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
      return [CLUB_HANDLE, CLUB_BODY].map(({ start, end, thickness }) =>
        createCapsule(getPoint(start), getPoint(end), thickness * ballRadius, color),
      );
    case 'ring':
      return createPolyline(
        (progress) => getPoint(THUMBNAIL_RING.radius, 2 * Math.PI * progress),
        RING_SEGMENT_COUNT,
        THUMBNAIL_RING.strokeWidth * ballRadius,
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
