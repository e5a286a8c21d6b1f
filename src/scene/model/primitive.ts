import type { SurfaceMaterial } from './materials';
import type { Part } from './part';
import { triangulateShapes, type TriangleMesh } from '../geometry/triangulate';

/** The triangles of one rigid node that share a material. */
export interface Primitive extends TriangleMesh {
  material: SurfaceMaterial;
}

/** Triangulates `parts` into one primitive per material. */
export function createPrimitives(parts: Part[]): Primitive[] {
  const materials = new Set(parts.map((part) => part.material));
  return Array.from(materials, (material) => {
    const shapes = parts.flatMap((part) => (part.material === material ? part.shapes : []));
    return { material, ...triangulateShapes(shapes) };
  });
}
