import { useCallback, useMemo, useState } from 'react';
import { Gesture, type PinchGesture } from 'react-native-gesture-handler';

import { findExceededLimit } from '@/domain/entitlement';
import { useStores } from '@/state/stores-context';
import { useIsPro } from '@/state/use-is-pro';

import { clampHeight, HEIGHTS_METERS } from './juggler-height';

interface JugglerSize {
  heightMeters: number;
  /** Opens the unlock sheet when `heightMeters` is over the free limit. */
  requestHeight(heightMeters: number): Promise<void>;
  pinchGesture: PinchGesture;
}

export function useJugglerSize(): JugglerSize {
  const { toasts, unlock } = useStores();
  const canResize =
    findExceededLimit({ arHeightMeters: HEIGHTS_METERS.fullSize }, useIsPro()) === null;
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
    if (!canResize) return pinch.onStart(showLimitHint);
    return pinch.onChange(({ scaleChange }) =>
      setChosenHeightMeters((heightMeters) => clampHeight(heightMeters * scaleChange)),
    );
  }, [canResize, requestHeight, toasts]);

  const heightMeters = canResize ? chosenHeightMeters : HEIGHTS_METERS.figurine;
  return { heightMeters, requestHeight, pinchGesture };
}
