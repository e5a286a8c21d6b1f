import { computePose, createDefaultSettings, createSimulation } from '@/domain/simulation';
import type { PatternSettings, Pose, Quaternion, Simulation, Vector3 } from '@/domain/simulation';
import { computeDistance } from '@/domain/simulation/math';
import { requireSiteswap } from '@/domain/siteswap';

export function simulatePattern(
  notation: string,
  overrides: Partial<PatternSettings> = {},
): Simulation {
  const siteswap = requireSiteswap(notation);
  return createSimulation(siteswap, { ...createDefaultSettings(siteswap), ...overrides });
}

/** Samples one repetition of the motion by default. */
export function samplePoses(
  simulation: Simulation,
  { startBeat = 0, endBeat = simulation.sections[0].clip.beatCount, stepBeats = 0.05 } = {},
): Pose[] {
  const sampleCount = Math.round((endBeat - startBeat) / stepBeats) + 1;
  return Array.from({ length: sampleCount }, (_, index) =>
    computePose(simulation, startBeat + index * stepBeats),
  );
}

export function listPositions({ objects, hands }: Pose): Vector3[] {
  return [...objects, hands.left, hands.right].map(({ position }) => position);
}

/** Returns the farthest that one of the selected points moves between consecutive poses. */
export function findLargestStep(poses: readonly Pose[], selectPoints = listPositions): number {
  const frames = poses.map(selectPoints);
  return frames
    .slice(1)
    .flatMap((points, frameIndex) =>
      points.map((point, index) => computeDistance(point, frames[frameIndex][index])),
    )
    .reduce((first, second) => Math.max(first, second));
}

/** Returns the smallest distance between the centres of two objects. */
export function findSmallestGap(poses: readonly Pose[]): number {
  return poses
    .flatMap(({ objects }) =>
      objects.flatMap(({ position }, index) =>
        objects.slice(index + 1).map((other) => computeDistance(position, other.position)),
      ),
    )
    .reduce((first, second) => Math.min(first, second), Infinity);
}

/** Returns +y rotated by a quaternion: the direction of a club from knob to top. */
export function computeClubAxis({ x, y, z, w }: Quaternion): Vector3 {
  return { x: 2 * (x * y - w * z), y: 1 - 2 * (x * x + z * z), z: 2 * (y * z + w * x) };
}

/** Lists `sampleCount` evenly spaced beats in [0, `endBeat`). */
export function listBeats(endBeat: number, sampleCount: number): number[] {
  return Array.from({ length: sampleCount }, (_, index) => (endBeat * index) / sampleCount);
}
