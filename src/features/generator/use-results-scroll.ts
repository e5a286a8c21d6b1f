import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type RefObject, useRef } from 'react';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

/** About two and a half rows. */
export const MIN_RESULTS_HEIGHT = 180;
const TITLE_HEIGHT = SPACING.md + MIN_TOUCH_SIZE;
/** Leaves time for the first rows to be laid out, because a scroll stops at the content's end. */
const SCROLL_DELAY_MS = 150;

interface ResultsScroll {
  listRef: RefObject<FlashListRef<string> | null>;
  setToolbarHeight(height: number): void;
  /** Scrolls the title out of view, and the form too when it leaves under `MIN_RESULTS_HEIGHT`. */
  scheduleScrollToResults(): void;
}

export function useResultsScroll(): ResultsScroll {
  const listRef = useRef<FlashListRef<string>>(null);
  const toolbarHeightRef = useRef(0);
  useScrollToTop(listRef);

  function scrollToResults(): void {
    const list = listRef.current;
    if (!list) return;
    const heightBelowForm = list.getWindowSize().height + TITLE_HEIGHT - list.getFirstItemOffset();
    const toolbarOffset = list.getFirstItemOffset() - toolbarHeightRef.current;
    const offset = heightBelowForm >= MIN_RESULTS_HEIGHT ? TITLE_HEIGHT : toolbarOffset;
    list.scrollToOffset({ offset, animated: true });
  }

  return {
    listRef,
    setToolbarHeight(height) {
      toolbarHeightRef.current = height;
    },
    scheduleScrollToResults: () => setTimeout(scrollToResults, SCROLL_DELAY_MS),
  };
}
