import type { Services } from '@/services/services';
import { createStores, type Stores } from '@/state/stores';

/** Creates the app's stores and waits for their first load, without starting their listeners. */
export async function loadStores(services: Services): Promise<Stores> {
  const stores = createStores(services);
  await stores.persistence.waitUntilIdle();
  return stores;
}
