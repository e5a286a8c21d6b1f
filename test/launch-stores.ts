import { refreshStores, startStores } from '@/state/stores';

import { createFakeServices } from './fakes/services';
import { loadStores } from './load-stores';

/** Loads and starts the app's stores under fake timers. Pass earlier `services` to relaunch. */
export async function launchStores(services = createFakeServices()) {
  const stores = await loadStores(services);
  startStores(stores);
  await enterForeground(stores);
  return stores;
}

export async function enterForeground(stores) {
  refreshStores(stores);
  await jest.advanceTimersByTimeAsync(0);
}
