import { useEffect, useState } from 'react';

import { useIsScreenVisible } from '@/components/player/use-is-screen-visible';
import type { ArService } from '@/services/ar';
import { useServices } from '@/services/services-context';
import { useStores } from '@/state/stores-context';

export type CameraAccessStatus = 'pending' | 'unsupported' | 'denied' | 'granted';

interface CameraAccess {
  status: CameraAccessStatus;
  openSettings(): Promise<void>;
}

async function requestCameraAccess(ar: ArService): Promise<CameraAccessStatus> {
  if (!(await ar.checkSupport())) return 'unsupported';
  const isGranted = await ar.requestCameraPermission().catch(() => false);
  return isGranted ? 'granted' : 'denied';
}

async function checkCameraAccess(ar: ArService): Promise<CameraAccessStatus> {
  const isGranted = await ar.checkCameraPermission().catch(() => false);
  return isGranted ? 'granted' : 'denied';
}

/** Requests the camera once, and detects a permission that is later granted in system settings. */
export function useCameraAccess(): CameraAccess {
  const { ar } = useServices();
  const { toasts } = useStores();
  const isVisible = useIsScreenVisible();
  const [status, setStatus] = useState<CameraAccessStatus>('pending');

  useEffect(() => {
    void requestCameraAccess(ar).then(setStatus);
  }, [ar]);

  useEffect(() => {
    if (isVisible && status === 'denied') void checkCameraAccess(ar).then(setStatus);
  }, [ar, isVisible, status]);

  async function openSettings(): Promise<void> {
    try {
      await ar.openSettings();
      setStatus(await checkCameraAccess(ar));
    } catch {
      toasts.showToast({ message: 'Allow camera access in your phone’s settings.', tone: 'info' });
    }
  }

  return { status, openSettings };
}
