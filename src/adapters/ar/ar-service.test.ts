import { NativeModules, Platform } from 'react-native';

import { installViroNativeModules } from '@test/mocks/viro-native-modules';

import { createArService } from './ar-service';

const describeOnIos = Platform.OS === 'ios' ? describe : describe.skip;
const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;

const mockViro = { isLoaded: false };
jest.mock('@reactvision/react-viro', () => {
  mockViro.isLoaded = true;
  return jest.requireActual('@reactvision/react-viro');
});

const service = createArService();
const wasViroLoadedAtLaunch = mockViro.isLoaded;
let arModule;

beforeEach(() => {
  jest.useFakeTimers();
  ({ arModule } = installViroNativeModules());
});

async function checkSupport() {
  const result = service.checkSupport();
  await jest.advanceTimersByTimeAsync(10_000);
  return result;
}

test('creating the service does not load Viro', () => {
  expect(wasViroLoadedAtLaunch).toBe(false);
});

test('a build without Viro reports no support', async () => {
  NativeModules.VRTARSceneNavigatorModule = undefined;
  await expect(checkSupport()).resolves.toBe(false);
});

test('a confirmed support is cached', async () => {
  arModule.isARSupported.mockImplementation((callback) => callback(null, { isARSupported: true }));
  arModule.isARSupportedOnDevice.mockImplementation((callback) => callback('SUPPORTED'));
  await checkSupport();
  expect(service.getCachedSupport()).toBe(true);
});

describeOnIos('ARKit', () => {
  test.each([true, false])('support is %s', async (isARSupported) => {
    arModule.isARSupported.mockImplementation((callback) => callback(null, { isARSupported }));
    await expect(checkSupport()).resolves.toBe(isARSupported);
  });
});

describeOnAndroid('ARCore', () => {
  test.each([
    ['SUPPORTED', true],
    ['UNSUPPORTED', false],
    ['UNKNOWN', false],
    ['TRANSIENT', false],
  ])('a constant availability of %s resolves %s', async (availability, expected) => {
    arModule.isARSupportedOnDevice.mockImplementation((callback) => callback(availability));
    await expect(checkSupport()).resolves.toBe(expected);
  });

  test('a transient availability is queried again', async () => {
    arModule.isARSupportedOnDevice
      .mockImplementationOnce((callback) => callback('TRANSIENT'))
      .mockImplementationOnce((callback) => callback('SUPPORTED'));
    await expect(checkSupport()).resolves.toBe(true);
  });
});

describe.each([
  ['requestCameraPermission', 'requestRequiredPermissions'],
  ['checkCameraPermission', 'checkPermissions'],
])('%s', (methodName, nativeMethodName) => {
  test('passes only the camera permission', async () => {
    arModule[nativeMethodName].mockResolvedValue({ camera: true });
    await service[methodName]();
    expect(arModule[nativeMethodName].mock.calls).toEqual([[['camera']]]);
  });

  test.each([
    [true, true],
    [1, true],
    [false, false],
    [0, false],
  ])('reads the native result %s as %s', async (camera, expected) => {
    arModule[nativeMethodName].mockResolvedValue({ camera });
    await expect(service[methodName]()).resolves.toBe(expected);
  });
});
