import type { ObjectType, Pose } from '@/domain/simulation';

import { ArmRig } from './arm-rig';
import { BodyRig } from './body-rig';
import { GRIPS } from './grips';
import { createSkeleton, type Skeleton } from './skeleton';

interface FigureRig {
  skeleton: Skeleton;
  /** Sets the local transform of every node from `pose` alone. Allocates nothing. */
  applyPose(pose: Pose, objectType: ObjectType): void;
}

export function createFigureRig(): FigureRig {
  const skeleton = createSkeleton();
  const body = new BodyRig(skeleton);
  const leftArm = new ArmRig(skeleton, 'left');
  const rightArm = new ArmRig(skeleton, 'right');
  return {
    skeleton,
    applyPose(pose, objectType) {
      const { left, right } = pose.hands;
      body.applyPose(pose);
      leftArm.applyPose(left, right, GRIPS[objectType]);
      rightArm.applyPose(right, left, GRIPS[objectType]);
    },
  };
}
