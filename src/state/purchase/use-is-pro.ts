import { useStore } from 'zustand';

import { useStores } from '../stores-context';

export function useIsPro(): boolean {
  const { entitlement } = useStores();
  return useStore(entitlement, (state) => state.value.pro);
}
