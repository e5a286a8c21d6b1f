import { router } from 'expo-router';
import { type RefObject, useCallback, useRef } from 'react';
import type { View } from 'react-native';

import { useServices } from '@/services/services-context';
import { createSnapshotFileName, type Snapshot } from '@/state/snapshot-store';
import { useStores } from '@/state/stores-context';

/**
 * Returns a function that opens Snapshot Preview with the result of `captureImage`, taking over its
 * file. The function never rejects.
 */
export function useSnapshotCapture(
  captureImage: () => Promise<Snapshot>,
  notation: string,
): () => Promise<void> {
  const { files } = useServices();
  const { snapshots, toasts } = useStores();
  const isCapturingRef = useRef(false);

  return useCallback(async () => {
    if (isCapturingRef.current) return;
    isCapturingRef.current = true;
    try {
      const { fileUri: captureUri, format } = await captureImage();
      const fileName = createSnapshotFileName(notation, format);
      const fileUri = await files.moveToTemporaryFile(fileName, captureUri);
      snapshots.replaceSnapshot({ fileUri, format });
      router.navigate('/snapshot');
    } catch {
      toasts.showToast({ message: 'The snapshot could not be taken. Try again.', tone: 'error' });
    } finally {
      isCapturingRef.current = false;
    }
  }, [captureImage, files, notation, snapshots, toasts]);
}

/** `useSnapshotCapture` for a view. */
export function useTakeSnapshot(
  viewRef: RefObject<View | null>,
  notation: string,
): () => Promise<void> {
  const { viewCapture } = useServices();
  const captureImage = useCallback(
    async (): Promise<Snapshot> => ({
      fileUri: await viewCapture.captureView(viewRef),
      format: 'png',
    }),
    [viewCapture, viewRef],
  );
  return useSnapshotCapture(captureImage, notation);
}
