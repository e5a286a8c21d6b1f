import { useEffect, useState } from 'react';

import type { ArTracking } from '@/services/ar';

/** A quick turn of the phone limits tracking for less than this, and needs no message. */
const TRACKING_DELAY_MS = 600;
const SCAN_TIMEOUT_MS = 10_000;

export interface RoomStatus {
  tracking: ArTracking;
  hasSurface: boolean;
  /** True after `SCAN_TIMEOUT_MS` without a surface. */
  hasScanTimedOut: boolean;
}

interface RoomStatusControl extends RoomStatus {
  setTracking(tracking: ArTracking): void;
  setHasSurface(hasSurface: boolean): void;
}

/** Returns the last `value` that stayed unchanged for `delayMs`. */
function useDebouncedValue<Value>(value: Value, delayMs: number, initialValue: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs, value]);
  return debouncedValue;
}

/** Holds what the AR view reports about the room. */
export function useRoomStatus(): RoomStatusControl {
  const [reportedTracking, setTracking] = useState<ArTracking>('normal');
  const [hasSurface, setHasSurface] = useState(false);
  const debouncedTracking = useDebouncedValue(reportedTracking, TRACKING_DELAY_MS, 'normal');
  const tracking = reportedTracking === 'normal' ? 'normal' : debouncedTracking;
  const hasScanTimedOut = useDebouncedValue(!hasSurface, SCAN_TIMEOUT_MS, false) && !hasSurface;
  return { tracking, hasSurface, hasScanTimedOut, setTracking, setHasSurface };
}
