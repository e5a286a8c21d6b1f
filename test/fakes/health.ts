import {
  assertHealthGranted,
  HealthError,
  type HealthService,
  type HealthStatus,
  type HealthWorkout,
} from '@/services/health';

interface FakeHealthService extends HealthService {
  /** Health Connect reports a `denied` status as `undetermined`. */
  displayName: 'Apple Health' | 'Health Connect';
  status: HealthStatus;
  /** The user's choice in the permission prompt. */
  promptResult: 'granted' | 'denied';
  bodyMassKg: number | null;
  /** `before-write` rejects without a change; `after-write` makes the change and then rejects. */
  failureMode: 'none' | 'before-write' | 'after-write';
  /** The contents of the health store. */
  workouts: HealthWorkout[];
}

export function createFakeHealthService(): FakeHealthService {
  function replaceWorkout(workoutId: string, replacements: HealthWorkout[]): void {
    assertHealthGranted(fake.status);
    if (fake.failureMode === 'before-write') throw new HealthError('failed');
    const otherWorkouts = fake.workouts.filter((workout) => workout.workoutId !== workoutId);
    fake.workouts = [...otherWorkouts, ...replacements];
    if (fake.failureMode === 'after-write') throw new HealthError('failed');
  }

  const fake: FakeHealthService = {
    displayName: 'Apple Health',
    status: 'undetermined',
    promptResult: 'granted',
    bodyMassKg: null,
    failureMode: 'none',
    workouts: [],
    async getStatus() {
      const isRefusalHidden = fake.displayName === 'Health Connect' && fake.status === 'denied';
      return isRefusalHidden ? 'undetermined' : fake.status;
    },
    async requestPermission() {
      if (fake.status === 'undetermined') fake.status = fake.promptResult;
      return fake.status;
    },
    openSettings: async () => {},
    getBodyMassKg: async () => (fake.status === 'granted' ? fake.bodyMassKg : null),
    async saveWorkout(workout) {
      replaceWorkout(workout.workoutId, [workout]);
      return `sample-${workout.workoutId}`;
    },
    deleteWorkout: async (workoutId) => replaceWorkout(workoutId, []),
  };
  return fake;
}
