import { useFocusEffect } from 'expo-router';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

/** Android's definition of a tablet; every iPad exceeds it too. */
const MIN_TABLET_SIDE = 600;

let rotatableScreenCount = 0;

/** Holds a phone in portrait unless a rotatable screen is focused. Tablets always rotate. */
export function applyOrientationLock(): void {
  const { width, height } = Dimensions.get('screen');
  if (Math.min(width, height) >= MIN_TABLET_SIDE) return;
  const lock = rotatableScreenCount > 0 ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP;
  // The system may refuse a lock, as in split screen; every layout still works then.
  lockAsync(lock).catch(() => undefined);
}

function allowRotation(): () => void {
  rotatableScreenCount++;
  applyOrientationLock();
  return () => {
    rotatableScreenCount--;
    applyOrientationLock();
  };
}

/** Lets a phone rotate while the calling screen is focused. */
export function useRotatableScreen(): void {
  useFocusEffect(allowRotation);
}
