import { router } from 'expo-router';
import { useRef } from 'react';

import { useServices } from '@/services/services-context';
import { createSnapshotFileName, type Snapshot } from '@/state/snapshot-store';
import { useStores } from '@/state/stores-context';

/**
 * Returns a function that opens Snapshot Preview with the result of `captureImage` and takes
 * ownership of its file. The function never rejects.
 */
export function useTakeSnapshot(
  captureImage: () => Promise<Snapshot>,
  notation: string,
): () => Promise<void> {
  const { files } = useServices();
  const { snapshots, toasts } = useStores();
  const isCapturingRef = useRef(false);

  return async function takeSnapshot() {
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
  };
}
