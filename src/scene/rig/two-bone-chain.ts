import { Matrix4, Vector3 } from 'three';

import type { RigNode } from './skeleton';

/** Keeps a fully extended chain slightly bent, so that the joint does not snap straight. */
const MAX_EXTENSION_RATIO = 0.999;

/**
 * Inverse kinematics for an arm or a leg: two nodes that extend along their +y axes and share a
 * hinge about x. The joint could lie anywhere on a circle; a pole direction selects the point.
 */
export class TwoBoneChain {
  private readonly axis = new Vector3();
  private readonly bendDirection = new Vector3();
  private readonly hinge = new Vector3();
  private readonly boneY = new Vector3();
  private readonly boneZ = new Vector3();
  private readonly basis = new Matrix4();

  constructor(
    private readonly first: RigNode,
    private readonly second: RigNode,
    private readonly firstLength: number,
    private readonly secondLength: number,
  ) {}

  /**
   * Positions the joint between `first.position` and `end`, bent towards `pole`. Both bones
   * stretch when `end` is out of reach.
   */
  placeJoint(end: Vector3, pole: Vector3): void {
    const { axis, bendDirection, first, second } = this;
    const distance = axis.subVectors(end, first.position).length();
    const reach = MAX_EXTENSION_RATIO * (this.firstLength + this.secondLength);
    const stretch = Math.max(1, distance / reach);
    const firstSquared = (stretch * this.firstLength) ** 2;
    const secondSquared = (stretch * this.secondLength) ** 2;
    // The law of cosines gives the position of the joint along the axis and its distance from it.
    const axialOffset = (firstSquared - secondSquared + distance ** 2) / (2 * distance);
    const radialOffset = Math.sqrt(Math.max(0, firstSquared - axialOffset ** 2));

    axis.multiplyScalar(1 / distance);
    bendDirection.copy(pole).addScaledVector(axis, -pole.dot(axis)).normalize();
    second.position
      .copy(first.position)
      .addScaledVector(axis, axialOffset)
      .addScaledVector(bendDirection, radialOffset);
    first.scale.y = stretch;
    second.scale.y = stretch;
  }

  /** Places the joint, then turns both nodes so that the chain ends at `end`. */
  reachTarget(end: Vector3, pole: Vector3): void {
    this.placeJoint(end, pole);
    this.hinge.crossVectors(this.axis, this.bendDirection);
    this.aimBone(this.first, this.second.position);
    this.aimBone(this.second, end);
  }

  private aimBone(bone: RigNode, target: Vector3): void {
    const { basis, boneY, boneZ, hinge } = this;
    boneY.subVectors(target, bone.position).normalize();
    boneZ.crossVectors(hinge, boneY);
    bone.quaternion.setFromRotationMatrix(basis.makeBasis(hinge, boneY, boneZ));
  }
}
