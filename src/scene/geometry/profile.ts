import { MathUtils, Vector3 } from 'three';

import { createRing, deformShape, type Shape } from './shape';

/** A horizontal ellipse. It is a circle on the y axis unless the optional entries are given. */
type SectionInput = [
  y: number,
  halfWidth: number,
  halfDepth?: number,
  centerZ?: number,
  centerX?: number,
];

/** Sections with all five entries of `SectionInput`. */
export type Profile = number[][];

function interpolateRows(first: number[], second: number[], ratio: number): number[] {
  return first.map((value, index) => MathUtils.lerp(value, second[index], ratio));
}

/** Chaikin's corner cutting: each pass rounds every corner, keeps both ends and never overshoots. */
export function roundCorners(rows: number[][], passCount: number): number[][] {
  if (passCount === 0) return rows;
  const rounded = rows.flatMap((row, index) =>
    index === 0 || index === rows.length - 1
      ? [row]
      : [interpolateRows(row, rows[index - 1], 0.25), interpolateRows(row, rows[index + 1], 0.25)],
  );
  return roundCorners(rounded, passCount - 1);
}

/** Interpolates the row whose first entry is `key`. `rows` must ascend in that entry. */
export function sampleRows(rows: number[][], key: number): number[] {
  let index = 1;
  while (index < rows.length - 1 && rows[index][0] < key) index++;
  const ratio = MathUtils.inverseLerp(rows[index - 1][0], rows[index][0], key);
  return interpolateRows(rows[index - 1], rows[index], MathUtils.clamp(ratio, 0, 1));
}

export function createProfile(sections: SectionInput[], roundingPassCount = 1): Profile {
  const rows = sections.map(([y, halfWidth, halfDepth = halfWidth, centerZ = 0, centerX = 0]) => [
    y,
    halfWidth,
    halfDepth,
    centerZ,
    centerX,
  ]);
  return roundCorners(rows, roundingPassCount);
}

/** The point `offset` metres outside `section`; `angle` is 0 at +z and π/2 at +x. */
export function computeSectionPoint(section: number[], angle: number, offset = 0): Vector3 {
  return new Vector3(
    section[4] + (section[1] + offset) * Math.sin(angle),
    section[0],
    section[3] + (section[2] + offset) * Math.cos(angle),
  );
}

export function createLoft(profile: Profile, columnCount: number): Shape {
  return profile.map((section) =>
    createRing(columnCount, (angle) => computeSectionPoint(section, angle)),
  );
}

/** Bends `shape` over the front of `profile`: each z becomes a height above that surface. */
export function projectOntoProfile(shape: Shape, profile: Profile): Shape {
  return deformShape(shape, (point) => {
    const [, halfWidth, halfDepth, centerZ] = sampleRows(profile, point.y);
    const depthRatio = Math.sqrt(Math.max(0, 1 - (point.x / halfWidth) ** 2));
    return point.setZ(point.z + centerZ + halfDepth * depthRatio);
  });
}
