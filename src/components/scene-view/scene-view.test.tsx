import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildFavorite } from '@test/fixtures/favorite';
import {
  layOutScene,
  observeScene,
  openAnimation,
  setAppState,
  waitForFrames,
} from '@test/flows/animation';
import { launchWithFavorites } from '@test/flows/favorites';
import { glContexts } from '@test/mocks/gl-view';
import { advanceTime, pressControl, renderApp } from '@test/render-app';

/** three never deletes its 4 empty textures and 3 scratch framebuffers; they end with the context. */
const THREE_PLACEHOLDER_COUNT = 7;

async function countFrames(gl, durationMs = 200) {
  const startCount = gl.frameCount;
  await advanceTime(durationMs);
  return gl.frameCount - startCount;
}

async function openPausedAnimation() {
  const app = await openAnimation('531');
  await pressControl('Pause');
  await waitForFrames();
  return app;
}

beforeEach(() => {
  glContexts.length = 0;
  AppState.currentState = 'active';
});

describe('drawing', () => {
  test('a paused, unchanged scene draws nothing', async () => {
    await openPausedAnimation();
    expect(await countFrames(glContexts[0])).toBe(0);
  });

  test('a paused scene draws a change once', async () => {
    await openPausedAnimation();
    fireEvent.press(screen.getByRole('switch', { name: 'Trace' }));
    expect(await countFrames(glContexts[0])).toBe(1);
  });

  test.each(['inactive', 'background'])('an app state of %s stops GL calls', async (state) => {
    await openAnimation('531');
    await setAppState(state);
    const { callCount } = glContexts[0];
    await pressControl('Trace', 'switch');
    await waitForFrames();
    expect(glContexts[0].callCount).toBe(callCount);
  });

  test('the pattern continues from the same beat after the background', async () => {
    const { scene } = await openAnimation('531');
    await setAppState('background');
    const lastBeat = scene.getBeat();
    await advanceTime(60_000);
    await setAppState('active');
    await waitForFrames();
    expect(scene.getBeat()).toBeGreaterThan(lastBeat);
    expect(scene.getBeat()).toBeLessThan(lastBeat + 1);
  });

  test('a preview stops drawing under another screen', async () => {
    await renderApp();
    await observeScene();
    expect(await countFrames(glContexts[0])).toBeGreaterThan(0);
    await act(async () => router.navigate('/favorites'));
    expect(await countFrames(glContexts[0])).toBe(0);
  });
});

describe('the GL context', () => {
  test('a recreated surface gets a new renderer and a frame, even when paused', async () => {
    const { scene } = await openPausedAnimation();
    const firstRenderer = scene.getRenderer();
    fireEvent(screen.getByTestId('gl-view'), 'surfaceCreate');
    expect(await countFrames(glContexts[1])).toBe(1);
    expect(firstRenderer.dispose).toHaveBeenCalledTimes(1);
  });

  test('a new size creates a new context', async () => {
    await openAnimation('531');
    await layOutScene({ width: 844, height: 390 });
    expect(await countFrames(glContexts[1])).toBeGreaterThan(0);
  });

  test('a subpixel size change keeps the context', async () => {
    await openAnimation('531');
    await layOutScene({ width: 390.2, height: 843.8 });
    expect(glContexts).toHaveLength(1);
  });

  test('a failed frame shows a message, and Try again draws on a new context', async () => {
    const { scene } = await openAnimation('531');
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    scene.getRenderer().renderFrame.mockImplementation(() => {
      throw new Error('EXGL: out of memory');
    });
    await waitForFrames();
    expect(screen.getByText('The juggler could not be drawn')).toBeOnTheScreen();
    await pressControl('Try again');
    expect(await countFrames(glContexts[1])).toBeGreaterThan(0);
  });
});

describe('gestures', () => {
  test('a drag orbits the camera', async () => {
    const { scene } = await openAnimation('531');
    const positions = [0, 0, 40, 40].map((translationX) => ({ translationX, translationY: 0 }));
    fireGestureHandler(getByGestureTestId('orbit'), positions);
    expect(scene.getRenderer().orbitBy).toHaveBeenCalledWith(40, 0);
  });

  test('a pinch zooms the camera', async () => {
    const { scene } = await openAnimation('531');
    fireGestureHandler(
      getByGestureTestId('zoom'),
      [1, 1, 1.5, 1.5].map((scale) => ({ scale })),
    );
    expect(scene.getRenderer().zoomBy).toHaveBeenCalledWith(1.5);
  });

  test('a double tap resets the camera', async () => {
    const { scene } = await openAnimation('531');
    fireGestureHandler(getByGestureTestId('reset-camera'));
    await waitForFrames();
    expect(scene.getRenderer().setCameraView.mock.calls).toEqual([['front'], ['front']]);
  });
});

test('opening and closing Animation 100 times leaves no more resources than doing it once', async () => {
  const { services } = await launchWithFavorites([
    buildFavorite('Tower', { settings: { soundOn: true, traceOn: true } }),
  ]);
  const row = screen.getByRole('button', { name: /^Tower/ });

  async function openAndCloseAnimation() {
    fireEvent.press(row);
    await advanceTime();
    await layOutScene();
    await act(async () => router.back());
    await advanceTime(1000);
  }

  function countResources() {
    const { results } = jest.mocked(AppState.addEventListener).mock;
    return {
      liveContextCount: glContexts.filter(({ isDestroyed }) => !isDestroyed).length,
      undeletedResourceCount: Math.max(...glContexts.map((gl) => gl.liveResourceCount)),
      timerCount: jest.getTimerCount(),
      frameCallbackCount: globalThis._frameCallbackRegistry.frameCallbackRegistry.size,
      appStateListenerCount: results.filter(({ value }) => !value.remove.mock.lastCall).length,
      isAudioRunning: services.audio.isRunning,
    };
  }

  await openAndCloseAnimation();
  const firstCounts = countResources();
  for (let index = 1; index < 100; index++) await openAndCloseAnimation();

  expect(glContexts.filter(({ frameCount }) => frameCount > 0)).toHaveLength(100);
  expect(countResources()).toEqual({
    ...firstCounts,
    liveContextCount: 0,
    undeletedResourceCount: THREE_PLACEHOLDER_COUNT,
    isAudioRunning: false,
  });
});
