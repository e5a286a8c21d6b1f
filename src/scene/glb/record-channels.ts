import { computePose, createPose } from '@/domain/simulation';
import type { Pose, Quaternion, Simulation, Vector3 } from '@/domain/simulation';

import type { Channel } from './gltf-document';
import { recordKeyframes, type Signal } from './keyframes';
import { NODE_NAMES } from '../model/figure';
import { createFigureRig } from '../rig/figure-rig';
import type { Skeleton } from '../rig/skeleton';

type ChannelSignal = Signal & Omit<Channel, 'keyframes'>;

/** Metres, or quaternion components. Fingers are short, so a larger angle moves them as little. */
const TOLERANCES = { translation: 0.0033, scale: 0.005, rotation: 0.006, fingerRotation: 0.03 };

/** A grip point has the errors of both the translation and the rotation of its hand. */
const HAND_TRANSLATION_TOLERANCE = 0.0022;

function listFigureSignals(skeleton: Skeleton): ChannelSignal[] {
  return NODE_NAMES.flatMap((name, nodeIndex): ChannelSignal[] => {
    const { position, quaternion, scale } = skeleton[name];
    const isFinger = nodeIndex >= NODE_NAMES.indexOf('leftFingers');
    const tolerance = isFinger ? TOLERANCES.fingerRotation : TOLERANCES.rotation;
    const translation = createVectorSignal(nodeIndex, 'translation', position);
    return [
      name.endsWith('Hand')
        ? { ...translation, tolerance: HAND_TRANSLATION_TOLERANCE }
        : translation,
      createVectorSignal(nodeIndex, 'scale', scale),
      { ...createRotationSignal(nodeIndex, quaternion), tolerance },
    ];
  });
}

function listObjectSignals(pose: Pose): ChannelSignal[] {
  return pose.objects.flatMap(({ position, rotation }, objectIndex) => [
    createVectorSignal(NODE_NAMES.length + objectIndex, 'translation', position),
    createRotationSignal(NODE_NAMES.length + objectIndex, rotation),
  ]);
}

function createVectorSignal(
  nodeIndex: number,
  path: 'translation' | 'scale',
  vector: Vector3,
): ChannelSignal {
  const tolerance = TOLERANCES[path];
  return { nodeIndex, path, tolerance, readValue: () => [vector.x, vector.y, vector.z] };
}

function createRotationSignal(nodeIndex: number, rotation: Quaternion): ChannelSignal {
  return {
    nodeIndex,
    path: 'rotation',
    tolerance: TOLERANCES.rotation,
    readValue: () => [rotation.x, rotation.y, rotation.z, rotation.w],
  };
}

/**
 * Records the first `beatCount` beats with the rig of the 3D view, and yields between short steps.
 * Nodes are indexed in the order of `NODE_NAMES`, followed by the objects.
 */
export function* recordChannels(
  simulation: Simulation,
  beatCount: number,
): Generator<void, Channel[]> {
  const rig = createFigureRig();
  const pose = createPose(simulation.objectCount);
  const signals = [...listFigureSignals(rig.skeleton), ...listObjectSignals(pose)];

  function seekBeat(beat: number): void {
    rig.applyPose(computePose(simulation, beat, pose), simulation.settings.objectType);
  }

  const tracks = yield* recordKeyframes(signals, seekBeat, beatCount);
  return signals.map(({ nodeIndex, path }, index) => ({
    nodeIndex,
    path,
    keyframes: tracks[index],
  }));
}
