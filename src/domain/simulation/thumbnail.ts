import type { Siteswap } from '@/domain/siteswap';

import { createDefaultSettings } from './settings';
import type { ObjectType, PatternSettings } from './settings';
import { createPlacement } from './placement';
import { sampleThrowMotion } from './sampling';
import { createSimulation } from './simulation';
import type { Simulation } from './simulation';
import { computeArcPoint, listArcs } from './thumbnail-arcs';
import type { Arc, Point } from './thumbnail-arcs';

/** Share of the square that the paths may fill. */
const CONTENT_WIDTH = 0.68;
const CONTENT_HEIGHT = 0.7;
/** Smaller patterns are not enlarged further, in metres. */
const MIN_EXTENT_METERS = 0.66;
/** High patterns are widened by up to this factor, so that their paths stay distinct. */
const MAX_HORIZONTAL_STRETCH = 3;
/** The still shows the one of these beats at which the objects are farthest apart. */
const CANDIDATE_BEATS = [0.3, 0.6, 0.9, 1.3, 1.6, 1.9];
const EXTENT_SAMPLE_RATIOS = [0, 0.5];

export interface ThumbnailObject extends Point {
  readonly color: string;
  /** Direction of a club from knob to top, in radians anticlockwise from +x. */
  readonly angle: number;
}

/** A front view in the unit square, with y down. */
export interface Thumbnail {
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
  settings: PatternSettings = createDefaultSettings(siteswap),
): Thumbnail {
  const simulation = createSimulation(siteswap, settings);
  const arcs = listArcs(simulation);
  const projectPoint = createProjection(arcs);
  const candidates = CANDIDATE_BEATS.map((beat) => listObjects(simulation, beat, projectPoint));
  const spacings = candidates.map(computeMinSpacing);
  return {
    objectType: settings.objectType,
    arcs: arcs.map(({ start, control, end }) => ({
      start: projectPoint(start),
      control: projectPoint(control),
      end: projectPoint(end),
    })),
    objects: candidates[spacings.indexOf(Math.max(...spacings))],
    objectRadius: 0.1 / Math.max(siteswap.objectCount, 3) ** 0.35,
  };
}

function createProjection(arcs: readonly Arc[]): Projection {
  const points = arcs.flatMap((arc) =>
    EXTENT_SAMPLE_RATIOS.map((ratio) => computeArcPoint(arc, ratio)),
  );
  const horizontal = computeRange(points.map(({ x }) => x));
  const vertical = computeRange(points.map(({ y }) => y));
  const widthScale = CONTENT_WIDTH / horizontal.extent;
  const yScale = Math.min(CONTENT_HEIGHT / vertical.extent, widthScale);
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
  { sections: [{ clip }], parameters, settings }: Simulation,
  beat: number,
  projectPoint: Projection,
): ThumbnailObject[] {
  const placement = createPlacement();
  return clip.tracks.map((track, objectIndex) => {
    sampleThrowMotion(clip, parameters.handling, track[Math.floor(beat)], beat, placement);
    const { x, y } = projectPoint(placement);
    const angle = placement.x < 0 ? Math.PI - placement.pitch : placement.pitch;
    return { x, y, angle, color: settings.colors[objectIndex] };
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
