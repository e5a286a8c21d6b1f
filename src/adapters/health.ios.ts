import {
  AuthorizationStatus,
  authorizationStatusFor,
  deleteObjects,
  getMostRecentQuantitySample,
  isHealthDataAvailable,
  type QuantitySampleForSaving,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import {
  assertHealthGranted,
  HealthError,
  type HealthService,
  type HealthStatus,
  type HealthWorkout,
} from '@/services/health';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const ENERGY_TYPE = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const BODY_MASS_TYPE = 'HKQuantityTypeIdentifierBodyMass';
const WRITE_TYPES = [ENERGY_TYPE, WORKOUT_TYPE] as const;
const HEALTH_APP_URL = 'x-apple-health://';

/** `HKError.errorNoData`. Native errors reach JavaScript only as their description. */
const NO_DATA_ERROR_PATTERN = /com\.apple\.healthkit Code=11\b/;

export function createHealthService(): HealthService {
  return {
    displayName: 'Apple Health',
    getStatus: async () => readStatus(),
    requestPermission,
    openSettings: () => Linking.openURL(HEALTH_APP_URL),
    getBodyMassKg,
    saveWorkout: (workout) => runWrite(() => replaceSamples(workout)),
    deleteWorkout: (workoutId) => runWrite(() => deleteSamples(workoutId)),
  };
}

function readStatus(): HealthStatus {
  if (!isHealthDataAvailable()) return 'unavailable';
  switch (authorizationStatusFor(WORKOUT_TYPE)) {
    case AuthorizationStatus.notDetermined:
      return 'undetermined';
    case AuthorizationStatus.sharingDenied:
      return 'denied';
    case AuthorizationStatus.sharingAuthorized:
      return 'granted';
  }
}

/** The user can allow workouts and still refuse energy. */
function canWrite(type: (typeof WRITE_TYPES)[number]): boolean {
  return authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized;
}

async function requestPermission(): Promise<HealthStatus> {
  if (isHealthDataAvailable()) {
    // The result only says that the prompt completed, not what the user chose.
    await requestAuthorization({ toShare: WRITE_TYPES, toRead: [BODY_MASS_TYPE] });
  }
  return readStatus();
}

async function getBodyMassKg(): Promise<number | null> {
  const status = readStatus();
  // A query before the first authorization request can crash. A refused read returns no sample.
  if (status === 'unavailable' || status === 'undetermined') return null;
  const sample = await getMostRecentQuantitySample(BODY_MASS_TYPE, 'kg');
  return sample?.quantity ?? null;
}

/** Native errors carry no code, so a failure is classified by the status that follows it. */
async function runWrite<Result>(write: () => Promise<Result>): Promise<Result> {
  assertHealthGranted(readStatus());
  try {
    return await write();
  } catch (error) {
    assertHealthGranted(readStatus());
    throw new HealthError('failed', error);
  }
}

async function replaceSamples(workout: HealthWorkout): Promise<string> {
  const { workoutId, startDate, endDate, kcal } = workout;
  // HealthKit has no upsert, and a rejected save can leave the workout without its energy.
  await deleteSamples(workoutId);
  // The activity rings count the attached sample, not the workout's total.
  const energySamples: QuantitySampleForSaving[] = canWrite(ENERGY_TYPE)
    ? [{ quantityType: ENERGY_TYPE, quantity: kcal, unit: 'kcal', startDate, endDate }]
    : [];
  const savedWorkout = await saveWorkoutSample(
    WorkoutActivityType.other,
    energySamples,
    startDate,
    endDate,
    { energyBurned: kcal },
    // The library copies this metadata onto the energy sample.
    { HKExternalUUID: workoutId },
  );
  return savedWorkout.uuid;
}

async function deleteSamples(workoutId: string): Promise<void> {
  const filter = { metadata: { withMetadataKey: 'HKExternalUUID', value: workoutId } };
  for (const type of WRITE_TYPES.filter(canWrite)) {
    try {
      await deleteObjects(type, filter);
    } catch (error) {
      if (!NO_DATA_ERROR_PATTERN.test(String(error))) throw error;
    }
  }
}
