import { act, fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { AppState, BackHandler, Dimensions, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeServices } from '@test/fakes/services';
import { buildFavorite } from '@test/fixtures/favorite';
import { buildWorkout, seedWorkouts } from '@test/fixtures/workout';
import {
  moveSlider,
  observeScene,
  openAnimation,
  setAppState,
  waitForFrames,
} from '@test/flows/animation';
import { launchWithFavorites } from '@test/flows/favorites';
import { advanceTime, pressControl, renderApp } from '@test/render-app';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(async () => undefined),
}));

const STEP_TIMEOUT_MS = 400;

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

beforeEach(() => {
  AppState.currentState = 'active';
  setWindowSize(390, 844);
});

describe('opening', () => {
  test('the route redirects to Patterns when no pattern is loaded', async () => {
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

  test('a trick that is opened by name shows its tip, in a low window too', async () => {
    setWindowSize(375, 667);
    await openAnimation('Mills Mess');
    expect(screen.getByRole('button', { name: /^Tip: \w+/ })).toBeOnTheScreen();
  });

  test('a typed trick shows its tip on request', async () => {
    await openAnimation('531');
    await pressControl('Show tip');
    expect(screen.getByRole('button', { name: /^Tip: \w+/ })).toBeOnTheScreen();
  });

  test('a pattern with a recorded run shows the personal best', async () => {
    const services = createFakeServices();
    const details = { patternNotation: '531', bestRunCatches: 86 };
    await seedWorkouts(services, [buildWorkout('2026-03-01T10:00', details)]);
    await openAnimation('531', { services });
    expect(screen.getByText('3 balls · best 86 catches')).toBeOnTheScreen();
  });
});

describe('playback', () => {
  test('Pause stops the beat', async () => {
    const { scene } = await openAnimation('531');
    await pressAndDraw('Pause');
    expect(await scene.measureBeatsPerSecond()).toBe(0);
  });

  test('Pause releases the wake lock', async () => {
    await openAnimation('531');
    const [tag] = jest.mocked(activateKeepAwakeAsync).mock.lastCall;
    expect(deactivateKeepAwake).not.toHaveBeenCalledWith(tag);
    await pressControl('Pause');
    expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
  });

  test('the highlighted throw follows the beat', async () => {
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
    await advanceTime(STEP_TIMEOUT_MS);
    expect(scene.getBeat()).toBeCloseTo(expectedBeat, 6);
    expect(screen.getByTestId('current-throw')).toHaveTextContent(expectedThrow);
  });

  test('a screen reader steps the scrubber by one throw', async () => {
    const { scene } = await openAnimation('531');
    await pressAndDraw('Pause');
    const scrubber = screen.getByRole('adjustable', { name: 'Position in the pattern' });
    fireEvent(scrubber, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await advanceTime(STEP_TIMEOUT_MS);
    expect(scene.getBeat()).toBeCloseTo(1, 6);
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
  test('Sound plays only the throwing hand of 42', async () => {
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

  test('the audio output is suspended in the background', async () => {
    const { services } = await openAnimation('3');
    await pressControl('Sound', 'switch');
    expect(services.audio.isRunning).toBe(true);
    await setAppState('background');
    expect(services.audio.isRunning).toBe(false);
  });

  test('an audio output that the system stopped is resumed', async () => {
    const { services } = await openAnimation('3');
    await pressControl('Sound', 'switch');
    services.audio.isRunning = false;
    await advanceTime(2000);
    expect(services.audio.isRunning).toBe(true);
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
    ['Clubs', 'radio', { objectType: 'club' }],
    ['Glow', 'radio', { lighting: 'glow' }],
    ['Reverse cascade', 'radio', { handStyle: 'reverse' }],
    ['Start with the left hand', 'switch', { startHand: 'left' }],
  ])('%s updates the simulation', async (name, role, expectedSettings) => {
    const { scene } = await openSheet('531', 'Pattern settings');
    await pressAndDraw(name, role);
    expect(scene.getSimulation().settings).toMatchObject(expectedSettings);
  });

  test.each([
    ['Throw height', 1.5, { heightFactor: 1.5 }],
    ['Dwell', 0.800000011920929, { dwellRatio: 0.8 }],
    ['Trace length', 9, { traceBeats: 9, traceOn: true }],
  ])('the %s slider updates the simulation', async (name, value, expectedSettings) => {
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

  test('Use for all gives every object the selected color', async () => {
    const { scene } = await openSheet('531', 'Pattern settings');
    await pressControl('Object 2, Yellow', 'radio');
    await pressAndDraw('Use for all objects');
    expect(scene.getAppearance().colors).toEqual(['#FFC53D', '#FFC53D', '#FFC53D']);
  });

  test('Reset keeps the hand style of a trick', async () => {
    const { scene } = await openSheet('Mills Mess', 'Pattern settings');
    await pressAndDraw('Reset');
    expect(scene.getSimulation().settings.handStyle).toBe('mills-mess');
  });

  test('Reset returns a visible trace to its default length', async () => {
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
    return { ...app, scene };
  }

  test('keeps changed settings after a relaunch', async () => {
    const { relaunchApp } = await changeFavoriteToRings();
    await pressControl('Close sheet');
    await relaunchApp();
    expect(screen.getByText('3 rings · 441')).toBeOnTheScreen();
  });

  test('is written without the debounce when the app enters the background', async () => {
    const { services } = await changeFavoriteToRings();
    await setAppState('background');
    expect(await services.storage.getItem('favorites')).toContain('"objectType":"ring"');
  });

  test('is not reported as saved when the write fails', async () => {
    const { services } = await changeFavoriteToRings();
    services.storage.failingOperation = 'write';
    await pressAndDraw('Close sheet');
    expect(screen.queryByText('Saved to “Tower”')).toBeNull();
  });

  test('returns to its earlier settings on Undo', async () => {
    const { scene } = await changeFavoriteToRings();
    await pressControl('Close sheet');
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
  ])('%s updates the appearance', async (name, role, expectedAppearance) => {
    const { scene } = await openSheet('441', 'View options');
    await pressAndDraw(name, role);
    expect(scene.getAppearance()).toMatchObject(expectedAppearance);
  });

  test('a point of view sets the camera view', async () => {
    const { scene } = await openSheet('441', 'View options');
    await pressAndDraw('Juggler', 'radio');
    expect(scene.getRenderer().setCameraView).toHaveBeenLastCalledWith('juggler');
  });

  test('a practice step without the followed object follows no object', async () => {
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

  test('opening and leaving AR does not change the orientation lock', async () => {
    await openAnimation('531');
    jest.mocked(lockAsync).mockClear();
    await pressControl('View in AR');
    await pressControl('Back');
    expect(lockAsync).not.toHaveBeenCalled();
  });

  test('in landscape the right inset of the camera is the width of the side panel', async () => {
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
