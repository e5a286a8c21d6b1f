import { computeCatchPlacement, computeReleasePlacement } from './hand-placement';
import type { MotionParameters } from './motion-parameters';
import { applyGrip, countTurns } from './object-handling';
import { clonePlacement } from './placement';
import type { Placement } from './placement';
import { SIDE_SIGNS } from '../dimensions';
import type { LinkedThrow } from '../schedule/hand-actions';

/** A parabola with constant spin. */
export interface Flight {
  readonly airtimeBeats: number;
  /** Metres per beat squared. */
  readonly gravity: number;
  readonly throwingHand: Readonly<Placement>;
  readonly catchingHand: Readonly<Placement>;
  /** The object at the release. */
  readonly start: Readonly<Placement>;
  /** Per beat, at the release. */
  readonly velocity: Readonly<Placement>;
}

/** `linkedThrow` is not a hold. */
export type FlightLookup = (linkedThrow: LinkedThrow) => Flight;

/** Memoizes `createFlight`, because the object and both hands use each flight. */
export function createFlightLookup(parameters: MotionParameters): FlightLookup {
  const flights = new Map<LinkedThrow, Flight>();
  return (linkedThrow) => {
    let flight = flights.get(linkedThrow);
    if (!flight) {
      flight = createFlight(parameters, linkedThrow);
      flights.set(linkedThrow, flight);
    }
    return flight;
  };
}

function createFlight(parameters: MotionParameters, linkedThrow: LinkedThrow): Flight {
  const { handling, gravity, dwellRatio } = parameters;
  const { scheduled, source, target } = linkedThrow;
  const throwingHand = computeReleasePlacement(parameters, source);
  const catchingHand = computeCatchPlacement(parameters, target);
  const start = clonePlacement(throwingHand);
  applyGrip(start, handling, SIDE_SIGNS[source.hand], scheduled.gripIndex);
  const end = clonePlacement(catchingHand);
  applyGrip(end, handling, SIDE_SIGNS[target.hand], scheduled.landingGripIndex);

  const airtimeBeats = scheduled.value - dwellRatio;
  const spinRadians = handling.hasSpin ? 2 * Math.PI * countTurns(scheduled.value) : 0;
  const velocity = {
    x: (end.x - start.x) / airtimeBeats,
    y: (end.y - start.y) / airtimeBeats + (gravity * airtimeBeats) / 2,
    z: (end.z - start.z) / airtimeBeats,
    pitch: (end.pitch + spinRadians - start.pitch) / airtimeBeats,
    yaw: (end.yaw - start.yaw) / airtimeBeats,
    roll: 0,
  };
  return { airtimeBeats, gravity, throwingHand, catchingHand, start, velocity };
}

/** Writes the object's placement `elapsedBeats` after the release to `target`. */
export function sampleFlight(
  { start, velocity, gravity }: Flight,
  elapsedBeats: number,
  target: Placement,
): void {
  target.x = start.x + velocity.x * elapsedBeats;
  target.y = start.y + (velocity.y - (gravity * elapsedBeats) / 2) * elapsedBeats;
  target.z = start.z + velocity.z * elapsedBeats;
  target.pitch = start.pitch + velocity.pitch * elapsedBeats;
  target.yaw = start.yaw + velocity.yaw * elapsedBeats;
}
