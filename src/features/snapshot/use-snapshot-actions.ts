import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';

import { useServices } from '@/services/services-context';
import type { Snapshot } from '@/state/snapshot-store';
import { useStores } from '@/state/stores-context';
import { navigateBack } from '@/ui/navigate-back';

export type SnapshotStatus =
  | 'idle'
  | 'saving'
  | 'saved'
  | 'access-denied'
  | 'save-failed'
  | 'sharing'
  | 'shared'
  | 'share-failed';

export interface SnapshotActions {
  status: SnapshotStatus;
  saveSnapshot(): void;
  shareSnapshot(): void;
}

export function useSnapshotActions({ fileUri, format }: Snapshot): SnapshotActions {
  const { photoLibrary, systemShare } = useServices();
  const { snapshots, toasts } = useStores();
  const navigation = useNavigation();
  const [status, setStatus] = useState<SnapshotStatus>('idle');
  const isBusyRef = useRef(false);

  async function runAction(
    action: () => Promise<SnapshotStatus>,
    busyStatus: SnapshotStatus,
    failureStatus: SnapshotStatus,
  ): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setStatus(busyStatus);
    setStatus(await action().catch(() => failureStatus));
    isBusyRef.current = false;
  }

  async function saveToPhotos(): Promise<SnapshotStatus> {
    if ((await photoLibrary.saveImage(fileUri)) === 'denied') return 'access-denied';
    toasts.showToast({ message: 'Saved to Photos' });
    if (navigation.isFocused()) navigateBack();
    return 'saved';
  }

  /** The preview stays open, because the user may have cancelled the system sheet. */
  async function shareFile(): Promise<SnapshotStatus> {
    // On Android the receiving app may read the file after the preview has closed.
    snapshots.retainFile(fileUri);
    await systemShare.shareFile(fileUri, `image/${format}`);
    return 'shared';
  }

  return {
    status,
    saveSnapshot: () => void runAction(saveToPhotos, 'saving', 'save-failed'),
    shareSnapshot: () => void runAction(shareFile, 'sharing', 'share-failed'),
  };
}
