import { Box2, Vector2, Vector3 } from 'three';

import { BALL, computePose } from '@/domain/simulation';
import { listBeats, simulatePattern } from '@test/motion/samples';

import { CameraControls } from './camera-controls';
import { computeObjectScale } from './object-scale';
import { NO_INSETS } from './shot';
import { StageCamera } from './stage-camera';

const LAYOUTS = {
  portrait: { width: 390, height: 844, ...NO_INSETS, top: 110, bottom: 260 },
  sheet: { width: 320, height: 568, ...NO_INSETS, top: 20, bottom: 380 },
  landscape: { width: 844, height: 390, ...NO_INSETS, right: 360 },
};

function framePattern(simulation, view, layout = LAYOUTS.portrait) {
  const controls = new CameraControls(layout);
  controls.setBounds(simulation.bounds);
  controls.setView(view);
  controls.setInsets(layout);
  const camera = new StageCamera();
  camera.frameShot(controls.targetShot, layout);

  function projectToPoints(position) {
    const { x, y } = new Vector3().copy(position).project(camera);
    return new Vector2((layout.width * (1 + x)) / 2, (layout.height * (1 - y)) / 2);
  }

  const freeArea = new Box2(
    new Vector2(layout.left, layout.top),
    new Vector2(layout.width - layout.right, layout.height - layout.bottom),
  );
  return { camera, freeArea, projectToPoints };
}

function listObjectPositions(simulation) {
  return listBeats(6, 48).flatMap((beat) =>
    computePose(simulation, beat).objects.map(({ position }) => position),
  );
}

describe.each(['front', 'three-quarter', 'side', 'juggler'])('the %s view', (view) => {
  describe.each([
    ['3', { handStyle: 'wide' }],
    ['3', { handStyle: 'overhead' }],
    ['531', { objectType: 'club' }],
    ['6', { objectType: 'ring' }],
    ['f1', { heightFactor: 2 }],
  ])('of %s with %j', (notation, settingOverrides) => {
    const simulation = simulatePattern(notation, settingOverrides);
    const positions = listObjectPositions(simulation);

    test.each(Object.keys(LAYOUTS))('keeps every object in the free area of %s', (layoutName) => {
      const { freeArea, projectToPoints } = framePattern(simulation, view, LAYOUTS[layoutName]);

      const points = positions.map(projectToPoints);
      expect(points.filter((point) => !freeArea.containsPoint(point))).toEqual([]);
    });

    test('keeps every object between the clip planes', () => {
      const { camera } = framePattern(simulation, view);

      const depths = positions.map((position) => new Vector3().copy(position).project(camera).z);
      expect(depths.filter((depth) => Math.abs(depth) >= 1)).toEqual([]);
    });
  });
});

test('the highest throw reaches the top tenth of the free area', () => {
  const simulation = simulatePattern('531');
  const { freeArea, projectToPoints } = framePattern(simulation, 'front');

  const peakY = Math.min(
    ...listObjectPositions(simulation).map((point) => projectToPoints(point).y),
  );

  expect((peakY - freeArea.min.y) / (freeArea.max.y - freeArea.min.y)).toBeLessThan(0.1);
});

test.each([
  ['shows the feet of a high pattern', '9', 'portrait', true],
  ['crops the feet of a low pattern', '3', 'portrait', false],
  ['crops the feet of a high pattern above a sheet', '9', 'sheet', false],
])('the camera %s', (_, notation, layoutName, expectedVisibility) => {
  const { freeArea, projectToPoints } = framePattern(
    simulatePattern(notation),
    'front',
    LAYOUTS[layoutName],
  );

  expect(freeArea.containsPoint(projectToPoints(new Vector3()))).toBe(expectedVisibility);
});

test("the juggler's own view has the left hand on the left", () => {
  const simulation = simulatePattern('3');
  const { projectToPoints } = framePattern(simulation, 'juggler');

  const { left, right } = computePose(simulation, 0).hands;

  expect(projectToPoints(left.position).x).toBeLessThan(projectToPoints(right.position).x);
});

test('an asymmetric pattern leaves the juggler centred in the front view', () => {
  const { projectToPoints } = framePattern(simulatePattern('60'), 'front');

  expect(projectToPoints(new Vector3()).x).toBeCloseTo(LAYOUTS.portrait.width / 2);
});

test('the highest throw is at least 10 points below the top of a short view', () => {
  const simulation = simulatePattern('5');
  const layout = { width: 288, height: 120, ...NO_INSETS };
  const { projectToPoints } = framePattern(simulation, 'front', layout);

  const topDistances = listObjectPositions(simulation).map((point) => projectToPoints(point).y);

  expect(Math.min(...topDistances)).toBeGreaterThanOrEqual(10);
});

test('a ball of f1 is drawn at least 13 points across on a phone', () => {
  const { pointsPerMeter } = framePattern(simulatePattern('f1'), 'front').camera;

  const diameter =
    2 *
    BALL.radius *
    pointsPerMeter *
    computeObjectScale('ball', pointsPerMeter, LAYOUTS.portrait.height);

  expect(diameter).toBeGreaterThan(13);
});

test('a ball of the cascade is drawn at its true size', () => {
  const { pointsPerMeter } = framePattern(simulatePattern('3'), 'front').camera;

  expect(computeObjectScale('ball', pointsPerMeter, LAYOUTS.portrait.height)).toBe(1);
});
