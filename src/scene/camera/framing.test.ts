import { Vector3 } from 'three';

import { simulatePattern } from '@test/motion/samples';

import { CameraControls } from './camera-controls';
import { StageCamera } from './stage-camera';
import { JOINT_HEIGHTS } from '../model/proportions';

const SIDE_LENGTHS = [200, 320, 390, 480, 568, 700, 844, 1180];
const VIEW_SIZES = SIDE_LENGTHS.flatMap((width) =>
  SIDE_LENGTHS.map((height) => ({ width, height })),
);

/** Appears below the toes from every side. */
const FLOOR_MARGIN_HEIGHT = -0.15;

function isCutBelowKnees(simulation, view, viewSize) {
  const controls = new CameraControls(viewSize);
  const camera = new StageCamera();
  controls.setBounds(simulation.bounds);
  controls.setView(view);
  camera.frameShot(controls.targetShot, viewSize);
  const [showsKnees, showsFloor] = [JOINT_HEIGHTS.knee, FLOOR_MARGIN_HEIGHT].map(
    (height) => new Vector3(0, height, 0).project(camera).y > -1,
  );
  return showsKnees && !showsFloor;
}

describe.each(['front', 'three-quarter', 'side'])('the %s view', (view) => {
  test.each([
    ['3', {}],
    ['3', { objectType: 'club' }],
    ['3', { handStyle: 'wide' }],
    ['5', {}],
    ['7', { objectType: 'ring' }],
  ])('of %s with %j never ends between the knees and the floor', (notation, settingOverrides) => {
    const simulation = simulatePattern(notation, settingOverrides);

    expect(VIEW_SIZES.filter((size) => isCutBelowKnees(simulation, view, size))).toEqual([]);
  });
});
