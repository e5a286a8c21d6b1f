import type { SurfaceMaterial } from './materials';
import { mirrorShape, type Shape } from '../geometry/shape';

/** The shapes of one rigid node that share a material. */
export interface Part {
  material: SurfaceMaterial;
  shapes: Shape[];
}

export function createPart(material: SurfaceMaterial, ...shapes: Shape[]): Part {
  return { material, shapes };
}

/** A part of `shapes` and their reflections in the plane x = 0. */
export function createSymmetricPart(material: SurfaceMaterial, ...shapes: Shape[]): Part {
  return createPart(material, ...shapes, ...shapes.map(mirrorShape));
}

export function transformParts(parts: Part[], transformShape: (shape: Shape) => Shape): Part[] {
  return parts.map(({ material, shapes }) => ({ material, shapes: shapes.map(transformShape) }));
}
