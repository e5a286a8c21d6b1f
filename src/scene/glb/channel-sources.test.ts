import { computePose } from '@/domain/simulation';
import { simulatePattern } from '@test/motion/samples';

import { listChannelSources } from './channel-sources';
import { NODE_NAMES } from '../model/figure';
import { createFigureRig } from '../rig/figure-rig';
import { createSkeleton } from '../rig/skeleton';

test('has a source for every property that the rig changes', () => {
  const { skeleton, applyPose } = createFigureRig();
  const initialSkeleton = createSkeleton();
  const pose = computePose(simulatePattern('3'), 0.3);
  // Out of reach, so that both arms stretch.
  pose.hands.left.position.z = 1;
  pose.hands.right.position.z = 1;
  const recordedValues = listChannelSources(skeleton, pose).map(({ value }) => value);

  applyPose(pose, 'ball');

  const missingProperties = NODE_NAMES.flatMap((name) =>
    ['position', 'quaternion', 'scale']
      .filter((key) => !skeleton[name][key].equals(initialSkeleton[name][key]))
      .filter((key) => !recordedValues.includes(skeleton[name][key]))
      .map((key) => `${name}.${key}`),
  );
  expect(missingProperties).toEqual([]);
});
