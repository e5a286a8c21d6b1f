import { createContext, use } from 'react';

import type { Stores } from './stores';

export const StoresContext = createContext<Stores | null>(null);

/** Returns the app's stores. Subscribe to one with zustand's `useStore`. */
export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}
