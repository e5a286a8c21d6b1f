import {
  ViroAmbientLight,
  type ViroAnchor,
  ViroARScene,
  ViroARTrackingReasonConstants as TrackingReason,
  type ViroCameraTransform,
  ViroNode,
  ViroTrackingStateConstants as TrackingState,
} from '@reactvision/react-viro';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { MathUtils } from 'three';

import type { ArSceneProps, ArTracking } from '@/services/ar';

import { LitModel } from './lit-model';
import { isStandingSurface, type Point, Surfaces } from './surfaces';

interface Placement {
  position: Point;
  /** Euler angles in degrees. */
  rotation: Point;
}

const ORIGIN: Point = [0, 0, 0];
const ANCHOR_DETECTION_TYPES = ['planesHorizontal'];
const AMBIENT_INTENSITY = 700;

function classifyTracking(state: TrackingState, reason: TrackingReason): ArTracking {
  if (state === TrackingState.TRACKING_NORMAL) return 'normal';
  if (reason === TrackingReason.TRACKING_REASON_EXCESSIVE_MOTION) return 'excessive-motion';
  if (reason === TrackingReason.TRACKING_REASON_INSUFFICIENT_FEATURES) {
    return 'insufficient-features';
  }
  return 'unavailable';
}

/** Turns the model, which faces +z, toward the camera. */
function computePlacement(position: Point, cameraPosition: Point): Placement {
  const yawRadians = Math.atan2(cameraPosition[0] - position[0], cameraPosition[2] - position[2]);
  return { position, rotation: [0, MathUtils.radToDeg(yawRadians), 0] };
}

/**
 * The scene's children never change, and each node gains children only at its end, because
 * conditional children elsewhere can crash Viro 3.0.1 on iOS.
 */
export function RoomScene(props: ArSceneProps): ReactNode {
  const { isPlaced, onTrackingChange, onSurfaceChange, onPlace, ...modelProps } = props;
  const [anchors, setAnchors] = useState<ViroAnchor[]>([]);
  const [placement, setPlacement] = useState<Placement>({ position: ORIGIN, rotation: ORIGIN });
  const cameraPositionRef = useRef(ORIGIN);
  const hasSurface = anchors.some(isStandingSurface);

  useEffect(() => onSurfaceChange(hasSurface), [hasSurface, onSurfaceChange]);

  function addAnchor(anchor: ViroAnchor): void {
    if (anchor.type === 'plane') setAnchors((previous) => [...previous, anchor]);
  }

  function updateAnchor(anchor: ViroAnchor): void {
    setAnchors((previous) =>
      previous.map((entry) => (entry.anchorId === anchor.anchorId ? anchor : entry)),
    );
  }

  function removeAnchor(anchor?: ViroAnchor): void {
    setAnchors((previous) => previous.filter(({ anchorId }) => anchorId !== anchor?.anchorId));
  }

  function recordCameraPosition({ position }: ViroCameraTransform): void {
    cameraPositionRef.current = position;
  }

  function placeModel(position: Point): void {
    setPlacement(computePlacement(position, cameraPositionRef.current));
    onPlace();
  }

  return (
    <ViroARScene
      anchorDetectionTypes={ANCHOR_DETECTION_TYPES}
      onTrackingUpdated={(state, reason) => onTrackingChange(classifyTracking(state, reason))}
      onAnchorFound={addAnchor}
      onAnchorRemoved={removeAnchor}
      // These two can fire on every frame, and only placing needs them.
      onAnchorUpdated={isPlaced ? undefined : updateAnchor}
      onCameraTransformUpdate={isPlaced ? undefined : recordCameraPosition}
    >
      <ViroAmbientLight color="white" intensity={AMBIENT_INTENSITY} />
      <ViroNode visible={isPlaced} {...placement}>
        <LitModel {...modelProps} />
      </ViroNode>
      <ViroNode visible={!isPlaced}>
        <Surfaces anchors={anchors} onTap={placeModel} />
      </ViroNode>
    </ViroARScene>
  );
}
