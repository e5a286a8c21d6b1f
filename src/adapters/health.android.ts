import {
  deleteRecordsByUuids,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  type Permission,
  readRecords,
  RecordingMethod,
  requestPermission as requestNativePermissions,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import {
  assertHealthGranted,
  HealthError,
  type HealthErrorCode,
  type HealthService,
  type HealthStatus,
  type HealthWorkout,
} from '@/services/health';

const WRITE_EXERCISE: Permission = { accessType: 'write', recordType: 'ExerciseSession' };
const WRITE_ENERGY: Permission = { accessType: 'write', recordType: 'ActiveCaloriesBurned' };
const READ_WEIGHT: Permission = { accessType: 'read', recordType: 'Weight' };

export function createHealthService(): HealthService {
  return {
    displayName: 'Health Connect',
    getStatus,
    requestPermission,
    openSettings: async () => openHealthConnectSettings(),
    getBodyMassKg,
    saveWorkout: (workout) => runWrite(() => upsertRecords(workout)),
    deleteWorkout: (workoutId) => runWrite(() => deleteRecords(workoutId)),
  };
}

/** Returns false when Health Connect is missing or outdated, which can change while the app runs. */
async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function hasPermission({ accessType, recordType }: Permission): Promise<boolean> {
  const grantedPermissions = await getGrantedPermissions();
  return grantedPermissions.some(
    (granted) => granted.accessType === accessType && granted.recordType === recordType,
  );
}

async function getStatus(): Promise<HealthStatus> {
  if (!(await initializeClient())) return 'unavailable';
  return (await hasPermission(WRITE_EXERCISE)) ? 'granted' : 'undetermined';
}

async function requestPermission(): Promise<HealthStatus> {
  if (!(await initializeClient())) return 'unavailable';
  await requestNativePermissions([WRITE_EXERCISE, WRITE_ENERGY, READ_WEIGHT]);
  return (await hasPermission(WRITE_EXERCISE)) ? 'granted' : 'denied';
}

async function getBodyMassKg(): Promise<number | null> {
  if (!(await initializeClient()) || !(await hasPermission(READ_WEIGHT))) return null;
  const { records } = await readRecords('Weight', {
    timeRangeFilter: { operator: 'after', startTime: new Date(0).toISOString() },
    ascendingOrder: false,
    pageSize: 1,
  });
  return records[0]?.weight.inKilograms ?? null;
}

async function runWrite<Result>(write: () => Promise<Result>): Promise<Result> {
  try {
    assertHealthGranted(await getStatus());
    return await write();
  } catch (error) {
    throw error instanceof HealthError ? error : new HealthError(classifyError(error), error);
  }
}

function classifyError(error: unknown): HealthErrorCode {
  switch (error instanceof Error && 'code' in error ? error.code : undefined) {
    case 'PERMISSION_ERROR':
      return 'denied';
    case 'SERVICE_UNAVAILABLE':
    case 'SDK_VERSION_ERROR':
    case 'CLIENT_NOT_INITIALIZED':
      return 'unavailable';
    default:
      return 'failed';
  }
}

async function upsertRecords(workout: HealthWorkout): Promise<string> {
  const sharedFields = {
    startTime: workout.startDate.toISOString(),
    endTime: workout.endDate.toISOString(),
    // Health Connect keeps one record per type and client record ID, so a retry adds nothing.
    metadata: {
      clientRecordId: workout.workoutId,
      clientRecordVersion: 1,
      recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
    },
  };
  // `insertRecords` accepts one record type per call.
  const [sessionId] = await insertRecords([
    {
      ...sharedFields,
      recordType: 'ExerciseSession',
      exerciseType: ExerciseType.OTHER_WORKOUT,
      title: 'Juggling',
    },
  ]);
  if (await hasPermission(WRITE_ENERGY)) {
    const energy = { value: workout.kcal, unit: 'kilocalories' } as const;
    await insertRecords([{ ...sharedFields, recordType: 'ActiveCaloriesBurned', energy }]);
  }
  return sessionId;
}

async function deleteRecords(workoutId: string): Promise<void> {
  const canWriteEnergy = await hasPermission(WRITE_ENERGY);
  const permissions = canWriteEnergy ? [WRITE_EXERCISE, WRITE_ENERGY] : [WRITE_EXERCISE];
  // Before Android 14 a missing record can reject its deletion, which must not prevent the other.
  await Promise.all(
    permissions.map(({ recordType }) => deleteRecordsByUuids(recordType, [], [workoutId])),
  );
}
