import { router } from 'expo-router';
import { type RefObject, useCallback, useRef } from 'react';
import type { View } from 'react-native';

import { useServices } from '@/services/services-context';
import { createSnapshotFileName } from '@/state/snapshot-store';
import { useStores } from '@/state/stores-context';

/** Returns a function that captures the view and opens Snapshot Preview. It never rejects. */
export function useTakeSnapshot(
  viewRef: RefObject<View | null>,
  notation: string,
): () => Promise<void> {
  const { files, viewCapture } = useServices();
  const { snapshots, toasts } = useStores();
  const isCapturingRef = useRef(false);

  return useCallback(async () => {
    if (isCapturingRef.current) return;
    isCapturingRef.current = true;
    try {
      const captureUri = await viewCapture.captureView(viewRef);
      const fileName = createSnapshotFileName(notation, 'png');
      const fileUri = await files.moveToTemporaryFile(fileName, captureUri);
      snapshots.replaceSnapshot({ fileUri, format: 'png' });
      router.navigate('/snapshot');
    } catch {
      toasts.showToast({ message: 'The snapshot could not be taken. Try again.', tone: 'error' });
    } finally {
      isCapturingRef.current = false;
    }
  }, [files, notation, snapshots, toasts, viewCapture, viewRef]);
}
