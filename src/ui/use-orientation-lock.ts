import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';

/** Android's definition of a tablet, in points. Every iPad exceeds it. */
const MIN_TABLET_SIDE = 600;

/** Locks a phone to portrait unless `isPhoneRotatable` is true. A tablet always rotates. */
export function useOrientationLock(isPhoneRotatable: boolean): void {
  const { width, height } = useWindowDimensions();
  const isRotatable = isPhoneRotatable || Math.min(width, height) >= MIN_TABLET_SIDE;

  useEffect(() => {
    const lock = isRotatable ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP;
    // The system may refuse a lock, as in split screen; every layout still works then.
    lockAsync(lock).catch(() => undefined);
  }, [isRotatable]);
}
