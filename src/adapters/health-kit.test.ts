import * as HealthKit from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { createHealthService } from './health.ios';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  WorkoutActivityType: { other: 3000 },
  authorizationStatusFor: jest.fn(),
  deleteObjects: jest.fn(),
  getMostRecentQuantitySample: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  requestAuthorization: jest.fn(),
  saveWorkoutSample: jest.fn(),
}));

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const ENERGY_TYPE = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const BODY_MASS_TYPE = 'HKQuantityTypeIdentifierBodyMass';
const INTERVAL = {
  startDate: new Date('2027-01-08T10:00Z'),
  endDate: new Date('2027-01-08T10:15Z'),
};
const WORKOUT = { workoutId: 'workout-1', kcal: 70, ...INTERVAL };

const native = jest.mocked(HealthKit);
const health = createHealthService();

beforeEach(() => {
  native.isHealthDataAvailable.mockReturnValue(true);
  native.authorizationStatusFor.mockReturnValue(2);
  native.requestAuthorization.mockReset().mockResolvedValue(true);
  native.getMostRecentQuantitySample.mockReset().mockResolvedValue(undefined);
  native.deleteObjects.mockReset().mockResolvedValue(0);
  native.saveWorkoutSample.mockReset().mockResolvedValue({ uuid: 'sample-1' });
});

describe('permission', () => {
  it.each([
    [0, 'undetermined'],
    [1, 'denied'],
    [2, 'granted'],
  ])('maps authorization status %d to %s', async (nativeStatus, expected) => {
    native.authorizationStatusFor.mockReturnValue(nativeStatus);

    expect(await health.getStatus()).toBe(expected);
  });

  it('does not prompt on a device without health data', async () => {
    native.isHealthDataAvailable.mockReturnValue(false);

    expect(await health.requestPermission()).toBe('unavailable');
    expect(native.requestAuthorization).not.toHaveBeenCalled();
  });

  it('requests only the types that the app uses', async () => {
    await health.requestPermission();

    expect(native.requestAuthorization).toHaveBeenCalledWith({
      toShare: [ENERGY_TYPE, WORKOUT_TYPE],
      toRead: [BODY_MASS_TYPE],
    });
  });

  it('reports a refusal although the request resolves true', async () => {
    native.authorizationStatusFor.mockReturnValue(1);

    expect(await health.requestPermission()).toBe('denied');
  });

  it('opens the Health app for changes', async () => {
    await health.openSettings();

    expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
  });
});

describe('getBodyMassKg', () => {
  it('returns the latest sample in kilograms', async () => {
    native.getMostRecentQuantitySample.mockResolvedValue({ quantity: 61.5 });

    expect(await health.getBodyMassKg()).toBe(61.5);
    expect(native.getMostRecentQuantitySample).toHaveBeenCalledWith(BODY_MASS_TYPE, 'kg');
  });

  it('returns null without a sample', async () => {
    expect(await health.getBodyMassKg()).toBeNull();
  });

  it('does not query before the first authorization request', async () => {
    native.authorizationStatusFor.mockReturnValue(0);
    await health.getBodyMassKg();

    expect(native.getMostRecentQuantitySample).not.toHaveBeenCalled();
  });
});

describe('saveWorkout', () => {
  it('saves the workout with an energy sample and returns its UUID', async () => {
    expect(await health.saveWorkout(WORKOUT)).toBe('sample-1');
    expect(native.saveWorkoutSample).toHaveBeenCalledWith(
      3000,
      [{ quantityType: ENERGY_TYPE, quantity: 70, unit: 'kcal', ...INTERVAL }],
      INTERVAL.startDate,
      INTERVAL.endDate,
      { energyBurned: 70 },
      { HKExternalUUID: 'workout-1' },
    );
  });

  it('omits the energy sample when only workouts are permitted', async () => {
    native.authorizationStatusFor.mockImplementation((type) => (type === WORKOUT_TYPE ? 2 : 1));
    await health.saveWorkout(WORKOUT);

    expect(native.saveWorkoutSample.mock.calls[0][1]).toEqual([]);
  });

  it('does not save when an earlier write cannot be deleted', async () => {
    native.deleteObjects.mockRejectedValue(new Error('Error Domain=com.apple.healthkit Code=6'));

    await expect(health.saveWorkout(WORKOUT)).rejects.toMatchObject({ code: 'failed' });
    expect(native.saveWorkoutSample).not.toHaveBeenCalled();
  });

  it('rejects as unavailable without health data', async () => {
    native.isHealthDataAvailable.mockReturnValue(false);

    await expect(health.saveWorkout(WORKOUT)).rejects.toMatchObject({ code: 'unavailable' });
  });

  it.each([
    [1, 'denied'],
    [2, 'failed'],
  ])('classifies a native error followed by status %d as %s', async (nativeStatus, code) => {
    native.saveWorkoutSample.mockImplementation(async () => {
      native.authorizationStatusFor.mockReturnValue(nativeStatus);
      throw new Error('Error Domain=com.apple.healthkit');
    });

    await expect(health.saveWorkout(WORKOUT)).rejects.toMatchObject({ code });
  });
});

describe('deleteWorkout', () => {
  it('deletes both types by the workout ID', async () => {
    const filter = { metadata: { withMetadataKey: 'HKExternalUUID', value: 'workout-1' } };
    await health.deleteWorkout('workout-1');

    expect(native.deleteObjects.mock.calls).toEqual([
      [ENERGY_TYPE, filter],
      [WORKOUT_TYPE, filter],
    ]);
  });

  it('treats the no-data error as success', async () => {
    native.deleteObjects.mockRejectedValue(new Error('Error Domain=com.apple.healthkit Code=11'));

    await expect(health.deleteWorkout('workout-1')).resolves.toBeUndefined();
  });

  it('rejects as denied without permission', async () => {
    native.authorizationStatusFor.mockReturnValue(1);

    await expect(health.deleteWorkout('workout-1')).rejects.toMatchObject({ code: 'denied' });
  });
});
