import { createDefaultSettings, createSimulation } from '@/domain/simulation';
import { requireSiteswap } from '@/domain/siteswap';
import { createFakeGlContext } from '@test/fakes/gl-context';

import { createSceneController } from './scene-controller';

const FRAME_SIZE = { width: 6, height: 8 };

function startRecording() {
  const siteswap = requireSiteswap('3');
  const settings = createDefaultSettings(siteswap);
  const gl = createFakeGlContext();
  const clock = { getBeat: () => 0, isRunning: () => true };
  const controller = createSceneController({ clock, isMotionReduced: false, onFailure: jest.fn() });
  controller.attachContext(gl, { width: 390, height: 844 });
  controller.setVisible(true);
  controller.setContent({
    simulation: createSimulation(siteswap, settings),
    appearance: { ...settings, showsThrowNumbers: false, followedObjectIndex: null },
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
    cameraView: 'front',
  });
  return { gl, controller, recording: controller.startRecording(settings.colors) };
}

test('a recording returns RGBA pixels of the requested size', () => {
  const { recording } = startRecording();
  expect(recording.readFramePixels(0, FRAME_SIZE)).toHaveLength(6 * 8 * 4);
});

test('the view presents no frame until the recording stops', () => {
  const { gl, controller, recording } = startRecording();
  controller.drawFrame();
  expect(gl.frameCount).toBe(0);
  recording.stop();
  controller.drawFrame();
  expect(gl.frameCount).toBe(1);
});

test('a recording refuses to read from a hidden scene', () => {
  const { controller, recording } = startRecording();
  controller.setVisible(false);
  expect(() => recording.readFramePixels(0, FRAME_SIZE)).toThrow('requires a visible scene');
});
