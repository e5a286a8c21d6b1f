import { NativeModules } from 'react-native';

import { createHealthService } from './health.android';

// Only the native module is replaced, so the library's constants and argument checks are real.
jest.mock('react-native-health-connect', () => {
  jest.requireActual('react-native').NativeModules.HealthConnect = {};
  const select = jest.spyOn(jest.requireActual('react-native').Platform, 'select');
  select.mockImplementation((options) => options.android);
  const library = jest.requireActual('react-native-health-connect');
  select.mockRestore();
  return library;
});

const WRITE_EXERCISE = { accessType: 'write', recordType: 'ExerciseSession' };
const WRITE_ENERGY = { accessType: 'write', recordType: 'ActiveCaloriesBurned' };
const READ_WEIGHT = { accessType: 'read', recordType: 'Weight' };
const WORKOUT = {
  workoutId: 'workout-1',
  startDate: new Date('2027-01-08T10:00Z'),
  endDate: new Date('2027-01-08T10:15Z'),
  kcal: 70,
};

const native = NativeModules.HealthConnect;
const health = createHealthService();

beforeEach(() => {
  Object.assign(native, {
    getSdkStatus: jest.fn(async () => 3),
    initialize: jest.fn(async () => true),
    getGrantedPermissions: jest.fn(async () => [WRITE_EXERCISE, WRITE_ENERGY, READ_WEIGHT]),
    requestPermission: jest.fn(() => native.getGrantedPermissions()),
    insertRecords: jest.fn(async ([record]) => [`${record.recordType}-1`]),
    deleteRecordsByUuids: jest.fn(async () => true),
    readRecords: jest.fn(async () => ({ records: [] })),
    openHealthConnectSettings: jest.fn(),
  });
});

function createNativeError(code) {
  return Object.assign(new Error('native failure'), { code });
}

describe('permission', () => {
  it.each([1, 2])('is unavailable, without initializing, for SDK status %d', async (sdkStatus) => {
    native.getSdkStatus.mockResolvedValue(sdkStatus);

    expect(await health.getStatus()).toBe('unavailable');
    expect(native.initialize).not.toHaveBeenCalled();
  });

  it.each([
    [[], 'undetermined'],
    [[READ_WEIGHT, WRITE_ENERGY], 'undetermined'],
    [[WRITE_EXERCISE], 'granted'],
  ])('maps the granted list %j to %s', async (permissions, expected) => {
    native.getGrantedPermissions.mockResolvedValue(permissions);

    expect(await health.getStatus()).toBe(expected);
  });

  it('requests only the types that the app uses', async () => {
    await health.requestPermission();

    expect(native.requestPermission).toHaveBeenCalledWith([
      WRITE_EXERCISE,
      WRITE_ENERGY,
      READ_WEIGHT,
    ]);
  });

  it('reports a refused request as denied', async () => {
    native.getGrantedPermissions.mockResolvedValue([]);

    expect(await health.requestPermission()).toBe('denied');
  });

  it('opens the Health Connect settings for changes', async () => {
    await health.openSettings();

    expect(native.openHealthConnectSettings).toHaveBeenCalled();
  });
});

describe('getBodyMassKg', () => {
  it('returns the newest record in kilograms', async () => {
    native.readRecords.mockResolvedValue({ records: [{ weight: { inKilograms: 61.5 } }] });

    expect(await health.getBodyMassKg()).toBe(61.5);
    expect(native.readRecords).toHaveBeenCalledWith(
      'Weight',
      expect.objectContaining({ ascendingOrder: false, pageSize: 1 }),
    );
  });

  it('returns null without a record', async () => {
    expect(await health.getBodyMassKg()).toBeNull();
  });

  it('does not read without permission', async () => {
    native.getGrantedPermissions.mockResolvedValue([WRITE_EXERCISE]);
    await health.getBodyMassKg();

    expect(native.readRecords).not.toHaveBeenCalled();
  });
});

describe('saveWorkout', () => {
  it('inserts the session and its energy separately, under a stable client record ID', async () => {
    const sharedFields = {
      startTime: '2027-01-08T10:00:00.000Z',
      endTime: '2027-01-08T10:15:00.000Z',
      metadata: { clientRecordId: 'workout-1', clientRecordVersion: 1, recordingMethod: 1 },
    };
    const energy = { value: 70, unit: 'kilocalories' };

    expect(await health.saveWorkout(WORKOUT)).toBe('ExerciseSession-1');
    expect(native.insertRecords.mock.calls).toEqual([
      [[{ ...sharedFields, recordType: 'ExerciseSession', exerciseType: 0, title: 'Juggling' }]],
      [[{ ...sharedFields, recordType: 'ActiveCaloriesBurned', energy }]],
    ]);
  });

  it('omits the energy when only sessions are permitted', async () => {
    native.getGrantedPermissions.mockResolvedValue([WRITE_EXERCISE]);
    await health.saveWorkout(WORKOUT);

    expect(native.insertRecords).toHaveBeenCalledTimes(1);
  });

  it('rejects when the second insertion fails', async () => {
    native.insertRecords
      .mockResolvedValueOnce(['ExerciseSession-1'])
      .mockRejectedValueOnce(createNativeError('IO_EXCEPTION'));

    await expect(health.saveWorkout(WORKOUT)).rejects.toMatchObject({ code: 'failed' });
  });

  it.each([
    ['PERMISSION_ERROR', 'denied'],
    ['SERVICE_UNAVAILABLE', 'unavailable'],
    ['SDK_VERSION_ERROR', 'unavailable'],
    ['CLIENT_NOT_INITIALIZED', 'unavailable'],
    ['UNKNOWN_ERROR', 'failed'],
  ])('classifies %s as %s', async (nativeCode, code) => {
    native.insertRecords.mockRejectedValue(createNativeError(nativeCode));

    await expect(health.saveWorkout(WORKOUT)).rejects.toMatchObject({ code });
  });
});

describe('deleteWorkout', () => {
  it('deletes both types by client record ID', async () => {
    await health.deleteWorkout('workout-1');

    expect(native.deleteRecordsByUuids.mock.calls).toEqual([
      ['ExerciseSession', [], ['workout-1']],
      ['ActiveCaloriesBurned', [], ['workout-1']],
    ]);
  });

  it('deletes the energy although deleting the session fails', async () => {
    native.deleteRecordsByUuids.mockRejectedValueOnce(createNativeError('UNDERLYING_ERROR'));

    await expect(health.deleteWorkout('workout-1')).rejects.toMatchObject({ code: 'failed' });
    expect(native.deleteRecordsByUuids).toHaveBeenCalledTimes(2);
  });

  it('rejects as denied without permission', async () => {
    native.getGrantedPermissions.mockResolvedValue([]);

    await expect(health.deleteWorkout('workout-1')).rejects.toMatchObject({ code: 'denied' });
  });
});
