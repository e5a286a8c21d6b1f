import { act, fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { BackHandler, Dimensions, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  moveSlider,
  observeScene,
  openAnimation,
  setAppState,
  waitForFrames,
} from '@test/animation-flows';
import { buildFavorite } from '@test/build-favorite';
import { createFakeServices } from '@test/fakes/services';
import { launchWithFavorites } from '@test/favorites-flows';
import { advanceTime, pressControl, renderApp } from '@test/render-app';
import { buildWorkout, seedWorkouts } from '@test/workout-fixtures';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(async () => undefined),
}));

const STEP_MS = 400;
const SAVE_DELAY_MS = 400;

function setWindowSize(width, height) {
  const size = { width, height, scale: 3, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

async function pressAndDraw(name, role) {
  await pressControl(name, role);
  await waitForFrames();
}

async function openSheet(notation, buttonName) {
  const app = await openAnimation(notation);
  await pressControl(buttonName);
  return app;
}

beforeEach(() => setWindowSize(390, 844));

describe('opening', () => {
  test('the route alone leads to Patterns', async () => {
    const { getPathname } = await renderApp({ initialUrl: '/animation?notation=7' });
    expect(getPathname()).toBe('/');
  });

  test('a double tap on Animate opens one screen', async () => {
    const { getPathname } = await renderApp();
    fireEvent.changeText(screen.getByLabelText('Siteswap'), '531');
    fireEvent.press(screen.getByRole('button', { name: 'Animate' }));
    await pressControl('Animate');
    await pressControl('Back');
    expect(getPathname()).toBe('/');
  });

  test('a library trick shows its name', async () => {
    await openAnimation('3');
    expect(screen.getByRole('heading', { name: 'Cascade' })).toBeOnTheScreen();
  });

  test('a library trick shows its tip on request', async () => {
    await openAnimation('531');
    await pressControl('Show tip');
    expect(screen.getByRole('button', { name: /^Tip: \w+/ })).toBeOnTheScreen();
  });

  test('a pattern with a recorded run shows the personal best', async () => {
    const services = createFakeServices();
    const details = { patternNotation: '531', bestRunCatches: 86 };
    await seedWorkouts(services, [buildWorkout('2026-03-01T10:00', details)]);
    await openAnimation('531', { services });
    expect(screen.getByLabelText('Personal best: 86 catches')).toBeOnTheScreen();
  });
});

describe('playback', () => {
  test('Pause holds the beat', async () => {
    const { scene } = await openAnimation('531');
    await pressAndDraw('Pause');
    expect(await scene.measureBeatsPerSecond()).toBe(0);
  });

  test('Pause releases the wake lock that playing took', async () => {
    await openAnimation('531');
    const [tag] = jest.mocked(activateKeepAwakeAsync).mock.lastCall;
    expect(deactivateKeepAwake).not.toHaveBeenCalledWith(tag);
    await pressControl('Pause');
    expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
  });

  test('the lit throw follows the beat', async () => {
    await openAnimation('531');
    expect(screen.getByTestId('current-throw')).toHaveTextContent('5');
    await advanceTime(375);
    expect(screen.getByTestId('current-throw')).toHaveTextContent('3');
  });

  test.each([
    ['531', 'Next throw', 1, '3'],
    ['(4,2x)*', 'Next throw', 2, '(2x,4)'],
    ['531', 'Previous throw', 0, '5'],
  ])('in %s, %s stops on beat %d', async (notation, buttonName, expectedBeat, expectedThrow) => {
    const { scene } = await openAnimation(notation);
    await advanceTime(100);
    await pressControl(buttonName);
    await advanceTime(STEP_MS);
    expect(scene.getBeat()).toBeCloseTo(expectedBeat, 6);
    expect(screen.getByTestId('current-throw')).toHaveTextContent(expectedThrow);
  });

  test('dragging the scrubber left moves the pattern forward', async () => {
    const { scene } = await openAnimation('531');
    await pressAndDraw('Pause');
    const startBeat = scene.getBeat();
    const positions = [0, 0, -36, -36].map((translationX) => ({ translationX }));
    fireGestureHandler(getByGestureTestId('scrub'), positions);
    await waitForFrames();
    expect(scene.getBeat() - startBeat).toBeCloseTo(0.5);
  });
});

describe('cues', () => {
  afterEach(() => setAppState('active'));

  test('Sound plays each release and skips the held 2 of 42', async () => {
    const { services } = await openAnimation('42');
    await pressControl('Sound', 'switch');
    await advanceTime(1500);
    expect(services.audio.tones.map(({ hand }) => hand)).toEqual(['right', 'right']);
  });

  test('Haptics ticks for the two hands in turn', async () => {
    const { services } = await openAnimation('3');
    await pressControl('Haptics', 'switch');
    await advanceTime(1100);
    expect(services.haptics.ticks).toEqual(['left', 'right', 'left']);
  });

  test('the background releases the audio output', async () => {
    const { services } = await openAnimation('3');
    await pressControl('Sound', 'switch');
    expect(services.audio.isRunning).toBe(true);
    await setAppState('background');
    expect(services.audio.isRunning).toBe(false);
  });

  test('an unavailable audio output is reported', async () => {
    const { services } = await openAnimation('3');
    services.audio.isAvailable = false;
    await pressControl('Sound', 'switch');
    expect(screen.getByText('Sound is not available right now')).toBeOnTheScreen();
  });
});

describe('pattern settings', () => {
  test.each([
    ['Clubs', { objectType: 'club' }],
    ['Glow', { lighting: 'glow' }],
    ['Reverse cascade', { handStyle: 'reverse' }],
  ])('%s reaches the scene', async (name, expectedSettings) => {
    const { scene } = await openSheet('531', 'Pattern settings');
    await pressAndDraw(name, 'radio');
    expect(scene.getSimulation().settings).toMatchObject(expectedSettings);
  });

  test.each([
    ['Throw height', 1.5, { heightFactor: 1.5 }],
    ['Dwell', 0.800000011920929, { dwellRatio: 0.8 }],
    ['Trace length', 9, { traceBeats: 9, traceOn: true }],
  ])('%s reaches the scene', async (name, value, expectedSettings) => {
    const { scene } = await openSheet('531', 'Pattern settings');
    await moveSlider(name, value);
    expect(scene.getSimulation().settings).toMatchObject(expectedSettings);
  });

  test('a new tempo continues from the same phase', async () => {
    const { scene } = await openSheet('531', 'Pattern settings');
    await advanceTime(1000);
    const startBeat = scene.getBeat();
    await moveSlider('Tempo', 60);
    expect(scene.getBeat()).toBeCloseTo(startBeat, 0);
    expect(await scene.measureBeatsPerSecond()).toBeCloseTo(1, 1);
  });

  test('a palette color changes one object', async () => {
    const { scene } = await openSheet('531', 'Pattern settings');
    await pressControl('Object 2, Yellow', 'radio');
    await pressAndDraw('Blue', 'radio');
    expect(scene.getAppearance().colors).toEqual(['#FF5D5D', '#5B9DFF', '#2DD4BF']);
  });

  test('Reset restores the defaults and keeps the trace switched on', async () => {
    const { scene } = await openSheet('531', 'Pattern settings');
    await moveSlider('Trace length', 9);
    await pressAndDraw('Reset');
    expect(scene.getAppearance().traceBeats).toBe(4);
  });
});

describe('an open favorite', () => {
  async function changeFavoriteToRings() {
    const app = await launchWithFavorites([buildFavorite('Tower')]);
    await pressControl(/^Tower/);
    const scene = await observeScene();
    await pressControl('Pattern settings');
    await pressControl('Rings', 'radio');
    await pressControl('Close sheet');
    await advanceTime(SAVE_DELAY_MS);
    return { ...app, scene };
  }

  test('keeps changed settings after a relaunch', async () => {
    const { relaunchApp } = await changeFavoriteToRings();
    await relaunchApp();
    expect(screen.getByText('441 · 3 rings')).toBeOnTheScreen();
  });

  test('returns to its earlier settings on Undo', async () => {
    const { scene } = await changeFavoriteToRings();
    await pressAndDraw('Undo');
    expect(scene.getAppearance().objectType).toBe('ball');
  });

  test('offers no Undo when the sheet closes without a change', async () => {
    await launchWithFavorites([buildFavorite('Tower')]);
    await pressControl(/^Tower/);
    await pressControl('Pattern settings');
    await pressAndDraw('Close sheet');
    expect(screen.queryByText('Undo')).toBeNull();
  });
});

describe('view options', () => {
  test.each([
    ['Throw numbers', 'switch', { showsThrowNumbers: true }],
    ['Colour by orbit', 'switch', { colors: ['#FF5D5D', '#FF5D5D', '#FF5D5D'] }],
    ['Object 3, Teal', 'radio', { followedObjectIndex: 2 }],
  ])('%s reaches the scene', async (name, role, expectedAppearance) => {
    const { scene } = await openSheet('441', 'View options');
    await pressAndDraw(name, role);
    expect(scene.getAppearance()).toMatchObject(expectedAppearance);
  });

  test('a left-hand start reaches the simulation', async () => {
    const { scene } = await openSheet('51', 'View options');
    await pressAndDraw('Start with the left hand', 'switch');
    expect(scene.getSimulation().settings.startHand).toBe('left');
  });

  test('a point of view reaches the camera', async () => {
    const { scene } = await openSheet('441', 'View options');
    await pressAndDraw('Juggler', 'radio');
    expect(scene.getRenderer().setCameraView).toHaveBeenLastCalledWith('juggler');
  });

  test('a practice step without the followed object dims none', async () => {
    const { scene } = await openSheet('531', 'View options');
    await pressControl('Object 3, Teal', 'radio');
    await pressControl('Close sheet');
    await pressControl('Diagram', 'switch');
    await pressControl('Practice', 'radio');
    fireEvent.press(screen.getByLabelText(/^Step 1: 300/));
    await advanceTime();
    await waitForFrames();
    expect(scene.getSimulation().siteswap.notation).toBe('300');
    expect(scene.getAppearance().followedObjectIndex).toBeNull();
  });
});

describe('layout', () => {
  test('Maximise hides the panel until Restore', async () => {
    await openAnimation('531');
    await pressControl('Maximise');
    expect(screen.queryByRole('switch', { name: 'Trace' })).toBeNull();
    await pressControl('Restore');
    expect(screen.getByRole('switch', { name: 'Trace' })).toBeOnTheScreen();
  });

  test('a phone rotates only while Animation is open', async () => {
    await openAnimation('531');
    expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.DEFAULT);
    await pressControl('Back');
    expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.PORTRAIT_UP);
  });

  test('in landscape the camera keeps clear of the side panel', async () => {
    const { scene } = await openAnimation('531');
    setWindowSize(844, 390);
    await waitForFrames();
    expect(scene.getRenderer().setInsets.mock.lastCall[0]).toMatchObject({ right: 344, bottom: 0 });
  });

  if (Platform.OS === 'android') {
    test.each(['Maximise', 'Pattern settings'])('the back button first undoes %s', async (name) => {
      const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
      const { getPathname } = await openSheet('531', name);
      const [, handleBack] = addListenerSpy.mock.lastCall;
      await act(async () => handleBack());
      expect(getPathname()).toBe('/animation');
      expect(screen.getByRole('switch', { name: 'Trace' })).toBeOnTheScreen();
    });
  }
});
