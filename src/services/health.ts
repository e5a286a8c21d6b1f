import { ServiceError } from './service-error';

/**
 * Permission to write workouts. Health Connect does not tell a refusal from a request that was
 * never made, and reports both as `undetermined`.
 */
export type HealthStatus = 'unavailable' | 'undetermined' | 'denied' | 'granted';

export type HealthErrorCode = 'denied' | 'unavailable' | 'failed';

export class HealthError extends ServiceError<HealthErrorCode> {}

/** One uninterrupted interval, because neither health library can record a pause. */
export interface HealthWorkout {
  workoutId: string;
  startDate: Date;
  endDate: Date;
  kcal: number;
}

/** The platform's on-device health store. */
export interface HealthService {
  /** The store's name as users know it. */
  readonly displayName: string;
  getStatus(): Promise<HealthStatus>;
  /** Shows the system prompt, if the system still allows one, and returns the resulting status. */
  requestPermission(): Promise<HealthStatus>;
  /** Opens the system screen on which the user can change a refused permission. */
  openSettings(): Promise<void>;
  /** Returns the latest body mass, or `null` when there is none or reading is not permitted. */
  getBodyMassKg(): Promise<number | null>;
  /**
   * Writes the workout and its energy, replacing any earlier write of the same `workoutId`, and
   * returns the sample ID. Rejects with a `HealthError`, possibly after a partial write.
   */
  saveWorkout(workout: HealthWorkout): Promise<string>;
  /** Removes everything written for `workoutId`, if anything. Rejects with a `HealthError`. */
  deleteWorkout(workoutId: string): Promise<void>;
}

/** Throws the `HealthError` that corresponds to `status`, unless it is `granted`. */
export function assertHealthGranted(status: HealthStatus): void {
  if (status !== 'granted') {
    throw new HealthError(status === 'unavailable' ? 'unavailable' : 'denied');
  }
}
