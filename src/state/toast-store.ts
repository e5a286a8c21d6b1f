import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from './readonly-store';

interface ToastContent {
  message: string;
  /** Defaults to `'success'`. */
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastContent {
  id: number;
}

export interface ToastStore extends ReadonlyStore<{ toast: Toast | null }> {
  /** Replaces the visible toast. */
  showToast(content: ToastContent): void;
  dismissToast(): void;
}

export function createToastStore(): ToastStore {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  let nextToastId = 0;
  return {
    ...store,
    showToast: (content) => store.setState({ toast: { ...content, id: nextToastId++ } }),
    dismissToast: () => store.setState({ toast: null }),
  };
}
