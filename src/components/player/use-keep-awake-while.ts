import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Prevents the screen from locking while `isActive` is true. */
export function useKeepAwakeWhile(isActive: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!isActive) return undefined;
    // Both calls reject on Android when the activity is gone, and with it the window's flag.
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => {
      deactivateKeepAwake(tag).catch(() => undefined);
    };
  }, [isActive, tag]);
}
