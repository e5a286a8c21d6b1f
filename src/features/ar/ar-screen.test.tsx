import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeServices } from '@test/fakes/services';
import { buildFavorite } from '@test/fixtures/favorite';
import { seedFavorites } from '@test/fixtures/stored-favorites';
import { setAppState } from '@test/flows/animation';
import { animatePattern } from '@test/flows/patterns';
import { advanceTime, pressControl, renderApp } from '@test/render-app';

const FULL_HEIGHT_METERS = 1.8;
const SHEET_ANIMATION_MS = 1000;
const GLB_JSON_LENGTH_OFFSET = 12;
const GLB_JSON_OFFSET = 20;
const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

let services;

beforeEach(() => {
  services = createFakeServices();
});

afterEach(() => setAppState('active'));

async function openAnimation() {
  await renderApp({ services });
  await animatePattern('3');
}

async function openAr() {
  await openAnimation();
  await pressControl('View in AR');
}

function queryArView() {
  return screen.UNSAFE_queryByType(services.ar.ArView);
}

async function emitViewEvent(callbackName, ...callbackArguments) {
  await act(async () => queryArView().props[callbackName](...callbackArguments));
}

async function placeJuggler() {
  await emitViewEvent('onModelLoad');
  await emitViewEvent('onSurfaceChange', true);
  await emitViewEvent('onPlace');
}

async function showJuggler({ isPro = false } = {}) {
  if (isPro) services.purchase.ownershipStatus = 'owned';
  await openAr();
  await placeJuggler();
}

async function pinchJuggler(scale) {
  const events = [1, 1, scale, scale].map((eventScale) => ({ scale: eventScale }));
  await act(async () => fireGestureHandler(getByGestureTestId('resize-juggler'), events));
}

function getHeightMeters() {
  return queryArView().props.modelScale * FULL_HEIGHT_METERS;
}

function readClipSeconds() {
  const bytes = Buffer.from(services.files.temporaryFiles.get(queryArView().props.modelUri));
  const jsonEndOffset = GLB_JSON_OFFSET + bytes.readUInt32LE(GLB_JSON_LENGTH_OFFSET);
  const gltf = JSON.parse(bytes.toString('utf8', GLB_JSON_OFFSET, jsonEndOffset));
  return gltf.accessors[gltf.animations[0].samplers[0].input].max[0];
}

test('the title is the name of the open favorite', async () => {
  await seedFavorites(services, [buildFavorite('Tower')]);
  await renderApp({ services, initialUrl: '/favorites' });
  await pressControl(/^Tower,/);
  await pressControl('View in AR');
  expect(screen.getByRole('heading', { name: 'Tower' })).toBeOnTheScreen();
});

