import { impactAsync } from 'expo-haptics';

import { createHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

test('the two hands have different impacts', () => {
  const haptics = createHaptics();
  haptics.playTick('left');
  haptics.playTick('right');
  expect(jest.mocked(impactAsync).mock.calls).toEqual([['light'], ['medium']]);
});

test('handles the rejection from a device without a haptic engine', () => {
  const rejection = Promise.reject(new Error('Haptic.impactAsync is not available'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(impactAsync).mockReturnValueOnce(rejection);
  createHaptics().playTick('left');
  expect(catchSpy).toHaveBeenCalled();
});
