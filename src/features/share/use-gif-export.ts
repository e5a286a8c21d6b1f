import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import type { FavoriteDraft } from '@/domain/favorites';
import { useServices } from '@/services/services-context';
import type { SharedScene } from '@/state/share-request';
import { createSnapshotFileName } from '@/state/snapshot-store';
import { useStores } from '@/state/stores-context';

export type GifExportState =
  | { readonly status: 'idle' | 'failed' | 'too-long' }
  | { readonly status: 'running'; readonly progress: number };

interface GifExport {
  state: GifExportState;
  startExport(scene: SharedScene): Promise<void>;
  cancelExport(): void;
}

/** Runs one step per task, so that touches are handled in between. Rejects after an abort. */
async function runSteps(
  steps: Generator<number, Uint8Array | null>,
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): Promise<Uint8Array | null> {
  let step = steps.next();
  while (!step.done) {
    onProgress(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
    // Throwing inside the generator runs its `finally` block, which stops the recording.
    step = signal.aborted ? steps.throw(new Error('GIF export aborted')) : steps.next();
  }
  return step.value;
}

/** Exports a GIF while the share sheet is open, then shows it in Snapshot Preview. */
export function useGifExport(pattern: FavoriteDraft): GifExport {
  const { files } = useServices();
  const { shareSheet, snapshots } = useStores();
  const [state, setState] = useState<GifExportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  // The sheet's content stays mounted while it slides out, so the store signals the closing.
  useEffect(() => shareSheet.subscribe(() => controllerRef.current?.abort()), [shareSheet]);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function openPreview(bytes: Uint8Array): Promise<void> {
    const fileName = createSnapshotFileName(pattern.notation, 'gif');
    const fileUri = await files.writeTemporaryFile(fileName, bytes);
    snapshots.replaceSnapshot({ fileUri, format: 'gif' });
    shareSheet.closeSheet();
    router.navigate('/snapshot');
  }

  async function startExport(scene: SharedScene): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setState({ status: 'running', progress: 0 });
    try {
      // Loaded on demand, which keeps the encoder off the launch path.
      const { renderGif } = await import('./render-gif');
      const bytes = await runSteps(renderGif(pattern, scene), signal, (progress) =>
        setState({ status: 'running', progress }),
      );
      if (bytes) await openPreview(bytes);
      else setState({ status: 'too-long' });
    } catch {
      setState({ status: signal.aborted ? 'idle' : 'failed' });
    } finally {
      controllerRef.current = null;
    }
  }

  return { state, startExport, cancelExport: () => controllerRef.current?.abort() };
}
