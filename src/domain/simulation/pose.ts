import type { Hand } from '@/domain/siteswap';

/**
 * Metres. The origin is on the floor between the feet, y is up and the juggler faces +z, so the
 * juggler's left hand is at +x.
 */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export interface Quaternion extends Vector3 {
  w: number;
}

export interface ObjectPose {
  /** Centre of mass. */
  position: Vector3;
  /** At identity a club points along +y, from knob to top, and a ring lies in the y-z plane. */
  rotation: Quaternion;
  isInFlight: boolean;
  /** Value of the object's latest throw or hold. */
  throwValue: number;
  beatsSinceThrow: number;
  /** True when that throw is written with an `x`. */
  hasCrossingMark: boolean;
}

export interface HandPose {
  /** Grip point: the centre of a single held ball. The palm is one ball radius behind it. */
  position: Vector3;
  /** Unit vector out of the palm: +y for an ordinary catch, -y for a claw. */
  palmNormal: Vector3;
  /** Finger closure, from 0 (open) to 1 (closed around an object). */
  gripRatio: number;
}

export interface Pose {
  /** Indexed by object, in the order of `PatternSettings.colors`. */
  objects: ObjectPose[];
  hands: Record<Hand, HandPose>;
  /** The point that the juggler looks at; continuous in `beat`. */
  gazeTarget: Vector3;
}
