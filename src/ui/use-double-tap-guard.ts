import { useCallback, useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns a function that records a tap and reports whether it repeats one on the same target. */
export function useDoubleTapGuard(): (targetKey: string) => boolean {
  const lastTapRef = useRef<{ targetKey: string; timeMs: number } | null>(null);
  return useCallback((targetKey) => {
    const lastTap = lastTapRef.current;
    const timeMs = Date.now();
    if (
      lastTap?.targetKey === targetKey &&
      Math.abs(timeMs - lastTap.timeMs) < DOUBLE_TAP_INTERVAL_MS
    ) {
      return true;
    }
    lastTapRef.current = { targetKey, timeMs };
    return false;
  }, []);
}
