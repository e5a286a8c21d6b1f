import type { Clip } from './clip';
import { sampleFlight } from '../motion/flight';
import type { Flight } from '../motion/flight';
import { sampleHandCurve } from '../motion/hand-path';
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
const CURVE_SAMPLE_RATIOS = [0, 0.3, 0.7];

/** Returns a box around every object and hand in `clips`. */
export function computeBounds(clips: readonly Clip[], handling: ObjectHandling): Bounds {
  const min = { x: Infinity, y: Infinity, z: Infinity };
  const max = { x: -Infinity, y: -Infinity, z: -Infinity };
  const point = createPlacement();
  const { boundingRadius, boundingHalfWidth } = handling;

  function includePoint(margin: number, drop: number): void {
    min.x = Math.min(min.x, point.x - boundingHalfWidth - margin);
    min.y = Math.min(min.y, point.y - drop);
    min.z = Math.min(min.z, point.z - boundingRadius - margin);
    max.x = Math.max(max.x, point.x + boundingHalfWidth + margin);
    max.y = Math.max(max.y, point.y + boundingRadius + margin);
    max.z = Math.max(max.z, point.z + boundingRadius + margin);
  }

  for (const { flights, handCurves } of clips) {
    for (const flight of flights) {
      for (const elapsedBeats of [0, computeApexTime(flight), flight.airtimeBeats]) {
        sampleFlight(flight, elapsedBeats, point);
        includePoint(0, boundingRadius);
      }
    }
    for (const curve of new Set([...handCurves.left, ...handCurves.right].flat())) {
      for (const ratio of CURVE_SAMPLE_RATIOS) {
        sampleHandCurve(curve, curve.startBeat + ratio * (curve.endBeat - curve.startBeat), point);
        includePoint(HAND_MARGIN_METERS, HELD_DROP_METERS);
      }
    }
  }
  return { min, max };
}

/** Returns the beats from the release to the highest point of `flight`. */
function computeApexTime({ velocity, gravity, airtimeBeats }: Flight): number {
  return Math.min(Math.max(velocity.y / gravity, 0), airtimeBeats);
}