describe('access', () => {
  test('Animation hides the AR button without support', async () => {
    services.ar.isSupported = false;
    await openAnimation();
    expect(screen.queryByRole('button', { name: 'View in AR' })).toBeNull();
  });

  test('a link explains that AR is unsupported', async () => {
    services.ar.isSupported = false;
    await openAnimation();
    await act(async () => router.push('/ar'));
    expect(screen.getByText('AR is not available')).toBeOnTheScreen();
  });

  test('a link without an open pattern redirects to Patterns', async () => {
    await renderApp({ services, initialUrl: '/ar' });
    expect(screen.getByRole('heading', { name: 'Patterns' })).toBeOnTheScreen();
  });

  test('the camera stays off while the permission prompt is open', async () => {
    services.ar.requestCameraPermission = () => new Promise(() => {});
    await openAr();
    expect(queryArView()).toBeNull();
  });

  test('a denied permission shows a notice', async () => {
    services.ar.permission = 'denied';
    await openAr();
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  test('a permission granted through Open Settings starts the camera', async () => {
    services.ar.permission = 'denied';
    await openAr();
    await pressControl('Open Settings');
    expect(queryArView()).not.toBeNull();
  });

  test('a permission granted in the background starts the camera without a second prompt', async () => {
    services.ar.permission = 'denied';
    await openAr();
    await setAppState('background');
    services.ar.permission = 'granted';
    await setAppState('active');
    expect(queryArView()).not.toBeNull();
    expect(services.ar.permissionRequestCount).toBe(1);
  });
});

describe('guidance', () => {
  test('changes from scanning to a hint after 10 seconds without a surface', async () => {
    await openAr();
    expect(screen.getByText('Find a table or the floor')).toBeOnTheScreen();
    await advanceTime(10_000);
    expect(screen.getByText('No surface found yet')).toBeOnTheScreen();
  });

  test('asks for a tap once there is a surface', async () => {
    await openAr();
    await emitViewEvent('onSurfaceChange', true);
    expect(screen.getByText('Tap to place the juggler')).toBeOnTheScreen();
  });

  test('asks for a new tap after Move', async () => {
    await showJuggler();
    await pressControl('Move the juggler');
    expect(queryArView().props.isPlaced).toBe(false);
    expect(screen.getByText('Tap to place the juggler')).toBeOnTheScreen();
  });

  test.each([
    ['unavailable', 'Lost track of the room'],
    ['excessive-motion', 'Move more slowly'],
    ['insufficient-features', 'The camera cannot see enough'],
  ])('explains the tracking state %s', async (tracking, expectedText) => {
    await showJuggler();
    await emitViewEvent('onTrackingChange', tracking);
    await advanceTime(600);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('ignores a brief loss of tracking', async () => {
    await showJuggler();
    await emitViewEvent('onTrackingChange', 'excessive-motion');
    await advanceTime(300);
    expect(screen.queryByRole('status')).toBeNull();
  });
});

describe('model', () => {
  test('shows the preparing guidance when it is placed before its export ends', async () => {
    services.files.writeTemporaryFile = () => new Promise(() => {});
    await openAr();
    await emitViewEvent('onPlace');
    expect(screen.getByText('The juggler is warming up')).toBeOnTheScreen();
  });

  test('does not play before it has loaded', async () => {
    await openAr();
    await emitViewEvent('onPlace');
    expect(queryArView().props.isPlaying).toBe(false);
  });

  test('reports an error that follows the end of loading, as on iOS', async () => {
    await openAr();
    await emitViewEvent('onModelLoad');
    await emitViewEvent('onModelError');
    expect(screen.getByText('The juggler could not be loaded')).toBeOnTheScreen();
  });

  test('is exported again after a failed write', async () => {
    services.files.isFailing = true;
    await openAr();
    services.files.isFailing = false;
    await pressControl('Try again');
    await placeJuggler();
    expect(queryArView().props.isPlaying).toBe(true);
  });
});

describe('playback', () => {
  test('Pause stops the clip', async () => {
    await showJuggler();
    await pressControl('Pause');
    expect(queryArView().props.isPlaying).toBe(false);
  });

  test('the clip runs only in the foreground', async () => {
    await showJuggler();
    await setAppState('background');
    expect(queryArView().props.isPlaying).toBe(false);
    await setAppState('active');
    expect(queryArView().props.isPlaying).toBe(true);
  });

  test('half speed doubles the clip of 12 beats at 180 bpm to 8 seconds', async () => {
    await showJuggler();
    await pressControl('Speed, 1×');
    expect(readClipSeconds()).toBeCloseTo(8);
  });

  test('cues start with the placed juggler', async () => {
    await openAnimation();
    await pressControl('Haptics', 'switch');
    await pressControl('View in AR');
    services.haptics.ticks = [];
    await advanceTime(1000);
    expect(services.haptics.ticks).toEqual([]);
    await placeJuggler();
    await advanceTime(1200);
    expect(services.haptics.ticks.slice(-3)).toEqual(['left', 'right', 'left']);
  });

  test('the first tone after a late clip start is one beat later', async () => {
    await openAnimation();
    await pressControl('Sound', 'switch');
    await pressControl('View in AR');
    await placeJuggler();
    await advanceTime(4150);
    await emitViewEvent('onClipStart');
    const clipStartSeconds = services.audio.getCurrentSeconds();
    services.audio.tones = [];
    await advanceTime(400);
    const offsetsSeconds = services.audio.tones.map((tone) => tone.startSeconds - clipStartSeconds);
    expect(offsetsSeconds).toEqual([expect.closeTo(1 / 3, 1)]);
  });
});

describe('size with Pro', () => {
  test('the switch changes from 0.15 m to 1.8 m', async () => {
    await showJuggler({ isPro: true });
    expect(getHeightMeters()).toBeCloseTo(0.15);
    await pressControl('Full size', 'radio');
    expect(getHeightMeters()).toBeCloseTo(1.8);
  });

  test.each([
    [0.5, 0.15],
    [4, 0.6],
    [20, 1.8],
  ])('a pinch by %d makes the figurine %d m tall', async (scale, expectedMeters) => {
    await showJuggler({ isPro: true });
    await pinchJuggler(scale);
    expect(getHeightMeters()).toBeCloseTo(expectedMeters);
  });

  test('a height between the two sizes is shown', async () => {
    await showJuggler({ isPro: true });
    await pinchJuggler(4);
    expect(screen.getByText('60 cm tall')).toBeOnTheScreen();
  });
});

describe('size in the free tier', () => {
  test('the switch opens the unlock sheet instead of resizing', async () => {
    await showJuggler();
    await pressControl('Full size · Pro', 'radio');
    expect(screen.getByText(/stays at figurine size/)).toBeOnTheScreen();
    expect(getHeightMeters()).toBeCloseTo(0.15);
  });

  test('a pinch leaves the figurine unchanged', async () => {
    await showJuggler();
    await pinchJuggler(4);
    expect(getHeightMeters()).toBeCloseTo(0.15);
  });

  test('a purchase from the pinch hint sets full size', async () => {
    await showJuggler();
    await pinchJuggler(4);
    await pressControl('Unlock');
    await pressControl(/^Unlock for/);
    await advanceTime(SHEET_ANIMATION_MS);
    expect(getHeightMeters()).toBeCloseTo(1.8);
  });
});

describe('camera button', () => {
  test('is absent until the model is exported', async () => {
    services.files.writeTemporaryFile = () => new Promise(() => {});
    await openAr();
    await emitViewEvent('onPlace');
    expect(screen.queryByRole('button', { name: 'Take a snapshot' })).toBeNull();
  });

  test('opens Snapshot Preview with the captured format', async () => {
    await showJuggler();
    await pressControl('Take a snapshot');
    await pressControl('Save to Photos');
    expect(services.photoLibrary.savedUris).toEqual([expect.stringMatching(/juggling-3\.jpe?g$/)]);
  });

  test('leaves the juggler placed', async () => {
    await showJuggler();
    await pressControl('Take a snapshot');
    await pressControl('Discard');
    expect(queryArView().props).toMatchObject({ isPlaced: true, isPlaying: true });
  });

  test('reports a failed capture', async () => {
    services.ar.isCaptureFailing = true;
    await showJuggler();
    await pressControl('Take a snapshot');
    expect(screen.getByText(/snapshot could not be taken/)).toBeOnTheScreen();
  });
});

describe('cleanup', () => {
  test('a change of speed deletes the previous model file', async () => {
    await showJuggler();
    await pressControl('Speed, 1×');
    expect([...services.files.temporaryFiles.keys()]).toEqual([queryArView().props.modelUri]);
  });

  test('Back deletes the model file', async () => {
    await showJuggler();
    await pressControl('Back');
    expect(services.files.temporaryFiles.size).toBe(0);
  });

  test('a model file that is written after Back is deleted', async () => {
    const { writeTemporaryFile } = services.files;
    let finishWrite;
    services.files.writeTemporaryFile = (...writeArguments) =>
      new Promise(
        (resolve) => (finishWrite = () => resolve(writeTemporaryFile(...writeArguments))),
      );
    await openAr();
    await pressControl('Back');
    await act(async () => finishWrite());
    expect(services.files.temporaryFiles.size).toBe(0);
  });

  test('another screen on top turns the camera off', async () => {
    await showJuggler();
    await act(async () => router.push('/privacy'));
    expect(queryArView()).toBeNull();
  });

  testOnAndroid("Android's back button returns to Animation", async () => {
    await showJuggler();
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(screen.getByRole('button', { name: 'View in AR' })).toBeOnTheScreen();
  });
});
