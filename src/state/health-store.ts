import { createStore } from 'zustand/vanilla';

import type { HealthService, HealthStatus } from '@/services/health';
import { HEALTH_PERMISSION_FORMAT } from '@/storage/workout-formats';

import type { HealthSync } from './health-sync';
import type { Persistence } from './persistence';
import type { ReadonlyStore } from './readonly-store';

interface HealthState {
  /** `null` until the first check has finished. */
  readonly status: HealthStatus | null;
}

/** The health permission. No method rejects. */
export interface HealthStore extends ReadonlyStore<HealthState> {
  /** Checks the status and retries pending writes. Call it at launch and on each foreground. */
  refreshStatus(): Promise<void>;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission(): Promise<void>;
  /** Shows the system prompt or, once that has been answered, the system's health settings. */
  managePermission(): Promise<void>;
}

export function createHealthStore(
  persistence: Persistence,
  health: HealthService,
  sync: HealthSync,
): HealthStore {
  const store = createStore<HealthState>(() => ({ status: null }));
  // Health Connect does not report an earlier refusal, so the app records it.
  const permission = persistence.openStore(HEALTH_PERMISSION_FORMAT);
  let pendingRequest: Promise<void> | null = null;

  async function updateStatus(): Promise<HealthStatus> {
    const reportedStatus = await health.getStatus().catch(() => 'unavailable' as const);
    const isDenied = reportedStatus === 'undetermined' && permission.getState().value.wasDenied;
    const status = isDenied ? 'denied' : reportedStatus;
    store.setState({ status });
    return status;
  }

  async function showPrompt(): Promise<void> {
    if ((await updateStatus()) !== 'undetermined') return;
    const result = await health.requestPermission().catch(() => null);
    await permission.updateValue(() => ({ wasDenied: result === 'denied' }));
    await updateStatus();
    void sync.flushOutbox();
  }

  function requestPermission(): Promise<void> {
    pendingRequest ??= showPrompt().finally(() => {
      pendingRequest = null;
    });
    return pendingRequest;
  }

  return {
    ...store,
    requestPermission,
    async refreshStatus() {
      await updateStatus();
      await sync.flushOutbox();
    },
    async managePermission() {
      if (store.getState().status === 'undetermined') await requestPermission();
      else await health.openSettings().catch(updateStatus);
    },
  };
}
