import { SIDE_SIGNS } from '../dimensions';
import { sampleFlight } from '../motion/flight';
import { sampleHandCurve } from '../motion/hand-path';
import { METERS_PER_CENTIMETER } from '../motion/motion-parameters';
import { applyGrip } from '../motion/object-handling';
import type { ObjectHandling } from '../motion/object-handling';
import { createPlacement } from '../motion/placement';
import type { Placement } from '../motion/placement';
import type { Clip } from '../timeline/clip';

export interface Point {
  readonly x: number;
  readonly y: number;
}

/** A quadratic Bézier curve. */
export interface Arc {
  readonly start: Point;
  readonly control: Point;
  readonly end: Point;
}

/** `progress` runs from 0 at `start` to 1 at `end`. */
export function computeArcPoint({ start, control, end }: Arc, progress: number): Point {
  const startWeight = (1 - progress) ** 2;
  const endWeight = progress ** 2;
  const controlWeight = 1 - startWeight - endWeight;
  return {
    x: start.x * startWeight + control.x * controlWeight + end.x * endWeight,
    y: start.y * startWeight + control.y * controlWeight + end.y * endWeight,
  };
}

/** Returns the distinct paths from the front, in metres: one arc per flight and two per carry. */
export function listArcs(clip: Clip, handling: ObjectHandling): Arc[] {
  const arcs = clip.flights.map((flight) =>
    fitArc(0, flight.airtimeBeats, (beat, target) => sampleFlight(flight, beat, target)),
  );
  for (const hand of ['left', 'right'] as const) {
    for (const curve of clip.handTracks[hand].curves) {
      if (curve.start.keyframe.heldCount === 0) continue;
      const middleBeat = (curve.startBeat + curve.endBeat) / 2;
      const sampleCarry = (beat: number, target: Placement): void => {
        sampleHandCurve(curve, beat, target);
        applyGrip(target, handling, SIDE_SIGNS[hand], 0);
      };
      arcs.push(
        fitArc(curve.startBeat, middleBeat, sampleCarry),
        fitArc(middleBeat, curve.endBeat, sampleCarry),
      );
    }
  }
  return removeDuplicateArcs(arcs);
}

/** Arcs whose points round to the same centimetre count as equal. */
function removeDuplicateArcs(arcs: readonly Arc[]): Arc[] {
  const arcsByKey = new Map<string, Arc>();
  for (const arc of arcs) {
    arcsByKey.set(
      formatPointKey(arc.start) + formatPointKey(arc.control) + formatPointKey(arc.end),
      arc,
    );
  }
  return [...arcsByKey.values()];
}

function formatPointKey({ x, y }: Point): string {
  return `(${Math.round(x / METERS_PER_CENTIMETER)},${Math.round(y / METERS_PER_CENTIMETER)})`;
}

/** Returns the arc through a path's start, middle and end, which is exact for a parabola. */
function fitArc(
  startBeat: number,
  endBeat: number,
  samplePath: (beat: number, target: Placement) => void,
): Arc {
  const [start, middle, end] = [startBeat, (startBeat + endBeat) / 2, endBeat].map((beat) => {
    const placement = createPlacement();
    samplePath(beat, placement);
    return placement;
  });
  const control = {
    x: 2 * middle.x - (start.x + end.x) / 2,
    y: 2 * middle.y - (start.y + end.y) / 2,
  };
  return { start, control, end };
}
