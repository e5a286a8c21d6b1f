import { createDefaultSettings, createSimulation } from '@/domain/simulation';
import { requireSiteswap } from '@/domain/siteswap';
import { NO_INSETS } from '@/scene';
import { createFakeGlContext } from '@test/fakes/gl-context';

import { createSceneController } from './scene-controller';

const FRAME_SIZE = { width: 6, height: 8 };
const SITESWAP = requireSiteswap('3');
const SETTINGS = createDefaultSettings(SITESWAP);

function createVisibleController() {
  const gl = createFakeGlContext();
  const clock = { getBeat: () => 0, isRunning: () => true };
  const onFailure = jest.fn();
  const controller = createSceneController({ clock, isMotionReduced: false, onFailure });
  controller.attachContext(gl, { width: 390, height: 844 });
  controller.setVisible(true);
  controller.setContent({
    simulation: createSimulation(SITESWAP, SETTINGS),
    appearance: { ...SETTINGS, showsThrowNumbers: false, followedObjectIndex: null },
    insets: NO_INSETS,
    cameraView: 'front',
  });
  return { gl, controller, onFailure };
}

test('a context that is destroyed before its first frame causes no failure', () => {
  const { gl, controller, onFailure } = createVisibleController();
  for (const [name, value] of Object.entries(gl)) {
    if (typeof value === 'function') gl[name] = () => undefined;
  }
  controller.drawFrame();
  expect(onFailure).not.toHaveBeenCalled();
});

test('a recording returns RGBA pixels of the requested size', () => {
  const recording = createVisibleController().controller.startRecording(SETTINGS.colors);
  expect(recording.readFramePixels(0, FRAME_SIZE)).toHaveLength(6 * 8 * 4);
});

test('the view presents no frame until the recording stops', () => {
  const { gl, controller } = createVisibleController();
  const recording = controller.startRecording(SETTINGS.colors);
  controller.drawFrame();
  expect(gl.frameCount).toBe(0);
  recording.stopRecording();
  controller.drawFrame();
  expect(gl.frameCount).toBe(1);
});

test('a recording throws when the scene is hidden', () => {
  const { controller } = createVisibleController();
  const recording = controller.startRecording(SETTINGS.colors);
  controller.setVisible(false);
  expect(() => recording.readFramePixels(0, FRAME_SIZE)).toThrow('requires a visible scene');
});
