import { MathUtils } from 'three';

import { createRing, deformShape, type Point, type Shape } from './shape';
import { roundCorners } from './table';

/** A horizontal ellipse, in metres. */
export interface Section {
  readonly y: number;
  readonly halfWidth: number;
  readonly halfDepth: number;
  readonly centerZ: number;
  readonly centerX: number;
}

/** The outline of a solid, as a stack of sections. */
export type Profile = Section[];

/** A circle on the y axis unless the optional entries are given. */
type SectionRow = [
  y: number,
  halfWidth: number,
  halfDepth?: number,
  centerZ?: number,
  centerX?: number,
];

export function createProfile(rows: SectionRow[], roundingPassCount = 1): Profile {
  const fullRows = rows.map(([y, halfWidth, halfDepth = halfWidth, centerZ = 0, centerX = 0]) => {
    return [y, halfWidth, halfDepth, centerZ, centerX];
  });
  return roundCorners(fullRows, roundingPassCount).map((row) => {
    const [y, halfWidth, halfDepth, centerZ, centerX] = row;
    return { y, halfWidth, halfDepth, centerZ, centerX };
  });
}

/** Interpolates the section at `y`, clamped to the ends of `profile`, which must ascend in y. */
export function sampleProfile(profile: Profile, y: number): Section {
  let index = 1;
  while (index < profile.length - 1 && profile[index].y < y) index++;
  const lower = profile[index - 1];
  const upper = profile[index];
  const ratio = MathUtils.clamp(MathUtils.inverseLerp(lower.y, upper.y, y), 0, 1);
  return {
    y: lower.y + ratio * (upper.y - lower.y),
    halfWidth: lower.halfWidth + ratio * (upper.halfWidth - lower.halfWidth),
    halfDepth: lower.halfDepth + ratio * (upper.halfDepth - lower.halfDepth),
    centerZ: lower.centerZ + ratio * (upper.centerZ - lower.centerZ),
    centerX: lower.centerX + ratio * (upper.centerX - lower.centerX),
  };
}

/** Returns the point `offset` metres outside `section`. `angle` is 0 at +z and π/2 at +x. */
export function computeSectionPoint(section: Section, angle: number, offset = 0): Point {
  return {
    x: section.centerX + (section.halfWidth + offset) * Math.sin(angle),
    y: section.y,
    z: section.centerZ + (section.halfDepth + offset) * Math.cos(angle),
  };
}

/** Returns the surface through the sections of `profile`, with `columnCount` points on each. */
export function createLoft(profile: Profile, columnCount: number): Shape {
  return profile.map((section) =>
    createRing(columnCount, (angle) => computeSectionPoint(section, angle)),
  );
}

/** Bends `shape` over the front of `profile`: each z becomes a height above that surface. */
export function projectOntoProfile(shape: Shape, profile: Profile): Shape {
  return deformShape(shape, ({ x, y, z }) => {
    const { halfWidth, halfDepth, centerZ } = sampleProfile(profile, y);
    const depthRatio = Math.sqrt(Math.max(0, 1 - (x / halfWidth) ** 2));
    return { x, y, z: z + centerZ + halfDepth * depthRatio };
  });
}
