import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { animatePattern } from './patterns';
import { emitSliderValue } from './slider';
import { advanceTime, renderApp } from '../render-app';

const FRAME_MS = 17;

/** Wraps each method of the next real renderers in a spy. */
function spyOnRenderers() {
  const rendererModule = jest.requireActual('@/scene/stage-renderer');
  rendererModule.createStageRenderer.mockRestore?.();
  const { createStageRenderer } = rendererModule;
  return jest.spyOn(rendererModule, 'createStageRenderer').mockImplementation((gl, viewSize) => {
    const renderer = createStageRenderer(gl, viewSize);
    for (const methodName of Object.keys(renderer)) jest.spyOn(renderer, methodName);
    return renderer;
  });
}

/** Waits until a change has reached the renderer. */
export function waitForFrames() {
  return advanceTime(3 * FRAME_MS);
}

/** Gives the visible scene a size, without which it creates no GL view. */
export async function layOutScene(size = { width: 390, height: 844 }) {
  fireEvent(screen.getByTestId('scene-view'), 'layout', { nativeEvent: { layout: size } });
  await waitForFrames();
}

/** Starts drawing the visible scene and returns readers for what its renderer last received. */
export async function observeScene() {
  const createRendererSpy = spyOnRenderers();
  await layOutScene();
  const getRenderer = () => createRendererSpy.mock.results.at(-1).value;
  const getBeat = () => getRenderer().renderFrame.mock.lastCall[0];
  return {
    getRenderer,
    getBeat,
    getAppearance: () => getRenderer().setAppearance.mock.lastCall[0],
    getSimulation: () => getRenderer().setSimulation.mock.lastCall[0],
    async measureBeatsPerSecond() {
      const startBeat = getBeat();
      await advanceTime(1000);
      return getBeat() - startBeat;
    },
  };
}

/** Launches the app, enters `text`, a notation or a trick name, on Patterns and animates it. */
export async function openAnimation(text, options = {}) {
  const app = await renderApp(options);
  await animatePattern(text);
  return { ...app, scene: await observeScene() };
}

export async function moveSlider(name, value) {
  emitSliderValue(name, value);
  await waitForFrames();
}

export async function setAppState(state) {
  AppState.currentState = state;
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener(state)));
  await waitForFrames();
}
