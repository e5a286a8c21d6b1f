import { useCallback, useMemo, useState } from 'react';
import { Gesture, type PinchGesture } from 'react-native-gesture-handler';

import { useIsLocked } from '@/state/purchase/use-is-locked';
import { useStores } from '@/state/stores-context';

import { clampHeight, HEIGHTS_METERS } from './juggler-height';

export interface JugglerSize {
  heightMeters: number;
  /** True in the free tier, where the juggler stays a figurine. */
  isLocked: boolean;
  /** Opens the unlock sheet when `heightMeters` is over the free limit. */
  requestHeight(heightMeters: number): Promise<void>;
  pinchGesture: PinchGesture;
}

export function useJugglerSize(): JugglerSize {
  const { toasts, unlock } = useStores();
  const isLocked = useIsLocked({ arHeightMeters: HEIGHTS_METERS.fullSize });
  const [chosenHeightMeters, setChosenHeightMeters] = useState(HEIGHTS_METERS.figurine);

  const requestHeight = useCallback(
    async (arHeightMeters: number) => {
      toasts.dismissToast();
      if (await unlock.requestAccess({ arHeightMeters })) setChosenHeightMeters(arHeightMeters);
    },
    [toasts, unlock],
  );

  const pinchGesture = useMemo(() => {
    function showLimitHint(): void {
      toasts.showToast({
        message: 'Resizing needs Pro',
        tone: 'info',
        action: { label: 'Unlock', onPress: () => void requestHeight(HEIGHTS_METERS.fullSize) },
      });
    }

    const pinch = Gesture.Pinch().withTestId('resize-juggler').runOnJS(true);
    if (isLocked) return pinch.onStart(showLimitHint);
    return pinch.onChange(({ scaleChange }) =>
      setChosenHeightMeters((heightMeters) => clampHeight(heightMeters * scaleChange)),
    );
  }, [isLocked, requestHeight, toasts]);

  const heightMeters = isLocked ? HEIGHTS_METERS.figurine : chosenHeightMeters;
  return { heightMeters, isLocked, requestHeight, pinchGesture };
}
