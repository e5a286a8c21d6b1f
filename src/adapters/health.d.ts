import type { HealthService } from '@/services/health';

/** Implemented by HealthKit in `health.ios.ts` and by Health Connect in `health.android.ts`. */
export function createHealthService(): HealthService;
