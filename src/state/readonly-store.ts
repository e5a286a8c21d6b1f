import type { StoreApi } from 'zustand/vanilla';

/** The part of a zustand store that `useStore` needs; changes go through the store's own methods. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
