import type { Siteswap } from '@/domain/siteswap';

import { computeArcPoint, listArcs } from './thumbnail-arcs';
import type { Arc, Point } from './thumbnail-arcs';
import { createMotionParameters } from '../motion/motion-parameters';
import { OBJECT_HANDLING } from '../motion/object-handling';
import { createPlacement } from '../motion/placement';
import { createPatternSegment } from '../schedule/throw-schedule';
import { createDefaultSettings, fitSettings } from '../settings';
import type { ObjectType, PatternSettings } from '../settings';
import { countMotionBeats } from '../simulation';
import { createClip } from '../timeline/clip';
import type { Clip } from '../timeline/clip';
import { sampleThrowMotion } from '../timeline/sampling';

/** Fraction of the square's side that the paths may fill. The rest is for the objects' own size. */
const CONTENT_SIZES: Readonly<Record<ObjectType, number>> = { ball: 0.68, club: 0.58, ring: 0.62 };
/** Smaller patterns are not enlarged further, in metres. */
const MIN_EXTENT_METERS = 0.66;
/** High patterns are widened by up to this factor, so that their paths stay distinct. */
const MAX_HORIZONTAL_STRETCH = 3;
/** The still shows the one of these beats at which the objects are farthest apart. */
const CANDIDATE_BEATS = [0.3, 0.6, 0.9, 1.3, 1.6, 1.9];
/** A level club points at the viewer, so clubs are drawn side-on and tilted by this angle. */
const CLUB_TILT_RADIANS = Math.PI / 3;
/** The radius for up to three objects. */
const MAX_OBJECT_RADIUS = 0.068;
/** A longer pattern is drawn from its opening beats, which bounds the cost of a list row. */
const MAX_BEAT_COUNT = 32;
const EXTENT_SAMPLE_RATIOS = [0, 0.5];

/** The centre line and the stroke of a ring, in multiples of `Thumbnail.objectRadius`. */
export const THUMBNAIL_RING = { radius: 1.1, strokeWidth: 0.5 } as const;

export interface ThumbnailObject extends Point {
  readonly color: string;
  /** Direction of a club from knob to top, in radians anticlockwise from +x. */
  readonly angle: number;
}

/** A front view in the unit square, with y down. */
interface Thumbnail {
  readonly objectType: ObjectType;
  /** The paths of the objects, in flight and in the hands. */
  readonly arcs: readonly Arc[];
  readonly objects: readonly ThumbnailObject[];
  /** Radius of a ball. It shrinks as the object count grows. */
  readonly objectRadius: number;
}

type Projection = (point: Point) => Point;

export function createThumbnail(
  siteswap: Siteswap,
  requestedSettings: PatternSettings = createDefaultSettings(siteswap),
): Thumbnail {
  const settings = fitSettings(requestedSettings, siteswap);
  const clip = createOpeningClip(siteswap, settings);
  const arcs = listArcs(clip, OBJECT_HANDLING[settings.objectType]);
  const projectPoint = createProjection(arcs, CONTENT_SIZES[settings.objectType]);
  const candidates = CANDIDATE_BEATS.map((beat) => listObjects(clip, settings, beat, projectPoint));
  const spacings = candidates.map(computeMinSpacing);
  return {
    objectType: settings.objectType,
    arcs: arcs.map(({ start, control, end }) => ({
      start: projectPoint(start),
      control: projectPoint(control),
      end: projectPoint(end),
    })),
    objects: candidates[spacings.indexOf(Math.max(...spacings))],
    objectRadius: MAX_OBJECT_RADIUS * Math.cbrt(Math.min(3 / siteswap.objectCount, 1)),
  };
}

function createOpeningClip(siteswap: Siteswap, settings: PatternSettings): Clip {
  const parameters = createMotionParameters(siteswap, settings);
  const schedule = [createPatternSegment(siteswap, 0, settings.startHand)];
  const beatCount = Math.min(countMotionBeats(siteswap, parameters), MAX_BEAT_COUNT);
  return createClip(parameters, schedule, 0, beatCount);
}

function createProjection(arcs: readonly Arc[], contentSize: number): Projection {
  const points = arcs.flatMap((arc) =>
    EXTENT_SAMPLE_RATIOS.map((ratio) => computeArcPoint(arc, ratio)),
  );
  const horizontal = computeRange(points.map(({ x }) => x));
  const vertical = computeRange(points.map(({ y }) => y));
  const widthScale = contentSize / horizontal.extent;
  const yScale = Math.min(contentSize / vertical.extent, widthScale);
  const xScale = Math.min(widthScale, yScale * MAX_HORIZONTAL_STRETCH);
  return ({ x, y }) => ({
    x: 0.5 + (x - horizontal.center) * xScale,
    y: 0.5 - (y - vertical.center) * yScale,
  });
}

function computeRange(values: readonly number[]): { center: number; extent: number } {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return { center: (min + max) / 2, extent: Math.max(max - min, MIN_EXTENT_METERS) };
}

function listObjects(
  clip: Clip,
  settings: PatternSettings,
  beat: number,
  projectPoint: Projection,
): ThumbnailObject[] {
  const handling = OBJECT_HANDLING[settings.objectType];
  const placement = createPlacement();
  return clip.tracks.map((track, objectIndex) => {
    sampleThrowMotion(clip, handling, track[Math.floor(beat)], beat, placement);
    const { x, y } = projectPoint(placement);
    return {
      x,
      y,
      angle: placement.pitch + CLUB_TILT_RADIANS,
      color: settings.colors[objectIndex],
    };
  });
}

function computeMinSpacing(objects: readonly Point[]): number {
  let minSpacing = Infinity;
  objects.forEach((object, index) => {
    for (const other of objects.slice(index + 1)) {
      minSpacing = Math.min(minSpacing, Math.hypot(object.x - other.x, object.y - other.y));
    }
  });
  return minSpacing;
}
