import { useImperativeHandle } from 'react';

import type { ArService, ArViewProps } from '@/services/ar';

export interface FakeArService extends ArService {
  isSupported: boolean;
  permission: 'granted' | 'denied';
  permissionRequestCount: number;
  isCaptureFailing: boolean;
}

/** Its view draws and reports nothing: a test calls the view's callbacks itself. */
export function createFakeArService(): FakeArService {
  let cachedSupport = false;

  function FakeArView({ ref }: ArViewProps) {
    useImperativeHandle(ref, () => ({
      async captureImage() {
        if (fake.isCaptureFailing) {
          throw new Error('captureImage failed because isCaptureFailing is true');
        }
        return { fileUri: 'file:///captures/ar.jpg', format: 'jpeg' };
      },
    }));
    return null;
  }

  const fake: FakeArService = {
    isSupported: true,
    permission: 'granted',
    permissionRequestCount: 0,
    isCaptureFailing: false,
    async checkSupport() {
      cachedSupport = fake.isSupported;
      return cachedSupport;
    },
    getCachedSupport: () => cachedSupport,
    requestCameraPermission() {
      fake.permissionRequestCount += 1;
      return fake.checkCameraPermission();
    },
    checkCameraPermission: async () => fake.permission === 'granted',
    /** Acts as a user who grants the permission there. */
    async openSettings() {
      fake.permission = 'granted';
    },
    ArView: FakeArView,
  };
  return fake;
}
