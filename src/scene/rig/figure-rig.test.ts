import { Vector3 } from 'three';

import { TRICKS } from '@/domain/library';
import { BALL, BODY, computePose, OBJECT_TYPES } from '@/domain/simulation';
import { samplePoses, simulatePattern } from '@test/motion/samples';

import { createFigureRig } from './figure-rig';
import { GRIPS } from './grips';
import { updateWorldMatrix } from './skeleton';
import { sampleProfile } from '../geometry/profile';
import { listRatios } from '../geometry/shape';
import { NODE_NAMES } from '../model/figure';
import { HAND, HEAD_CENTER, JOINT_HEIGHTS, THIGH_LENGTH } from '../model/proportions';
import { TORSO_PROFILE } from '../model/waistcoat';

const WRIST_RADIUS = 0.025;
const SAMPLES_PER_BEAT = 24;

/** The radius of the sleeve or the skin at each point of `listArmPoints`. */
const ARM_RADII = [
  0.052, 0.05, 0.047, 0.047, 0.054, 0.045, 0.038, 0.033, 0.027, 0.025, 0.018, 0.014,
];

function createPosedSkeleton(pose, objectType) {
  const { skeleton, applyPose } = createFigureRig();
  applyPose(pose, objectType);
  NODE_NAMES.forEach((name) => updateWorldMatrix(skeleton, name));
  return skeleton;
}

function poseSkeleton(simulation, beat) {
  return createPosedSkeleton(computePose(simulation, beat), simulation.settings.objectType);
}

function getWorldPoint(node, y, z = 0) {
  return new Vector3(0, y, z).applyMatrix4(node.worldMatrix);
}

/** Points on the axis of an arm, from below the armpit to the knuckles. */
function listArmPoints(skeleton, hand) {
  return [
    ...[0.6, 0.8].map((ratio) => [`${hand}UpperArm`, ratio * BODY.upperArmLength]),
    ...listRatios(8).map((ratio) => [`${hand}Forearm`, ratio * BODY.forearmLength]),
    ...[0.5, 1].map((ratio) => [`${hand}Hand`, ratio * HAND.palmLength]),
  ].map(([name, y]) => getWorldPoint(skeleton[name], y));
}

function listPointsOfBothArms(skeleton) {
  return [...listArmPoints(skeleton, 'left'), ...listArmPoints(skeleton, 'right')];
}

function measureTorsoClearance(skeleton) {
  const worldToTorso = skeleton.torso.worldMatrix.clone().invert();
  const clearances = listPointsOfBothArms(skeleton).map((point) => {
    const { x, y, z } = point.applyMatrix4(worldToTorso);
    const { halfWidth, halfDepth } = sampleProfile(TORSO_PROFILE, y + JOINT_HEIGHTS.waist);
    return Math.hypot(x, z) * (1 - 1 / Math.hypot(x / halfWidth, z / halfDepth));
  });
  return Math.min(...clearances);
}

function measureHeadClearance(skeleton) {
  const center = getWorldPoint(skeleton.head, HEAD_CENTER.y, HEAD_CENTER.z);
  const distances = listPointsOfBothArms(skeleton).map((point) => point.distanceTo(center));
  return Math.min(...distances) - BODY.headRadius;
}

function measureArmSeparation(skeleton) {
  const rightPoints = listArmPoints(skeleton, 'right');
  const distances = listArmPoints(skeleton, 'left').flatMap((leftPoint) =>
    rightPoints.map((rightPoint) => rightPoint.distanceTo(leftPoint)),
  );
  return Math.min(...distances);
}

function measureBallClearance(skeleton, { objects }) {
  const clearances = listPointsOfBothArms(skeleton).flatMap((point, index) =>
    objects.map(({ position }) => point.distanceTo(position) - ARM_RADII[index % ARM_RADII.length]),
  );
  return Math.min(...clearances) - BALL.radius;
}

