import { renderHook } from '@testing-library/react-native';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

import { useOrientationLock } from './use-orientation-lock';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(async () => undefined),
}));

test.each([
  [390, 844, 'PORTRAIT_UP'],
  [844, 390, 'PORTRAIT_UP'],
  [600, 960, 'DEFAULT'],
])('without isPhoneRotatable, a %d × %d window gets the %s lock', (width, height, lockName) => {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
  renderHook(() => useOrientationLock(false));
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock[lockName]);
});
