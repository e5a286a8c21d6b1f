import { Matrix4, Quaternion, Vector3 } from 'three';

import type { NodeName } from '../model/figure';
import { HAND, JOINT_HEIGHTS } from '../model/proportions';

/**
 * A rigid node. Unlike `Object3D` it keeps no Euler angles, which three recomputes on every write
 * to a quaternion.
 */
export interface RigNode {
  parentName: NodeName | null;
  position: Vector3;
  quaternion: Quaternion;
  scale: Vector3;
  worldMatrix: Matrix4;
}

export type Skeleton = Record<NodeName, RigNode>;

/** The bones of each `TwoBoneChain`, which are the only nodes whose scale changes. */
export const LIMB_NODE_NAMES: readonly NodeName[] = [
  'shins',
  'thighs',
  'leftUpperArm',
  'rightUpperArm',
  'leftForearm',
  'rightForearm',
];

function createNode(parentName: NodeName | null = null, x = 0, y = 0, z = 0): RigNode {
  return {
    parentName,
    position: new Vector3(x, y, z),
    quaternion: new Quaternion(),
    scale: new Vector3(1, 1, 1),
    worldMatrix: new Matrix4(),
  };
}

/** Nodes that inverse kinematics places have no parent, so their transforms are in world space. */
export function createSkeleton(): Skeleton {
  const { thumbBase } = HAND;
  return {
    feet: createNode(),
    shins: createNode(null, 0, JOINT_HEIGHTS.ankle),
    thighs: createNode(),
    torso: createNode(),
    head: createNode('torso', 0, JOINT_HEIGHTS.neck - JOINT_HEIGHTS.waist),
    eyes: createNode('head'),
    leftUpperArm: createNode(),
    rightUpperArm: createNode(),
    leftForearm: createNode(),
    rightForearm: createNode(),
    leftHand: createNode(),
    rightHand: createNode(),
    leftFingers: createNode('leftHand', 0, HAND.palmLength),
    rightFingers: createNode('rightHand', 0, HAND.palmLength),
    leftFingertips: createNode('leftFingers', 0, HAND.proximalLength),
    rightFingertips: createNode('rightFingers', 0, HAND.proximalLength),
    leftThumb: createNode('leftHand', -thumbBase.x, thumbBase.y, thumbBase.z),
    rightThumb: createNode('rightHand', thumbBase.x, thumbBase.y, thumbBase.z),
  };
}

/** Requires the world matrix of the node's parent to be current. */
export function updateWorldMatrix(skeleton: Skeleton, nodeName: NodeName): Matrix4 {
  const { parentName, position, quaternion, scale, worldMatrix } = skeleton[nodeName];
  worldMatrix.compose(position, quaternion, scale);
  return parentName ? worldMatrix.premultiply(skeleton[parentName].worldMatrix) : worldMatrix;
}
