import CameraOff from 'lucide-react-native/icons/camera-off';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactNode } from 'react';

import { Button } from '@/ui/button';
import { EmptyState, EmptyStateIcon } from '@/ui/empty-state';
import { navigateBack } from '@/ui/navigate-back';
import { NavigationBar } from '@/ui/navigation-bar';
import { Screen, ScreenFooter, ScreenScrollView } from '@/ui/screen';

import type { CameraAccessStatus } from './use-camera-access';

const NOTICES = {
  denied: {
    icon: CameraOff,
    title: 'Camera access is off',
    message:
      'Allow the camera in your phone’s settings to see the juggler in your room. Nothing is recorded unless you take a snapshot.',
  },
  unsupported: {
    icon: Scan,
    title: 'AR is not available',
    message:
      'This device cannot place the juggler in your room. You can still watch every pattern in 3D.',
  },
};

interface CameraAccessNoticeProps {
  status: Exclude<CameraAccessStatus, 'granted'>;
  onOpenSettings: () => void;
}

/** Has only its navigation bar while `status` is pending, as the system prompt gives the reason. */
export function CameraAccessNotice({ status, onOpenSettings }: CameraAccessNoticeProps): ReactNode {
  const notice = status === 'pending' ? null : NOTICES[status];
  return (
    <Screen>
      <NavigationBar title="AR" />
      <ScreenScrollView>
        {notice && (
          <EmptyState
            illustration={<EmptyStateIcon icon={notice.icon} />}
            title={notice.title}
            message={notice.message}
          />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {status === 'denied' && <Button label="Open Settings" onPress={onOpenSettings} />}
        {status === 'unsupported' && <Button label="Watch in 3D" onPress={navigateBack} />}
      </ScreenFooter>
    </Screen>
  );
}
