import { createStore } from 'zustand/vanilla';

import type { HealthService, HealthStatus } from '@/services/health';
import { HEALTH_PERMISSION_FORMAT } from '@/storage/workout-formats';

import type { Persistence } from '../persistence';
import type { ReadonlyStore } from '../readonly-store';
import type { ToastStore } from '../toast-store';
import type { HealthSync } from './health-sync';

interface HealthState {
  /** The result of the last successful check, or `null` before the first. */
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

interface HealthStoreDependencies {
  persistence: Persistence;
  health: HealthService;
  sync: HealthSync;
  toasts: ToastStore;
}

export function createHealthStore({
  persistence,
  health,
  sync,
  toasts,
}: HealthStoreDependencies): HealthStore {
  const store = createStore<HealthState>(() => ({ status: null }));
  // Health Connect does not report an earlier refusal, so the app records it.
  const permission = persistence.openStore(HEALTH_PERMISSION_FORMAT);
  let pendingPrompt: Promise<void> | null = null;

  async function updateStatus(): Promise<void> {
    const reportedStatus = await health.getStatus().catch(() => null);
    if (reportedStatus === null) return;
    const isDenied = reportedStatus === 'undetermined' && permission.getState().value.wasDenied;
    store.setState({ status: isDenied ? 'denied' : reportedStatus });
  }

  async function showPrompt(): Promise<void> {
    await updateStatus();
    if (store.getState().status !== 'undetermined') return;
    const result = await health.requestPermission();
    await permission.updateValue(() => ({ wasDenied: result === 'denied' }));
    await updateStatus();
    void sync.flushOutbox();
  }

  /** Concurrent calls share one prompt. */
  function showPromptOnce(): Promise<void> {
    pendingPrompt ??= showPrompt().finally(() => {
      pendingPrompt = null;
    });
    return pendingPrompt;
  }

  function reportFailure(): void {
    toasts.showToast({ message: `${health.displayName} could not be opened`, tone: 'error' });
  }

  return {
    ...store,
    async refreshStatus() {
      await updateStatus();
      await sync.flushOutbox();
    },
    requestPermission: () => showPromptOnce().catch(reportFailure),
    managePermission() {
      const canPrompt = store.getState().status === 'undetermined';
      return (canPrompt ? showPromptOnce() : health.openSettings()).catch(reportFailure);
    },
  };
}