const STYLED_TRICKS = TRICKS.filter(
  ({ id, handStyle }) => id === 'cascade' || handStyle !== 'normal',
);

describe.each(STYLED_TRICKS)('in $name', ({ notation, handStyle }) => {
  let poses;
  let skeletons;

  beforeAll(() => {
    poses = samplePoses(simulatePattern(notation, { handStyle }), {
      stepBeats: 1 / SAMPLES_PER_BEAT,
    });
    skeletons = poses.map((pose) => createPosedSkeleton(pose, 'ball'));
  });

  test('no ball overlaps an arm or a palm by 1 cm', () => {
    const clearances = skeletons.map((skeleton, index) =>
      measureBallClearance(skeleton, poses[index]),
    );

    expect(Math.min(...clearances)).toBeGreaterThan(-0.01);
  });

  test('the arms stay outside the torso', () => {
    expect(Math.min(...skeletons.map(measureTorsoClearance))).toBeGreaterThan(WRIST_RADIUS);
  });

  test('the arms stay outside the head', () => {
    expect(Math.min(...skeletons.map(measureHeadClearance))).toBeGreaterThan(WRIST_RADIUS);
  });

  test('the arms do not pass through each other', () => {
    expect(Math.min(...skeletons.map(measureArmSeparation))).toBeGreaterThan(2 * WRIST_RADIUS);
  });

  test('no arm stretches by more than 5%', () => {
    const scales = skeletons.flatMap((skeleton) =>
      NODE_NAMES.map((name) => skeleton[name].scale.y),
    );

    expect(Math.max(...scales)).toBeLessThan(1.05);
  });

  test('no node rotates by 45 degrees between consecutive samples', () => {
    const angles = skeletons
      .slice(1)
      .flatMap((skeleton, index) =>
        NODE_NAMES.map((name) =>
          skeleton[name].quaternion.angleTo(skeletons[index][name].quaternion),
        ),
      );

    expect(Math.max(...angles)).toBeLessThan(Math.PI / 4);
  });
});

describe.each(OBJECT_TYPES)('holding a %s', (objectType) => {
  const simulation = simulatePattern('3', { objectType });
  const holdingBeat = 1.6;
  const { rightForearm, rightHand, rightFingertips } = poseSkeleton(simulation, holdingBeat);

  test('the palm is behind the grip point of the pose', () => {
    const { wristDistance, palmDistance } = GRIPS[objectType];
    const gripPoint = getWorldPoint(
      rightHand,
      wristDistance,
      palmDistance + HAND.palmHalfThickness,
    );

    const expectedPoint = computePose(simulation, holdingBeat).hands.right.position;
    expect(gripPoint.distanceTo(expectedPoint)).toBeCloseTo(0, 6);
  });

  test('the forearm ends at the wrist', () => {
    const forearmEnd = getWorldPoint(rightForearm, BODY.forearmLength);

    expect(forearmEnd.distanceTo(rightHand.position)).toBeCloseTo(0, 6);
  });

  test('the fingers bend further than those of an empty hand', () => {
    const emptyHandFingertips = poseSkeleton(simulation, holdingBeat - 1).rightFingertips;

    expect(rightFingertips.quaternion.x).toBeGreaterThan(emptyHandFingertips.quaternion.x + 0.2);
  });
});

test('the thighs end at the waist while the juggler sways', () => {
  const { thighs, torso } = poseSkeleton(simulatePattern('51'), 0.4);

  expect(getWorldPoint(thighs, THIGH_LENGTH).distanceTo(torso.position)).toBeCloseTo(0, 6);
});

test('the head tilts further back for a higher pattern', () => {
  const [lowNose, highNose] = ['3', '7'].map((notation) =>
    getWorldPoint(poseSkeleton(simulatePattern(notation), 0).head, HEAD_CENTER.y, BODY.headRadius),
  );

  expect(highNose.y).toBeGreaterThan(lowNose.y + 0.02);
});
