import { type ViroAnchor, ViroARPlane, ViroMaterials, ViroPolygon } from '@reactvision/react-viro';
import { type ReactNode, useEffect } from 'react';

import { AR_SURFACE_STYLE } from '@/theme/ar-style';

export type Point = [x: number, y: number, z: number];

/** Rotates a shape from its xy plane onto the ground, so that its +y becomes -z. */
export const HORIZONTAL_ROTATION: Point = [-90, 0, 0];

const MATERIAL_NAME = 'surface';
const MIN_VERTEX_COUNT = 3;

interface SurfacesProps {
  anchors: readonly ViroAnchor[];
  /** Receives the tapped point in world space. */
  onTap: (position: Point) => void;
}

/** ARCore reports a ceiling by its alignment, and ARKit by its classification. */
export function isStandingSurface({
  alignment,
  classification,
  vertices = [],
}: ViroAnchor): boolean {
  const isCeiling = alignment === 'HorizontalDownward' || classification === 'Ceiling';
  return !isCeiling && vertices.length >= MIN_VERTEX_COUNT;
}

function listOutlinePoints({ vertices = [] }: ViroAnchor): [x: number, y: number][] {
  return vertices.map(([x, , z]) => [x, -z]);
}

function registerMaterial(): void {
  ViroMaterials.createMaterials({
    [MATERIAL_NAME]: {
      lightingModel: 'Constant',
      diffuseColor: AR_SURFACE_STYLE.color,
      blendMode: 'Alpha',
      cullMode: 'None',
      writesToDepthBuffer: false,
    },
  });
}

/**
 * Highlights the detected planes. It replaces `ViroARPlaneSelector`, which mirrors their outlines,
 * reloads its children on every placement and, on iOS, has no material on a second mount.
 */
export function Surfaces({ anchors, onTap }: SurfacesProps): ReactNode {
  // iOS deletes every material when a navigator unmounts, so each mount registers it again.
  useEffect(() => registerMaterial(), []);

  return anchors.map((anchor) => (
    <ViroARPlane key={anchor.anchorId} anchorId={anchor.anchorId}>
      {isStandingSurface(anchor) && (
        <ViroPolygon
          vertices={listOutlinePoints(anchor)}
          holes={[]}
          rotation={HORIZONTAL_ROTATION}
          materials={MATERIAL_NAME}
          opacity={AR_SURFACE_STYLE.opacity}
          onClick={onTap}
        />
      )}
    </ViroARPlane>
  ));
}
