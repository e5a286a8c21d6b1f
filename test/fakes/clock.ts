import type { Clock } from '@/services/clock';

export interface FakeClock extends Clock {
  /** Added to `Date.now()`. Changing it moves the clock without running any timer. */
  offsetMs: number;
  setCurrentDate(date: Date): void;
}

export function createFakeClock(): FakeClock {
  const fake: FakeClock = {
    offsetMs: 0,
    getCurrentDate: () => new Date(Date.now() + fake.offsetMs),
    setCurrentDate(date) {
      fake.offsetMs = date.getTime() - Date.now();
    },
  };
  return fake;
}
