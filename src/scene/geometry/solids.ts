import { Vector3, type Vector3Tuple } from 'three';

import { createRing, listRatios, type Point, type Shape } from './shape';
import { roundCorners } from './table';

type TubePoint = [x: number, y: number, z: number, radius: number];

export function createEllipsoid(
  [centerX, centerY, centerZ]: Vector3Tuple,
  [radiusX, radiusY, radiusZ]: Vector3Tuple,
  columnCount = 12,
): Shape {
  // The poles are on the z axis, so the outline from the front has all `columnCount` points.
  return listRatios(2 * Math.round(columnCount / 4) + 1).map((ratio) => {
    const ringScale = Math.sin(Math.PI * ratio);
    const z = centerZ - radiusZ * Math.cos(Math.PI * ratio);
    return createRing(columnCount, (angle) => ({
      x: centerX + radiusX * ringScale * Math.cos(angle),
      y: centerY + radiusY * ringScale * Math.sin(angle),
      z,
    }));
  });
}

/** A tube of varying radius with hemispherical ends. `path` must not start parallel to z. */
export function createTube(path: TubePoint[], columnCount = 8, roundingPassCount = 1): Shape {
  const rows = roundCorners(path, roundingPassCount);
  const centers = rows.map((row) => new Vector3().fromArray(row));
  const capLatitudes = listRatios(Math.ceil(columnCount / 4) + 2)
    .slice(1)
    .map((ratio) => (ratio * Math.PI) / 2);
  const lastIndex = rows.length - 1;
  const normal = new Vector3(0, 0, 1);

  return rows.flatMap(([, , , radius], index) => {
    const tangent = new Vector3()
      .subVectors(centers[Math.min(index + 1, lastIndex)], centers[Math.max(index - 1, 0)])
      .normalize();
    // Deriving each normal from the previous one keeps the tube from twisting.
    normal.projectOnPlane(tangent).normalize();
    const binormal = new Vector3().crossVectors(tangent, normal);

    /** `latitude` is 0 on the wall of the tube, and -π/2 or π/2 at the pole of an end. */
    function createLatitudeRing(latitude: number): Point[] {
      const center = centers[index].clone().addScaledVector(tangent, radius * Math.sin(latitude));
      const ringRadius = radius * Math.cos(latitude);
      return createRing(columnCount, (angle) => {
        const normalOffset = ringRadius * Math.cos(angle);
        const binormalOffset = ringRadius * Math.sin(angle);
        return {
          x: center.x + normalOffset * normal.x + binormalOffset * binormal.x,
          y: center.y + normalOffset * normal.y + binormalOffset * binormal.y,
          z: center.z + normalOffset * normal.z + binormalOffset * binormal.z,
        };
      });
    }

    const startCap = index === 0 ? capLatitudes.map((latitude) => -latitude).reverse() : [];
    const endCap = index === lastIndex ? capLatitudes : [];
    return [...startCap, 0, ...endCap].map(createLatitudeRing);
  });
}
