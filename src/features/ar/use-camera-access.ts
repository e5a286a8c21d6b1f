import { useCallback, useEffect, useState } from 'react';

import { useIsScreenVisible } from '@/components/player/use-is-screen-visible';
import type { ArService } from '@/services/ar';
import { useServices } from '@/services/services-context';
import { useStores } from '@/state/stores-context';

export type CameraAccessStatus = 'pending' | 'unsupported' | 'denied' | 'granted';

interface CameraAccess {
  status: CameraAccessStatus;
  openSettings(): void;
}

async function requestCameraAccess(ar: ArService): Promise<CameraAccessStatus> {
  if (!(await ar.checkSupport())) return 'unsupported';
  const isGranted = await ar.requestCameraPermission().catch(() => false);
  return isGranted ? 'granted' : 'denied';
}

/** Requests the camera once, and notices a permission that is later granted in system settings. */
export function useCameraAccess(): CameraAccess {
  const { ar } = useServices();
  const { toasts } = useStores();
  const isVisible = useIsScreenVisible();
  const [status, setStatus] = useState<CameraAccessStatus>('pending');

  const refreshPermission = useCallback(() => {
    // A failed check leaves the status denied.
    ar.checkCameraPermission().then(
      (isGranted) => isGranted && setStatus('granted'),
      () => undefined,
    );
  }, [ar]);

  useEffect(() => {
    void requestCameraAccess(ar).then(setStatus);
  }, [ar]);

  useEffect(() => {
    if (isVisible && status === 'denied') refreshPermission();
  }, [isVisible, refreshPermission, status]);

  function openSettings(): void {
    ar.openSettings().then(refreshPermission, () => {
      toasts.showToast({ message: 'Settings could not be opened', tone: 'error' });
    });
  }

  return { status, openSettings };
}
