import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from './readonly-store';

/** Controls a sheet that the root layout mounts. `content` is `null` while it is closed. */
export interface SheetStore<Content> extends ReadonlyStore<{ content: Content | null }> {
  openSheet(content: Content): void;
  closeSheet(): void;
}

export function createSheetStore<Content>(): SheetStore<Content> {
  const store = createStore<{ content: Content | null }>(() => ({ content: null }));
  return {
    ...store,
    openSheet: (content) => store.setState({ content }),
    closeSheet: () => store.setState({ content: null }),
  };
}
