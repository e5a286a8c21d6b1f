import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Banner } from '@/ui/banner';

import type { SnapshotStatus } from './use-snapshot-actions';

/** Explains why the last action did not succeed; otherwise renders nothing. */
export function SnapshotNotice({ status }: { status: SnapshotStatus }): ReactNode {
  switch (status) {
    case 'access-denied':
      return (
        <Banner
          icon={ImageOff}
          title="Photos access is off"
          message="You can still share this picture."
          action={{ label: 'Settings', onPress: () => void Linking.openSettings() }}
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
