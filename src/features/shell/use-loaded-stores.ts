import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/services/services-context';
import { isRetryableFailure, type Persistence } from '@/state/persistence';
import { createStores, refreshStores, startStores, type Stores } from '@/state/stores';
import { useAppState } from '@/ui/use-app-state';

const RETRY_INTERVAL_MS = 5000;

/** Retries failed reads and writes periodically, and when the app leaves or enters the foreground. */
function useStorageRetries(persistence: Persistence): void {
  const isRetryable = useStore(persistence, ({ failure }) => isRetryableFailure(failure));

  useEffect(() => {
    if (!isRetryable) return undefined;
    const intervalId = setInterval(persistence.retryFailures, RETRY_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', persistence.retryFailures);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [isRetryable, persistence]);
}

/** Creates and starts the app's stores. Returns `null` until their first load has finished. */
export function useLoadedStores(): Stores | null {
  const services = useServices();
  const [stores] = useState(() => createStores(services));
  const [isLoaded, setIsLoaded] = useState(false);
  const isInForeground = useAppState() !== 'background';

  useEffect(() => {
    void stores.persistence.waitUntilIdle().finally(() => setIsLoaded(true));
  }, [stores]);
  useEffect(() => (isLoaded ? startStores(stores) : undefined), [isLoaded, stores]);
  useEffect(() => {
    if (isLoaded && isInForeground) refreshStores(stores);
  }, [isLoaded, isInForeground, stores]);
  useStorageRetries(stores.persistence);

  return isLoaded ? stores : null;
}
