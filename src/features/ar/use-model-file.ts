import { useEffect, useState } from 'react';

import { exportGlb } from '@/scene';
import { useServices } from '@/services/services-context';
import type { CurrentPattern } from '@/state/pattern/current-pattern';

type ModelStatus = 'loading' | 'ready' | 'failed';

interface ModelState {
  fileUri: string | null;
  /** The speed that is written into the file. */
  speed: number | null;
  status: ModelStatus;
}

export interface ModelFile extends Pick<ModelState, 'fileUri' | 'status'> {
  reportLoad(): void;
  reportError(): void;
  retryExport(): void;
}

const INITIAL_STATE: ModelState = { fileUri: null, speed: null, status: 'loading' };
const FAILED_STATE: ModelState = { ...INITIAL_STATE, status: 'failed' };

/**
 * Exports `pattern` to a temporary file, and deletes each file when it is replaced or no longer
 * shown. After a change of `speed`, the previous file remains until the next one is written.
 */
export function useModelFile({ siteswap, settings }: CurrentPattern, speed: number): ModelFile {
  const { files, idGenerator } = useServices();
  const [state, setState] = useState(INITIAL_STATE);
  const { fileUri } = state;
  const hasFailed = state.status === 'failed';

  useEffect(() => {
    if (hasFailed) return undefined;
    const controller = new AbortController();
    const { signal } = controller;

    async function writeModel(): Promise<void> {
      const bytes = await exportGlb(siteswap, settings, { speed, signal });
      const writtenUri = await files.writeTemporaryFile(`${idGenerator.createId()}.glb`, bytes);
      if (signal.aborted) files.deleteTemporaryFile(writtenUri);
      else setState({ fileUri: writtenUri, speed, status: 'loading' });
    }

    writeModel().catch(() => {
      if (!signal.aborted) setState(FAILED_STATE);
    });
    return () => controller.abort();
  }, [files, hasFailed, idGenerator, settings, siteswap, speed]);

  useEffect(() => {
    if (fileUri === null) return undefined;
    return () => files.deleteTemporaryFile(fileUri);
  }, [files, fileUri]);

  return {
    fileUri,
    status: hasFailed || state.speed === speed ? state.status : 'loading',
    reportLoad() {
      setState((current) =>
        current.fileUri === fileUri && current.status === 'loading'
          ? { ...current, status: 'ready' }
          : current,
      );
    },
    reportError: () => setState(FAILED_STATE),
    retryExport: () => setState(INITIAL_STATE),
  };
}
