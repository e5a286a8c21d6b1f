import { lazy, type ReactNode, Suspense } from 'react';
import { Linking, NativeModules } from 'react-native';

import type { ArService, ArViewProps } from '@/services/ar';

const SUPPORT_RETRY_DELAY_MS = 250;
const MAX_SUPPORT_RETRY_COUNT = 20;

const LazyViroView = lazy(async () => ({ default: (await import('./viro-view')).ViroView }));

/** Viro calls its native modules when it is evaluated, so no module imports it at launch. */
function loadViro(): Promise<typeof import('@reactvision/react-viro')> {
  return import('@reactvision/react-viro');
}

/** Android rejects with ARCore's availability, which is `TRANSIENT` while ARCore is checking. */
async function querySupport(remainingRetryCount: number): Promise<boolean> {
  try {
    const viro = await loadViro();
    return (await viro.isARSupportedOnDevice()).isARSupported;
  } catch (error) {
    const isTransient = error instanceof Error && error.message === 'TRANSIENT';
    if (!isTransient || remainingRetryCount === 0) return false;
    await new Promise((resolve) => setTimeout(resolve, SUPPORT_RETRY_DELAY_MS));
    return querySupport(remainingRetryCount - 1);
  }
}

function ArView(props: ArViewProps): ReactNode {
  return (
    <Suspense>
      <LazyViroView {...props} />
    </Suspense>
  );
}

export function createArService(): ArService {
  let isSupported = false;
  return {
    async checkSupport() {
      // A build with `JUGGLING_OMIT_AR` omits Viro's native code.
      if (!NativeModules.VRTARSceneNavigatorModule) return false;
      isSupported = await querySupport(MAX_SUPPORT_RETRY_COUNT);
      return isSupported;
    },
    getCachedSupport: () => isSupported,
    // Without the list, Viro includes the microphone, storage and location.
    async requestCameraPermission() {
      const viro = await loadViro();
      return Boolean((await viro.requestRequiredPermissions(['camera'])).camera);
    },
    async checkCameraPermission() {
      const viro = await loadViro();
      // iOS boxes the result of a C comparison, which arrives as 0 or 1.
      return Boolean((await viro.checkPermissions(['camera'])).camera);
    },
    openSettings: () => Linking.openSettings(),
    ArView,
  };
}
