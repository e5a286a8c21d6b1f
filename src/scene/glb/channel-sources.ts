import type { Pose } from '@/domain/simulation';

import type { ChannelSource } from './channel';
import { NODE_NAMES } from '../model/figure';
import { LIMB_NODE_NAMES, type Skeleton } from '../rig/skeleton';

const TRANSLATION_TOLERANCE_METERS = 0.0033;
/** A grip point has the errors of both the translation and the rotation of its hand. */
const HAND_TRANSLATION_TOLERANCE_METERS = 0.0022;
const SCALE_TOLERANCE = 0.005;
/** A distance between quaternions, which is about half the angle in radians. */
const ROTATION_TOLERANCE = 0.006;
/** Fingers are short, so a larger angle moves them as little. */
const FINGER_ROTATION_TOLERANCE = 0.03;

/** Nodes are indexed in the order of `NODE_NAMES`, followed by the objects. */
export function listChannelSources(skeleton: Skeleton, pose: Pose): ChannelSource[] {
  return [...listFigureSources(skeleton), ...listObjectSources(pose)];
}

/** Omits the properties that the rig never writes. */
function listFigureSources(skeleton: Skeleton): ChannelSource[] {
  const sources: ChannelSource[] = [];
  NODE_NAMES.forEach((name, nodeIndex) => {
    const { parentName, position, quaternion, scale } = skeleton[name];
    const isFinger = nodeIndex >= NODE_NAMES.indexOf('leftFingers');
    const rotationTolerance = isFinger ? FINGER_ROTATION_TOLERANCE : ROTATION_TOLERANCE;
    sources.push({ nodeIndex, path: 'rotation', value: quaternion, tolerance: rotationTolerance });
    if (parentName === null || name === 'eyes') {
      const tolerance = name.endsWith('Hand')
        ? HAND_TRANSLATION_TOLERANCE_METERS
        : TRANSLATION_TOLERANCE_METERS;
      sources.push({ nodeIndex, path: 'translation', value: position, tolerance });
    }
    if (LIMB_NODE_NAMES.includes(name)) {
      sources.push({ nodeIndex, path: 'scale', value: scale, tolerance: SCALE_TOLERANCE });
    }
  });
  return sources;
}

function listObjectSources({ objects }: Pose): ChannelSource[] {
  return objects.flatMap(({ position, rotation }, objectIndex) => {
    const nodeIndex = NODE_NAMES.length + objectIndex;
    return [
      { nodeIndex, path: 'translation', value: position, tolerance: TRANSLATION_TOLERANCE_METERS },
      { nodeIndex, path: 'rotation', value: rotation, tolerance: ROTATION_TOLERANCE },
    ];
  });
}
