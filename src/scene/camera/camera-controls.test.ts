import { simulatePattern } from '@test/motion/samples';

import { CameraControls } from './camera-controls';
import { NO_INSETS, VIEW_ORBITS } from './shot';
import { StageCamera } from './stage-camera';

const VIEW_SIZE = { width: 390, height: 844 };

test('a drag turns the shot without easing', () => {
  const controls = new CameraControls(VIEW_SIZE);

  controls.orbitBy(-100, 0);

  expect(controls.shot.azimuth).toBeCloseTo(0.8);
});

test.each(['1', '3', 'f1'])('no drag takes the camera below the floor for %s', (notation) => {
  const controls = new CameraControls(VIEW_SIZE);
  const camera = new StageCamera();
  controls.setBounds(simulatePattern(notation).bounds);

  controls.orbitBy(0, -10_000);
  camera.frameShot(controls.targetShot, VIEW_SIZE);

  expect(camera.position.y).toBeGreaterThan(0);
});

test.each([
  [0, 0.55],
  [1000, 5],
])('a pinch by %d stops at a zoom of %d', (scaleChange, expectedZoom) => {
  const controls = new CameraControls(VIEW_SIZE);

  controls.zoomBy(scaleChange);

  expect(controls.shot.zoom).toBeCloseTo(expectedZoom);
});

test('a pinch whose scale change is NaN leaves the zoom unchanged', () => {
  const controls = new CameraControls(VIEW_SIZE);

  controls.zoomBy(NaN);

  expect(controls.shot.zoom).toBe(1);
});

test('choosing a view resets the orbit and the zoom', () => {
  const controls = new CameraControls(VIEW_SIZE);
  controls.orbitBy(50, 50);
  controls.zoomBy(2);

  controls.setView('front');
  controls.easeShot(1);

  expect(controls.shot).toMatchObject({ ...VIEW_ORBITS.front, zoom: 1 });
});

test.each([
  { fromPoints: 0, toPoints: 400, expectedPoints: 300 },
  { fromPoints: 400, toPoints: 0, expectedPoints: 200 },
])(
  'an easingRatio of 0.5 takes an inset from $fromPoints towards $toPoints to $expectedPoints',
  ({ fromPoints, toPoints, expectedPoints }) => {
    const controls = new CameraControls(VIEW_SIZE);
    controls.setInsets({ ...NO_INSETS, bottom: fromPoints });
    controls.easeShot(1);

    controls.setInsets({ ...NO_INSETS, bottom: toPoints });
    controls.easeShot(0.5);

    expect(controls.shot.bottom * VIEW_SIZE.height).toBeCloseTo(expectedPoints);
  },
);

test('after several full turns a new view is at most half a turn away', () => {
  const controls = new CameraControls(VIEW_SIZE);
  controls.orbitBy(3000, 0);

  controls.setView('side');

  expect(Math.abs(controls.shot.azimuth - controls.targetShot.azimuth)).toBeLessThanOrEqual(
    Math.PI,
  );
});
