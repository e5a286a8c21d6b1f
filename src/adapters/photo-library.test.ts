import { Asset, PermissionStatus, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { createPhotoLibrary } from './photo-library';

jest.mock('expo-media-library', () => ({
  PermissionStatus: jest.requireActual('expo-modules-core').PermissionStatus,
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const FILE_URI = 'file:///cache/441.png';

function stubPermission(status: PermissionStatus, canAskAgain = true) {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({
    status,
    granted: status === PermissionStatus.GRANTED,
    canAskAgain,
    expires: 'never',
  });
}

function stubPlatformVersion(version: number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  stubPlatformVersion(29);
  jest.mocked(Asset.create).mockReset();
  stubPermission(PermissionStatus.GRANTED);
});

test('requests add-only access and no media type', async () => {
  await createPhotoLibrary().saveImage(FILE_URI);

  expect(requestPermissionsAsync).toHaveBeenLastCalledWith(true, []);
});

test('creates an asset when permission is granted', async () => {
  await expect(createPhotoLibrary().saveImage(FILE_URI)).resolves.toBe('saved');
  expect(Asset.create).toHaveBeenCalledWith(FILE_URI);
});

test.each([true, false])('saves nothing when denied with canAskAgain %s', async (canAskAgain) => {
  stubPermission(PermissionStatus.DENIED, canAskAgain);

  await expect(createPhotoLibrary().saveImage(FILE_URI)).resolves.toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});

test('needs no permission from Android API level 30, unlike iOS', async () => {
  stubPlatformVersion(30);
  stubPermission(PermissionStatus.DENIED);

  const expectedResult = Platform.select({ android: 'saved', ios: 'denied' });
  await expect(createPhotoLibrary().saveImage(FILE_URI)).resolves.toBe(expectedResult);
});

test('rejects when the permission request fails', async () => {
  jest.mocked(requestPermissionsAsync).mockRejectedValue(new Error('No permissions manager'));

  await expect(createPhotoLibrary().saveImage(FILE_URI)).rejects.toThrow('No permissions manager');
});

test('rejects when the asset cannot be created', async () => {
  jest.mocked(Asset.create).mockRejectedValue(new Error('No space left on device'));

  await expect(createPhotoLibrary().saveImage(FILE_URI)).rejects.toThrow('No space left on device');
});
