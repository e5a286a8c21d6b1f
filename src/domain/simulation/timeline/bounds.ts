import type { Clip } from './clip';
import { clampValue } from '../math';
import { sampleFlight } from '../motion/flight';
import type { Flight } from '../motion/flight';
import { sampleHandCurve } from '../motion/hand-path';
import type { HandCurve } from '../motion/hand-path';
import type { ObjectHandling } from '../motion/object-handling';
import { createPlacement } from '../motion/placement';
import type { Vector3 } from '../pose';

/** An axis-aligned box in metres. */
export interface Bounds {
  readonly min: Vector3;
  readonly max: Vector3;
}

/** Covers the hand itself, several objects in it, and the path between two samples. */
const HAND_MARGIN_METERS = 0.08;
/** Clubs and rings are held pointing forward or up, so nothing hangs further below a hand. */
const HELD_DROP_METERS = 0.12;
const CURVE_SAMPLE_RATIOS = [0.3, 0.7];

/** Returns a box around every object and hand in `clips`. */
export function computeBounds(clips: readonly Clip[], handling: ObjectHandling): Bounds {
  const flights = computeFlightBounds(clips.flatMap((clip) => clip.flights));
  const hands = computeHandBounds(
    clips.flatMap(({ handTracks }) => handTracks.left.curves.concat(handTracks.right.curves)),
  );
  const { boundingRadius, boundingHalfWidth } = handling;
  return {
    min: {
      x: Math.min(flights.min.x, hands.min.x - HAND_MARGIN_METERS) - boundingHalfWidth,
      y: Math.min(flights.min.y - boundingRadius, hands.min.y - HELD_DROP_METERS),
      z: Math.min(flights.min.z, hands.min.z - HAND_MARGIN_METERS) - boundingRadius,
    },
    max: {
      x: Math.max(flights.max.x, hands.max.x + HAND_MARGIN_METERS) + boundingHalfWidth,
      y: Math.max(flights.max.y, hands.max.y + HAND_MARGIN_METERS) + boundingRadius,
      z: Math.max(flights.max.z, hands.max.z + HAND_MARGIN_METERS) + boundingRadius,
    },
  };
}

/** Encloses the centre of mass of each object in flight. */
function computeFlightBounds(flights: readonly Flight[]): Bounds {
  const bounds = createEmptyBounds();
  const point = createPlacement();
  for (const flight of flights) {
    expandBounds(bounds, flight.start);
    sampleFlight(flight, computeApexBeats(flight), point);
    expandBounds(bounds, point);
    sampleFlight(flight, flight.airtimeBeats, point);
    expandBounds(bounds, point);
  }
  return bounds;
}

/** Encloses the grip point at the start of each curve and at `CURVE_SAMPLE_RATIOS` of it. */
function computeHandBounds(curves: readonly HandCurve[]): Bounds {
  const bounds = createEmptyBounds();
  const point = createPlacement();
  for (const curve of curves) {
    expandBounds(bounds, curve.start.keyframe.placement);
    for (const ratio of CURVE_SAMPLE_RATIOS) {
      sampleHandCurve(curve, curve.startBeat + ratio * (curve.endBeat - curve.startBeat), point);
      expandBounds(bounds, point);
    }
  }
  return bounds;
}

function createEmptyBounds(): Bounds {
  return {
    min: { x: Infinity, y: Infinity, z: Infinity },
    max: { x: -Infinity, y: -Infinity, z: -Infinity },
  };
}

function expandBounds({ min, max }: Bounds, { x, y, z }: Vector3): void {
  if (x < min.x) min.x = x;
  if (y < min.y) min.y = y;
  if (z < min.z) min.z = z;
  if (x > max.x) max.x = x;
  if (y > max.y) max.y = y;
  if (z > max.z) max.z = z;
}

/** Returns the beats from the release to the highest point of `flight`. */
function computeApexBeats({ velocity, gravity, airtimeBeats }: Flight): number {
  return clampValue(velocity.y / gravity, 0, airtimeBeats);
}
