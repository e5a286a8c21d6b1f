import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';

import { useServices } from '@/services/services-context';
import { useStores } from '@/state/stores-context';
import { Banner } from '@/ui/banner';

import type { SnapshotStatus } from './use-snapshot-actions';

/** Explains why the last action did not succeed; otherwise renders nothing. */
export function SnapshotNotice({ status }: { status: SnapshotStatus }): ReactNode {
  const { photoLibrary } = useServices();
  const { toasts } = useStores();

  function openSettings(): void {
    photoLibrary.openSettings().catch(() => {
      toasts.showToast({ message: 'Allow Photos access in your phone’s settings.', tone: 'info' });
    });
  }

  switch (status) {
    case 'access-denied':
      return (
        <Banner
          tone="error"
          icon={ImageOff}
          title="Photos access is off"
          message="You can still share this picture."
          action={{ label: 'Turn on', onPress: openSettings }}
        />
      );
    case 'save-failed':
      return (
        <Banner
          tone="error"
          icon={CircleAlert}
          title="Could not save to Photos"
          message="Check that there is free space, then try again."
        />
      );
    case 'share-failed':
      return (
        <Banner
          tone="error"
          icon={CircleAlert}
          title="Could not share this picture"
          message="Try again, or save it to Photos."
        />
      );
    default:
      return null;
  }
}
